import { chunk } from 'es-toolkit';
import { isRightToLeft } from '../../lettering/typography/languages.js';
import { drawPanel } from '../letter-panel.js';
import { getPageLayout, hasWideCells, MARGIN } from '../page-layout.js';
import { locatePanelTexts } from '../panel-transcript.js';
import { fitRectangle, insetRectangle } from '../rectangles.js';
import { fillRectangle } from '../shapes.js';
import { drawTextInBox } from '../text-box.js';
import { getTheme } from '../themes/themes.js';

const MAT_WIDTH = 22;
const PANEL_GAP = 2 * MAT_WIDTH;
const PAGE_NUMBER_SIDE = 92;

/** The panels of each story page: one tall panel, or two wide ones. */
export function groupPanelsByPage({ panels, panelCount }) {
  return chunk(panels, hasWideCells(panelCount) ? 2 : 1);
}

function layOutStoryPage(comic, { panelCount, area }) {
  const { cellSize } = getPageLayout(comic.panelCount);
  const height = (area.height - (panelCount - 1) * PANEL_GAP) / panelCount;
  return Array.from({ length: panelCount }, (_, index) => {
    const rectangle = fitRectangle(cellSize, {
      ...area,
      top: area.top + index * (height + PANEL_GAP),
      height,
    });
    if (panelCount === 1) return rectangle;
    // A pair is staggered in the reading direction, so that it spans the page.
    const isAtLeft = (index === 0) !== isRightToLeft(comic.captionLang);
    return { ...rectangle, left: area.left + (isAtLeft ? 0 : area.width - rectangle.width) };
  });
}

function drawPageNumber(comic, pageNumber, size) {
  const { palette } = getTheme(comic);
  const side = PAGE_NUMBER_SIDE;
  const box = {
    left: (size.width - side) / 2,
    top: size.height - MARGIN - side,
    width: side,
    height: side,
  };
  const style = { language: comic.captionLang, fontSize: 0.56 * side, color: palette.bandText };
  return (
    fillRectangle(box, palette.band, side / 2) +
    drawTextInBox(String(pageNumber), { ...style, box })
  );
}

/** The theme's backdrop fills the corners that a staggered pair leaves free. */
function drawPairBackground({ drawBackdrop, palette }, { size, rectangles }) {
  const mats = rectangles.map((rectangle) =>
    fillRectangle(insetRectangle(rectangle, -MAT_WIDTH), palette.paper),
  );
  return drawBackdrop(size) + mats.join('');
}

/** `panels` carry their `layout`. */
export function drawStoryPage(comic, panels, { size, pageNumber }) {
  const theme = getTheme(comic);
  const page = insetRectangle(size, MARGIN);
  const area = { ...page, height: page.height - PAGE_NUMBER_SIDE - 2 * MAT_WIDTH };
  const rectangles = layOutStoryPage(comic, { panelCount: panels.length, area });
  const background =
    panels.length > 1
      ? drawPairBackground(theme, { size, rectangles })
      : fillRectangle(size, theme.palette.paper);
  return {
    content:
      background +
      panels.map((panel, index) => drawPanel(comic, panel, rectangles[index])).join('') +
      drawPageNumber(comic, pageNumber, size),
    texts: panels.flatMap((panel, index) => locatePanelTexts(comic, panel, rectangles[index])),
  };
}
