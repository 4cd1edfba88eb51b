import { chunk } from 'es-toolkit';
import { isRightToLeft } from '../../lettering/typography/languages.js';
import { drawPanel } from '../letter-panel.js';
import { getPageLayout, hasWideCells, MARGIN } from '../page-layout.js';
import { locatePanelTexts } from '../panel-transcript.js';
import { fitRectangle, insetRectangle } from '../rectangles.js';
import { fillRectangle } from '../shapes.js';
import { drawTextInBox } from '../text-box.js';
import { getTheme } from '../themes/themes.js';

const PANEL_GAP = 56;
const PAGE_NUMBER_HEIGHT = 100;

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

/** `panels` carry their `layout`. */
export function drawStoryPage(comic, panels, { size, pageNumber }) {
  const { palette } = getTheme(comic);
  const page = insetRectangle(size, MARGIN);
  const area = { ...page, height: page.height - PAGE_NUMBER_HEIGHT };
  const rectangles = layOutStoryPage(comic, { panelCount: panels.length, area });
  const number = drawTextInBox(String(pageNumber), {
    box: { ...page, top: area.top + area.height + 40, height: PAGE_NUMBER_HEIGHT - 40 },
    language: comic.captionLang,
    fontSize: 64,
    color: palette.accent,
  });
  return {
    content:
      fillRectangle(size, palette.paper) +
      panels.map((panel, index) => drawPanel(comic, panel, rectangles[index])).join('') +
      number,
    texts: panels.flatMap((panel, index) => locatePanelTexts(comic, panel, rectangles[index])),
  };
}
