import { createHash } from 'node:crypto';
import { findUser, lockUser } from '../accounts/user-repository.js';
import { getTemplateTitle } from '../catalog/catalog-text.js';
import { API_SCHEMAS } from '../http/api-contract.js';
import { ApiError } from '../http/api-error.js';
import { markPhotoUsed } from '../photos/photo-repository.js';
import { enqueueScript } from './jobs/render-jobs.js';
import { assertValidChoices } from './catalog-choices.js';
import { findComic, insertComic } from './comic-repository.js';
import { chooseCredit, reserveCredit } from './credits.js';
import { assertTextIsSafe } from './text-safety.js';

function hashChoices(choices) {
  const canonicalJson = JSON.stringify(choices, Object.keys(choices).sort());
  return createHash('sha256').update(canonicalJson).digest('hex');
}

/** The title until the script brings its own. */
function getInitialTitle({ templateId, storyText, captionLang }) {
  if (templateId) return getTemplateTitle(templateId, captionLang);
  const codePoints = [...storyText];
  const { maxLength } = API_SCHEMAS.Title;
  return codePoints.length <= maxLength
    ? storyText
    : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

async function findRepeatedComic(database, { userId, idempotencyKey, choices }) {
  const comic = await findComic(database, { userId, idempotencyKey });
  if (comic && comic.requestHash !== hashChoices(choices)) {
    const message = 'This Idempotency-Key was already used with a different body.';
    throw new ApiError(409, 'idempotency_key_reused', message);
  }
  return comic;
}

async function claimPhoto(database, { userId, choices: { photoId, subjectNames } }) {
  const photo = await markPhotoUsed(database, { userId, photoId });
  if (!photo) throw new ApiError(404, 'photo_not_found', `photoId ${photoId} does not exist.`);
  if (subjectNames.length > photo.subjects.length) {
    const message = `subjectNames has ${subjectNames.length} items, but subjectCount is ${photo.subjects.length}.`;
    throw new ApiError(400, 'invalid_request', message);
  }
}

async function queueComic(transaction, request) {
  const { userId, idempotencyKey, choices } = request;
  // The lock serializes the key lookup and the credit reservation of concurrent requests.
  const user = await lockUser(transaction, userId);
  if (!user) throw new ApiError(401, 'unauthenticated', 'The account was deleted.');
  const repeatedComic = await findRepeatedComic(transaction, request);
  if (repeatedComic) return repeatedComic;

  const comicId = await insertComic(transaction, {
    ...choices,
    userId,
    idempotencyKey,
    requestHash: hashChoices(choices),
    title: getInitialTitle(choices),
    creditUsed: await reserveCredit(transaction, user),
  });
  await enqueueScript(transaction, comicId);
  return findComic(transaction, { id: comicId });
}

export async function createComic(context, request) {
  const { database, rateLimiter } = context;
  const { userId, choices } = request;
  assertValidChoices(choices);
  // Read before the key's lookup: a duplicate that commits in between must not cause a 402.
  const user = await findUser(database, userId);
  const repeatedComic = await findRepeatedComic(database, request);
  if (repeatedComic) return repeatedComic;

  // Every refusal that needs no model comes before the safety check.
  await claimPhoto(database, request);
  await chooseCredit(database, user);
  await rateLimiter.consume('renderByUser', userId);
  await assertTextIsSafe(context, [choices.storyText, ...choices.subjectNames]);
  return database.transaction((transaction) => queueComic(transaction, request));
}
