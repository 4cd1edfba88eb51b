import sharp from 'sharp';
import { createSvg } from '../lettering/svg.js';
import { getTheme } from './themes/themes.js';

/** @typedef {{ data: Buffer, raw: { width: number, height: number, channels: number } }} Raster */

/** Makes the output of a sharp pipeline opaque, and gray if the comic's theme is monochrome. */
export function setOutputColors(comic, pipeline) {
  return pipeline.removeAlpha().toColourspace(getTheme(comic).isMonochrome ? 'b-w' : 'srgb');
}

/** A gray result is expanded to three channels, so that every opaque Raster is RGB. */
export async function renderRaster(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  const raster = { data, raw: { width: info.width, height: info.height, channels: info.channels } };
  return info.channels === 1 ? renderRaster(openRaster(raster)) : raster;
}

/** A Raster of `size` in one `color`, which is in the form #rrggbb. */
export function createRaster({ width, height }, color) {
  const data = Buffer.alloc(3 * width * height, color.slice(1), 'hex');
  return { data, raw: { width, height, channels: 3 } };
}

export function openRaster({ data, raw }) {
  return sharp(data, { raw });
}

/**
 * Paints an RGBA `overlay` onto an RGB `raster` of the same size, in place. sharp's `composite` takes
 * three times as long, because it converts every pixel to floats, and most of these are transparent.
 */
export function blendOverlay({ data }, { data: overlay }) {
  for (let source = 0, target = 0; source < overlay.length; source += 4, target += 3) {
    const alpha = overlay[source + 3];
    if (alpha === 0) continue;
    for (let channel = 0; channel < 3; channel += 1) {
      const sum = alpha * overlay[source + channel] + (255 - alpha) * data[target + channel];
      data[target + channel] = sum / 255;
    }
  }
}

/**
 * Copies `source` into `target`, with its top left corner at `left`, `top`. Both are RGB. For a
 * page, sharp's `composite` takes 20 times as long, and its `join` 7 times.
 */
export function copyRaster(target, source, { left, top }) {
  const rowLength = 3 * source.raw.width;
  for (let row = 0; row < source.raw.height; row += 1) {
    const targetOffset = 3 * ((top + row) * target.raw.width + left);
    source.data.copy(target.data, targetOffset, row * rowLength, (row + 1) * rowLength);
  }
}

/** A sharp pipeline of SVG `content`, which must cover `size`. */
export function openDrawing(comic, content, { size, scale = 1 }) {
  return setOutputColors(comic, sharp(createSvg(size, content, scale)));
}

/** A JPEG to embed in a drawing: sharp resizes faster and better than the SVG renderer. */
export function encodeForDrawing(pipeline, width) {
  return pipeline.resize(Math.ceil(width)).jpeg({ quality: 92 }).toBuffer();
}
