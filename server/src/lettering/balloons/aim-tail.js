import { clamp } from 'es-toolkit';
import {
  expandBox,
  findEntryRatio,
  getCenter,
  getDistance,
  getDistanceToBox,
  interpolatePoint,
  isCrossingBox,
} from '../geometry.js';
import { BALLOON_STYLES } from './balloon-shapes.js';
import { projectOntoOutline } from './superellipse.js';

/** In em. `clearance` is the distance from the tail's axis to anything but its own balloon. */
export const TAIL = {
  baseWidth: 1.2,
  minLength: 1,
  maxLength: 3.4,
  headGap: 0.35,
  clearance: 0.45,
};

/**
 * The tail from a balloon of `shape` in `box` to `speakerBox`, or undefined when it would be too
 * short, touch one of `otherHeadBoxes` or seem to point at one.
 *
 * @returns {{ start: Point, end: Point, sightLine: Segment, gap: number } | undefined} `start` is
 *   on the body, `sightLine` continues to the head, and `gap` is its visible length in em.
 */
export function aimTail({ shape, box }, { speakerBox, otherHeadBoxes, fontSize }) {
  const center = getCenter(box);
  const head = getCenter(speakerBox);
  // Halving the sideways part moves the base from the narrow end towards the long side.
  const offset = projectOntoOutline(
    { x: (head.x - center.x) / 2, y: head.y - center.y },
    shape.radii,
  );
  const start = { x: center.x + offset.x, y: center.y + offset.y };
  // Off centre towards the balloon, so that the tail points into the face, not along its edge.
  const reach = speakerBox.width / 8;
  const target = { x: clamp(start.x, head.x - reach, head.x + reach), y: head.y };

  const stopBox = expandBox(speakerBox, TAIL.headGap * fontSize);
  const stop = interpolatePoint(start, target, findEntryRatio({ start, end: target }, stopBox));
  const { rim } = BALLOON_STYLES[shape.kind];
  const gap = getDistance(start, stop) / fontSize - rim;
  if (gap < TAIL.minLength) return undefined;

  const end = interpolatePoint(start, stop, (Math.min(gap, TAIL.maxLength) + rim) / (gap + rim));
  const tail = { start, end, sightLine: { start, end: stop }, gap };
  const speakerDistance = getDistanceToBox(end, speakerBox);
  const isAmbiguous = otherHeadBoxes.some(
    (headBox) =>
      getDistanceToBox(end, headBox) < speakerDistance ||
      isCrossingBox(tail.sightLine, headBox) ||
      isCrossingBox(tail, headBox, TAIL.headGap * fontSize),
  );
  return isAmbiguous ? undefined : tail;
}
