import { rasterizePanel } from './letter-panel.js';
import { getPageLayout, MASTHEAD } from './page-layout.js';
import { openDrawing, openRaster } from './raster.js';
import { fillRectangle } from './shapes.js';
import { getTheme } from './themes/themes.js';
import { drawMasthead } from './title.js';

/** For all panels together. With the masthead and the fonts, the link page stays under 600 kB. */
const TOTAL_BYTE_LIMIT = 480_000;
const MIN_WIDTH = 640;
const MAX_WIDTH = 900;
const ENCODING_STEPS = [
  { scale: 1, quality: 82 },
  { scale: 1, quality: 55 },
  { scale: 0.85, quality: 40 },
  { scale: 0.65, quality: 35 },
  { scale: 0.54, quality: 25 },
  { scale: 0.4, quality: 35 },
];

/** A phone gets a taller strip, on which the title can take two lines. */
export const LINK_MASTHEAD_SIZES = {
  wide: { width: 1800, height: Math.round((1800 * MASTHEAD.height) / MASTHEAD.width) },
  narrow: { width: 1000, height: 230 },
};

/** The size of the cell on the printed page, within what a screen needs. */
export function getLinkPanelSize(panelCount) {
  const { cellSize } = getPageLayout(panelCount);
  const width = Math.min(MAX_WIDTH, Math.max(MIN_WIDTH, cellSize.width));
  return { width, height: Math.round((cellSize.height * width) / cellSize.width) };
}

/** A WebP of the lettered panel at the best step that fits its share of TOTAL_BYTE_LIMIT. */
export async function createLinkPanelImage(comic, panel) {
  const { width } = getLinkPanelSize(comic.panelCount);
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

export function createLinkMastheadImage(comic, size) {
  const content = fillRectangle(size, getTheme(comic).palette.paper) + drawMasthead(comic, size);
  return openDrawing(comic, content, { size }).webp({ quality: 80, effort: 3 }).toBuffer();
}
