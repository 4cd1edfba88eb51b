import { LRUCache } from 'lru-cache';
import { getLetteredFileName, loadPanelArt } from '../comics/comic-art.js';
import { rasterizePanel } from '../pages/letter-panel.js';
import { getPageLayout, MASTHEAD } from '../pages/page-layout.js';
import { openDrawing, openRaster } from '../pages/raster.js';
import { fillRectangle } from '../pages/shapes.js';
import { getTheme } from '../pages/themes/themes.js';
import { drawMasthead } from '../pages/title.js';

/** For all panels together. With the masthead and the fonts, the link page stays under 600 kB. */
const TOTAL_BYTE_LIMIT = 480_000;
const MINIMUM_WIDTH = 640;
const MAXIMUM_WIDTH = 900;
const ENCODING_STEPS = [
  { scale: 1, quality: 82 },
  { scale: 1, quality: 55 },
  { scale: 0.85, quality: 40 },
  { scale: 0.65, quality: 35 },
  { scale: 0.54, quality: 25 },
  { scale: 0.4, quality: 35 },
];
const CACHE_OPTIONS = {
  maxSize: 32_000_000,
  ttl: 10 * 60_000,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
};

/** A phone gets a taller strip, on which the title can take two lines. */
export const MASTHEAD_SIZES = {
  wide: { width: 1800, height: Math.round((1800 * MASTHEAD.height) / MASTHEAD.width) },
  narrow: { width: 1000, height: 230 },
};

/** The size of the cell on the printed page, within what a screen needs. */
export function getPanelImageSize(panelCount) {
  const { cellSize } = getPageLayout(panelCount);
  const width = Math.min(MAXIMUM_WIDTH, Math.max(MINIMUM_WIDTH, cellSize.width));
  return { width, height: Math.round((cellSize.height * width) / cellSize.width) };
}

/** A WebP of the lettered panel at the best step that fits its share of TOTAL_BYTE_LIMIT. */
export async function encodePanelImage(comic, panel) {
  const { width } = getPanelImageSize(comic.panelCount);
  const raster = await rasterizePanel(comic, panel, width);
  let encoded;
  for (const { scale, quality } of ENCODING_STEPS) {
    encoded = await openRaster(raster)
      .resize(Math.round(width * scale))
      .webp({ quality, effort: 3 })
      .toBuffer();
    if (encoded.length <= TOTAL_BYTE_LIMIT / comic.panelCount) break;
  }
  return encoded;
}

function encodeMastheadImage(comic, size) {
  const content = fillRectangle(size, getTheme(comic).palette.paper) + drawMasthead(comic, size);
  return openDrawing(comic, content, { size }).webp({ quality: 80, effort: 3 }).toBuffer();
}

/**
 * Browsers may not store the link page's images and a link is public, so they are kept in memory.
 * The caller checks the link on every request.
 */
export function createLinkImageReader(context) {
  const cache = new LRUCache({
    ...CACHE_OPTIONS,
    sizeCalculation: (image) => image.length,
    fetchMethod: (cacheKey, staleImage, { context: encodeImage }) => encodeImage(),
  });
  return {
    readPanelImage: (comic, panel) =>
      cache.fetch(`${comic.id}/${getLetteredFileName(comic, panel)}`, {
        context: async () => encodePanelImage(comic, await loadPanelArt(context, panel)),
      }),
    readMastheadImage: (comic, sizeName) =>
      cache.fetch(`${comic.id}/${comic.revision}/${sizeName}`, {
        context: () => encodeMastheadImage(comic, MASTHEAD_SIZES[sizeName]),
      }),
  };
}
