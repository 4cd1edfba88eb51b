import { stringifyColumns } from './json-columns.js';

const VERSIONS = `(
  select coalesce(json_agg(json_build_object(
    'versionId', id, 'imageKey', image_key, 'artAspectRatio', art_aspect_ratio, 'heads', heads
  ) order by created_at), '[]') from panel_versions
  where comic_id = panels.comic_id and panel_index = panels.index and not is_candidate
)`;

const PANELS = `(
  select coalesce(json_agg(json_build_object(
    'index', index, 'status', panels.status, 'attempts', attempts, 'failureCode', panels.failure_code,
    'script', panels.script || coalesce(panel_versions.script, '{}'),
    'captionText', caption_text, 'balloons', balloons,
    'balloonBoxes', balloon_boxes, 'soundEffect', sound_effect,
    'unreviewedImageKey', unreviewed_image_key, 'imageKey', image_key,
    'artAspectRatio', art_aspect_ratio, 'heads', coalesce(heads, '[]'),
    'versionId', version_id, 'versions', ${VERSIONS},
    'redraw', redraw, 'redrawFailureCode', redraw_failure_code
  ) order by index), '[]')
  from panels left join panel_versions on panel_versions.id = version_id
  where panels.comic_id = comics.id
)`;

const SUBJECTS = `(
  select coalesce(json_agg(json_build_object(
    'subjectId', subject_id, 'kind', kind, 'name', name, 'outfit', outfit
  ) order by index), '[]') from comic_subjects where comic_id = comics.id
)`;

const SUBJECT_NAMES = `array(
  select name from comic_subjects where comic_id = comics.id and name is not null order by index
)`;

const SHARE_SLUG = '(select slug from share_links where comic_id = comics.id and not revoked)';

const IS_EPISODE = `status not in ('failed', 'canceled')`;

// What shows in a comic's JSON and can change while its revision does not.
const RELATED_COLUMNS = `
  (select pro_expires_at from users where id = comics.user_id) as owner_pro_expires_at,
  (select count(subject_id) from comic_subjects where comic_id = comics.id) as saved_subject_count,
  (select json_build_object(
     'title', (array_agg(title order by episode_number))[1], 'episodeCount', count(*),
     'hasPreviousComic', bool_or(id = comics.previous_comic_id)
   ) from comics as episodes where series_id = comics.series_id and ${IS_EPISODE}) as series`;

// One statement, so that a comic and its panels come from the same snapshot.
function selectComics(database) {
  return database('comics').select(
    database.raw(
      `*, ${PANELS} as panels, ${SUBJECTS} as subjects, ${SUBJECT_NAMES} as subject_names,
       ${SHARE_SLUG} as share_slug, ${RELATED_COLUMNS}`,
    ),
  );
}

/** Returns the comic that has these column values, with its panels, subjects and share slug. */
export function findComic(database, columnValues) {
  return selectComics(database).where(columnValues).first();
}

/** Returns only the columns that the comic's ETag depends on. */
export function findEtagColumns(database, { userId, comicId }) {
  return database('comics')
    .where({ id: comicId, userId })
    .first('revision', database.raw(RELATED_COLUMNS));
}

export function listComics(database, { cursor, limit, ...columnValues }) {
  const query = selectComics(database).where(columnValues);
  if (cursor) query.where('sequenceNumber', '<', cursor);
  return query.orderBy('sequenceNumber', 'desc').limit(limit);
}

/** The episodes of the comic's series that have a page, in order. */
export function listSeriesEpisodes(database, { seriesId }) {
  return selectComics(database)
    .where({ seriesId })
    .whereIn('status', ['done', 'partial'])
    .orderBy('episodeNumber');
}

/** The numbers that finished and running episodes hold. */
export async function listEpisodeNumbers(database, seriesId) {
  const episodes = await database('comics')
    .where({ seriesId })
    .whereRaw(IS_EPISODE)
    .select('episodeNumber');
  return episodes.map(({ episodeNumber }) => episodeNumber);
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

/** `subjects` is [{ subjectId, kind, name }]. Returns the comic's id. */
export async function insertComic(transaction, { subjects, ...columns }) {
  const [{ id: comicId }] = await transaction('comics').insert(columns).returning('id');
  await transaction('comicSubjects').insert(
    subjects.map((subject, index) => ({ ...subject, comicId, index })),
  );
  await transaction('panels').insert(
    Array.from({ length: columns.panelCount }, (_, index) => ({ comicId, index })),
  );
  return comicId;
}

export async function updateComic(transaction, comicId, changes) {
  await transaction('comics')
    .where({ id: comicId })
    .update({ ...stringifyColumns(changes), updatedAt: transaction.fn.now() })
    .increment('revision');
}

/** For a change that shows in the comic's JSON but is stored elsewhere, such as its share link. */
export async function incrementRevision(transaction, comicId) {
  await transaction('comics').where({ id: comicId }).increment('revision');
}

export async function updateOutfits(transaction, comicId, outfits) {
  for (const [index, outfit] of outfits.entries()) {
    await transaction('comicSubjects').where({ comicId, index }).update({ outfit });
  }
}

export async function deleteComicRow(transaction, comicId) {
  await transaction('comics').where({ id: comicId }).delete();
}
