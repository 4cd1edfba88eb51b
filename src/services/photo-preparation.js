import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { AppError } from './api/errors';
import limits from './api/limits.json';

const { maxBytes, minShortSide, maxStoredLongSide } = limits.photo;

const SUPPORTED_MIME_TYPE = /^image\/(jpe?g|png|hei[cf])$/;
const JPEG_QUALITY = 0.8;
const HIGH_RESOLUTION_PIXELS = 40_000_000;

// The manipulator decodes at full size, which takes 800 MB for 200 megapixels.
const REDUCED_DECODE_SIZE = { maxWidth: 2 * maxStoredLongSide, maxHeight: 2 * maxStoredLongSide };

const isHighResolution = ({ width, height }) => width * height > HIGH_RESOLUTION_PIXELS;

function rejectAsCorrupt(error) {
  throw new AppError('corrupt_image', error.message);
}

function assertAssetLimits(asset) {
  const { mimeType, fileSize } = asset;
  if (mimeType && !SUPPORTED_MIME_TYPE.test(mimeType)) {
    throw new AppError('unsupported_format', `mimeType ${mimeType} is not JPEG, PNG or HEIC.`);
  }
  // A high-resolution camera writes larger files, which are never read at full size.
  if (fileSize > maxBytes && !isHighResolution(asset)) {
    throw new AppError('payload_too_large', `fileSize ${fileSize} exceeds ${maxBytes}.`);
  }
}

function getStoredSize({ width, height }) {
  if (Math.min(width, height) < minShortSide) {
    throw new AppError(
      'photo_too_small',
      `${width} x ${height} has a side shorter than ${minShortSide}.`,
    );
  }
  const scale = Math.min(1, maxStoredLongSide / Math.max(width, height));
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  if (Math.min(size.width, size.height) < minShortSide) {
    throw new AppError(
      'photo_too_narrow',
      `${width} x ${height} scales to a side shorter than ${minShortSide}.`,
    );
  }
  return size;
}

/** The caller releases the image, which holds a native bitmap. */
async function renderStoredImage(asset) {
  const reducedImage = isHighResolution(asset)
    ? await Image.loadAsync(asset.uri, REDUCED_DECODE_SIZE).catch(rejectAsCorrupt)
    : undefined;
  const context = ImageManipulator.manipulate(reducedImage ?? asset.uri);
  let uprightImage;
  try {
    // The size comes from the decoded image, because decoding applies the EXIF orientation.
    uprightImage = await context.renderAsync().catch(rejectAsCorrupt);
    return await context.resize(getStoredSize(uprightImage)).renderAsync();
  } finally {
    uprightImage?.release();
    context.release();
    reducedImage?.release();
  }
}

/** Saves `image` to the cache and releases it. `mimeType` is that of its source. */
async function saveImage(image, mimeType) {
  // Android's JPEG encoder makes transparent pixels black. The server flattens a PNG on white.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  try {
    const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, width, height, format };
  } finally {
    image.release();
  }
}

/** Converts a picker asset to an upright, reduced JPEG or PNG in the cache, without metadata. */
export async function preparePhoto(asset) {
  assertAssetLimits(asset);
  return saveImage(await renderStoredImage(asset), asset.mimeType);
}

/** `degrees` is a multiple of 90. */
export const getRotatedSize = ({ width, height }, degrees) =>
  degrees % 180 === 0 ? { width, height } : { width: height, height: width };

/** Whole pixels inside the image. Rounding never takes a side below `minShortSide`. */
function getPixelSpan(start, length, imageLength) {
  const pixelLength = Math.min(
    Math.max(Math.round(length * imageLength), minShortSide),
    imageLength,
  );
  return [Math.min(Math.round(start * imageLength), imageLength - pixelLength), pixelLength];
}

/** Rotates a prepared photo clockwise by `degrees`, and crops the result to the fractions `cropBox`. */
export async function prepareEditedPhoto(photo, { degrees, cropBox }) {
  const size = getRotatedSize(photo, degrees);
  const [originX, width] = getPixelSpan(cropBox.x, cropBox.width, size.width);
  const [originY, height] = getPixelSpan(cropBox.y, cropBox.height, size.height);
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    const image = await context
      .rotate(degrees)
      .crop({ originX, originY, width, height })
      .renderAsync();
    return await saveImage(image, photo.mimeType);
  } finally {
    context.release();
  }
}
