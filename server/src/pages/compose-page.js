import PQueue from 'p-queue';
import { isRightToLeft } from '../lettering/typography/languages.js';
import { findCoverPanel } from './cover-panel.js';
import { createLinkPreview } from './create-link-preview.js';
import { createThumbnail } from './create-thumbnail.js';
import { drawCredits } from './credits.js';
import { rasterizePanel } from './letter-panel.js';
import { FOOTER, getPageLayout, GRID, MASTHEAD, PAGE } from './page-layout.js';
import { copyRaster, createRaster, openDrawing, openRaster, renderRaster } from './raster.js';
import { scaleRectangle } from './rectangles.js';
import { fillRectangle, moveElements, transformElements } from './shapes.js';
import { getTheme } from './themes/themes.js';
import { drawMasthead } from './title.js';

const FOOTER_FONT_SIZE = 40;

// A panel takes two of libuv's four threads. The queue lets file and network requests in between
// panels, and the thread's other tasks between their layouts.
const panelQueue = new PQueue({ concurrency: 2 });

/** SVG `content`, in the page's coordinates, as the full-width strip from `top` to `bottom`. */
async function rasterizeStrip(comic, content, { top, bottom, scale }) {
  const paper = fillRectangle(PAGE, getTheme(comic).palette.paper);
  const rectangle = scaleRectangle({ top, width: PAGE.width, height: bottom - top }, scale);
  const size = { width: PAGE.width, height: rectangle.height / scale };
  const elements = transformElements(`translate(0 ${-top})`, paper + content);
  return { rectangle, raster: await renderRaster(openDrawing(comic, elements, { size, scale })) };
}

function rasterizeHeader(comic, scale) {
  const masthead = moveElements(drawMasthead(comic, MASTHEAD), MASTHEAD, MASTHEAD);
  return rasterizeStrip(comic, masthead, { top: 0, bottom: GRID.top, scale });
}

function rasterizeFooter(comic, scale) {
  const { palette } = getTheme(comic);
  const credits = drawCredits(comic, {
    box: FOOTER,
    fontSize: FOOTER_FONT_SIZE,
    color: palette.text,
    wordmarkColor: palette.accent,
  });
  return rasterizeStrip(comic, credits, {
    top: GRID.top + GRID.height,
    bottom: PAGE.height,
    scale,
  });
}

function rasterizeCells(comic, scale) {
  const isMirrored = isRightToLeft(comic.captionLang);
  const { cells, cellSize } = getPageLayout(comic.panelCount, { isMirrored });
  const width = Math.round(cellSize.width * scale);
  return panelQueue.addAll(
    comic.panels.map((panel, index) => async () => ({
      rectangle: scaleRectangle(cells[index], scale),
      raster: await rasterizePanel(comic, panel, width),
    })),
  );
}

async function encodePage(comic, parts, scale) {
  const size = scaleRectangle(PAGE, scale);
  const raster = createRaster(size, getTheme(comic).palette.paper);
  for (const part of parts) copyRaster(raster, part.raster, part.rectangle);
  const [page, preview] = await Promise.all([
    openRaster(raster)
      .withDensity(PAGE.density * scale)
      .jpeg({ quality: 90, optimiseCoding: false })
      .toBuffer(),
    openRaster(raster)
      .resize(Math.round(size.width / 2), null, { kernel: 'linear' })
      .jpeg({ quality: 82 })
      .toBuffer(),
  ]);
  return { page, preview };
}

/**
 * Letters a comic and lays it out on an A4 page. A panel with a null `image` gets a placeholder.
 * `scale` multiplies the pixel size of every result.
 *
 * @returns {Promise<{ page: Buffer, preview: Buffer, linkPreview: Buffer, thumbnail: Buffer }>} JPEGs.
 */
export async function composePage(comic, { scale = 1 } = {}) {
  const [cells, header, footer, thumbnail] = await Promise.all([
    rasterizeCells(comic, scale),
    rasterizeHeader(comic, scale),
    rasterizeFooter(comic, scale),
    createThumbnail(comic, findCoverPanel(comic), { scale }),
  ]);
  const drawnRasters = cells
    .filter((_, index) => comic.panels[index].image)
    .map(({ raster }) => raster);
  const [pageImages, linkPreview] = await Promise.all([
    encodePage(comic, [header, footer, ...cells], scale),
    createLinkPreview(comic, drawnRasters, scale),
  ]);
  return { ...pageImages, linkPreview, thumbnail };
}
