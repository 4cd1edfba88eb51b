import sharp from 'sharp';
import { createBookPdf, generateSeriesBookPdf } from './book-pdf.js';

// Importing sharp in a thread turns the process's libvips cache on again.
sharp.cache(false);

/** A Buffer arrives from another thread as a Uint8Array. */
function restoreBuffers(comic) {
  const panels = comic.panels.map((panel) => ({
    ...panel,
    image: panel.image && Buffer.from(panel.image),
  }));
  return { ...comic, panels };
}

export function createBook({ comic, paperSize }) {
  return createBookPdf(restoreBuffers(comic), paperSize);
}

async function* receiveEpisodes(episodes) {
  for await (const episode of episodes) yield restoreBuffers(episode);
}

/** `episodes` and `output` are web streams, whose backpressure reaches across threads. */
export async function writeSeriesBook({ series, episodes, output, paperSize }) {
  const chunks = generateSeriesBookPdf(
    restoreBuffers(series),
    receiveEpisodes(episodes),
    paperSize,
  );
  await ReadableStream.from(chunks).pipeTo(output);
}
