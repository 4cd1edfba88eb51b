import { isRightToLeft } from '../lettering/typography/languages.js';
import { drawCard } from './card.js';
import { encodeForDrawing, openDrawing, openRaster } from './raster.js';
import { fitRectangle } from './rectangles.js';
import { getTheme } from './themes/themes.js';
import { drawTitle } from './title.js';

export const LINK_PREVIEW = { width: 1200, height: 630 };

const TITLE_BOX = { left: 50, top: 16, width: 1100, height: 146 };
const CARD_AREA = { top: 180, width: 352, height: 416 };
const CARD_PITCH = 378;
const CARD_ANGLES = [-2.5, 1, 2.5];

/** The image that chat apps show for a link: the title above the first three Rasters of `cells`. */
export async function createLinkPreview(comic, cells, scale) {
  const theme = getTheme(comic);
  const shownCells = cells.slice(0, CARD_ANGLES.length);
  const pitch = isRightToLeft(comic.captionLang) ? -CARD_PITCH : CARD_PITCH;
  const cards = await Promise.all(
    shownCells.map(async (cell, index) => {
      const offset = (index - (shownCells.length - 1) / 2) * pitch;
      const left = (LINK_PREVIEW.width - CARD_AREA.width) / 2 + offset;
      const rectangle = fitRectangle(cell.raw, { ...CARD_AREA, left });
      const jpeg = await encodeForDrawing(openRaster(cell), rectangle.width * scale);
      return drawCard(jpeg, { rectangle, palette: theme.palette, angle: CARD_ANGLES[index] });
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
