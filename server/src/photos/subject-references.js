import { groupBy, keyBy, memoize, pick, uniqBy } from 'es-toolkit';
import { inspectPhoto } from '../models/prompts/inspect-photo.js';
import { blurOmittedSubjects } from './blur-omitted-subjects.js';
import { deleteSubjectPhoto, getReferenceKey } from './photo-files.js';
import { findSubjects, listPhotoSubjects, saveDescriptions } from './subject-repository.js';
import { listUnassignedFaces } from './unassigned-faces.js';

const REFERENCE_FIELDS = ['kind', 'noun', 'description', 'crop', 'photo'];

const getPhotoId = ({ photoId }) => photoId;
const isUnchecked = ({ description }) => description === null;

/** Adds its `crop` and `photo` JPEGs to each row. Resolves to undefined when a file is missing. */
async function readImages(storage, subjects) {
  const readFile = memoize((key) => storage.readFileIfExists(key));
  const references = await Promise.all(
    subjects.map(async (subject) => {
      const [crop, photo] = await Promise.all([
        readFile(subject.cropKey),
        readFile(getReferenceKey(subject)),
      ]);
      return { ...subject, crop, photo };
    }),
  );
  return references.every(({ crop, photo }) => crop && photo) ? references : undefined;
}

/** Takes the `references` of one photo, and the `allOmittedSubjects` of any photo. */
async function blurPhoto(context, references, allOmittedSubjects) {
  const [{ photoId, photo }] = references;
  const omittedSubjects = allOmittedSubjects.filter((subject) => subject.photoId === photoId);
  const unassignedFaces = await listUnassignedFaces(context, photo, [
    ...references,
    ...omittedSubjects,
  ]);
  return blurOmittedSubjects(references, { omittedSubjects, unassignedFaces });
}

/**
 * Resolves to what the models get: [{ kind, noun, description, crop, photo }], in the order of
 * `subjectIds`. Every other subject of their photos is blurred. Subjects of one photo share one
 * `photo` Buffer. Resolves to undefined once a subject has expired or been deleted.
 */
export async function loadSubjectReferences(context, subjectIds) {
  const rows = await findSubjects(context.database, subjectIds);
  const references = rows && (await readImages(context.storage, rows.subjects));
  if (!references) return undefined;
  if (references.some(isUnchecked)) {
    throw new Error('A photo of subjectIds is unchecked. Call checkSubjectPhotos first.');
  }
  const groups = await Promise.all(
    Object.values(groupBy(references, getPhotoId)).map((group) =>
      blurPhoto(context, group, rows.omittedSubjects),
    ),
  );
  const referencesById = keyBy(groups.flat(), ({ id }) => id);
  return references.map(({ id }) => pick(referencesById[id], REFERENCE_FIELDS));
}

async function checkPhoto(context, { userId, photoId }, requestOptions) {
  const { database, storage, storyModel } = context;
  const subjects = await listPhotoSubjects(database, { userId, photoId });
  const references = await readImages(storage, subjects);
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
  const subjects = (await findSubjects(context.database, subjectIds))?.subjects ?? [];
  for (const subject of uniqBy(subjects.filter(isUnchecked), getPhotoId)) {
    if (!(await checkPhoto(context, subject, { signal, onBusy }))) return false;
  }
  return true;
}
