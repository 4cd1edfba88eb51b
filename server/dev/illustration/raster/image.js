// An image here is `{ data, width, height }` with unpremultiplied RGBA bytes.
import sharp from 'sharp';

import { CANVAS_SIZE } from '../svg/shapes.js';

export async function readImage(pipeline) {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const bytes = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  return { data: bytes, width: info.width, height: info.height };
}

const getRawOptions = ({ width, height }) => ({ raw: { width, height, channels: 4 } });

export const openImage = (image) => sharp(image.data, getRawOptions(image));

export const encodePng = (image) => openImage(image).png({ compressionLevel: 1 }).toBuffer();

export function compositeImages(bottomImage, topImage, blend = 'over') {
  const input = Buffer.from(topImage.data);
  return readImage(
    openImage(bottomImage).composite([{ input, blend, ...getRawOptions(topImage) }]),
  );
}

/** Pixels per canvas unit, which makes an effect look the same at every resolution. */
export const getUnitSize = ({ width, height }) => Math.max(width, height) / CANVAS_SIZE;

export const blurImage = (image, radius) =>
  readImage(openImage(image).blur(Math.max(0.3, radius * getUnitSize(image))));

export const getLuminance = (data, offset) =>
  (data[offset] * 0.299 + data[offset + 1] * 0.587 + data[offset + 2] * 0.114) / 255;

/** Returns a copy of `image` after `updatePixel(data, offset, { x, y })` ran on each pixel. */
export function mapPixels(image, updatePixel) {
  const data = image.data.slice();
  const position = { x: 0, y: 0 };
  let offset = 0;
  for (position.y = 0; position.y < image.height; position.y += 1) {
    for (position.x = 0; position.x < image.width; position.x += 1, offset += 4) {
      updatePixel(data, offset, position);
    }
  }
  return { ...image, data };
}

export const clampUnit = (value) => Math.min(1, Math.max(0, value));

export async function applyEffects(image, effects = []) {
  let result = image;
  for (const applyEffect of effects) result = await applyEffect(result);
  return result;
}
