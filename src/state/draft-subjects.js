import { randomUUID } from 'expo-crypto';

import { isRemovedBeforeEdit, listRemovedBoxes } from '@/utils/photo-edits';
import {
  createDetectedFields,
  findDuplicateSubject,
  findPhoto,
  listPhotoSubjects,
} from '@/utils/photo-subjects';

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
  [...(photo.previousSubjects ?? []), ...draft.missingSubjects].filter(({ name }) => name !== '');

/** The names that the subjects of `photo` inherit from an earlier photo. */
export const listKeptNames = (draft, photo) => [
  ...new Set(listNamedSubjects(draft, photo).map(({ name }) => name)),
];

function appendSubjects(draft, photo, fieldsList) {
  const namedSubjects = listNamedSubjects(draft, photo);
  const subjects = [...draft.subjects];
  for (const fields of fieldsList) {
    const name = findUnusedName(fields.kind, namedSubjects, subjects);
    subjects.push({ key: randomUUID(), name, ...fields });
  }
  return subjects;
}

function keepSubjects(isKept, changes) {
  const { subjects, leadKey } = draft$.peek();
  const keptSubjects = subjects.filter(isKept);
  const hasLead = keptSubjects.some(({ key }) => key === leadKey);
  updateDraft({ subjects: keptSubjects, leadKey: hasLead ? leadKey : null, ...changes });
}

const getChangedPhotos = (photoKey, changes) =>
  draft$
    .peek()
    .photos.map((photo) => (photo.fileName === photoKey ? { ...photo, ...changes } : photo));

export function updateDraftPhoto(photoKey, changes) {
  updateDraft({ photos: getChangedPhotos(photoKey, changes) });
}

export function addDraftPhoto(photo) {
  updateDraft({ photos: [...draft$.peek().photos, { ...photo, detectedSubjects: null }] });
}

export function removeDraftPhoto(photoKey) {
  const photos = draft$.peek().photos.filter(({ fileName }) => fileName !== photoKey);
  keepSubjects((subject) => subject.photoKey !== photoKey, { photos });
}

/** Puts `photo` at the position of the photo `photoKey`, whose subjects leave the draft. */
function replaceDraftPhoto(photoKey, photo) {
  const photos = draft$
    .peek()
    .photos.map((other) =>
      other.fileName === photoKey ? { ...photo, detectedSubjects: null } : other,
    );
  keepSubjects((subject) => subject.photoKey !== photoKey, { photos });
}

/** Adds `photo`, or puts it at the position of the draft's `replacedPhotoKey`. */
export function applyPickedPhoto(photo) {
  const { photos, replacedPhotoKey } = draft$.peek();
  if (findPhoto(photos, replacedPhotoKey)) replaceDraftPhoto(replacedPhotoKey, photo);
  else addDraftPhoto(photo);
}

/** Like `replaceDraftPhoto`, for a rotated or cropped copy, which keeps the names and removals. */
export function replaceWithEditedPhoto(photo, editedPhoto) {
  const { fileName, mimeType, width, height } = photo.original ?? photo;
  const subjects = listPhotoSubjects(draft$.peek().subjects, photo);
  replaceDraftPhoto(photo.fileName, {
    ...editedPhoto,
    original: { fileName, mimeType, width, height },
    // An edit that found nobody must not lose the names.
    previousSubjects: subjects.length > 0 ? subjects.map(getIdentity) : photo.previousSubjects,
    removedBoxes: listRemovedBoxes(photo, subjects),
  });
}

/** Adds a photo's detected subjects, unless it has them already or has left the draft. */
export function applyDetection(photoKey, detectedSubjects) {
  const draft = draft$.peek();
  const photo = findPhoto(draft.photos, photoKey);
  if (!photo || photo.detectedSubjects) return;
  const fieldsList = detectedSubjects
    .filter((detected) => !isRemovedBeforeEdit(detected, photo))
    .map((detected) => createDetectedFields(photo, detected));
  updateDraft({
    photos: getChangedPhotos(photoKey, { detectedSubjects }),
    subjects: appendSubjects(draft, photo, fieldsList),
  });
}

/** `fields` has the kind, the `photoKey` and both boxes. */
export function addPhotoSubject(fields) {
  const draft = draft$.peek();
  // A double tap adds the subject once.
  if (findDuplicateSubject(fields, draft.subjects)) return;
  const photo = findPhoto(draft.photos, fields.photoKey);
  updateDraft({ subjects: appendSubjects(draft, photo, [fields]) });
}

/** `subject` comes from `createSavedSubject`. */
export function addSavedSubject(subject) {
  const { subjects } = draft$.peek();
  if (subjects.every(({ key }) => key !== subject.key))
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
  const holder = subjects.find((subject) => subject.photoKey && subject.name === name);
  if (holder) updateDraftSubject(holder.key, { name: formerName });
  updateDraftSubject(key, { name });
}

export function removeDraftSubject(key) {
  keepSubjects((subject) => subject.key !== key);
}

/** Moves the saved subjects that are not among `savedSubjects` to `missingSubjects`. */
export function dropMissingSubjects(savedSubjects) {
  const { subjects, missingSubjects } = draft$.peek();
  const isMissing = ({ subjectId }) =>
    Boolean(subjectId) && savedSubjects.every(({ id }) => id !== subjectId);
  const droppedSubjects = subjects.filter(isMissing).map(getIdentity);
  if (droppedSubjects.length === 0) return;
  keepSubjects((subject) => !isMissing(subject), {
    missingSubjects: [...missingSubjects, ...droppedSubjects],
  });
}
