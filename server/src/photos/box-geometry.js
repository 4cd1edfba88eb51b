import { clamp, mapValues, round, sortBy } from 'es-toolkit';

// A box is { x, y, width, height }, in fractions of the upright photo's width and height.

const BOX_DECIMAL_COUNT = 4;

export const FULL_BOX = { x: 0, y: 0, width: 1, height: 1 };

export function getEdges({ x, y, width, height }) {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

/** Returns the box between `edges`, clipped to the photo. */
export function createBox(edges) {
  const { left, top, right, bottom } = mapValues(edges, (edge) => clamp(edge, 0, 1));
  return { x: left, y: top, width: Math.max(0, right - left), height: Math.max(0, bottom - top) };
}

export function roundBox(box) {
  return mapValues(box, (value) => round(value, BOX_DECIMAL_COUNT));
}

export function getArea(box) {
  return box.width * box.height;
}

export function getCenter(box) {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export function getCenterDistance(firstBox, secondBox) {
  const [first, second] = [getCenter(firstBox), getCenter(secondBox)];
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function containsCenter(outerBox, innerBox) {
  const { left, top, right, bottom } = getEdges(outerBox);
  const { x, y } = getCenter(innerBox);
  return x >= left && x <= right && y >= top && y <= bottom;
}

export function getIntersectionArea(firstBox, secondBox) {
  const [first, second] = [getEdges(firstBox), getEdges(secondBox)];
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return Math.max(0, width) * Math.max(0, height);
}

export function getIntersectionOverUnion(firstBox, secondBox) {
  const intersectionArea = getIntersectionArea(firstBox, secondBox);
  return intersectionArea / (getArea(firstBox) + getArea(secondBox) - intersectionArea);
}

/** Returns the fraction of `innerBox` that lies inside `outerBox`. */
export function getContainment(innerBox, outerBox) {
  return getIntersectionArea(innerBox, outerBox) / getArea(innerBox);
}

/** Each margin is a multiple of the box's own width or height. */
export function expandBox(box, { horizontal, top, bottom }) {
  const edges = getEdges(box);
  return createBox({
    left: edges.left - horizontal * box.width,
    top: edges.top - top * box.height,
    right: edges.right + horizontal * box.width,
    bottom: edges.bottom + bottom * box.height,
  });
}

/** Returns `box` in fractions of `outerBox`, clipped to it. */
export function getRelativeBox(box, outerBox) {
  const { left, top, right, bottom } = getEdges(box);
  return createBox({
    left: (left - outerBox.x) / outerBox.width,
    top: (top - outerBox.y) / outerBox.height,
    right: (right - outerBox.x) / outerBox.width,
    bottom: (bottom - outerBox.y) / outerBox.height,
  });
}

/** Returns a region for sharp's `extract`: at least one pixel, and inside the image. */
export function convertToPixelRegion(box, { width, height }) {
  const edges = getEdges(box);
  const left = Math.min(Math.floor(edges.left * width), width - 1);
  const top = Math.min(Math.floor(edges.top * height), height - 1);
  return {
    left,
    top,
    width: clamp(Math.ceil(edges.right * width) - left, 1, width - left),
    height: clamp(Math.ceil(edges.bottom * height) - top, 1, height - top),
  };
}

export function sortLeftToRight(subjects) {
  return sortBy(subjects, [({ boundingBox }) => getCenter(boundingBox).x]);
}
