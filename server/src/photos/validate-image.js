import { isUtf8 } from 'node:buffer';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { PHOTO_LIMITS } from '../http/api-contract.js';
import { ApiError } from '../http/api-error.js';
import { throwCorruptImageError } from './photo-errors.js';

const SUPPORTED_EXTENSIONS = ['jpg', 'png', 'apng'];

function describeFormat(fileType, imageBuffer) {
  if (fileType) return fileType.ext.toUpperCase();
  if (imageBuffer.length === 0) return 'empty';
  return isUtf8(imageBuffer) ? 'text' : 'in an unknown format';
}

// The signature decides, so that bytes of another format never reach one of libvips's loaders.
async function assertSupportedFormat(imageBuffer) {
  const fileType = await fileTypeFromBuffer(imageBuffer);
  if (SUPPORTED_EXTENSIONS.includes(fileType?.ext)) return;
  const format = describeFormat(fileType, imageBuffer);
  throw new ApiError(415, 'unsupported_format', `The file is ${format}. Use a JPEG or PNG photo.`);
}

function assertSupportedSize({ autoOrient: { width, height }, isProgressive }) {
  const { minShortSide } = PHOTO_LIMITS;
  const maxPixels = isProgressive ? PHOTO_LIMITS.maxProgressivePixels : PHOTO_LIMITS.maxPixels;
  const sizeText = `The photo is ${width} x ${height} px.`;
  if (width * height > maxPixels) {
    const message = `${sizeText} The limit for its encoding is ${maxPixels / 1e6} megapixels.`;
    throw new ApiError(422, 'too_many_pixels', message);
  }
  if (Math.min(width, height) < minShortSide) {
    const message = `${sizeText} Its short side must be at least ${minShortSide} px.`;
    throw new ApiError(422, 'photo_too_small', message);
  }
}

/** Checks the format and the size from the header alone; no pixel is decoded. */
export async function validateImage(imageBuffer) {
  await assertSupportedFormat(imageBuffer);
  const metadata = await sharp(imageBuffer, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptImageError);
  assertSupportedSize(metadata);
}
