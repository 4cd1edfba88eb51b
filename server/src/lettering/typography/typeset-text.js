import { isRightToLeft } from './languages.js';
import { BREAK_LEVELS } from './line-breaks.js';
import { createParagraph, wrapParagraph } from './paragraph.js';

/**
 * Positioned text, in pixels. Its box is that of the ink.
 *
 * @typedef {{ text: string, fontSize: number, width: number, height: number,
 *   lines: { text: string, x: number, baseline: number, width: number }[] }} TextBlock
 */

/** For each break level, the share of its size that text gives up to avoid that level. */
const LEVEL_WEIGHTS = [1, 0.75, 0.5];

/** From 0 for the left edge to 1 for the right edge. */
export function getAlignmentRatio(align, language) {
  const ratio = { start: 0, center: 0.5, end: 1 }[align];
  return isRightToLeft(language) ? 1 - ratio : ratio;
}

/** Scales a result of wrapParagraph to a TextBlock. */
export function createTextBlock(paragraph, wrapping, { fontSize, align }) {
  const alignmentRatio = getAlignmentRatio(align, paragraph.language);
  return {
    text: paragraph.text,
    fontSize,
    width: wrapping.width * fontSize,
    height: wrapping.height * fontSize,
    lines: wrapping.lines.map(({ text, glyphs, left, width, baseline }) => {
      const x = (wrapping.width - width) * alignmentRatio * fontSize;
      const originX = x - left * fontSize;
      return { text, glyphs, x, originX, baseline: baseline * fontSize, width: width * fontSize };
    }),
  };
}

/** The wrapping with the largest scale, up to 1, in a box of `maxWidth` x `maxHeight` em. */
function fitWrapping(paragraph, { level, maxWidth, maxHeight }) {
  let best = { scale: 0 };
  // Without a height limit, fewer lines than this cannot fit at full size.
  const neededLineCount = maxHeight === Infinity ? Math.floor(paragraph.width / maxWidth) : 1;
  const pointCount = paragraph.getBreakPoints(level).length;
  const firstLineCount = Math.max(1, Math.min(neededLineCount, pointCount + 1));
  for (let lineCount = firstLineCount; lineCount <= pointCount + 1; lineCount += 1) {
    const widthRatios = Array(lineCount).fill(1);
    const wrapping = wrapParagraph(paragraph, { widthRatios, level, maxWidth });
    const heightScale = maxHeight / wrapping.height;
    const scale = Math.min(1, maxWidth / wrapping.width, heightScale);
    if (scale > best.scale) best = { scale, wrapping };
    if (best.scale >= Math.min(1, heightScale)) break;
  }
  return best;
}

/**
 * Sets `text` in lines of similar length, at the largest size up to `fontSize` that fits
 * `maxWidth` x `maxHeight`. With `isSizeFixed`, it breaks words before it shrinks.
 *
 * @returns {TextBlock}
 */
export function typesetText(text, options) {
  const { language, typeface = 'body', align = 'start', font, isUppercase, isSizeFixed } = options;
  const paragraph = createParagraph(text, { language, typeface, font, isUppercase });
  const fontSize = options.fontSize * paragraph.sizeRatio;
  if (!paragraph.text) return { text: '', fontSize, width: 0, height: 0, lines: [] };

  const maxWidth = (options.maxWidth ?? Infinity) / fontSize;
  const maxHeight = (options.maxHeight ?? Infinity) / fontSize;
  let best = { score: 0 };
  for (const level of Object.values(BREAK_LEVELS)) {
    const weight = isSizeFixed ? 1 : LEVEL_WEIGHTS[level];
    if (best.score >= weight) break;
    const { scale, wrapping } = fitWrapping(paragraph, { level, maxWidth, maxHeight });
    if (scale * weight > best.score) best = { score: scale * weight, scale, wrapping };
  }
  return createTextBlock(paragraph, best.wrapping, { fontSize: fontSize * best.scale, align });
}
