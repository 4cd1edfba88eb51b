import { chunk } from 'es-toolkit';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { isRightToLeft } from '../lettering/typography/languages.js';
import { findCoverPanel } from './cover-panel.js';
import { createLinkPreview } from './create-link-preview.js';
import { createThumbnail } from './create-thumbnail.js';
import { drawCredits } from './credits.js';
import { rasterizePanel } from './letter-panel.js';
import { FOOTER, getPageLayout, GRID, MASTHEAD, PAGE } from './page-layout.js';
import { openDrawing, openRaster, toRaster } from './raster.js';
import { scaleRectangle } from './rectangles.js';
import { fillRectangle, moveElements } from './shapes.js';
import { getTheme } from './themes/themes.js';
import { drawMasthead } from './title.js';

const FOOTER_FONT_SIZE = 40;

// Leaves one of libuv's four threads to file and network requests, and lets the event loop run
// between the layouts of two panels.
const panelQueue = new PQueue({ concurrency: 3 });

function rasterizeStrip(comic, content, { height, scale }) {
  const size = { width: PAGE.width, height: height / scale };
  const paper = fillRectangle(PAGE, getTheme(comic).palette.paper);
  return toRaster(openDrawing(comic, paper + content, { size, scale }));
}

function rasterizeHeader(comic, scale) {
  const masthead = moveElements(drawMasthead(comic, MASTHEAD), MASTHEAD, MASTHEAD);
  return rasterizeStrip(comic, masthead, { height: Math.round(GRID.top * scale), scale });
}

/** The strip from the pixel row `top` to the bottom of the page. */
function rasterizeFooter(comic, { top, scale }) {
  const { palette } = getTheme(comic);
  const credits = drawCredits(comic, {
    box: { ...FOOTER, top: FOOTER.top - top / scale },
    fontSize: FOOTER_FONT_SIZE,
    color: palette.text,
    wordmarkColor: palette.accent,
  });
  return rasterizeStrip(comic, credits, { height: Math.round(PAGE.height * scale) - top, scale });
}

function rasterizeGrid(comic, cells, scale) {
  const { columnCount, gutter } = getPageLayout(comic.panelCount);
  const background = getTheme(comic).palette.paper;
  const rows = chunk(cells, columnCount);
  const orderedCells = rows.flatMap((row) =>
    isRightToLeft(comic.captionLang) ? row.toReversed() : row,
  );
  const [{ raw }] = cells;
  const shim = Math.round(gutter * scale);
  const left = Math.round(GRID.left * scale);
  const right = Math.round(PAGE.width * scale) - left - columnCount * (raw.width + shim) + shim;
  const grid = sharp(
    orderedCells.map((cell) => cell.data),
    { raw, join: { across: columnCount, shim, background } },
  );
  return toRaster(grid.extend({ left, right, background }).removeAlpha());
}

/** Three full-width strips, one below the other: five times faster than compositing a page. */
async function encodePage(comic, { header, cells, scale }) {
  const grid = await rasterizeGrid(comic, cells, scale);
  const footer = await rasterizeFooter(comic, { top: header.raw.height + grid.raw.height, scale });
  const { width, height } = scaleRectangle(PAGE, scale);
  const raster = {
    data: Buffer.concat([header.data, grid.data, footer.data]),
    raw: { ...grid.raw, height },
  };
  const [page, preview] = await Promise.all([
    openRaster(raster)
      .withDensity(PAGE.density * scale)
      .jpeg({ quality: 90, optimiseCoding: false })
      .toBuffer(),
    openRaster(raster)
      .resize(Math.round(width / 2), null, { kernel: 'linear' })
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
  const cellWidth = Math.round(getPageLayout(comic.panelCount).cellSize.width * scale);
  const [header, cells] = await Promise.all([
    rasterizeHeader(comic, scale),
    panelQueue.addAll(comic.panels.map((panel) => () => rasterizePanel(comic, panel, cellWidth))),
  ]);
  const drawnCells = cells.filter((_, index) => comic.panels[index].image);
  const [pageImages, linkPreview, thumbnail] = await Promise.all([
    encodePage(comic, { header, cells, scale }),
    createLinkPreview(comic, drawnCells, scale),
    createThumbnail(comic, findCoverPanel(comic), { scale }),
  ]);
  return { ...pageImages, linkPreview, thumbnail };
}
