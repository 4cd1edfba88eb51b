import { escapeRegExp, sortBy, sumBy, without } from 'es-toolkit';
import { drawText } from '../../lettering/typography/draw-text.js';
import { typesetText } from '../../lettering/typography/typeset-text.js';
import { getCenter } from '../rectangles.js';
import { fillPath, fillRectangle } from '../shapes.js';
import { createStarPath } from '../themes/ornaments.js';
import { getTheme } from '../themes/themes.js';
import { drawPortrait, findPortrait } from './portraits.js';

const TEXT_WIDTH = 1760;
const FONT_SIZE = 104;
const HEADING_FONT_SIZE = 220;
const MAX_HEADING_LENGTH = 28;
const MAX_TEXT_HEIGHT = 1500;
const PARAGRAPH_GAP = 72;
const PORTRAIT_SIDE = 1000;
const PORTRAIT_GAP = 190;
const STAR_RADIUS = 70;
const MIN_SCORE_RATIO = 0.5;

/** A short first line above further lines, such as "For Ellie", is set as a heading. */
function typesetParagraphs(comic) {
  const { palette, title } = getTheme(comic);
  const paragraphs = comic.dedication.split('\n').filter((line) => line.trim());
  const hasHeading = paragraphs.length > 1 && paragraphs[0].length <= MAX_HEADING_LENGTH;
  const heading = { ...title, fontSize: HEADING_FONT_SIZE * title.sizeRatio };
  return paragraphs.map((text, index) => {
    const isHeading = hasHeading && index === 0;
    const block = typesetText(text, {
      ...(isHeading ? heading : { typeface: 'body', fontSize: FONT_SIZE }),
      language: comic.captionLang,
      align: 'center',
      maxWidth: TEXT_WIDTH,
      maxHeight: MAX_TEXT_HEIGHT,
    });
    return { text, block, fill: isHeading ? palette.accent : palette.text };
  });
}

function drawStars(square, palette) {
  const { x, y } = getCenter(square);
  const stars = [-1, 0, 1].map((step) =>
    createStarPath({ x: x + 2.6 * step * STAR_RADIUS, y, radius: STAR_RADIUS * (step ? 0.6 : 1) }),
  );
  return fillPath(stars.join(''), palette.accent);
}

function listMentions(line, name) {
  return [...line.matchAll(new RegExp(escapeRegExp(name), 'giu'))].map(({ index: offset }) => ({
    offset,
    length: name.length,
    isInsideWord: /\p{Cased}/u.test(line.charAt(offset - 1) + line.charAt(offset + name.length)),
  }));
}

/**
 * The subject whom the dedication's first line names first, else the lead, else the first one. A
 * name inside a longer word ranks last: it can be inflected ("Mias"), or unrelated ("Dedicated").
 */
export function findDedicateeIndex({ dedication, subjectNames, leadIndex }) {
  const [firstLine] = dedication.split('\n');
  const mentions = subjectNames.flatMap((name, index) =>
    name ? listMentions(firstLine, name).map((mention) => ({ ...mention, index })) : [],
  );
  const [mention] = sortBy(mentions, ['isInsideWord', 'offset', ({ length }) => -length]);
  return mention?.index ?? leadIndex ?? 0;
}

/**
 * The subject's last adequate portrait, since a story's ending tends to be its happiest scene. The
 * best one is the fallback, because the next page shows it.
 */
export function findDedicationPortrait(panels, subjectIndex) {
  const best = findPortrait(panels, subjectIndex);
  const last = without(panels, best?.panel)
    .map((panel) => findPortrait([panel], subjectIndex))
    .findLast((portrait) => portrait && portrait.score >= MIN_SCORE_RATIO * best.score);
  return last ?? best;
}

/** The dedication below its dedicatee's portrait, or below stars when there is none. */
export function drawDedicationPage(comic, size) {
  const { palette } = getTheme(comic);
  const paragraphs = typesetParagraphs(comic);
  const portrait = findDedicationPortrait(comic.panels, findDedicateeIndex(comic));
  const side = portrait ? PORTRAIT_SIDE : 2 * STAR_RADIUS;
  const measureHeight = (items) => sumBy(items, ({ block }) => block.height + PARAGRAPH_GAP);
  const top = 0.46 * (size.height - side - PORTRAIT_GAP - measureHeight(paragraphs));
  const square = { left: (size.width - side) / 2, top, width: side, height: side };
  const texts = paragraphs.map((paragraph, index) => {
    const { width, height } = paragraph.block;
    const paragraphTop = top + side + PORTRAIT_GAP + measureHeight(paragraphs.slice(0, index));
    return {
      ...paragraph,
      box: { left: (size.width - width) / 2, top: paragraphTop, width, height },
    };
  });
  const content =
    fillRectangle(size, palette.paper) +
    (portrait ? drawPortrait(portrait, square, palette) : drawStars(square, palette)) +
    texts
      .map(({ block, box, fill }) => drawText(block, { x: box.left, y: box.top, fill }))
      .join('');
  return { content, texts };
}
