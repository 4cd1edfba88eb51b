const SCHEDULE_LOCK_KEY = 2;

// Panels that need an image, of comics that have no request running.
export const WAITING_PANELS = `
  comics join panels on panels.comic_id = comics.id
  where stage in ('script_check', 'panels')
    and (panels.status = 'pending' or redraw->'script' is not null)
    and unreviewed_image_key is null
    and not exists (select from image_requests where comic_id = comics.id and is_running)`;

/** Lets one transaction at a time, of all processes, start image requests. */
export async function lockSchedule(transaction) {
  await transaction.raw('select pg_advisory_xact_lock(?)', [SCHEDULE_LOCK_KEY]);
}

/**
 * Starts a request if fewer than `slotCount` are running, and returns
 * { imageRequestId, comicId, index, attempts }. Panels are ordered by their user's count of running
 * requests, then by that user's latest request, then by the comic's age.
 */
export async function startNextImageRequest(transaction, slotCount) {
  const { rows } = await transaction.raw(
    `with next_panel as (
       select user_id, comic_id, index, attempts from ${WAITING_PANELS}
         and (select count(*) from image_requests where is_running) < ?
       order by
         (select count(*) from image_requests where user_id = comics.user_id and is_running),
         (select max(id) from image_requests where user_id = comics.user_id) nulls first,
         sequence_number, index
       limit 1
     ), request as (
       insert into image_requests (user_id, comic_id)
       select user_id, comic_id from next_panel returning id
     )
     select id as "imageRequestId", comic_id as "comicId", index, attempts from request, next_panel`,
    [slotCount],
  );
  return rows[0];
}

export async function endImageRequest(database, imageRequestId) {
  await database('imageRequests').where({ id: imageRequestId }).update({ isRunning: false });
}

/** The oldest queued comic of each user who has no script in progress. */
export async function listStartableComicIds(database) {
  const { rows } = await database.raw(
    `select id from (
       select distinct on (user_id) id, stage from comics where stage in ('queue', 'script')
       order by user_id, stage = 'script' desc, sequence_number
     ) as oldest_comics where stage = 'queue'`,
  );
  return rows.map(({ id }) => id);
}

export async function countDrawingUsers(database) {
  const { count } = await database('comics')
    .whereIn('stage', ['script_check', 'panels'])
    .countDistinct('userId')
    .first();
  return Number(count);
}

/** When each of the user's requests of the last day started, oldest first. Pro ones do not count. */
export async function listDailyRequestTimes(database, user) {
  const requests = await database('imageRequests')
    .where({ userId: user.id })
    .whereRaw("started_at > greatest(now() - interval '1 day', ?)", [user.proExpiresAt])
    .orderBy('id')
    .select('startedAt');
  return requests.map(({ startedAt }) => startedAt);
}

export async function countPendingPanels(database, userId) {
  const { count } = await database('panels')
    .join('comics', 'comics.id', 'panels.comicId')
    .where({ userId })
    .whereRaw("(panels.status = 'pending' or redraw is not null)")
    .whereNotNull('stage')
    .count()
    .first();
  return Number(count);
}

export async function deleteExpiredImageRequests(database) {
  await database('imageRequests')
    .where({ isRunning: false })
    .whereRaw("started_at < now() - interval '1 day'")
    .delete();
}
