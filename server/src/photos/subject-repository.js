import { difference } from 'es-toolkit';
import { RETENTION_DAYS } from './photo-repository.js';

function selectWithExpiry(database, userId) {
  return database('subjects')
    .join('photos', 'photos.id', 'subjects.photoId')
    .where('subjects.userId', userId)
    .select(
      'subjects.*',
      database.raw('photos.last_used_at + make_interval(days => ?) as expires_at', RETENTION_DAYS),
    );
}

export function findSubject(database, { userId, subjectId }) {
  return selectWithExpiry(database, userId).where('subjects.id', subjectId).first();
}

/**
 * Resolves to the `subjects` in the order of `subjectIds`, and to the `omittedSubjects` that their
 * photos show besides. Resolves to undefined if one of `subjectIds` does not exist.
 */
export async function findSubjects(database, subjectIds) {
  const photoIds = database('subjects').select('photoId').whereIn('id', subjectIds);
  const rows = await database('subjects').whereIn('photoId', photoIds);
  // PostgreSQL accepts a UUID in either letter case, and returns it in lower case.
  const subjects = subjectIds.map((id) => rows.find((row) => row.id === id?.toLowerCase()));
  if (!subjects.every(Boolean)) return undefined;
  return { subjects, omittedSubjects: difference(rows, subjects) };
}

/** Resolves to the rows in the order of `subjectIds`; to none unless `userId` owns them all. */
export async function findOwnedSubjects(database, { userId, subjectIds }) {
  const subjects = (await findSubjects(database, subjectIds))?.subjects ?? [];
  return subjects.every((subject) => subject.userId === userId) ? subjects : [];
}

/** Resolves to the photo's subjects, left to right; to none if `userId` has no such photo. */
export function listPhotoSubjects(database, { userId, photoId }) {
  return database('subjects').where({ userId, photoId }).orderBy('index');
}

/** Resolves to every subject of the photos that a comic has used, last used first. */
export function listSavedSubjects(database, userId) {
  const usedPhotoIds = database('subjects')
    .select('photoId')
    .where({ userId })
    .whereNotNull('lastUsedAt');
  return selectWithExpiry(database, userId)
    .whereIn('subjects.photoId', usedPhotoIds)
    .orderByRaw('subjects.last_used_at desc nulls last, photos.uploaded_at desc, subjects.index');
}

/** An existing row keeps its id, name and description, and gets the regions of the new files. */
export async function upsertSubjects(database, subjects) {
  await database('subjects')
    .insert(subjects)
    .onConflict(['photoId', 'index'])
    .merge(['isFace', 'headBox', 'cropBox']);
}

export async function updateSubject(database, subjectId, fields) {
  await database('subjects').where({ id: subjectId }).update(fields);
}

/** Stores the story model's [{ noun, description }] for the photo's subjects, all or none. */
export function saveDescriptions(database, photoId, descriptions) {
  return database.transaction(async (transaction) => {
    await transaction('photos').where({ id: photoId }).forUpdate();
    for (const [index, { noun, description }] of descriptions.entries()) {
      await transaction('subjects')
        .where({ photoId, index, description: null })
        .update({ noun, description });
    }
  });
}

/** Restarts the retention period of those photos of `userId` that show the subjects. */
export async function markSubjectPhotosUsed(transaction, { userId, subjectIds }) {
  // Photos are locked in one order, so that no two calls deadlock.
  const photoIds = await transaction('photos')
    .where({ userId })
    .whereIn('id', transaction('subjects').select('photoId').whereIn('id', subjectIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .pluck('id');
  await transaction('photos').whereIn('id', photoIds).update({ lastUsedAt: transaction.fn.now() });
}

/**
 * Marks the subjects and their photos as used, and remembers each non-empty name of `names`.
 * Resolves to false, and the transaction must roll back, if one is not a subject of `userId`.
 */
export async function markSubjectsUsed(transaction, { userId, subjectIds, names = [] }) {
  // Photos are locked before subjects, as in a deletion.
  await markSubjectPhotosUsed(transaction, { userId, subjectIds });
  const subjects = await findOwnedSubjects(transaction, { userId, subjectIds });
  const lastUsedAt = transaction.fn.now();
  for (const [index, { id }] of subjects.entries()) {
    await updateSubject(transaction, id, { lastUsedAt, name: names[index] || undefined });
  }
  return subjects.length > 0;
}
