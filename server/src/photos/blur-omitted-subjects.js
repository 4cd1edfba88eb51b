import { without } from 'es-toolkit';
import sharp from 'sharp';
import { encodeJpeg, openBitmap, renderBitmap } from './bitmap.js';
import { blurRemovedSubjects } from './blur-subjects.js';
import { createCrop } from './prepare-images.js';
import { getCropBox, getFaceBox } from './subject-regions.js';

/** Returns the regions of a subject's row. A box that the user drew has its detected face besides. */
function listDetections({ box, isFace, headBox }) {
  const detection = { boundingBox: box, isFace };
  if (isFace || !headBox) return [detection];
  return [detection, { boundingBox: getFaceBox(headBox), isFace: true }];
}

// The head box spares the hair where an omitted body, such as a held pet, overlaps it.
function listKeptDetections(subject) {
  const heads = subject.headBox ? [{ boundingBox: subject.headBox, isFace: false }] : [];
  return [...listDetections(subject), ...heads];
}

async function blurCrop({ crop, cropBox }, detections) {
  const bitmap = await renderBitmap(sharp(crop));
  const blurredBitmap = await blurRemovedSubjects(bitmap, detections, cropBox);
  return blurredBitmap === bitmap ? crop : encodeJpeg(openBitmap(blurredBitmap));
}

// Without a cropBox, nothing locates the omitted subjects in the stored crop.
function createCropFromPhoto(photoBitmap, subject, photoSubjects) {
  const { box: boundingBox, isFace } = subject;
  const neighbors = without(photoSubjects, subject).flatMap(listDetections);
  return createCrop(
    photoBitmap,
    getCropBox({ boundingBox, isFace, isApproximate: true }, neighbors),
  );
}

/**
 * Takes rows of one photo: `subjects`, each with its `photo` and `crop` JPEGs, and
 * `omittedSubjects`. Resolves to `subjects`, with the omitted ones and the face boxes
 * `unassignedFaces` blurred in those JPEGs.
 */
export async function blurOmittedSubjects(subjects, { omittedSubjects, unassignedFaces }) {
  const detections = {
    keptDetections: subjects.flatMap(listKeptDetections),
    removedDetections: [
      ...omittedSubjects.flatMap(listDetections),
      ...unassignedFaces.map((boundingBox) => ({ boundingBox, isFace: true })),
    ],
  };
  if (detections.removedDetections.length === 0) return subjects;
  const bitmap = await blurRemovedSubjects(
    await renderBitmap(sharp(subjects[0].photo)),
    detections,
  );
  const [photo, ...crops] = await Promise.all([
    encodeJpeg(openBitmap(bitmap)),
    ...subjects.map((subject) =>
      subject.cropBox
        ? blurCrop(subject, detections)
        : createCropFromPhoto(bitmap, subject, [...subjects, ...omittedSubjects]),
    ),
  ]);
  return subjects.map((subject, index) => ({ ...subject, photo, crop: crops[index] }));
}
