import { without } from 'es-toolkit';
import sharp from 'sharp';
import { encodeJpeg, openBitmap, renderBitmap } from './bitmap.js';
import { blurRemovedSubjects } from './blur-subjects.js';
import { containsCenter, expandBox } from './box-geometry.js';
import { createCrop } from './prepare-images.js';
import { getCropBox, getFaceBox } from './subject-regions.js';

// In a row of 1.0.0, isFace is false although the box can end at the brow.
const HAIR_MARGINS = { horizontal: 0, top: 0.35, bottom: 0 };

/** When a subject's box was moved off its detected head, the head belongs to the person over it. */
function findHeadOwner(subject, photoSubjects) {
  const people = photoSubjects.filter(({ kind }) => kind === 'person');
  return [subject, ...people].find(({ box }) => containsCenter(box, subject.headBox)) ?? subject;
}

function listHeadBoxes(subject, photoSubjects) {
  return photoSubjects
    .filter((other) => other.headBox && findHeadOwner(other, photoSubjects) === subject)
    .map(({ headBox }) => headBox);
}

/** Returns the regions of a subject's row. A box that the user drew has its detected faces besides. */
function listDetections(subject, photoSubjects) {
  const { box, isFace } = subject;
  const faceBoxes = isFace ? [] : listHeadBoxes(subject, photoSubjects).map(getFaceBox);
  return [
    { boundingBox: box, isFace },
    ...faceBoxes.map((boundingBox) => ({ boundingBox, isFace: true })),
  ];
}

// The head box spares the hair where an omitted body, such as a held pet, overlaps it.
function listKeptDetections(subject, photoSubjects) {
  return [
    ...listDetections(subject, photoSubjects),
    ...listHeadBoxes(subject, photoSubjects).map((boundingBox) => ({ boundingBox, isFace: false })),
  ];
}

async function blurCrop({ crop, cropBox }, detections) {
  const bitmap = await renderBitmap(sharp(crop));
  const blurredBitmap = await blurRemovedSubjects(bitmap, detections, cropBox);
  return blurredBitmap === bitmap ? crop : encodeJpeg(openBitmap(blurredBitmap));
}

// Without a cropBox, nothing locates the omitted subjects in the stored crop.
function createCropFromPhoto(photoBitmap, subject, photoSubjects) {
  const { kind, box, isFace } = subject;
  const boundingBox = kind === 'person' && !isFace ? expandBox(box, HAIR_MARGINS) : box;
  const neighbors = without(photoSubjects, subject).flatMap((neighbor) =>
    listDetections(neighbor, photoSubjects),
  );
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
  const photoSubjects = [...subjects, ...omittedSubjects];
  const detections = {
    keptDetections: subjects.flatMap((subject) => listKeptDetections(subject, photoSubjects)),
    removedDetections: [
      ...omittedSubjects.flatMap((subject) => listDetections(subject, photoSubjects)),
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
        : createCropFromPhoto(bitmap, subject, photoSubjects),
    ),
  ]);
  return subjects.map((subject, index) => ({ ...subject, photo, crop: crops[index] }));
}
