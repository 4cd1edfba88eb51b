import { range } from 'es-toolkit';
import { PALETTE } from './palette.js';

const RAY_COUNT = 24;

export function createSvg({ width, height }, content) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
  );
}

function formatPoint({ x, y }, angle, radius) {
  return `${x + radius * Math.cos(angle)},${y + radius * Math.sin(angle)}`;
}

/** SVG path data of rays that leave `center` in every direction. */
export function createRaysPath(center, radius) {
  const step = Math.PI / RAY_COUNT;
  const createRay = (angle) =>
    `M${center.x},${center.y}L${formatPoint(center, angle, radius)}L${formatPoint(center, angle + step, radius)}Z`;
  return range(RAY_COUNT)
    .map((index) => createRay((2 * index + 0.5) * step))
    .join('');
}

/** SVG path data of a jagged burst. */
export function createBurstPath(center, radius) {
  const radiusRatios = [1, 0.68, 0.88, 0.66, 0.96, 0.7];
  const pointCount = 4 * radiusRatios.length;
  const points = range(pointCount).map((index) => {
    const angle = (2 * Math.PI * index) / pointCount + 0.2;
    return formatPoint(center, angle, radius * radiusRatios[index % radiusRatios.length]);
  });
  return `M${points.join('L')}Z`;
}

/**
 * SVG path data of a halftone screen. `getCoverage(x, y)` takes fractions of `width` and `height`
 * and returns the dot size there, from 0 (no dot) to 1 (dots touch).
 */
export function createHalftonePath({ width, height, pitch }, getCoverage) {
  const createDot = (column, row) => {
    const x = (column + (row % 2) / 2 + 0.5) * pitch;
    const y = ((row + 1) * pitch) / 2;
    const radius = (getCoverage(x / width, y / height) * pitch * Math.SQRT2) / 4;
    const arc = `a${radius},${radius} 0 1 0`;
    return radius < 1 ? '' : `M${x - radius},${y}${arc} ${2 * radius},0${arc} ${-2 * radius},0`;
  };
  return range(Math.floor((2 * height) / pitch) - 1)
    .flatMap((row) =>
      range(Math.floor(width / pitch - (row % 2) / 2)).map((column) => createDot(column, row)),
    )
    .join('');
}

/** Blue rays inside a halftone vignette: the ground of the book cover and the link preview. */
export function createBackdropSvg({ width, height }) {
  const rays = createRaysPath({ x: width / 2, y: height * 0.55 }, width + height);
  const halftone = createHalftonePath(
    { width, height, pitch: width / 50 },
    (x, y) => 2 * Math.hypot(x - 0.5, y - 0.55) - 0.6,
  );
  return createSvg(
    { width, height },
    `<rect width="100%" height="100%" fill="${PALETTE.blue}"/>
    <path d="${rays}" fill="${PALETTE.lightBlue}" opacity="0.7"/>
    <path d="${halftone}" fill="${PALETTE.darkBlue}" opacity="0.5"/>`,
  );
}
