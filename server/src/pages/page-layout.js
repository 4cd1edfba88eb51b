import { PAGE_GRIDS } from '../http/api-contract.js';

/** A4 at 300 dpi. All lengths in this directory are pixels at that density. */
export const PAGE = { width: 2480, height: 3508, density: 300 };

/** 10 mm, outside the unprintable edge of home printers. */
export const MARGIN = 118;
const CONTENT_WIDTH = PAGE.width - 2 * MARGIN;

export const MASTHEAD = { left: MARGIN, top: MARGIN, width: CONTENT_WIDTH, height: 270 };
export const FOOTER = { left: MARGIN, top: 3342, width: CONTENT_WIDTH, height: 48 };
const GRID = { left: MARGIN, top: 416, width: CONTENT_WIDTH, height: 2910 };

/** Each band holds 90 Latin characters at 8 pt or more; `fontSize` is the size of short captions. */
const CELL_STYLES = {
  4: { gutter: 40, border: 10, bandHeight: 224, padding: 36, fontSize: 66 },
  6: { gutter: 36, border: 9, bandHeight: 184, padding: 32, fontSize: 58 },
  9: { gutter: 32, border: 8, bandHeight: 208, padding: 26, fontSize: 52 },
  12: { gutter: 28, border: 7, bandHeight: 164, padding: 24, fontSize: 46 },
  16: { gutter: 26, border: 7, bandHeight: 184, padding: 20, fontSize: 42 },
};

/** A cell is a caption band above the art, with an ink border around both and between them. */
export function createCellLayout({ width, height }, { border, bandHeight, padding, fontSize }) {
  const innerWidth = width - 2 * border;
  const artTop = bandHeight + 2 * border;
  return {
    width,
    height,
    padding,
    band: { left: border, top: border, width: innerWidth, height: bandHeight },
    art: { left: border, top: artTop, width: innerWidth, height: height - artTop - border },
    captionBox: { width: innerWidth - 2 * padding, height: bandHeight - 1.3 * padding, fontSize },
  };
}

/** The layout that all cells share, and the position of each cell in reading order. */
export function getPageLayout(panelCount, { isMirrored = false } = {}) {
  const { columnCount, rowCount } = PAGE_GRIDS[panelCount];
  const style = CELL_STYLES[panelCount];
  const width = Math.floor((GRID.width - (columnCount - 1) * style.gutter) / columnCount);
  const height = Math.floor((GRID.height - (rowCount - 1) * style.gutter) / rowCount);
  const positions = Array.from({ length: panelCount }, (_, index) => {
    const column = isMirrored ? columnCount - 1 - (index % columnCount) : index % columnCount;
    return {
      left: GRID.left + column * (width + style.gutter),
      top: GRID.top + Math.floor(index / columnCount) * (height + style.gutter),
    };
  });
  return { cell: createCellLayout({ width, height }, style), positions };
}

/** Width / height of the art area of a cell. */
export function getPanelAspectRatio(panelCount) {
  const { art } = getPageLayout(panelCount).cell;
  return art.width / art.height;
}
