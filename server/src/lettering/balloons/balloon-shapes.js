import { minBy, range, sortBy, uniqBy } from 'es-toolkit';
import { BREAK_LEVELS } from '../typography/line-breaks.js';
import { createParagraph, wrapParagraph } from '../typography/paragraph.js';
import { createTextBlock, typesetText } from '../typography/typeset-text.js';
import { getChordRatio, getRadialRatio } from './superellipse.js';

/**
 * Lengths are in em. Scallops and spikes extend `rim` beyond the body, and a tail beyond them.
 * `fontScales` are in order of preference.
 */
export const BALLOON_STYLES = {
  speech: {
    typeface: 'body',
    fontScales: [1],
    padding: { x: 0.5, y: 0.32 },
    rim: 0,
    minTailLength: 1,
  },
  thought: {
    typeface: 'body',
    fontScales: [1],
    padding: { x: 0.4, y: 0.26 },
    rim: 0.4,
    minTailLength: 1.25,
  },
  shout: {
    typeface: 'display',
    fontScales: [1.5, 1.25],
    padding: { x: 0.25, y: 0.16 },
    rim: 0.75,
    minTailLength: 0.85,
  },
};
export const OUTLINE_WIDTH = 0.12;

const IDEAL_ASPECT_RATIO = 1.7;
const BODY_ASPECT_RATIOS = range(11).map((index) => 1.15 ** index);
const MIN_RADII = { x: 1.5, y: 1.15 };
const SHAPE_COUNT_PER_FONT_SCALE = 4;
const REDUCED_FONT_SCALE_COST = 4;
const MAX_WRAPPING_COUNT = 5;
const NAME_TAG = {
  fontScale: 0.68,
  paddingX: 0.4,
  paddingY: 0.2,
  minTextHeight: 0.55,
  textGap: 0.4,
};

/** Lines follow the outline: short at the top and bottom, long in the middle. */
function listWidthRatios(lineCount) {
  const middle = (lineCount - 1) / 2;
  return range(lineCount).map((line) =>
    getChordRatio((Math.abs(line - middle) + 0.5) / (middle + 1)),
  );
}

/** The radii of the smallest body that holds each padded line of `wrapping`. */
function fitBody(wrapping, { textScale, padding }) {
  const corners = wrapping.lines.map(({ width, baseline, ascent, descent }) => {
    const offset = baseline - wrapping.height / 2;
    const y = Math.max(ascent - offset, offset + descent);
    return { x: (width / 2) * textScale + padding.x, y: y * textScale + padding.y };
  });
  const bodies = BODY_ASPECT_RATIOS.map((x) => {
    const scale = Math.max(...corners.map((corner) => getRadialRatio(corner, { x, y: 1 })));
    return { x: Math.max(MIN_RADII.x, x * scale), y: Math.max(MIN_RADII.y, scale) };
  });
  // The exponent favours narrow bodies slightly, because panels are short of width.
  return minBy(bodies, ({ x, y }) => x ** 1.2 * y);
}

function listWrappings(paragraph, level) {
  const idealLineCount = Math.sqrt(paragraph.width / paragraph.lineHeight / IDEAL_ASPECT_RATIO);
  const pointCount = paragraph.getBreakPoints(level).length;
  const lastCount = Math.min(pointCount + 1, Math.ceil(1.4 * idealLineCount) + 1);
  const firstCount = Math.min(lastCount, Math.max(1, Math.floor(0.7 * idealLineCount)));
  const step = Math.ceil((lastCount - firstCount + 1) / MAX_WRAPPING_COUNT);
  return range(lastCount, firstCount - 1, -step).map((lineCount) =>
    wrapParagraph(paragraph, { widthRatios: listWidthRatios(lineCount), level }),
  );
}

function createShape(paragraph, wrapping, { kind, fontSize, fontScale }) {
  const { padding, rim } = BALLOON_STYLES[kind];
  const textScale = fontScale * paragraph.sizeRatio;
  const radii = fitBody(wrapping, { textScale, padding });
  const margin = rim + OUTLINE_WIDTH;
  const inkArea = Math.max(1, paragraph.width * textScale ** 2);
  return {
    kind,
    block: createTextBlock(paragraph, wrapping, {
      fontSize: fontSize * textScale,
      align: 'center',
    }),
    radii: { x: radii.x * fontSize, y: radii.y * fontSize },
    width: 2 * (radii.x + margin) * fontSize,
    height: 2 * (radii.y + margin) * fontSize,
    tagHeight: 0,
    cost:
      5 * Math.log(radii.x / radii.y / IDEAL_ASPECT_RATIO) ** 2 +
      4 * Math.log((radii.x * radii.y) / inkArea) +
      0.25 * wrapping.penalty,
  };
}

/** The best shapes of `paragraph` at one `fontScale`. The first has a `cost` of 0. */
function listParagraphShapes(paragraph, { maxWidth, ...style }) {
  const listShapes = (level) =>
    listWrappings(paragraph, level)
      .map((wrapping) => createShape(paragraph, wrapping, style))
      .filter((shape) => shape.width <= maxWidth);

  const shapes = listShapes(BREAK_LEVELS.betweenWords);
  if (!shapes.some((shape) => shape.width <= 0.7 * maxWidth)) {
    shapes.push(...listShapes(BREAK_LEVELS.insideWords));
  }
  if (shapes.length === 0) shapes.push(...listShapes(BREAK_LEVELS.anywhere));
  return uniqBy(sortBy(shapes, ['cost']), (shape) => shape.width)
    .slice(0, SHAPE_COUNT_PER_FONT_SCALE)
    .map((shape, _, [best]) => ({ ...shape, cost: shape.cost - best.cost }));
}

/** The ways to set one balloon within `maxWidth`. `width` and `height` include the outline. */
export function listBalloonShapes({ kind, text }, { language, fontSize, maxWidth }) {
  const { typeface, fontScales } = BALLOON_STYLES[kind];
  const paragraph = createParagraph(text, { language, typeface, isUppercase: true });
  return fontScales.flatMap((fontScale, index) =>
    listParagraphShapes(paragraph, { kind, fontSize, fontScale, maxWidth }).map((shape) => ({
      ...shape,
      cost: shape.cost + index * REDUCED_FONT_SCALE_COST,
    })),
  );
}

/** A label with the speaker's name, for a balloon without a tail. Undefined for an empty `name`. */
export function createNameTag(name, { language, fontSize, maxWidth }) {
  const block = typesetText(name, {
    language,
    isUppercase: true,
    fontSize: NAME_TAG.fontScale * fontSize,
    maxWidth: maxWidth - (2 * NAME_TAG.paddingX + OUTLINE_WIDTH) * fontSize,
    maxHeight: fontSize,
  });
  if (block.width === 0) return undefined;
  const textHeight = Math.max(block.height, NAME_TAG.minTextHeight * fontSize);
  return {
    block,
    width: block.width + 2 * NAME_TAG.paddingX * fontSize,
    height: textHeight + 2 * NAME_TAG.paddingY * fontSize,
  };
}

/** `shape` with `tag` across its top edge. `tagHeight` is what the tag adds above the body. */
export function attachNameTag(shape, tag, fontSize) {
  if (!tag) return shape;
  const textTop = (shape.height - shape.block.height) / 2;
  const overlap = Math.min(0.7 * tag.height, textTop - NAME_TAG.textGap * fontSize);
  const tagHeight = Math.max(0, tag.height - overlap);
  const width = Math.max(shape.width, tag.width + OUTLINE_WIDTH * fontSize);
  return { ...shape, tag, tagHeight, width, height: shape.height + tagHeight };
}
