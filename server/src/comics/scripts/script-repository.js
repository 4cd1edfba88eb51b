export function findScript(database, columnValues) {
  return database('scripts').where(columnValues).first();
}

function selectUnexpiredScripts(database, userId) {
  return database('scripts').where({ userId }).whereRaw('expires_at > now()');
}

export function findLatestVersion(database, { userId, storyHash }) {
  return selectUnexpiredScripts(database, userId)
    .where({ storyHash, status: 'done' })
    .orderBy('expiresAt', 'desc')
    .first();
}

/** When each script that counts toward the user's daily limit stops counting, earliest first. */
export async function listCountedExpiryTimes(database, userId) {
  const scripts = await selectUnexpiredScripts(database, userId)
    .whereNot({ status: 'failed' })
    .orderBy('expiresAt')
    .select('expiresAt');
  return scripts.map(({ expiresAt }) => expiresAt);
}

export async function insertScript(transaction, columns) {
  const [script] = await transaction('scripts').insert(columns, '*');
  return script;
}

/** Starts the oldest pending script of each user who has none in progress. Returns their ids. */
export async function startNextScripts(transaction) {
  const { rows } = await transaction.raw(
    `update scripts set is_started = true where not is_started and id in (
       select distinct on (user_id) id from scripts where status = 'pending'
       order by user_id, is_started desc, expires_at
     ) returning id`,
  );
  return rows.map(({ id }) => id);
}

/** `result` is { content, input } or { failureCode }. Only a pending script is changed. */
export async function endScript(database, scriptId, result) {
  await database('scripts')
    .where({ id: scriptId, status: 'pending' })
    .update({ input: null, ...result, status: result.content ? 'done' : 'failed' });
}

export async function deleteExpiredScripts(database) {
  await database('scripts').whereRaw('expires_at <= now()').delete();
}
