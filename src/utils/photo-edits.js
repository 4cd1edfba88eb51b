import { FULL_BOX, getIntersectionOverUnion, rotateBox } from './boxes';
import { listPhotoSubjects, listRemovedSubjects } from './photo-subjects';

export const NO_EDIT = { degrees: 0, cropBox: FULL_BOX };

// The intersection over union above which two detections show the same subject.
const MIN_SAME_SUBJECT_OVERLAP = 0.25;

/** `box`, in fractions of `photo`, as fractions of the original from which `edit` made it. */
export function getOriginalBox(box, { edit: { degrees, cropBox } = NO_EDIT }) {
  let originalBox = {
    x: cropBox.x + box.x * cropBox.width,
    y: cropBox.y + box.y * cropBox.height,
    width: box.width * cropBox.width,
    height: box.height * cropBox.height,
  };
  for (let angle = degrees; angle % 360 !== 0; angle += 90) originalBox = rotateBox(originalBox);
  return originalBox;
}

const isSameSubject = (first, second) =>
  getIntersectionOverUnion(first, second) > MIN_SAME_SUBJECT_OVERLAP;

/** The boxes, in the original, of the subjects that are removed from `photo` or were before. */
export function listRemovedBoxes(photo, subjects) {
  const keptBoxes = listPhotoSubjects(subjects, photo).flatMap(({ detectedBox }) =>
    detectedBox ? getOriginalBox(detectedBox, photo) : [],
  );
  const isStillRemoved = (box) => !keptBoxes.some((keptBox) => isSameSubject(box, keptBox));
  return [
    ...(photo.removedBoxes ?? []).filter(isStillRemoved),
    ...listRemovedSubjects(photo, subjects).map(({ boundingBox }) =>
      getOriginalBox(boundingBox, photo),
    ),
  ];
}

/** Whether the user removed the subject `detected` of `photo` before editing the photo. */
export const isRemovedBeforeEdit = (detected, photo) =>
  (photo.removedBoxes ?? []).some((box) =>
    isSameSubject(box, getOriginalBox(detected.boundingBox, photo)),
  );
