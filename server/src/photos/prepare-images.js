import { PHOTO_LIMITS } from '../http/api-contract.js';
import { decodeImage, encodeJpeg, limitLongSide, openBitmap } from './bitmap.js';
import { blurRemovedSubjects } from './blur-subjects.js';
import { convertToPixelRegion } from './box-geometry.js';

const REFERENCE_LONG_SIDE = 1024;
const CROP_LONG_SIDE = 512;

export function createCrop(bitmap, cropBox) {
  return encodeJpeg(
    openBitmap(bitmap)
      .extract(convertToPixelRegion(cropBox, bitmap.info))
      .resize(CROP_LONG_SIDE, CROP_LONG_SIDE, { fit: 'inside' }),
  );
}

/**
 * Takes the result of `applyCorrections`. Returns JPEGs without metadata: the whole photo as the
 * models' `reference`, and a crop of each subject. Removed subjects are blurred in all of them.
 */
export async function prepareImages(imageBuffer, { subjects, ...detections }) {
  const decoded = await decodeImage(imageBuffer, PHOTO_LIMITS.maxStoredLongSide);
  const bitmap = await blurRemovedSubjects(decoded, detections);
  const [reference, ...crops] = await Promise.all([
    encodeJpeg(limitLongSide(openBitmap(bitmap), REFERENCE_LONG_SIDE)),
    ...subjects.map(({ cropBox }) => createCrop(bitmap, cropBox)),
  ]);
  return { width: bitmap.info.width, height: bitmap.info.height, reference, crops };
}
