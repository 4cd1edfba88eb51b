export async function insertPendingFiles(database, comic, keys) {
  if (keys.length === 0) return;
  const rows = keys.map((key) => ({ key, userId: comic.userId, comicId: comic.id }));
  await database('pendingFiles').insert(rows).onConflict().ignore();
}

/** Returns how many of `keys` were pending. */
export function deletePendingFiles(database, keys) {
  return database('pendingFiles').whereIn('key', keys).delete();
}

/** Returns { userId, comicId } for each deleted row. */
export function deleteExpiredPendingFiles(database, maxAgeMinutes) {
  return database('pendingFiles')
    .whereRaw('created_at < now() - make_interval(mins => ?)', [maxAgeMinutes])
    .delete(['userId', 'comicId']);
}

/** One statement, so that a key that a commit moves from one table to another is always seen. */
export async function listLiveKeys(database, comicId) {
  const { rows } = await database.raw(
    `select key from pending_files where comic_id = :comicId
     union all select image_key from panel_versions where comic_id = :comicId
     union all select unreviewed_image_key from panels where comic_id = :comicId
     union all select unnest(
       array[page_image_key, preview_image_key, link_preview_image_key, thumbnail_image_key]
     ) from comics where id = :comicId`,
    { comicId },
  );
  return rows.map(({ key }) => key);
}
