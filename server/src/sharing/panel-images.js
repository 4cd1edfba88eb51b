import { LRUCache } from 'lru-cache';
import { getPageLayout } from '../pages/page-layout.js';
import { openPanelArt } from '../pages/render-art.js';

/** For all panels together. With the fonts, the link page stays under 600 kB. */
const TOTAL_BYTE_LIMIT = 470_000;
const MAXIMUM_WIDTH = 900;
const ENCODING_STEPS = [
  { scale: 1, quality: 82 },
  { scale: 1, quality: 60 },
  { scale: 0.85, quality: 45 },
  { scale: 0.65, quality: 40 },
  { scale: 0.4, quality: 40 },
];
const CACHE_OPTIONS = {
  maxSize: 32_000_000,
  ttl: 10 * 60_000,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
};

/** The size of the art on the printed page, up to what a screen needs. */
export function getPanelImageSize(panelCount, scale = 1) {
  const { art } = getPageLayout(panelCount).cell;
  const ratio = scale * Math.min(1, MAXIMUM_WIDTH / art.width);
  return { width: Math.round(art.width * ratio), height: Math.round(art.height * ratio) };
}

/** A WebP of `image` at the best step that fits the panel's share of TOTAL_BYTE_LIMIT. */
export async function encodePanelImage(image, panelCount) {
  let encoded;
  for (const { scale, quality } of ENCODING_STEPS) {
    const size = getPanelImageSize(panelCount, scale);
    encoded = await openPanelArt(image, size).webp({ quality, effort: 3 }).toBuffer();
    if (encoded.length <= TOTAL_BYTE_LIMIT / panelCount) break;
  }
  return encoded;
}

/**
 * Returns `readPanelImage(comic, panel)`. Browsers may not store these images and a link is
 * public, so the results are kept in memory. The caller checks the link on every request.
 */
export function createPanelImageReader(storage) {
  const cache = new LRUCache({
    ...CACHE_OPTIONS,
    sizeCalculation: (image) => image.length,
    async fetchMethod(cacheKey, staleImage, { context: { imageKey, panelCount } }) {
      return encodePanelImage(imageKey && (await storage.readFile(imageKey)), panelCount);
    },
  });
  return ({ panelCount }, panel) => {
    const imageKey = panel.status === 'done' ? panel.imageKey : null;
    return cache.fetch(`${panelCount}:${imageKey}`, { context: { imageKey, panelCount } });
  };
}
