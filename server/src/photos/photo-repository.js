function markUsed(database, conditions) {
  return database('photos')
    .where(conditions)
    .update({ lastUsedAt: database.fn.now() }, '*')
    .then(([photo]) => photo);
}

export function findPhoto(database, { userId, photoId }) {
  return database('photos').where({ userId, id: photoId }).first();
}

/** Restarts the photo's retention period. Resolves to undefined when the photo does not exist. */
export function markPhotoUsed(database, { userId, photoId }) {
  return markUsed(database, { userId, id: photoId });
}

export function markPhotoUsedByHash(database, { userId, contentHash }) {
  return markUsed(database, { userId, contentHash });
}

/** Resolves to the new row, or to the user's existing row with the same `contentHash`. */
export async function upsertPhoto(database, photo) {
  const [storedPhoto] = await database('photos')
    .insert({ ...photo, subjects: JSON.stringify(photo.subjects) }, '*')
    .onConflict(['userId', 'contentHash'])
    .merge({ lastUsedAt: database.fn.now() });
  return storedPhoto;
}

/**
 * Deletes up to `limit` photos that were last used over `retentionDays` ago and that no render
 * needs. A photo that a concurrent transaction is marking as used is locked, and so skipped.
 */
export function deleteExpiredPhotos(database, { retentionDays, limit }) {
  const activeComics = database('comics')
    .whereRaw('comics.photo_id = photos.id')
    .where((query) => query.whereIn('status', ['queued', 'rendering']).orWhere('isRedoing', true));
  const expiredIds = database('photos')
    .select('id')
    .whereRaw('last_used_at < now() - make_interval(days => ?)', [retentionDays])
    .whereNotExists(activeComics)
    .limit(limit)
    .forUpdate()
    .skipLocked();
  return database('photos').whereIn('id', expiredIds).delete(['id', 'userId']);
}

export async function removeCleanupJob(database, jobKey) {
  await database.raw('select graphile_worker.remove_job(?)', [jobKey]);
}
