import { chunk, range } from 'es-toolkit';
import { PHOTO_LIMITS } from '../../http/api-contract.js';
import { isRightToLeft } from '../../lettering/typography/languages.js';
import { MARGIN } from '../page-layout.js';
import { getPrintedStrings } from '../printed-strings.js';
import { insetRectangle } from '../rectangles.js';
import { fillRectangle, moveElements } from '../shapes.js';
import { drawTextInBox } from '../text-box.js';
import { getTheme } from '../themes/themes.js';
import { drawTitleStrip } from '../title.js';
import { drawMedallion, drawPortrait, findPortrait } from './portraits.js';

const HEADING_HEIGHT = 380;
const MAX_PORTRAIT_SIDE = 1500;
const NAME_RATIO = 0.24;

/** The subjects that have a portrait or a name; none unless there are both portraits and names. */
export function listCharacters({ panels, subjectNames }) {
  const characters = range(PHOTO_LIMITS.maxSubjectCount)
    .map((index) => ({ name: subjectNames[index] ?? '', portrait: findPortrait(panels, index) }))
    .filter(({ name, portrait }) => name || portrait);
  const hasPortrait = characters.some(({ portrait }) => portrait);
  return hasPortrait && subjectNames.some(Boolean) ? characters : [];
}

/** A square for each portrait, in centered rows of one or two. */
function layOutPortraits(count, area, isMirrored) {
  const columnCount = count > 2 ? 2 : 1;
  const rows = chunk(range(count), columnCount);
  const pitch = { x: area.width / columnCount, y: area.height / rows.length };
  const side = Math.min(MAX_PORTRAIT_SIDE, 0.82 * pitch.x, (0.92 * pitch.y) / (1 + NAME_RATIO));
  const rowHeight = Math.min(pitch.y, 1.45 * side);
  const firstTop =
    area.top + (area.height - rowHeight * (rows.length - 1) - side * (1 + NAME_RATIO)) / 2;
  return rows.flatMap((row, rowIndex) =>
    row.map((_, column) => {
      const offset = (column - (row.length - 1) / 2) * pitch.x * (isMirrored ? -1 : 1);
      const left = area.left + (area.width - side) / 2 + offset;
      return { left, top: firstTop + rowIndex * rowHeight, width: side, height: side };
    }),
  );
}

function drawCharacter(comic, { name, portrait }, square) {
  const { palette } = getTheme(comic);
  const language = comic.captionLang;
  const side = square.width;
  const nameRow = { ...square, top: square.top + 1.07 * side, height: 0.17 * side };
  const box = insetRectangle(nameRow, -0.08 * side, 0);
  const picture = portrait
    ? drawPortrait(portrait, square, palette)
    : drawMedallion(square, palette) +
      drawTextInBox(new Intl.Segmenter().segment(name).containing(0).segment, {
        box: square,
        language,
        typeface: 'display',
        fontSize: side / 2,
        color: palette.accent,
      });
  const label = drawTextInBox(name, { box, language, fontSize: 0.14 * side, color: palette.text });
  return { content: picture + label, text: name, box };
}

export function drawCharactersPage(comic, characters, size) {
  const heading = getPrintedStrings(comic.captionLang).characters;
  const page = insetRectangle(size, MARGIN);
  const headingBox = { ...page, height: HEADING_HEIGHT };
  const areaTop = page.top + HEADING_HEIGHT + 40;
  const area = { ...page, top: areaTop, height: page.top + page.height - areaTop };
  const squares = layOutPortraits(characters.length, area, isRightToLeft(comic.captionLang));
  const items = characters.map((character, index) =>
    drawCharacter(comic, character, squares[index]),
  );
  const content =
    fillRectangle(size, getTheme(comic).palette.paper) +
    moveElements(drawTitleStrip({ ...comic, title: heading }, headingBox), headingBox, headingBox) +
    items.map((item) => item.content).join('');
  return { content, texts: [{ text: heading, box: headingBox }, ...items] };
}
