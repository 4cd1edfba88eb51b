import sharp from 'sharp';

import { createRandom } from '../random.js';
import { blurImage, getLuminance, getUnitSize, mapPixels } from './image.js';

// Smooth noise with one byte a pixel and features of about `featureSize` canvas units.
function createNoise(image, featureSize) {
  const random = createRandom(featureSize);
  const [width, height] = [image.width, image.height].map((length) =>
    Math.ceil(length / (featureSize * getUnitSize(image))),
  );
  const samples = new Uint8Array(width * height).map(() => random(0, 256));
  return sharp(samples, { raw: { width, height, channels: 1 } })
    .resize(image.width, image.height, { fit: 'fill', kernel: 'cubic' })
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/** Uneven washes, pigment that gathers at edges, and paper grain. */
export async function applyWatercolor(image) {
  const [washes, blooms, grain, blurredImage] = await Promise.all([
    createNoise(image, 90),
    createNoise(image, 26),
    createNoise(image, 4),
    blurImage(image, 4),
  ]);
  return mapPixels(image, (data, offset) => {
    const index = offset / 4;
    const edge = Math.max(0, getLuminance(blurredImage.data, offset) - getLuminance(data, offset));
    const texture = (washes[index] * 0.55 + blooms[index] * 0.25 + grain[index] * 0.2) / 255;
    const density = 0.45 + texture * 0.95 + edge * 3;
    for (let channel = offset; channel < offset + 3; channel += 1) {
      const level = 0.05 + (data[channel] / 255) * 0.95;
      data[channel] = 255 * level * (1 - (1 - level) * (density - 1));
    }
  });
}

function paintStroke(source, target, { x, y, length, angle, tolerance, lightness }) {
  const origin = (Math.floor(y) * source.width + Math.floor(x)) * 4;
  const luminance = getLuminance(source.data, origin);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  for (let across = -length / 4; across < length / 4; across += 0.7) {
    const reach = length * Math.sqrt(1 - ((across * 3.4) / length) ** 2);
    const bristle = lightness + Math.sin(across * 1.7) * 2.5;
    for (let along = -reach; along < reach; along += 0.7) {
      const column = Math.round(x + along * cosine - across * sine);
      const row = Math.round(y + along * sine + across * cosine);
      if (column < 0 || row < 0 || column >= source.width || row >= source.height) continue;
      const offset = (row * source.width + column) * 4;
      if (Math.abs(getLuminance(source.data, offset) - luminance) > tolerance) continue;
      target[offset] = source.data[origin] + bristle * 1.2;
      target[offset + 1] = source.data[origin + 1] + bristle;
      target[offset + 2] = source.data[origin + 2] + bristle * 0.6;
    }
  }
}

/** Returns an effect that repaints in strokes, which stop at luminance steps over `tolerance`. */
export function createBrushEffect({ strokeLength, tolerance, variation }) {
  return (image) => {
    const random = createRandom(strokeLength);
    const data = image.data.slice();
    const length = strokeLength * getUnitSize(image);
    const strokeCount = (image.width * image.height) / length ** 2;
    for (let index = 0; index < strokeCount; index += 1) {
      const [x, y] = [random(0, image.width), random(0, image.height)];
      if (image.data[(Math.floor(y) * image.width + Math.floor(x)) * 4 + 3] < 255) continue;
      const [angle, lightness] = [random(-0.9, -0.1), random(-variation, variation)];
      paintStroke(image, data, { x, y, length, angle, tolerance, lightness });
    }
    return { ...image, data };
  };
}
