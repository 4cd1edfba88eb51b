import { minBy, range } from 'es-toolkit';
import sharp from 'sharp';
import { ModelResponseError } from '../clients/model-errors.js';
import { isBlankImage, isCopyOfReference } from './image-content.js';

const MEGAPIXEL = 1024 * 1024;
const MIN_EDGE_LENGTH = 200;
const EDGE_LENGTHS = range(512, 2049, 64);
// About one megapixel, in multiples of 64.
const DEFAULT_SIZES = EDGE_LENGTHS.flatMap((width) =>
  EDGE_LENGTHS.map((height) => ({ width, height })),
).filter(({ width, height }) => Math.abs((width * height) / MEGAPIXEL - 1) <= 0.12);

/** The one of `sizes` that is nearest to `aspectRatio`. */
export function getRequestSize(aspectRatio, sizes = DEFAULT_SIZES) {
  return minBy(sizes, ({ width, height }) => Math.abs(width / height - aspectRatio));
}

/** Crops a model's output to `aspectRatio`, without resampling, as a JPEG with no metadata. */
export async function cropToAspectRatio(imageBytes, aspectRatio) {
  try {
    const image = sharp(imageBytes, { limitInputPixels: 32 * MEGAPIXEL });
    const source = await image.metadata();
    const width = Math.min(source.width, Math.round(source.height * aspectRatio));
    const height = Math.min(source.height, Math.round(source.width / aspectRatio));
    const left = Math.floor((source.width - width) / 2);
    const top = Math.floor((source.height - height) / 2);
    return await image
      .extract({ left, top, width, height })
      .flatten({ background: 'white' })
      .jpeg({ quality: 90, optimiseCoding: false })
      .toBuffer();
  } catch (cause) {
    throw new ModelResponseError('The image model returned an undecodable image', { cause });
  }
}

/** Throws ModelResponseError for a tiny, blank or copied image, which a review can overlook. */
export async function assertUsableImage(image, references) {
  const { width, height } = await sharp(image).metadata();
  if (Math.min(width, height) < MIN_EDGE_LENGTH) {
    throw new ModelResponseError(
      `The image model returned only ${width} x ${height} usable pixels`,
    );
  }
  const [isBlank, isCopy] = await Promise.all([
    isBlankImage(image),
    isCopyOfReference(image, references),
  ]);
  if (isBlank) throw new ModelResponseError('The image model returned a blank image');
  if (isCopy) throw new ModelResponseError('The image model returned a reference unchanged');
}
