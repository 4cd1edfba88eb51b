import { memoize, uniqBy } from 'es-toolkit';
import { inspectPhoto } from '../models/prompts/inspect-photo.js';
import { deleteSubjectPhoto, getReferenceKey } from './photo-files.js';
import { findSubjects, listPhotoSubjects, saveDescriptions } from './subject-repository.js';

const isUnchecked = ({ description }) => description === null;

/** Resolves to undefined when a file is missing. */
async function readReferences(storage, subjects) {
  const readFile = memoize((key) => storage.readFileIfExists(key));
  const references = await Promise.all(
    subjects.map(async (subject) => {
      const { kind, noun, description, cropKey } = subject;
      const [crop, photo] = await Promise.all([
        readFile(cropKey),
        readFile(getReferenceKey(subject)),
      ]);
      return { kind, noun, description, crop, photo };
    }),
  );
  return references.every(({ crop, photo }) => crop && photo) ? references : undefined;
}

/**
 * Resolves to what the models get: [{ kind, noun, description, crop, photo }], in the order of
 * `subjectIds`. Subjects of one photo share one Buffer. Resolves to undefined once a subject has
 * expired or been deleted.
 */
export async function loadSubjectReferences({ database, storage }, subjectIds) {
  const subjects = await findSubjects(database, subjectIds);
  const references = subjects && (await readReferences(storage, subjects));
  if (references?.some(isUnchecked)) {
    throw new Error('A photo of subjectIds is unchecked. Call checkSubjectPhotos first.');
  }
  return references;
}

async function checkPhoto(context, { userId, photoId }, requestOptions) {
  const { database, storage, storyModel } = context;
  const subjects = await listPhotoSubjects(database, { userId, photoId });
  const references = await readReferences(storage, subjects);
  if (!references?.length) return true;

  const inspection = await inspectPhoto(storyModel, {
    photo: references[0].photo,
    subjects: references,
    ...requestOptions,
  });
  if (inspection.isSafe) await saveDescriptions(database, photoId, inspection.subjects);
  else await deleteSubjectPhoto(context, { userId, photoId });
  return inspection.isSafe;
}

/**
 * Runs the photo checks that uploads deferred. Resolves to false if a photo is unsafe, and deletes
 * that photo. A missing photo is not unsafe: `loadSubjectReferences` reports it.
 */
export async function checkSubjectPhotos(context, { subjectIds, signal, onBusy }) {
  const subjects = (await findSubjects(context.database, subjectIds)) ?? [];
  for (const subject of uniqBy(subjects.filter(isUnchecked), ({ photoId }) => photoId)) {
    if (!(await checkPhoto(context, subject, { signal, onBusy }))) return false;
  }
  return true;
}
