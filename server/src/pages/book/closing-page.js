import { uniq } from 'es-toolkit';
import { drawCard } from '../card.js';
import { drawCreditsBand } from '../credits.js';
import { getPrintedStrings } from '../printed-strings.js';
import { fitRectangle, projectBox } from '../rectangles.js';
import { getTheme } from '../themes/themes.js';
import { drawTitle } from '../title.js';

// Boxes are in fractions of the page. The last card lies on top.
const TITLE_BOX = { x: 0.08, y: 0.06, width: 0.84, height: 0.17 };
const BAND_BOX = { x: 0, y: 0.915, width: 1, height: 0.085 };
const CARDS = [
  { angle: -7, box: { x: 0.08, y: 0.27, width: 0.4, height: 0.3 } },
  { angle: 6, box: { x: 0.52, y: 0.26, width: 0.4, height: 0.3 } },
  { angle: -2, box: { x: 0.22, y: 0.52, width: 0.56, height: 0.35 } },
];

/** "The End" above snapshots from the story's beginning, middle and end. */
export function drawClosingPage(comic, size) {
  const theme = getTheme(comic);
  const page = { left: 0, top: 0, ...size };
  const drawnPanels = comic.panels.filter((panel) => panel.image);
  const shownPanels = uniq(
    [0, Math.floor((drawnPanels.length - 1) / 2), -1].map((index) => drawnPanels.at(index)),
  );
  const cards = CARDS.slice(-shownPanels.length).map(({ angle, box }, index) => {
    const { image, artAspectRatio } = shownPanels[index];
    const rectangle = fitRectangle({ width: artAspectRatio, height: 1 }, projectBox(box, page));
    return drawCard(image, { rectangle, palette: theme.palette, angle, matRatio: 0.035 });
  });
  const text = getPrintedStrings(comic.captionLang).end;
  const box = projectBox(TITLE_BOX, page);
  const content =
    theme.drawBackdrop(size) +
    cards.join('') +
    drawTitle(comic, { text, box, fontSize: 0.2 * size.width }) +
    drawCreditsBand(comic, projectBox(BAND_BOX, page));
  return { content, texts: [{ text, box }] };
}
