import sharp from 'sharp';
import { throwCorruptImageError } from './photo-errors.js';

// A bitmap is sharp's raw output, { data, info }. It carries no metadata.

export function openBitmap({ data, info: { width, height, channels } }) {
  return sharp(data, { raw: { width, height, channels } });
}

export function renderBitmap(pipeline) {
  return pipeline.raw().toBuffer({ resolveWithObject: true });
}

export function encodeJpeg(pipeline) {
  return pipeline.jpeg({ quality: 90 }).toBuffer();
}

export function limitLongSide(pipeline, maxLongSide) {
  return pipeline.resize(maxLongSide, maxLongSide, { fit: 'inside', withoutEnlargement: true });
}

/** Decodes a JPEG or PNG to an upright sRGB bitmap, flattened on white. */
export function decodeImage(imageBuffer, maxLongSide) {
  // The default, 'warning', would reject intact JPEGs from some phone cameras.
  const pipeline = sharp(imageBuffer, { autoOrient: true, failOn: 'error' })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  return renderBitmap(limitLongSide(pipeline, maxLongSide)).catch(throwCorruptImageError);
}
