// A box is { x, y, width, height } and a point is { x, y }, in fractions of a photo.

export const FULL_BOX = { x: 0, y: 0, width: 1, height: 1 };

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

export const getArea = ({ width, height }) => width * height;

export const getCenter = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

export const areBoxesEqual = (first, second) =>
  Object.keys(FULL_BOX).every((field) => first?.[field] === second?.[field]);

export const containsPoint = ({ x, y, width, height }, point) =>
  point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;

export function getIntersectionArea(first, second) {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  const width = right - Math.max(first.x, second.x);
  const height = bottom - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

export function getIntersectionOverUnion(first, second) {
  const intersectionArea = getIntersectionArea(first, second);
  return intersectionArea / (getArea(first) + getArea(second) - intersectionArea);
}

/** The part of `box` that is inside the photo. */
export function clipBox({ x, y, width, height }) {
  const [left, top, right, bottom] = [x, y, x + width, y + height].map((edge) =>
    clampValue(edge, 0, 1),
  );
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Moves `box` by `offset`, and stops at the photo's edges. */
export const moveBox = (box, offset) => ({
  ...box,
  x: clampValue(box.x + offset.x, 0, 1 - box.width),
  y: clampValue(box.y + offset.y, 0, 1 - box.height),
});

/** A box of `size` that is as near to `center` as the photo's edges allow. */
export const createBoxAround = (center, { width, height }) =>
  moveBox({ ...center, width, height }, { x: -width / 2, y: -height / 2 });

/** Scales `box` about its centre, between `minSize` and the whole photo. */
export const scaleBox = (box, factor, minSize) =>
  createBoxAround(getCenter(box), {
    width: clampValue(box.width * factor, minSize.width, 1),
    height: clampValue(box.height * factor, minSize.height, 1),
  });

function resizeSpan([start, length], { isStart, offset, minLength }) {
  const end = start + length;
  if (!isStart) return [start, Math.min(Math.max(length + offset, minLength), 1 - start)];
  const newStart = Math.max(Math.min(start + offset, end - minLength), 0);
  return [newStart, end - newStart];
}

/** Moves the corner that `isLeft` and `isTop` name by `offset`. The opposite corner stays. */
export function resizeBox(box, { isLeft, isTop, offset }, minSize) {
  const [x, width] = resizeSpan([box.x, box.width], {
    isStart: isLeft,
    offset: offset.x,
    minLength: minSize.width,
  });
  const [y, height] = resizeSpan([box.y, box.height], {
    isStart: isTop,
    offset: offset.y,
    minLength: minSize.height,
  });
  return { x, y, width, height };
}

/** The same region after a clockwise rotation of the photo by 90 degrees. */
export const rotateBox = ({ x, y, width, height }) => ({
  x: Math.max(1 - y - height, 0),
  y: x,
  width: height,
  height: width,
});

/** `box` in fractions of `outerBox`. */
export const getRelativeBox = (box, outerBox) => ({
  x: (box.x - outerBox.x) / outerBox.width,
  y: (box.y - outerBox.y) / outerBox.height,
  width: box.width / outerBox.width,
  height: box.height / outerBox.height,
});

/** The size of a square with a side of `sideLength` pixels, in fractions of `photo`. */
export const getSquareSize = (photo, sideLength) => ({
  width: sideLength / photo.width,
  height: sideLength / photo.height,
});

/** The style that positions a view at `box` inside its parent. */
export const getBoxStyle = ({ x, y, width, height }) => ({
  position: 'absolute',
  left: `${x * 100}%`,
  top: `${y * 100}%`,
  width: `${width * 100}%`,
  height: `${height * 100}%`,
});

/** The largest size with the proportions of `size` that fits in `bounds`. */
export function fitSize(size, bounds) {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}
