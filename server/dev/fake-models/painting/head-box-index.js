import { minBy } from 'es-toolkit';
import sharp from 'sharp';

const SIGNATURE_SIZE = 16;
const MAX_ENTRY_COUNT = 500;
// The mean squared difference of a channel. Resizing and JPEG encoding stay far below it.
const MAX_DISTANCE = 60;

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

/** Stores the head boxes of recent images, and finds them again from a re-encoded copy. */
export function createHeadBoxIndex() {
  const entries = [];
  return {
    async addImage(image, headBoxes) {
      entries.unshift({ signature: await computeSignature(image), headBoxes });
      entries.splice(MAX_ENTRY_COUNT);
    },
    /** Resolves to [] for an unknown image. */
    async findHeadBoxes(image) {
      const signature = await computeSignature(image);
      const getDistance = (entry) => computeDistance(entry.signature, signature);
      const entry = minBy(entries, getDistance);
      return entry && getDistance(entry) < MAX_DISTANCE ? entry.headBoxes : [];
    },
  };
}
