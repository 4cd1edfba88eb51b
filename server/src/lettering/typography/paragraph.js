import { memoize, sum, sumBy } from 'es-toolkit';
import { listBreakPoints } from './line-breaks.js';
import { prepareText } from './prepare-text.js';
import { measureOffsets, shapeLine } from './shape-line.js';
import { getTypeface } from './typefaces.js';

/** Lengths in this module are in em. */
const HYPHEN_WIDTH = 0.45;
const MIN_LINE_GAP = 0.06;
const OVERFLOW_COST = 1000;

/**
 * Text that is measured once and can then be wrapped in many ways.
 *
 * @param {{ language: string, typeface: 'body' | 'display', isUppercase?: boolean,
 *   font?: { family: string, variant: string, lineHeight?: number } }} options `font` replaces
 *   Bangers for display text.
 */
export function createParagraph(typedText, { language, typeface, font, isUppercase }) {
  const text = prepareText(typedText, {
    language,
    isUppercase: isUppercase ?? typeface === 'display',
  });
  const style = { language, ...getTypeface(typeface, { language, text, font }) };
  const offsets = measureOffsets(text, style);
  return {
    ...style,
    text,
    offsets,
    width: offsets.at(-1),
    getBreakPoints: memoize((level) => listBreakPoints(text, { language, level })),
    shapeLine: memoize((lineText) => shapeLine(lineText, style)),
  };
}

/** Dynamic programming: the break points whose lines deviate least from `idealWidths`. */
function chooseBreaks(paragraph, points, { idealWidths, maxWidth }) {
  const { text, offsets } = paragraph;
  const lineEnds = points.map(({ index, suffix }) =>
    suffix ? offsets[index] + HYPHEN_WIDTH : offsets[text[index - 1] === ' ' ? index - 1 : index],
  );
  let paths = [{ cost: 0, point: points[0] }];
  for (const idealWidth of idealWidths) {
    const previousPaths = paths;
    paths = points.map((point, end) => {
      const best = { cost: Infinity, point, previous: undefined };
      for (let start = Math.min(end, previousPaths.length) - 1; start >= 0; start -= 1) {
        const width = lineEnds[end] - offsets[points[start].index];
        const lineCost = (width - idealWidth) ** 2 + OVERFLOW_COST * Math.max(0, width - maxWidth);
        // Starting the line earlier only makes it wider.
        if (width > 2 * idealWidth && best.previous) break;
        const cost = previousPaths[start].cost + lineCost + point.penalty;
        if (cost < best.cost) Object.assign(best, { cost, previous: previousPaths[start] });
      }
      return best;
    });
  }
  const chosen = [];
  for (let path = paths.at(-1); path; path = path.previous) chosen.unshift(path.point);
  return chosen;
}

/** Gives each line a `baseline`, measured from the top of the ink. Tall lines get more leading. */
function stackLines(lines, lineHeight) {
  let baseline = 0;
  return lines.map((line, index) => {
    const inkDistance = (lines[index - 1]?.descent ?? 0) + line.ascent;
    baseline += index === 0 ? line.ascent : Math.max(lineHeight, inkDistance + MIN_LINE_GAP);
    return { ...line, baseline };
  });
}

/**
 * Breaks `paragraph` into one line for each of `widthRatios`, with widths in about those
 * proportions, at break points up to `level`. There must be enough of them.
 *
 * @returns {{ lines: object[], width: number, height: number, penalty: number }}
 */
export function wrapParagraph(paragraph, { widthRatios, level, maxWidth = Infinity }) {
  const { text, lineHeight } = paragraph;
  const points = [
    { index: 0, penalty: 0 },
    ...paragraph.getBreakPoints(level),
    { index: text.length, penalty: 0 },
  ];
  const idealWidths = widthRatios.map((ratio) => (paragraph.width * ratio) / sum(widthRatios));
  const chosen = chooseBreaks(paragraph, points, { idealWidths, maxWidth });
  const lineTexts = chosen
    .slice(1)
    .map(({ index, suffix = '' }, line) => text.slice(chosen[line].index, index).trim() + suffix);
  const lines = stackLines(lineTexts.map(paragraph.shapeLine), lineHeight);
  return {
    lines,
    width: Math.max(...lines.map((line) => line.width)),
    height: lines.at(-1).baseline + lines.at(-1).descent,
    penalty: sumBy(chosen, (point) => point.penalty),
  };
}
