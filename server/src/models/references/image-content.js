import { mean, range } from 'es-toolkit';
import sharp from 'sharp';

const CHANNEL_COUNT = 3;

// At this size sensor-like noise averages out, while a thin ink line or a dim outline remains.
const DETAIL_SIZE = { width: 128, height: 128 };
const MIN_DETAIL_CONTRAST = 8;
const MIN_DETAIL_FRACTION = 0.005;

const FINGERPRINT_WIDTH = 24;
const MAX_COPY_DIFFERENCE = 0.2;

function readPixels(image, resizeOptions) {
  return sharp(image)
    .resize({ fit: 'fill', ...resizeOptions })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}

function getMedianColour(pixels) {
  return range(CHANNEL_COUNT).map((channel) => {
    const values = new Uint8Array(pixels.length / CHANNEL_COUNT).map(
      (_, index) => pixels[index * CHANNEL_COUNT + channel],
    );
    return values.sort()[Math.floor(values.length / 2)];
  });
}

/** True when almost every pixel has the same colour, whichever that is. */
export async function isBlankImage(image) {
  const pixels = await readPixels(image, DETAIL_SIZE);
  const background = getMedianColour(pixels);
  const detailValues = pixels.filter(
    (value, index) => Math.abs(value - background[index % CHANNEL_COUNT]) > MIN_DETAIL_CONTRAST,
  );
  return detailValues.length / pixels.length < MIN_DETAIL_FRACTION;
}

/** True when `image` is one of `references`, stretched or cropped to the shape of `image`. */
export async function isCopyOfReference(image, references) {
  const { width, height } = await sharp(image).metadata();
  const size = {
    width: FINGERPRINT_WIDTH,
    height: Math.ceil((FINGERPRINT_WIDTH * height) / width),
  };
  const [pixels, ...candidates] = await Promise.all([
    readPixels(image, size),
    ...references.flatMap((reference) =>
      ['fill', 'cover'].map((fit) => readPixels(reference, { ...size, fit })),
    ),
  ]);
  return candidates.some((candidate) => isSameImage(pixels, candidate));
}

// Relative to the reference's own contrast, so that two dark images do not count as the same.
function isSameImage(pixels, referencePixels) {
  const background = getMedianColour(referencePixels);
  const getMeanDifference = (getOther) =>
    mean(Array.from(referencePixels, (value, index) => Math.abs(value - getOther(index))));
  const contrast = getMeanDifference((index) => background[index % CHANNEL_COUNT]);
  return getMeanDifference((index) => pixels[index]) < MAX_COPY_DIFFERENCE * contrast;
}
