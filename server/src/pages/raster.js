import sharp from 'sharp';
import { createSvg } from '../lettering/svg.js';
import { getTheme } from './themes/themes.js';

/** @typedef {{ data: Buffer, raw: { width: number, height: number, channels: number } }} Raster */

/** Makes the output of a sharp pipeline opaque, and gray if the comic's theme is monochrome. */
export function setOutputColors(comic, pipeline) {
  return pipeline.removeAlpha().toColourspace(getTheme(comic).isMonochrome ? 'b-w' : 'srgb');
}

/** A gray result is expanded to three channels, because sharp cannot join single-channel images. */
export async function toRaster(pipeline) {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  const raster = { data, raw: { width: info.width, height: info.height, channels: info.channels } };
  return info.channels === 1 ? toRaster(openRaster(raster)) : raster;
}

export function openRaster({ data, raw }) {
  return sharp(data, { raw });
}

/** A sharp pipeline of SVG `content`, which must cover `size`. */
export function openDrawing(comic, content, { size, scale = 1 }) {
  return setOutputColors(comic, sharp(createSvg(size, content, scale)));
}

/** A JPEG to embed in a drawing: sharp resizes faster and better than the SVG renderer. */
export function encodeForDrawing(pipeline, width) {
  return pipeline.resize(Math.ceil(width)).jpeg({ quality: 92 }).toBuffer();
}
