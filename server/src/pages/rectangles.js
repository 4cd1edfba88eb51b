/** @typedef {{ left: number, top: number, width: number, height: number }} Rectangle */

export function insetRectangle({ left = 0, top = 0, width, height }, x, y = x) {
  return { left: left + x, top: top + y, width: width - 2 * x, height: height - 2 * y };
}

/** The largest rectangle with the proportions of `size`, centered in `area`. */
export function fitRectangle(size, area) {
  const scale = Math.min(area.width / size.width, area.height / size.height);
  return insetRectangle(
    area,
    (area.width - size.width * scale) / 2,
    (area.height - size.height * scale) / 2,
  );
}

/** The rectangle that `box`, in fractions, covers in `area`. */
export function projectBox(box, area) {
  return {
    left: area.left + box.x * area.width,
    top: area.top + box.y * area.height,
    width: box.width * area.width,
    height: box.height * area.height,
  };
}

/** Rounds the edges to pixels, so that a rectangle inside another stays inside it. */
export function scaleRectangle({ left = 0, top = 0, width, height }, scale) {
  const [scaledLeft, scaledTop, right, bottom] = [left, top, left + width, top + height].map(
    (edge) => Math.round(edge * scale),
  );
  return {
    left: scaledLeft,
    top: scaledTop,
    width: right - scaledLeft,
    height: bottom - scaledTop,
  };
}

export function getCenter({ left = 0, top = 0, width, height }) {
  return { x: left + width / 2, y: top + height / 2 };
}

/** Splits `rectangle` in the reading direction, into a `start` that is `startWidth` wide and an `end`. */
export function splitRectangle(
  { left = 0, top = 0, width, height },
  { startWidth, gap, isMirrored },
) {
  const endWidth = width - startWidth - gap;
  return {
    start: { left: isMirrored ? left + endWidth + gap : left, top, width: startWidth, height },
    end: { left: isMirrored ? left : left + startWidth + gap, top, width: endWidth, height },
  };
}
