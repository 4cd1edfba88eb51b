import { PAGE_GRIDS } from '../http/api-contract.js';

/** A4 at 300 dpi. Lengths in this directory are pixels at that density, unless a size says otherwise. */
export const PAGE = { width: 2480, height: 3508, density: 300 };
export const PAPER_SIZES = { a4: PAGE, letter: { width: 2550, height: 3300 } };

/** 10 mm, outside the unprintable edge of home printers. */
export const MARGIN = 118;
const CONTENT_WIDTH = PAGE.width - 2 * MARGIN;

export const MASTHEAD = { left: MARGIN, top: MARGIN, width: CONTENT_WIDTH, height: 270 };
export const GRID = { left: MARGIN, top: 416, width: CONTENT_WIDTH, height: 2910 };
export const FOOTER = { left: MARGIN, top: 3342, width: CONTENT_WIDTH, height: 48 };

const GUTTERS = { 4: 40, 6: 36, 9: 32, 12: 28, 16: 26 };

/** The size that all cells share, and the rectangle of each cell in reading order. */
export function getPageLayout(panelCount, { isMirrored = false } = {}) {
  const { columnCount, rowCount } = PAGE_GRIDS[panelCount];
  const gutter = GUTTERS[panelCount];
  const width = Math.floor((GRID.width - (columnCount - 1) * gutter) / columnCount);
  const height = Math.floor((GRID.height - (rowCount - 1) * gutter) / rowCount);
  const cells = Array.from({ length: panelCount }, (_, index) => {
    const column = isMirrored ? columnCount - 1 - (index % columnCount) : index % columnCount;
    return {
      left: GRID.left + column * (width + gutter),
      top: GRID.top + Math.floor(index / columnCount) * (height + gutter),
      width,
      height,
    };
  });
  return { cellSize: { width, height }, cells };
}

/** Width / height at which the art of a cell is requested. */
export function getPanelAspectRatio(panelCount) {
  return PAGE_GRIDS[panelCount].artAspectRatio;
}

export function hasWideCells(panelCount) {
  return getPanelAspectRatio(panelCount) > 1;
}
