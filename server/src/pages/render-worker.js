import { noop } from 'es-toolkit';
import sharp from 'sharp';
import { createBookPdf, generateSeriesBookPdf } from './book/book-pdf.js';
import { composePage } from './compose-page.js';
import { createCoverImage } from './cover.js';
import { createLinkMastheadImage, createLinkPanelImage } from './create-link-images.js';
import { createSocialPageImage, createSocialPanelImage } from './create-social-image.js';
import { createThumbnail } from './create-thumbnail.js';
import { letterPanel, measureLettering, previewLettering } from './letter-panel.js';
import { createPagePdf } from './pdf/page-pdf.js';
import { restoreBuffers } from './restore-buffers.js';

// Importing sharp in a thread turns the process's libvips cache on again.
sharp.cache(false);

const TASKS = {
  composePage,
  createBookPdf,
  createCoverImage,
  createLinkMastheadImage,
  createLinkPanelImage,
  createPagePdf,
  createSocialPageImage,
  createSocialPanelImage,
  createThumbnail,
  letterPanel,
  measureLettering,
  noop,
  previewLettering,
};

export function runTask({ taskName, taskArguments }) {
  return TASKS[taskName](...restoreBuffers(taskArguments));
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
  try {
    await ReadableStream.from(chunks).pipeTo(output);
  } finally {
    // A download that ends in the front pages never reads `episodes`, whose sender would keep one.
    await episodes.cancel();
  }
}
