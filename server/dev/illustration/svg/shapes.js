// Shapes carry no stroke. They inherit the line art of the style that renders them.
import { createHash } from 'node:crypto';

import { range } from 'es-toolkit';

import { createRandom } from '../random.js';
import { darkenColor, INK } from './color.js';

export const CANVAS_SIZE = 1000;

export const joinMarkup = (parts) => [parts].flat(Infinity).filter(Boolean).join('');

const createId = (content) => `i${createHash('sha1').update(content).digest('hex').slice(0, 10)}`;

export const drawPath = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const drawRect = ([x, y, width, height, radius = 0], fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const createEllipsePath = ([x, y, radiusX, radiusY = radiusX]) =>
  `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 1 ${radiusX * 2} 0a${radiusX} ${radiusY} 0 1 1 ${-radiusX * 2} 0Z`;

export const drawEllipse = (geometry, fill) => drawPath(createEllipsePath(geometry), fill);

export const drawLine = (path, color = INK, width = 4) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

export const drawUnlinedGroup = (parts, opacity = 1) =>
  `<g stroke="none" opacity="${opacity}">${joinMarkup(parts)}</g>`;

/** The root font size is the style's line width, so the `em` width cancels most of `scale`. */
export const drawGroupAt = ([x, y, scale = 1, rotation = 0], parts) =>
  `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})" stroke-width="${scale ** -0.7}em">${joinMarkup(parts)}</g>`;

export const drawFlippedGroup = (parts) => `<g transform="scale(-1 1)">${joinMarkup(parts)}</g>`;

/** Draws `parts` and their reflection in the line x = 0. */
export const drawSymmetricGroup = (parts) => joinMarkup(parts) + drawFlippedGroup(parts);

export function drawClippedGroup(path, parts) {
  const id = createId(path);
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${joinMarkup(parts)}</g>`;
}

/** Draws one outline around overlapping `parts`, with no lines between them. */
export const drawMergedGroup = (parts) => joinMarkup([parts, drawUnlinedGroup(parts)]);

/** Calls `drawItem(index, random)` `count` times, with a generator seeded by `count`. */
export function drawItems(count, drawItem) {
  const random = createRandom(count);
  return joinMarkup(range(count).map((index) => drawItem(index, random)));
}

/** A shape lit from the upper left. Styles soften `.lit` and color `.rim` through CSS. */
export function drawSolidShape(path, fill, { depth = 12, markings } = {}) {
  const drawShifted = (offset, color) =>
    `<path transform="translate(${-offset} ${-offset * 0.45})" d="${path}" fill="${color}"/>`;
  const shadowColor = darkenColor(fill, 0.22);
  return joinMarkup([
    drawUnlinedGroup(
      drawClippedGroup(path, [
        `<path class="rim" d="${path}" fill="${shadowColor}"/>`,
        `<g class="lit">${drawShifted(depth * 0.4, shadowColor)}${drawShifted(depth, fill)}</g>`,
        markings,
      ]),
    ),
    drawPath(path, 'none'),
  ]);
}

export function drawGradient([x, y, width, height], colors) {
  const id = createId(colors.join());
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${drawUnlinedGroup(drawRect([x, y, width, height], `url(#${id})`))}`;
}

export function drawGlow(geometry, color, opacity = 0.7) {
  const id = createId(`${color}${opacity}`);
  const stops = `<stop stop-color="${color}" stop-opacity="${opacity}"/><stop offset=".5" stop-color="${color}" stop-opacity="${opacity * 0.35}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>`;
  return `<radialGradient id="${id}">${stops}</radialGradient><path stroke="none" d="${createEllipsePath(geometry)}" fill="url(#${id})"/>`;
}

export function createStarPath([x, y, outerRadius, innerRadius], pointCount = 5) {
  const points = range(pointCount * 2).map((index) => {
    const angle = (index * Math.PI) / pointCount;
    const radius = index % 2 ? innerRadius : outerRadius;
    return `${x + Math.sin(angle) * radius} ${y - Math.cos(angle) * radius}`;
  });
  return `M${points.join('L')}Z`;
}
