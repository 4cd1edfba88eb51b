// Carries the user's corrections from a photo to its rotated or cropped copy, which is detected anew.

import {
  areBoxesEqual,
  clipBox,
  FULL_BOX,
  getArea,
  getIntersectionArea,
  getIntersectionOverUnion,
} from './boxes';
import { getEditedBox, getOriginalBox } from './photo-edits';
import { listPhotoSubjects, listRemovedSubjects } from './photo-subjects';

// Of the smaller box, because a rotation can turn the detection of a face into that of a body.
const MIN_OVERLAP_FRACTION = 0.5;

// The intersection over union above which two detections show the same subject.
const MIN_SAME_DETECTION_IOU = 0.25;

// A smaller remainder of a removed subject needs no blur.
const MIN_BLURRED_FRACTION = 0.05;

const areOverlapping = (first, second) =>
  getIntersectionArea(first, second) >
  MIN_OVERLAP_FRACTION * Math.min(getArea(first), getArea(second));

const overlapsAny = (box, otherBoxes) =>
  otherBoxes.some((otherBox) => areOverlapping(box, otherBox));

const getMaxIou = (box, otherBoxes) =>
  Math.max(0, ...otherBoxes.map((otherBox) => getIntersectionOverUnion(box, otherBox)));

/** `originalBox` clipped to `photo`, or null if it is missing or mostly outside. */
function findVisibleBox(originalBox, photo) {
  const box = originalBox && getEditedBox(originalBox, photo);
  return box && areOverlapping(box, FULL_BOX) ? clipBox(box) : null;
}

function isBlurNeeded(removedBox, photo) {
  const box = getEditedBox(removedBox, photo);
  return getIntersectionArea(box, FULL_BOX) >= MIN_BLURRED_FRACTION * getArea(box);
}

function listPreviousSubjects(photo, subjects) {
  const currentSubjects = subjects.map(({ key, kind, name, boundingBox, detectedBox }) => ({
    key,
    kind,
    name,
    boundingBox: getOriginalBox(boundingBox, photo),
    detectedBox: detectedBox && getOriginalBox(detectedBox, photo),
  }));
  const isSuperseded = ({ kind, name, boundingBox }) =>
    currentSubjects.some(
      (subject) =>
        subject.kind === kind &&
        ((name && subject.name === name) ||
          (boundingBox && areOverlapping(subject.boundingBox, boundingBox))),
    );
  const absentSubjects = (photo.previousSubjects ?? []).filter((subject) => !isSuperseded(subject));
  return [...currentSubjects, ...absentSubjects];
}

function listRemovedBoxes(photo, subjects) {
  const keptBoxes = subjects.flatMap(({ detectedBox }) =>
    detectedBox ? getOriginalBox(detectedBox, photo) : [],
  );
  const currentBoxes = listRemovedSubjects(photo, subjects).map(({ kind, blurBox }) => ({
    kind,
    ...getOriginalBox(blurBox, photo),
  }));
  const isUndone = (box) =>
    isBlurNeeded(box, photo) && overlapsAny(box, keptBoxes) && !overlapsAny(box, currentBoxes);
  const earlierBoxes = (photo.removedBoxes ?? []).filter((box) => !isUndone(box));
  // An earlier box takes precedence, because the crop of `photo` may have clipped the current one.
  return [...earlierBoxes, ...currentBoxes.filter((box) => !overlapsAny(box, earlierBoxes))];
}

/** The `previousSubjects` and `removedBoxes` of an edited copy of `photo`. */
export function recordCorrections(photo, draftSubjects) {
  const subjects = listPhotoSubjects(draftSubjects, photo);
  return {
    previousSubjects: listPreviousSubjects(photo, subjects),
    removedBoxes: listRemovedBoxes(photo, subjects),
  };
}

/** The previous subjects of `photo` that its crop does not exclude. */
export const listVisiblePreviousSubjects = (photo) =>
  (photo.previousSubjects ?? []).filter(
    ({ boundingBox }) => !boundingBox || findVisibleBox(boundingBox, photo),
  );

/** A detection for each of the photo's `removedBoxes` that the photo still shows. */
const listRemovedRegions = (photo) =>
  (photo.removedBoxes ?? []).flatMap(({ kind = 'person', ...originalBox }) => {
    if (!isBlurNeeded(originalBox, photo)) return [];
    const box = clipBox(getEditedBox(originalBox, photo));
    return { kind, boundingBox: box, cropBox: box, blurBox: box, isUndetected: true };
  });

/**
 * A detection that overlaps a removed region is removed, unless it matches a kept box better. One
 * that the user has framed, such as a held pet, is removed only by a region of its own kind.
 */
function isRemovedDetection({ kind, boundingBox }, removedRegions, subjects) {
  const framedBoxes = subjects
    .filter((subject) => subject.kind === kind)
    .flatMap(({ framedBox }) => framedBox ?? []);
  const removedBoxes = removedRegions
    .filter((region) => region.kind === kind || !overlapsAny(boundingBox, framedBoxes))
    .map((region) => region.boundingBox)
    .filter((box) => areOverlapping(box, boundingBox));
  const keptBoxes = subjects.flatMap(({ detectedBox }) => detectedBox ?? []);
  const minKeptIou = Math.max(MIN_SAME_DETECTION_IOU, getMaxIou(boundingBox, removedBoxes));
  return removedBoxes.length > 0 && getMaxIou(boundingBox, keptBoxes) <= minKeptIou;
}

function listMatchCandidates(subject, detections) {
  const box = subject.detectedBox ?? subject.framedBox;
  return detections
    .filter(({ boundingBox }) => box && areOverlapping(box, boundingBox))
    .map((detection) => ({
      subject,
      detection,
      iou: getIntersectionOverUnion(box, detection.boundingBox),
    }))
    .filter(
      // The user may have changed the kind of a detected subject.
      ({ detection, iou }) =>
        detection.kind === subject.kind || (subject.detectedBox && iou > MIN_SAME_DETECTION_IOU),
    );
}

/** Maps `subjects` to `detections` one to one, the closest boxes first. */
function matchDetections(subjects, detections) {
  const candidates = subjects
    .flatMap((subject) => listMatchCandidates(subject, detections))
    .sort((first, second) => second.iou - first.iou);
  const matches = new Map();
  for (const { subject, detection } of candidates) {
    const isMatched = matches.has(subject) || [...matches.values()].includes(detection);
    if (!isMatched) matches.set(subject, detection);
  }
  return matches;
}

/** A previous subject in fractions of `photo`. `framedBox` is a box that the user moved or marked. */
const locateSubject = ({ boundingBox, detectedBox, ...identity }, photo) => ({
  ...identity,
  detectedBox: findVisibleBox(detectedBox, photo),
  framedBox: areBoxesEqual(boundingBox, detectedBox) ? null : findVisibleBox(boundingBox, photo),
});

/**
 * Applies the recorded corrections of `photo` to its `detections`.
 *
 * @returns {{ restoredSubjects: object[], newDetections: object[], undetectedRegions: object[] }}
 *   `newDetections` are neither restored nor removed. `undetectedRegions` show a removed subject
 *   that the detector has not found again.
 */
export function restoreCorrections(photo, detections) {
  const subjects = (photo.previousSubjects ?? []).map((subject) => locateSubject(subject, photo));
  const removedRegions = listRemovedRegions(photo);
  const removedDetections = detections.filter((detection) =>
    isRemovedDetection(detection, removedRegions, subjects),
  );
  const keptDetections = detections.filter((detection) => !removedDetections.includes(detection));
  const matches = matchDetections(subjects, keptDetections);

  function restoreSubject(subject) {
    const { key, kind, name, framedBox } = subject;
    const detectedBox = matches.get(subject)?.boundingBox ?? null;
    const boundingBox = framedBox ?? detectedBox;
    return { key, kind, name, photoKey: photo.fileName, boundingBox, detectedBox };
  }

  const isDetected = (region) =>
    removedDetections.some(
      ({ kind, boundingBox }) =>
        kind === region.kind && areOverlapping(boundingBox, region.boundingBox),
    );

  return {
    restoredSubjects: subjects.map(restoreSubject).filter(({ boundingBox }) => boundingBox),
    newDetections: keptDetections.filter((detection) => ![...matches.values()].includes(detection)),
    undetectedRegions: removedRegions.filter((region) => !isDetected(region)),
  };
}
