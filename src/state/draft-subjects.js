import { randomUUID } from 'expo-crypto';

import {
  listVisiblePreviousSubjects,
  recordCorrections,
  restoreCorrections,
} from '@/utils/photo-corrections';
import { createDetectedFields, findDuplicateSubject, findPhoto } from '@/utils/photo-subjects';

import { draft$, updateDraft } from './draft';

/** The draft subject for a subject of `GET /subjects` or of a comic. */
export const createSavedSubject = ({ id, kind, name }) => ({ key: id, kind, name, subjectId: id });

const getIdentity = ({ kind, name }) => ({ kind, name });

/** The first name of `namedSubjects` for this `kind` that none of `subjects` has, or ''. */
function findUnusedName(kind, namedSubjects, subjects) {
  const isUnused = (name) => subjects.every((subject) => subject.name !== name);
  return namedSubjects.find((other) => other.kind === kind && isUnused(other.name))?.name ?? '';
}

const listNamedSubjects = (draft, photo) =>
  [...listVisiblePreviousSubjects(photo), ...draft.missingSubjects].filter(
    ({ name }) => name !== '',
  );

/** The names that the subjects of `photo` inherit from an earlier photo. */
export const listKeptNames = (draft, photo) => [
  ...new Set(listNamedSubjects(draft, photo).map(({ name }) => name)),
];

/** Returns the draft's subjects with those of `fieldsList` that duplicate none of them. */
function appendSubjects(draft, photo, fieldsList) {
  const namedSubjects = listNamedSubjects(draft, photo);
  const subjects = [...draft.subjects];
  for (const fields of fieldsList) {
    const name = findUnusedName(fields.kind, namedSubjects, subjects);
    const subject = { key: randomUUID(), name, ...fields };
    if (!findDuplicateSubject(subject, subjects)) subjects.push(subject);
  }
  return subjects;
}

function removeSubjects(isRemoved, changes) {
  const subjects = draft$.peek().subjects.filter((subject) => !isRemoved(subject));
  updateDraft({ subjects, ...changes });
}

const getChangedPhotos = (photoKey, changes) =>
  draft$
    .peek()
    .photos.map((photo) => (photo.fileName === photoKey ? { ...photo, ...changes } : photo));

export function updateDraftPhoto(photoKey, changes) {
  updateDraft({ photos: getChangedPhotos(photoKey, changes) });
}

function addDraftPhoto(photo) {
  updateDraft({ photos: [...draft$.peek().photos, { ...photo, detectedSubjects: null }] });
}

export function removeDraftPhoto(photoKey) {
  const photos = draft$.peek().photos.filter(({ fileName }) => fileName !== photoKey);
  removeSubjects((subject) => subject.photoKey === photoKey, { photos });
}

/** Puts `photo` at the index of the photo `photoKey`, whose subjects leave the draft. */
function replaceDraftPhoto(photoKey, photo) {
  const photos = draft$
    .peek()
    .photos.map((other) =>
      other.fileName === photoKey ? { ...photo, detectedSubjects: null } : other,
    );
  removeSubjects((subject) => subject.photoKey === photoKey, { photos });
}

/** Adds `photo`, or puts it at the index of the draft's `replacedPhotoKey`. */
export function applyPickedPhoto(photo) {
  const { photos, replacedPhotoKey } = draft$.peek();
  if (findPhoto(photos, replacedPhotoKey)) replaceDraftPhoto(replacedPhotoKey, photo);
  else addDraftPhoto(photo);
}

/** Replaces a photo with a rotated or cropped copy, whose detection restores the corrections. */
export function replaceWithEditedPhoto(photoKey, editedPhoto) {
  const { photos, subjects } = draft$.peek();
  const photo = findPhoto(photos, photoKey);
  if (!photo) return;
  const { fileName, mimeType, width, height } = photo.original ?? photo;
  replaceDraftPhoto(photoKey, {
    ...editedPhoto,
    original: { fileName, mimeType, width, height },
    ...recordCorrections(photo, subjects),
  });
}

/** Adds a photo's detected subjects, unless it has them already or has left the draft. */
export function applyDetection(photoKey, detections, backgroundFaces = []) {
  const draft = draft$.peek();
  const photo = findPhoto(draft.photos, photoKey);
  if (!photo || photo.detectedSubjects) return;
  const { restoredSubjects, newDetections, undetectedRegions } = restoreCorrections(
    photo,
    detections,
  );
  const isRestored = ({ key }) => restoredSubjects.some((subject) => subject.key === key);
  const changes = {
    detectedSubjects: [...detections, ...undetectedRegions],
    backgroundFaces,
    previousSubjects: photo.previousSubjects?.filter((subject) => !isRestored(subject)),
  };
  const newSubjects = newDetections.map((detection) => createDetectedFields(photo, detection));
  updateDraft({
    photos: getChangedPhotos(photoKey, changes),
    subjects: appendSubjects(draft, photo, [...restoredSubjects, ...newSubjects]),
  });
}

/** `fields` has the kind, the `photoKey` and both boxes. */
export function addPhotoSubject(fields) {
  const draft = draft$.peek();
  const photo = findPhoto(draft.photos, fields.photoKey);
  updateDraft({ subjects: appendSubjects(draft, photo, [fields]) });
}

/** `subject` comes from `createSavedSubject`. */
export function addSavedSubject(subject) {
  const { subjects } = draft$.peek();
  if (subjects.some(({ key }) => key === subject.key)) return;
  updateDraft({ subjects: [...subjects, subject] });
}

export function updateDraftSubject(key, changes) {
  const subjects = draft$
    .peek()
    .subjects.map((subject) => (subject.key === key ? { ...subject, ...changes } : subject));
  updateDraft({ subjects });
}

/** Gives `name` to the subject `key`. A subject of a photo that has it gets the former name. */
export function swapSubjectName(key, name) {
  const { subjects } = draft$.peek();
  const formerName = subjects.find((subject) => subject.key === key).name;
  const subjectWithName = subjects.find((subject) => subject.photoKey && subject.name === name);
  if (subjectWithName) updateDraftSubject(subjectWithName.key, { name: formerName });
  updateDraftSubject(key, { name });
}

export function removeDraftSubject(key) {
  removeSubjects((subject) => subject.key === key);
}

/** Moves the saved subjects that are not among `savedSubjects` to `missingSubjects`. */
export function dropMissingSubjects(savedSubjects) {
  const { subjects, missingSubjects } = draft$.peek();
  const isMissing = ({ subjectId }) =>
    Boolean(subjectId) && savedSubjects.every(({ id }) => id !== subjectId);
  const droppedSubjects = subjects.filter(isMissing).map(getIdentity);
  if (droppedSubjects.length === 0) return;
  removeSubjects(isMissing, {
    missingSubjects: [...missingSubjects, ...droppedSubjects],
  });
}
