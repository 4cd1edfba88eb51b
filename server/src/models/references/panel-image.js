import { minBy, range } from 'es-toolkit';
import sharp from 'sharp';
import { ModelResponseError } from '../clients/model-errors.js';

const MEGAPIXEL = 1024 * 1024;
const EDGE_LENGTHS = range(512, 2049, 64);
const REQUEST_SIZES = EDGE_LENGTHS.flatMap((width) =>
  EDGE_LENGTHS.map((height) => ({ width, height })),
).filter(({ width, height }) => Math.abs((width * height) / MEGAPIXEL - 1) <= 0.12);

/** The size of about one megapixel, in multiples of 64, that is nearest to `aspectRatio`. */
export function getRequestSize(aspectRatio) {
  return minBy(REQUEST_SIZES, ({ width, height }) => Math.abs(width / height - aspectRatio));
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
