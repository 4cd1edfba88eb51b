import { clamp, flatMap, meanBy } from 'es-toolkit';
import {
  expandBox,
  getCenter,
  getCoveredRatio,
  getDistance,
  intersectBoxes,
  isCrossingBox,
} from '../geometry.js';
import { getBodyRatio, isClear, listClearBoxes } from '../panel-space.js';
import { aimTail, TAIL } from './aim-tail.js';

// A position is { shape, box, tail?, cost }. Costs have no unit; the lowest total wins.

const IDEAL_TAIL_LENGTH = 1.8;
export const MISSING_TAIL_COST = 40;
const MISSING_OFF_PANEL_TAIL_COST = 6;
const PIN_COST_PER_EM = 25;

function getTailCost({ start, end, gap, detour }) {
  const excess = Math.abs(gap - IDEAL_TAIL_LENGTH);
  const lengthCost = 0.35 * excess * Math.min(excess, 3);
  const downwardRatio = (end.y - start.y) / getDistance(start, end);
  return lengthCost + 3 * (1 - downwardRatio) ** 2 + 2 * detour;
}

/** A balloon without a tail keeps away from identified heads, so as not to seem theirs. */
function getUntailedCost(box, { size, heads, isMirrored }) {
  const startDistance = isMirrored ? size.width - box.x - box.width : box.x;
  const headDistances = heads
    .filter((head) => head.subjectIndex !== null)
    .map((head) => Math.abs(getCenter(head.box).x - getCenter(box).x));
  const nearness = Math.max(0, size.width / 2 - Math.min(...headDistances));
  return (startDistance + 6 * nearness) / size.width;
}

function getFreeCost({ shape, box, tail }, space) {
  const heightCost = (3 * getCenter(box).y) / space.size.height;
  const attachmentCost = tail ? getTailCost(tail) : getUntailedCost(box, space);
  const coveringCost = 12 * getBodyRatio(box, space) + 10 * getCoveredRatio(box, space.actionBox);
  return shape.cost + heightCost + attachmentCost + coveringCost;
}

function getPinnedCost({ box }, pinnedBox, space) {
  const distance = getDistance(getCenter(box), getCenter(pinnedBox));
  const resizing = Math.abs(box.width - pinnedBox.width) + Math.abs(box.height - pinnedBox.height);
  return (PIN_COST_PER_EM * distance + 0.5 * resizing) / space.fontSize;
}

/** The box of `shape` around the centre of `pinnedBox`, moved inside the bounds. */
function listPinnedBoxes({ width, height }, pinnedBox, space) {
  const { bounds } = space;
  const center = getCenter(pinnedBox);
  const x = clamp(center.x - width / 2, bounds.x, bounds.x + bounds.width - width);
  const y = clamp(center.y - height / 2, bounds.y, bounds.y + bounds.height - height);
  const box = { x, y, width, height };
  return height <= bounds.height && isClear(box, space) ? [box] : [];
}

/** The part of the panel from which a tail of `shape` comes close to `speakerBox`. */
function getTailRegion({ width, height }, speakerBox, { bounds, fontSize }) {
  const near = expandBox(speakerBox, TAIL.maxExtendedLength * fontSize);
  const region = {
    x: near.x - width,
    y: near.y - height,
    width: near.width + 2 * width,
    height: near.height + 2 * height,
  };
  return intersectBoxes(region, bounds);
}

function listShapePositions({ pinnedBox }, shapes, { space, speakerBox }) {
  return flatMap(shapes, (shape) => {
    const region = speakerBox && !pinnedBox ? getTailRegion(shape, speakerBox, space) : undefined;
    const pinnedBoxes = pinnedBox ? listPinnedBoxes(shape, pinnedBox, space) : [];
    const boxes = [...pinnedBoxes, ...listClearBoxes(shape, space, region)];
    return boxes.map((box) => ({ shape, box, tail: undefined, cost: 0 }));
  });
}

/** The `positions` from which a tail reaches `getSpeakerBox(position)` past `otherHeads`. */
function addTails(positions, { getSpeakerBox, otherHeads, space: { fontSize, captionBox } }) {
  const otherHeadBoxes = otherHeads.map((head) => head.box);
  for (const position of positions) {
    const speakerBox = getSpeakerBox(position);
    position.tail = aimTail(position, { speakerBox, otherHeadBoxes, fontSize });
  }
  return positions.filter(
    ({ tail }) =>
      tail && !(captionBox && isCrossingBox(tail.sightLine, captionBox, TAIL.clearance * fontSize)),
  );
}

function listSpeakerPositions(balloon, speaker, space) {
  const positions = listShapePositions(balloon, balloon.shapes, { space, speakerBox: speaker.box });
  const otherHeads = space.heads.filter((head) => head !== speaker);
  return addTails(positions, { getSpeakerBox: () => speaker.box, otherHeads, space });
}

/** The tail of someone outside the panel points at the side that is further from the heads. */
function listOffPanelPositions(balloon, space) {
  const { size, fontSize, heads } = space;
  const isOnRight = meanBy(heads, ({ box }) => getCenter(box).x) <= size.width / 2;
  const getSpeakerBox = ({ box }) => ({
    x: isOnRight ? size.width : -fontSize,
    y: Math.min(box.y + box.height + 1.5 * fontSize, size.height - fontSize),
    width: fontSize,
    height: fontSize,
  });
  const positions = listShapePositions(balloon, balloon.shapes, { space });
  return addTails(positions, { getSpeakerBox, otherHeads: heads, space }).filter(
    ({ tail }) => tail.gap <= TAIL.maxLength,
  );
}

/** Someone who is not a subject is taken to be outside the panel when every head is a subject's. */
function isSpeakerOffPanel({ speakerIndex }, { heads }) {
  const hasOnlySubjects = heads.length > 0 && heads.every((head) => head.subjectIndex !== null);
  return speakerIndex === null && hasOnlySubjects;
}

/**
 * Every clear position of `balloon` when it is alone in `space`, cheapest first. When its speaker
 * is visible, positions without a tail are listed only if `isTailOptional`.
 */
export function listPositions(balloon, space, { isTailOptional }) {
  const { speakerIndex, pinnedBox } = balloon;
  const speaker = space.heads.find(
    (head) => head.subjectIndex !== null && head.subjectIndex === speakerIndex,
  );
  const isOffPanel = isSpeakerOffPanel(balloon, space);
  const positions = [
    ...(speaker ? listSpeakerPositions(balloon, speaker, space) : []),
    ...(isOffPanel ? listOffPanelPositions(balloon, space) : []),
    ...(!speaker || isTailOptional
      ? listShapePositions(balloon, balloon.namedShapes, { space })
      : []),
  ];
  for (const position of positions) {
    position.cost = pinnedBox
      ? getPinnedCost(position, pinnedBox, space)
      : getFreeCost(position, space);
    if (speaker && !position.tail) position.cost += MISSING_TAIL_COST;
    if (isOffPanel && !position.tail) position.cost += MISSING_OFF_PANEL_TAIL_COST;
  }
  return positions.sort((first, second) => first.cost - second.cost);
}
