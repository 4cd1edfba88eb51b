export const RETENTION_DAYS = 30;

export function findPhoto(database, { userId, photoId }) {
  return database('photos').where({ userId, id: photoId }).first();
}

/** Restarts the photo's retention period. Resolves to undefined when the photo does not exist. */
export async function markPhotoUsedByHash(database, { userId, contentHash }) {
  const [photo] = await database('photos')
    .where({ userId, contentHash })
    .update({ lastUsedAt: database.fn.now() }, '*');
  return photo;
}

/** Resolves to the new row, or to the user's existing row with the same `contentHash`. */
export async function upsertPhoto(database, photo) {
  const [storedPhoto] = await database('photos')
    .insert(photo, '*')
    .onConflict(['userId', 'contentHash'])
    .merge({ lastUsedAt: database.fn.now() });
  return storedPhoto;
}

/** Lists the user's uploads of the same image with other corrections that no comic has used. */
export function listUnusedCopyIds(database, { userId, photoId }) {
  const usedSubjects = database('subjects')
    .whereRaw('subjects.photo_id = photos.id')
    .whereNotNull('subjects.lastUsedAt');
  return database('photos')
    .where({ userId, imageHash: database('photos').where({ id: photoId }).select('imageHash') })
    .whereNot({ id: photoId })
    .whereNotExists(usedSubjects)
    .pluck('id');
}

export async function saveUnassignedFaces(database, photoId, faceBoxes) {
  await database('photos')
    .where({ id: photoId })
    .update({ unassignedFaces: JSON.stringify(faceBoxes) });
}

export async function deletePhotoRow(database, photoId) {
  await database('photos').where({ id: photoId }).delete();
}

/**
 * Deletes up to `limit` photos whose retention period has ended and that no render needs.
 * A photo that a concurrent transaction is marking as used is locked, and so skipped.
 */
export function deleteExpiredPhotos(database, { limit }) {
  const activeComics = database('subjects')
    .join('comicSubjects', 'comicSubjects.subjectId', 'subjects.id')
    .join('comics', 'comics.id', 'comicSubjects.comicId')
    .whereRaw('subjects.photo_id = photos.id')
    .whereNotNull('comics.stage');
  const expiredIds = database('photos')
    .select('id')
    .whereRaw('last_used_at < now() - make_interval(days => ?)', [RETENTION_DAYS])
    .whereNotExists(activeComics)
    .limit(limit)
    .forUpdate()
    .skipLocked();
  return database('photos').whereIn('id', expiredIds).delete(['id', 'userId']);
}

export async function removeCleanupJob(database, jobKey) {
  await database.raw('select graphile_worker.remove_job(?)', [jobKey]);
}
