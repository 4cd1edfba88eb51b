import { createHash } from 'node:crypto';
import { mean, sum } from 'es-toolkit';
import sharp from 'sharp';

export function createPlainImage(background) {
  const create = { width: 600, height: 600, channels: 3, background };
  return sharp({ create }).jpeg().toBuffer();
}

export function createNoiseImage() {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const create = { width: 400, height: 400, channels: 3, noise };
  return sharp({ create }).jpeg().toBuffer();
}

/** The RGB bytes of `region`. */
export function readPixels(image, { left, top, width, height }) {
  return sharp(image).extract({ left, top, width, height }).raw().toBuffer();
}

/** The mean difference of two byte arrays, from 0 to 255. */
export function getMeanDifference(first, second) {
  return mean(Array.from(first, (value, index) => Math.abs(value - second[index])));
}

/** The number of pixels that the glyphs of an RGBA raster cover. */
export function getInkArea({ data }) {
  return sum([...data.filter((_, index) => index % 4 === 3)]) / 255;
}

export function hashRaster({ data }) {
  return createHash('sha256').update(data).digest('hex');
}
