import { without } from 'es-toolkit';
import { PHOTO_LIMITS } from '../http/api-contract.js';
import { decodeImage, limitLongSide, openBitmap } from './bitmap.js';
import { blurRemovedSubjects } from './blur-subjects.js';
import { convertToPixelRegion } from './box-geometry.js';
import { getCropBox } from './subject-regions.js';

const REFERENCE_LONG_SIDE = 1024;
const CROP_LONG_SIDE = 512;

function encodeJpeg(pipeline) {
  return pipeline.jpeg({ quality: 90 }).toBuffer();
}

function createCrop(bitmap, cropBox) {
  return encodeJpeg(
    openBitmap(bitmap)
      .extract(convertToPixelRegion(cropBox, bitmap.info))
      .resize(CROP_LONG_SIDE, CROP_LONG_SIDE, { fit: 'inside' }),
  );
}

/**
 * Returns JPEGs without metadata: the photo, a smaller `reference` for the models, and a crop of
 * each subject. `removedSubjects` are blurred in all of them.
 */
export async function prepareImages(imageBuffer, { subjects, removedSubjects }) {
  const decoded = await decodeImage(imageBuffer, PHOTO_LIMITS.maxStoredLongSide);
  const bitmap = await blurRemovedSubjects(decoded, { subjects, removedSubjects });
  const [photo, reference, ...crops] = await Promise.all([
    encodeJpeg(openBitmap(bitmap)),
    encodeJpeg(limitLongSide(openBitmap(bitmap), REFERENCE_LONG_SIDE)),
    ...subjects.map((subject) =>
      createCrop(bitmap, getCropBox(subject, without(subjects, subject))),
    ),
  ]);
  return { width: bitmap.info.width, height: bitmap.info.height, photo, reference, crops };
}
