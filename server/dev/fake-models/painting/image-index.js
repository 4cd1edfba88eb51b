import { minBy } from 'es-toolkit';
import sharp from 'sharp';

const SIGNATURE_SIZE = 16;

function computeSignature(image) {
  return sharp(image)
    .resize(SIGNATURE_SIZE, SIGNATURE_SIZE, { fit: 'fill' })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}

function computeDistance(first, second) {
  return first.reduce((sum, value, index) => sum + (value - second[index]) ** 2, 0) / first.length;
}

/**
 * Maps the `maxEntryCount` latest images to values, and finds a value from a resized or re-encoded
 * copy: one whose thumbnail has a mean squared difference below `maxDistance`.
 */
export function createImageIndex({ maxEntryCount, maxDistance }) {
  const entries = [];
  return {
    async addValue(image, value) {
      entries.unshift({ signature: await computeSignature(image), value });
      entries.splice(maxEntryCount);
    },
    async findValue(image) {
      const signature = await computeSignature(image);
      const getDistance = (entry) => computeDistance(entry.signature, signature);
      const entry = minBy(entries, getDistance);
      return entry && getDistance(entry) < maxDistance ? entry.value : undefined;
    },
  };
}
