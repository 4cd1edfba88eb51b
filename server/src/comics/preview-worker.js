import sharp from 'sharp';
import { letterPanel } from '../pages/letter-panel.js';
import { fitLettering } from './panel-lettering.js';

// The editor loads a preview for each pause in typing.
const PREVIEW_WIDTH = 720;

// Importing sharp in a thread turns the process's libvips cache on again.
sharp.cache(false);

/** `art` arrives from another thread as a Uint8Array, or as null for a failed panel. */
export async function renderPreview({ comic, panel, lettering, art, scale }) {
  const { layout, ...fit } = fitLettering(comic, panel, lettering);
  const image = await letterPanel(
    comic,
    { ...panel, ...lettering, layout, image: art && Buffer.from(art) },
    { width: PREVIEW_WIDTH, scale },
  );
  return { ...fit, imageDataUri: `data:image/jpeg;base64,${image.toString('base64')}` };
}
