const PANELS_COLUMN = `(
  select coalesce(json_agg(json_build_object(
    'index', index, 'status', status, 'attempts', attempts, 'captionText', caption_text,
    'imageKey', image_key, 'unreviewedImageKey', unreviewed_image_key, 'finishedAt', finished_at
  ) order by index), '[]') from panels where comic_id = comics.id
) as panels`;

const SHARE_SLUG = '(select slug from share_links where comic_id = comics.id and not revoked)';

// One statement, so that a comic and its panels come from the same snapshot.
function selectComics(database) {
  return database('comics').select(
    database.raw(`*, ${PANELS_COLUMN}, ${SHARE_SLUG} as share_slug`),
  );
}

/** Returns the comic with its `panels` and `shareSlug` that has these column values. */
export function findComic(database, columnValues) {
  return selectComics(database).where(columnValues).first();
}

export function listComics(database, { userId, cursor, limit }) {
  const query = selectComics(database).where({ userId });
  if (cursor) query.where('sequenceNumber', '<', cursor);
  return query.orderBy('sequenceNumber', 'desc').limit(limit);
}

/**
 * Locks a comic until the transaction ends and returns it. The owner's row is locked first, the
 * order in which account deletion takes the two, so that they cannot deadlock.
 */
export async function lockComic(transaction, comicId) {
  await transaction.raw(
    `select from users join comics on comics.user_id = users.id where comics.id = ?
     for key share of users for no key update of comics`,
    [comicId],
  );
  return findComic(transaction, { id: comicId });
}

export async function insertComic(transaction, fields) {
  const [{ id }] = await transaction('comics').insert(fields).returning('id');
  const panels = Array.from({ length: fields.panelCount }, (_, index) => ({ comicId: id, index }));
  await transaction('panels').insert(panels);
  return id;
}

export async function updateComic(transaction, comicId, changes = {}) {
  await transaction('comics')
    .where({ id: comicId })
    .update({ ...changes, updatedAt: transaction.fn.now() });
}

export async function deleteComicRow(transaction, comicId) {
  await transaction('comics').where({ id: comicId }).delete();
}

export function findPanel(database, { comicId, index }) {
  return database('panels').where({ comicId, index }).first();
}

export async function updatePanel(transaction, { comicId, index }, changes) {
  await transaction('panels').where({ comicId, index }).update(changes);
}

export async function deletePendingPanels(transaction, comicId) {
  await transaction('panels').where({ comicId, status: 'pending' }).delete();
}
