import sharp from 'sharp';
import { createBookPdf } from './book-pdf.js';

// Importing sharp in a thread turns the process's libvips cache on again.
sharp.cache(false);

/** A Buffer arrives from another thread as a Uint8Array. */
export function createBook({ comic, paperSize }) {
  const panels = comic.panels.map((panel) => ({
    ...panel,
    image: panel.image && Buffer.from(panel.image),
  }));
  return createBookPdf({ ...comic, panels }, paperSize);
}
