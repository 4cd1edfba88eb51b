import sharp from 'sharp';

import { readImage } from '../raster/image.js';
import { darkenColor, INK, lightenColor } from './color.js';
import { createPropDefinitions } from './props.js';
import { CANVAS_SIZE, joinMarkup } from './shapes.js';

const COLOR_ATTRIBUTE = /(fill|stroke|stop-color)="(#[\da-f]{3}|#[\da-f]{6})"/gi;

const recolorMarkup = (markup, mapColor) =>
  markup.replace(COLOR_ATTRIBUTE, (_, attribute, color) => `${attribute}="${mapColor(color)}"`);

// Replaces each flat fill with a gradient over the shape's own bounds, which reads as volume.
function shadeMarkup(markup, strength) {
  const colors = new Set();
  const shadedMarkup = markup.replace(/fill="#([\da-f]{6})"/gi, (_, digits) => {
    colors.add(digits);
    return `fill="url(#shade-${digits})"`;
  });
  const gradients = [...colors].map(
    (digits) =>
      `<radialGradient id="shade-${digits}" cx=".38" cy=".28" r=".85"><stop stop-color="${lightenColor(`#${digits}`, strength * 0.6)}"/><stop offset=".5" stop-color="#${digits}"/><stop offset="1" stop-color="${darkenColor(`#${digits}`, strength)}"/></radialGradient>`,
  );
  return gradients.join('') + shadedMarkup;
}

function createDocument(parts, layerStyle, { width, height, viewBox }) {
  const { lineWidth = 0, lineColor = INK, mapColor, shading, rimColor, softness } = layerStyle;
  const content = joinMarkup(parts);
  const markup = createPropDefinitions(content) + content;
  const coloredMarkup = mapColor ? recolorMarkup(markup, mapColor) : markup;
  const css = joinMarkup([
    rimColor && `.rim{fill:${rimColor}}`,
    softness && `.lit{filter:blur(${softness}px)}`,
  ]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox.join(' ')}" preserveAspectRatio="xMidYMid slice"><style>${css}</style><g font-size="${lineWidth || 1}" stroke="${lineWidth ? lineColor : 'none'}" stroke-width="1em" stroke-linejoin="round" stroke-linecap="round">${shading ? shadeMarkup(coloredMarkup, shading) : coloredMarkup}</g></svg>`;
}

/** Rasterizes SVG `parts` in the line, palette and shading of `layerStyle`. */
export function renderLayer(parts, layerStyle, frame) {
  const viewBox = frame.viewBox ?? [0, 0, CANVAS_SIZE, CANVAS_SIZE];
  return readImage(sharp(Buffer.from(createDocument(parts, layerStyle, { ...frame, viewBox }))));
}
