import { clamp } from 'es-toolkit';

/**
 * @typedef {{ x: number, y: number }} Point
 * @typedef {{ x: number, y: number, width: number, height: number }} Box
 * @typedef {{ start: Point, end: Point }} Segment
 */

export function getCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getArea({ width, height }) {
  return width * height;
}

export function getDistance(first, second) {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

/** The point at `ratio` of the way from `start` to `end`. */
export function interpolatePoint(start, end, ratio) {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

export function expandBox({ x, y, width, height }, margin) {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function uniteBoxes(first, second) {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const width = Math.max(first.x + first.width, second.x + second.width) - x;
  return { x, y, width, height: Math.max(first.y + first.height, second.y + second.height) - y };
}

/** The common part of two boxes. Its area is 0 when they are disjoint. */
export function intersectBoxes(first, second) {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.max(0, Math.min(first.x + first.width, second.x + second.width) - x);
  const height = Math.max(0, Math.min(first.y + first.height, second.y + second.height) - y);
  return { x, y, width, height };
}

/** The share of `box` that `other` covers, from 0 to 1. */
export function getCoveredRatio(box, other) {
  return getArea(intersectBoxes(box, other)) / getArea(box);
}

/** Whether two boxes are closer than `margin`. */
export function areOverlapping(first, second, margin = 0) {
  return (
    first.x < second.x + second.width + margin &&
    second.x < first.x + first.width + margin &&
    first.y < second.y + second.height + margin &&
    second.y < first.y + first.height + margin
  );
}

/** The ratio of `segment` at which it enters `box`: 0 if it starts inside, Infinity if it misses. */
export function findEntryRatio({ start, end }, box) {
  const left = (box.x - start.x) / (end.x - start.x);
  const right = (box.x + box.width - start.x) / (end.x - start.x);
  const top = (box.y - start.y) / (end.y - start.y);
  const bottom = (box.y + box.height - start.y) / (end.y - start.y);
  const entry = Math.max(0, Math.min(left, right), Math.min(top, bottom));
  return entry <= Math.min(1, Math.max(left, right), Math.max(top, bottom)) ? entry : Infinity;
}

export function isCrossingBox(segment, box, margin = 0) {
  return findEntryRatio(segment, expandBox(box, margin)) !== Infinity;
}

function getDistanceToSegment(point, { start, end }) {
  const projection =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const ratio = clamp(projection / getDistance(start, end) ** 2, 0, 1);
  return getDistance(point, interpolatePoint(start, end, ratio));
}

function isStraddling({ start, end }, other) {
  const getSide = ({ x, y }) =>
    (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  return getSide(other.start) * getSide(other.end) < 0;
}

export function getSegmentDistance(first, second) {
  if (isStraddling(first, second) && isStraddling(second, first)) return 0;
  return Math.min(
    getDistanceToSegment(first.start, second),
    getDistanceToSegment(first.end, second),
    getDistanceToSegment(second.start, first),
    getDistanceToSegment(second.end, first),
  );
}

/** Boxes of `size` on a grid of about `step` that spans `bounds` from edge to edge. */
export function listGridBoxes({ width, height }, bounds, step) {
  const listPositions = (start, slack) => {
    const stepCount = Math.ceil(slack / step - 0.25);
    const length = slack < 0 ? 0 : stepCount + 1;
    return Array.from({ length }, (_, index) => start + (slack * index) / (stepCount || 1));
  };
  const columns = listPositions(bounds.x, bounds.width - width);
  const boxes = [];
  for (const y of listPositions(bounds.y, bounds.height - height)) {
    for (const x of columns) boxes.push({ x, y, width, height });
  }
  return boxes;
}
