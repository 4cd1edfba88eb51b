import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { AppError } from './api/errors';
import limits from './api/limits.json';

const { maxBytes, maxPixels, minShortSide, maxStoredLongSide } = limits.photo;

const SUPPORTED_MIME_TYPE = /^image\/(jpe?g|png|hei[cf])$/;
const JPEG_QUALITY = 0.9;

function assertAssetLimits({ mimeType, fileSize, width, height }) {
  if (mimeType && !SUPPORTED_MIME_TYPE.test(mimeType)) {
    throw new AppError('unsupported_format', `mimeType ${mimeType} is not JPEG, PNG or HEIC.`);
  }
  if (fileSize > maxBytes) {
    throw new AppError('payload_too_large', `fileSize ${fileSize} exceeds ${maxBytes}.`);
  }
  if (width * height > maxPixels) {
    throw new AppError('too_many_pixels', `${width} x ${height} exceeds ${maxPixels} pixels.`);
  }
}

function getStoredSize({ width, height }) {
  if (Math.min(width, height) < minShortSide) {
    throw new AppError('photo_too_small', `${width} x ${height} has a side under ${minShortSide}.`);
  }
  const scale = Math.min(1, maxStoredLongSide / Math.max(width, height));
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  if (Math.min(size.width, size.height) < minShortSide) {
    throw new AppError(
      'photo_too_narrow',
      `${width} x ${height} scales to a side under ${minShortSide}.`,
    );
  }
  return size;
}

/** The caller releases the image, which holds a native bitmap. */
async function renderStoredImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  let uprightImage;
  try {
    // The size comes from the decoded image, because decoding applies the EXIF orientation.
    uprightImage = await context.renderAsync().catch((error) => {
      throw new AppError('corrupt_image', error.message);
    });
    return await context.resize(getStoredSize(uprightImage)).renderAsync();
  } finally {
    uprightImage?.release();
    context.release();
  }
}

/** Turns a picker asset into an upright, reduced JPEG or PNG in the cache, without metadata. */
export async function preparePhoto(asset) {
  assertAssetLimits(asset);
  // Android's JPEG encoder makes transparent pixels black. The server flattens a PNG on white.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await renderStoredImage(asset.uri);
  try {
    const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, width, height, format };
  } finally {
    image.release();
  }
}
