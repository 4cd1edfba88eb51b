import { isRightToLeft } from '../lettering/typography/languages.js';
import { drawCard } from './card.js';
import { hasWideCells } from './page-layout.js';
import { encodeForDrawing, openDrawing, openRaster } from './raster.js';
import { fitRectangle } from './rectangles.js';
import { getTheme } from './themes/themes.js';
import { drawTitle } from './title.js';

export const LINK_PREVIEW = { width: 1200, height: 630 };

const TITLE_BOX = { left: 50, top: 16, width: 1100, height: 146 };
const CARD_ROW = { top: 180, height: 412 };
const TALL_CARDS = { width: 352, pitch: 378, angles: [-2.5, 1, 2.5] };
const WIDE_CARDS = { width: 490, pitch: 536, angles: [-2, 2] };

/** The image that chat apps show for a link: the title above the first Rasters of `cells`. */
export async function createLinkPreview(comic, cells, scale) {
  const theme = getTheme(comic);
  const { width, pitch, angles } = hasWideCells(comic.panelCount) ? WIDE_CARDS : TALL_CARDS;
  const shownCells = cells.slice(0, angles.length);
  const step = isRightToLeft(comic.captionLang) ? -pitch : pitch;
  const cards = await Promise.all(
    shownCells.map(async (cell, index) => {
      const offset = (index - (shownCells.length - 1) / 2) * step;
      const left = (LINK_PREVIEW.width - width) / 2 + offset;
      const rectangle = fitRectangle(cell.raw, { ...CARD_ROW, left, width });
      const jpeg = await encodeForDrawing(openRaster(cell), rectangle.width * scale);
      return drawCard(jpeg, { rectangle, palette: theme.palette, angle: angles[index] });
    }),
  );
  const content =
    theme.drawBackdrop(LINK_PREVIEW) +
    cards.join('') +
    drawTitle(comic, { box: TITLE_BOX, fontSize: 124 });
  return openDrawing(comic, content, { size: LINK_PREVIEW, scale })
    .jpeg({ quality: 80 })
    .toBuffer();
}
