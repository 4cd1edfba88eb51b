import { groupBy, range } from 'es-toolkit';
import { fillCircle } from '../shapes.js';

const HALFTONE_LEVEL_COUNT = 24;

const formatPoint = (x, y) => `${x.toFixed(1)},${y.toFixed(1)}`;

function formatPolarPoint({ x, y }, angle, radius) {
  return formatPoint(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
}

/** A number from 0 to 1 that looks random, and is the same for the same `seed`. */
export function getNoise(seed) {
  return Math.abs(Math.sin(12.9898 * (seed + 1)) * 43758.5453) % 1;
}

/**
 * Joins `drawItem({ x, y, weight, index })` for about `count` points, one in each cell of a grid
 * over `area`. `weight` is from 0 to 1.
 */
export function scatterItems({ left = 0, top = 0, width, height }, count, drawItem) {
  const rowCount = Math.max(1, Math.round(Math.sqrt((count * height) / width)));
  const columnCount = Math.ceil(count / rowCount);
  return repeatItems(rowCount * columnCount, (index) =>
    drawItem({
      x: left + (((index % columnCount) + getNoise(3 * index)) * width) / columnCount,
      y: top + ((Math.floor(index / columnCount) + getNoise(3 * index + 1)) * height) / rowCount,
      weight: getNoise(3 * index + 2),
      index,
    }),
  );
}

export function repeatItems(count, drawItem) {
  return range(Math.ceil(count)).map(drawItem).join('');
}

export function createPolygonPath(points) {
  return `M${points.map(([x, y]) => formatPoint(x, y)).join('L')}Z`;
}

/** Rays that leave `center`, by default the middle of `size`, and cover half of the area. */
export function createRaysPath({ width, height }, { center, count = 20 } = {}) {
  const origin = center ?? { x: width / 2, y: height / 2 };
  const step = Math.PI / count;
  return repeatItems(count, (index) => {
    const ends = [0.5, 1.5].map((edge) =>
      formatPolarPoint(origin, (2 * index + edge) * step, width + height),
    );
    return `M${formatPoint(origin.x, origin.y)}L${ends.join('L')}Z`;
  });
}

/** A star whose corners lie at `radius` times each of `radiusRatios`, `repeatCount` times over. */
export function createStarPath({ radius, ...center }, repeatCount = 5, radiusRatios = [1, 0.46]) {
  const cornerCount = repeatCount * radiusRatios.length;
  const corners = range(cornerCount).map((index) =>
    formatPolarPoint(
      center,
      2 * Math.PI * (index / cornerCount - 0.25),
      radius * radiusRatios[index % radiusRatios.length],
    ),
  );
  return `M${corners.join('L')}Z`;
}

export function createSparklePath({ x, y, radius }) {
  const center = formatPoint(x, y);
  const tips = range(5).map((index) => formatPolarPoint({ x, y }, (index * Math.PI) / 2, radius));
  return `M${tips.join(`Q${center} `)}Z`;
}

/**
 * A halftone screen. `getCoverage(x, y)` takes fractions of `width` and `height` and returns the
 * dot size there, from 0 (no dot) to 1 (dots touch).
 */
export function drawHalftone({ width, height }, { pitch, getCoverage, color, opacity = 1 }) {
  const dots = range(Math.floor((2 * height) / pitch) - 1).flatMap((row) =>
    range(Math.floor(width / pitch - (row % 2) / 2)).map((column) => {
      const x = (column + (row % 2) / 2 + 0.5) * pitch;
      const y = ((row + 1) * pitch) / 2;
      return { x, y, level: Math.round(getCoverage(x / width, y / height) * HALFTONE_LEVEL_COUNT) };
    }),
  );
  const dotsByLevel = groupBy(
    dots.filter((dot) => dot.level > 1),
    (dot) => dot.level,
  );
  // A dot is the round cap of a very short line, which is far less to convert to PDF than a circle.
  const paths = Object.entries(dotsByLevel).map(([level, levelDots]) => {
    const pathData = levelDots.map(({ x, y }) => `M${formatPoint(x, y)}h.1`).join('');
    const diameter = ((level / HALFTONE_LEVEL_COUNT) * pitch) / Math.SQRT2;
    return `<path d="${pathData}" stroke-width="${diameter}"/>`;
  });
  return `<g fill="none" stroke="${color}" stroke-opacity="${opacity}" stroke-linecap="round">
    ${paths.join('')}</g>`;
}

/** Dots that grow towards the corners of `size`. */
export function drawHalftoneVignette(size, color, opacity) {
  const getCoverage = (x, y) => 2.6 * Math.hypot(x - 0.5, y - 0.5) - 1;
  return drawHalftone(size, { pitch: size.width / 34, getCoverage, color, opacity });
}

/** A bank of round clouds along the bottom edge of `size`. */
export function drawClouds({ width, height }, { radius, color }) {
  return repeatItems(width / radius / 1.3 + 1, (index) => {
    const puffRadius = radius * (1 + 0.3 * Math.sin(index * 2.4 + radius));
    return fillCircle({ x: index * radius * 1.3, y: height, radius: puffRadius }, color);
  });
}
