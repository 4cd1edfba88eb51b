import sharp from 'sharp';

import { parseColor } from '../svg/color.js';
import {
  blurImage,
  clampUnit,
  compositeImages,
  getLuminance,
  getUnitSize,
  mapPixels,
  openImage,
  readImage,
} from './image.js';

const CEL_TONE_COUNT = 9;

// `gain` and `bias` map the blurred alpha linearly.
async function blurAlpha(image, radius, { gain = 1, bias = 0 } = {}) {
  const sigma = Math.max(0.3, radius * getUnitSize(image));
  const alpha = await openImage(image).extractChannel(3).raw().toBuffer();
  const raw = { width: image.width, height: image.height, channels: 1 };
  return sharp(alpha, { raw }).blur(sigma).linear(gain, bias).extractChannel(0).raw().toBuffer();
}

function createSilhouetteEffect(color, radius, alphaMapping) {
  return async (image) => {
    const { width, height } = image;
    const alpha = await blurAlpha(image, radius, alphaMapping);
    const fill = sharp({ create: { width, height, channels: 3, background: color } });
    const { data } = await fill
      .joinChannel(alpha, { raw: { width, height, channels: 1 } })
      .raw()
      .toBuffer({ resolveWithObject: true });
    return compositeImages({ data, width, height }, image);
  };
}

/** Returns an effect that draws a contour of about `width` canvas units around the silhouette. */
export const createOutline = (color, width) =>
  createSilhouetteEffect(color, width * 0.75, { gain: 22, bias: -12 * 22 });

/** Returns an effect that puts a soft shadow or glow behind the silhouette. */
export const createHalo = (color, radius, opacity) =>
  createSilhouetteEffect(color, radius, { gain: opacity });

/** Returns an effect that lights the edges that face sideways by `offset` (negative is left). */
export function createRimLight(color, offset) {
  const channels = parseColor(color);
  return async (image) => {
    const blurredAlpha = await blurAlpha(image, Math.abs(offset) / 2);
    const shift = Math.round(offset * getUnitSize(image));
    return mapPixels(image, (data, pixelOffset, { x, y }) => {
      const column = Math.min(image.width - 1, Math.max(0, x + shift));
      const strength = (1 - blurredAlpha[y * image.width + column] / 255) * 0.7;
      for (let channel = 0; channel < 3; channel += 1) {
        data[pixelOffset + channel] += (channels[channel] - data[pixelOffset + channel]) * strength;
      }
    });
  };
}

/** Removes fine texture from a photo and keeps its edges. */
export const smoothPhoto = (image) =>
  readImage(openImage(image).median(1 + 2 * Math.ceil(getUnitSize(image) * 4)));

/** Flattens shading into a few tones and keeps each hue and the average lightness. */
export async function applyCelShading(image) {
  // Stepping a blurred copy gives the tones smooth borders instead of speckles.
  const blurredImage = await blurImage(image, 7);
  return mapPixels(image, (data, offset) => {
    const luminance = getLuminance(blurredImage.data, offset);
    // Equal steps of the square root give dark skin as many tones as light skin.
    const level = Math.sqrt(luminance) * CEL_TONE_COUNT;
    const steppedLevel = Math.floor(level) + clampUnit(((level % 1) - 0.5) * 4 + 0.5);
    const shift = ((steppedLevel / CEL_TONE_COUNT) ** 2 - luminance) * 255;
    for (let index = offset; index < offset + 3; index += 1) data[index] += shift;
  });
}

/** Returns an effect that inks the pixels that are darker than their surroundings. */
export function createInkLines(opacity) {
  return async (image) => {
    const [fine, coarse] = await Promise.all([blurImage(image, 2), blurImage(image, 6)]);
    return mapPixels(image, (data, offset) => {
      const ratio =
        (getLuminance(fine.data, offset) + 0.12) / (getLuminance(coarse.data, offset) + 0.12);
      const gain = 1 - clampUnit((0.955 - ratio) * 12) * opacity;
      for (let index = offset; index < offset + 3; index += 1) data[index] *= gain;
    });
  };
}
