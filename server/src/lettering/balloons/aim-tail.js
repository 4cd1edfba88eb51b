import { clamp } from 'es-toolkit';
import {
  expandBox,
  findEntryRatio,
  getCenter,
  getDistance,
  interpolatePoint,
  isCrossingBox,
} from '../geometry.js';
import { BALLOON_STYLES } from './balloon-shapes.js';
import { getChordRatio, projectOntoOutline } from './superellipse.js';

/** In em. `clearance` is the distance from the tail's axis to anything but its own balloon. */
export const TAIL = {
  baseWidth: 1.2,
  maxLength: 3.4,
  maxExtendedLength: 9,
  headGap: 0.35,
  clearance: 0.45,
};

/** A tail ends at least this many times as far from any other head as from its speaker. */
const MIN_DISTANCE_RATIO = 1.6;
/** How far from a balloon's middle its tail may start, in fractions of the horizontal radius. */
const MAX_BASE_OFFSET_RATIO = 0.66;
const ORIGIN = { x: 0, y: 0 };

/**
 * Where the tail leaves a body with `radii`, for a head at `target`; both are relative to the body's
 * centre. Above the head, the base slides towards it, so that the tail passes no neighbour.
 */
function findTailBase(target, radii) {
  const radialBase = projectOntoOutline(target, radii);
  const ratio = clamp((0.8 * target.x) / radii.x, -MAX_BASE_OFFSET_RATIO, MAX_BASE_OFFSET_RATIO);
  const canSlide = target.y > radii.y && Math.abs(ratio * radii.x) > Math.abs(radialBase.x);
  return canSlide ? { x: ratio * radii.x, y: getChordRatio(ratio) * radii.y } : radialBase;
}

/** A head is the oval in its box, so a tail that stops at a corner of the box ends further from it. */
function getDistanceToOval(point, box) {
  const center = getCenter(box);
  const ratio = getDistance(
    { x: (point.x - center.x) / box.width, y: (point.y - center.y) / box.height },
    ORIGIN,
  );
  return getDistance(point, center) * (1 - 0.5 / ratio);
}

function isAmbiguous(tail, { speakerBox, otherHeadBoxes, fontSize }) {
  const speakerDistance = getDistanceToOval(tail.end, speakerBox);
  return otherHeadBoxes.some(
    (headBox) =>
      getDistanceToOval(tail.end, headBox) < MIN_DISTANCE_RATIO * speakerDistance ||
      isCrossingBox(tail, headBox, TAIL.headGap * fontSize),
  );
}

/**
 * The tail from a balloon of `shape` in `box` to `speakerBox`, or undefined when it would be too
 * short, touch one of `otherHeadBoxes` or seem to point at one.
 *
 * @returns {{ start: Point, end: Point, sightLine: Segment, gap: number, detour: number } | undefined}
 *   `start` is on the body, and `sightLine` continues to the head's box. In em, `gap` is the visible
 *   length of that line, and `detour` what is left from its end to the head.
 */
export function aimTail({ shape, box }, { speakerBox, otherHeadBoxes, fontSize }) {
  const center = getCenter(box);
  const head = getCenter(speakerBox);
  const offset = findTailBase({ x: head.x - center.x, y: head.y - center.y }, shape.radii);
  const start = { x: center.x + offset.x, y: center.y + offset.y };
  const stopBox = expandBox(speakerBox, TAIL.headGap * fontSize);
  const stop = interpolatePoint(start, head, findEntryRatio({ start, end: head }, stopBox));
  const { rim, minTailLength } = BALLOON_STYLES[shape.kind];
  const gap = getDistance(start, stop) / fontSize - rim;
  if (gap < minTailLength) return undefined;

  const tail = {
    start,
    end: stop,
    sightLine: { start, end: stop },
    gap,
    detour: getDistanceToOval(stop, speakerBox) / fontSize - TAIL.headGap,
  };
  if (otherHeadBoxes.some((headBox) => isCrossingBox(tail.sightLine, headBox))) return undefined;

  // A tail exceeds its usual length only to pass a taller neighbour.
  for (const maxLength of gap > TAIL.maxLength ? [TAIL.maxLength, TAIL.maxExtendedLength] : [gap]) {
    tail.end = interpolatePoint(start, stop, (Math.min(gap, maxLength) + rim) / (gap + rim));
    if (!isAmbiguous(tail, { speakerBox, otherHeadBoxes, fontSize })) return tail;
  }
  return undefined;
}
