import { sumBy } from 'es-toolkit';
import { listArtPositions } from './art-positions.js';
import { attachNameTag, createNameTag, listBalloonShapes } from './balloons/balloon-shapes.js';
import { MISSING_TAIL_COST } from './balloons/list-positions.js';
import { placeBalloons } from './balloons/place-balloons.js';
import { createCaption, stretchCaption } from './caption-box.js';
import { areOverlapping, expandBox } from './geometry.js';
import { addCaptionBox, createPanelSpace } from './panel-space.js';
import { listSoundEffectShapes, placeSoundEffect } from './sound-effect.js';
import { isRightToLeft } from './typography/languages.js';
import { createParagraph } from './typography/paragraph.js';

/** In em. */
const DEFAULT_BORDER_WIDTH = 0.18;
/** From a balloon's outline to the cell's edge, in em. */
const BORDER_MARGIN = 0.42;
/** Text without room is tried again at this multiple of its font size, or less. */
const SHRINK_RATIO = 0.82;
/** The share of the cell that its text, without balloons, can cover at most. */
const MAX_TEXT_AREA_RATIO = 0.25;
/** The art moves no further once its balloons cost less than this on average. */
const ACCEPTABLE_BALLOON_COST = 16;
/** After this many art positions without room, the search checks that the lowest one has any. */
const LOWEST_ART_PROBE_INDEX = 4;
/** Text that is far too long is tried at one art position in this many. */
const FIRST_FIT_STRIDE = 3;

function scaleBox({ x, y, width, height }, scaleX, scaleY) {
  return { x: x * scaleX, y: y * scaleY, width: width * scaleX, height: height * scaleY };
}

function createBalloonOptions(balloon, panel) {
  const { size, language, fontSize, bounds, subjectNames } = panel;
  const options = { language, fontSize, maxWidth: bounds.width };
  const shapes = listBalloonShapes(balloon, options);
  const tag = createNameTag(subjectNames[balloon.speakerIndex] ?? '', options);
  return {
    speakerIndex: balloon.speakerIndex,
    pinnedBox: balloon.box && scaleBox(balloon.box, size.width, size.height),
    shapes,
    namedShapes: shapes.map((shape) => attachNameTag(shape, tag, fontSize)),
  };
}

/** A caption may share its border with the art's, and takes at most half of the cell. */
function isCaptionClear({ bounds }, { size, borderWidth }, space) {
  const inside = { ...bounds, height: bounds.height - borderWidth };
  return (
    bounds.height <= size.height / 2 &&
    !space.occupiedBoxes.some((box) => areOverlapping(box, inside))
  );
}

/** Places every item with the art at `artPosition`. Undefined when one has no clear position. */
function arrangeItems(panel, items, { artPosition, isTailOptional, toleratedCost }) {
  const artSpace = createPanelSpace(panel, artPosition);
  const { caption } = items;
  if (caption && !isCaptionClear(caption, panel, artSpace)) return undefined;

  const space = caption ? addCaptionBox(artSpace, caption.bounds) : artSpace;
  const balloons = placeBalloons(items.balloons, space, { isTailOptional });
  if (!balloons) return undefined;

  const soundEffect = placeSoundEffect(items.soundEffects, space, balloons.positions);
  if (items.soundEffects.length > 0 && !soundEffect) return undefined;

  const cost = artPosition.cost + balloons.cost;
  const isAcceptable =
    balloons.cost <= ACCEPTABLE_BALLOON_COST * items.balloons.length + toleratedCost;
  return {
    ...artPosition,
    caption,
    positions: balloons.positions,
    soundEffect,
    cost,
    isAcceptable,
  };
}

/** The cheapest result of `createArrangement` over `artPositions`, which are in order of their cost. */
function searchArtPositions(artPositions, createArrangement) {
  let best;
  for (const [index, artPosition] of artPositions.entries()) {
    // What does not fit above the lowest art will not fit above higher art.
    if (!best && index === LOWEST_ART_PROBE_INDEX && !createArrangement(artPositions.at(-1))) break;
    if (best && (best.isAcceptable || artPosition.cost >= best.cost)) break;
    const arrangement = createArrangement(artPosition);
    if (arrangement && (!best || arrangement.cost < best.cost)) best = arrangement;
  }
  return best;
}

/** Unless a balloon is pinned, the art moves to save a tail, but does not shrink for it. */
function findArrangement(panel, { isFirstFitEnough }) {
  const items = {
    caption: createCaption(panel.captionText ?? '', panel),
    balloons: panel.balloons.map((balloon) => createBalloonOptions(balloon, panel)),
    soundEffects: listSoundEffectShapes(panel.soundEffect ?? '', panel),
  };
  const artPositions = listArtPositions(panel, items.caption?.bounds.height ?? 0);
  const searchArrangements = (options, candidates = artPositions) =>
    searchArtPositions(candidates, (artPosition) =>
      arrangeItems(panel, items, { artPosition, toleratedCost: 0, ...options }),
    );
  if (isFirstFitEnough) {
    const sparsePositions = artPositions.filter((_, index) => index % FIRST_FIT_STRIDE === 0);
    return searchArrangements({ isTailOptional: true, toleratedCost: Infinity }, sparsePositions);
  }
  if (panel.balloons.some((balloon) => balloon.box))
    return searchArrangements({ isTailOptional: true });
  const fullSizePositions = artPositions.filter(({ isShrunk }) => !isShrunk);
  return (
    searchArrangements({ isTailOptional: false }, fullSizePositions) ??
    searchArrangements({ isTailOptional: true, toleratedCost: MISSING_TAIL_COST })
  );
}

/** The size at which the panel's text would fill its share of the cell: larger ones need no trial. */
function getMaxFontSize({ size, language, captionText, balloons }) {
  const areaInSquareEm = sumBy([captionText ?? '', ...balloons.map(({ text }) => text)], (text) => {
    const { width, lineHeight } = createParagraph(text, { language, typeface: 'body' });
    return width * lineHeight;
  });
  return Math.sqrt((MAX_TEXT_AREA_RATIO * size.width * size.height) / areaInSquareEm);
}

function createLayout(panel, { art, frame, caption, positions, soundEffect }) {
  const { size, fontSize, borderWidth } = panel;
  const otherBoxes = [
    ...positions.map(({ box }) => box),
    ...(soundEffect ? [soundEffect.bounds] : []),
  ];
  const isCaptionAloneOnPaper =
    caption?.bounds.height <= frame.top + borderWidth &&
    frame.width === size.width &&
    otherBoxes.every((box) => box.y >= frame.top + borderWidth);
  const addBox = (item) =>
    item && { ...item, box: scaleBox(item.bounds, 1 / size.width, 1 / size.height) };
  return {
    size,
    fontSize,
    borderWidth,
    art,
    frame,
    caption: addBox(isCaptionAloneOnPaper ? stretchCaption(caption, panel, frame) : caption),
    balloons: positions.map(({ shape, box, tail }, index) =>
      addBox({
        ...panel.balloons[index],
        bounds: box,
        shape,
        tail: tail && { start: tail.start, end: tail.end },
      }),
    ),
    soundEffect: addBox(soundEffect),
  };
}

/**
 * Positions the art and the lettering of one panel. Nothing covers a head, another item or the
 * border, and no character is dropped: text that has no room at `fontSize` is set smaller, and the
 * layout then has `isFitting: false`.
 *
 * @param {object} panel
 * @param {{ width: number, height: number }} panel.size The cell with its border, in page pixels.
 * @param {{ subjectIndex: number | null, box: Box }[]} panel.heads In fractions of the art.
 * @param {{ speakerIndex: number | null, kind: string, text: string, box?: Box }[]} panel.balloons
 *   In reading order. A `box`, in fractions of the cell, pins the balloon's centre.
 * @returns The input of drawLettering. `art`, `frame` and each item's `bounds` are in pixels, and
 *   each item's `box` is in fractions of the cell.
 */
export function layOutLettering({ heads = [], balloons = [], subjectNames = [], ...panel }) {
  const { size, language } = panel;
  const borderWidth = panel.borderWidth ?? Math.round(DEFAULT_BORDER_WIDTH * panel.fontSize);
  const margin = Math.max(BORDER_MARGIN * panel.fontSize, 2 * borderWidth);
  const settings = {
    ...panel,
    heads,
    balloons,
    subjectNames,
    borderWidth,
    artAspectRatio: panel.artAspectRatio ?? size.width / size.height,
    isMirrored: isRightToLeft(language),
    bounds: expandBox({ x: 0, y: 0, ...size }, -margin),
  };
  let fontSize = Math.min(panel.fontSize, getMaxFontSize(settings));
  while (fontSize >= 1) {
    // Text that is far too long is not worth a full search, which is slowest for small balloons.
    const isFirstFitEnough = fontSize < SHRINK_RATIO * panel.fontSize;
    const arrangement = findArrangement({ ...settings, fontSize }, { isFirstFitEnough });
    if (arrangement) {
      const layout = createLayout({ ...settings, fontSize }, arrangement);
      return { ...layout, isFitting: fontSize === panel.fontSize };
    }
    fontSize *= SHRINK_RATIO;
  }
  throw new RangeError(
    `A cell of ${size.width} x ${size.height} px is too small for its lettering`,
  );
}
