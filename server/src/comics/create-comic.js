import { createHash } from 'node:crypto';
import { findUser, lockUser } from '../accounts/user-repository.js';
import { getTemplateTitle } from '../catalog/catalog-text.js';
import { API_SCHEMAS } from '../http/api-contract.js';
import { ApiError } from '../http/api-error.js';
import { assertPrintableText } from '../photos/printable-text.js';
import { listPhotoSubjects, markSubjectsUsed } from '../photos/subject-repository.js';
import { assertValidChoices } from './catalog-choices.js';
import { findComic } from './comic-repository.js';
import { chooseCredit, reserveCredit } from './credits.js';
import { assertWithinDailyLimit } from './daily-limit.js';
import { queueRender } from './state/render-state.js';
import { listStoryTexts, tryCheckTexts } from './text-safety.js';

const createPhotoNotFoundError = (photoId) =>
  new ApiError(404, 'photo_not_found', `photoId ${photoId} does not exist.`);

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

async function listSubjectIds(database, { userId, choices: { photoId, subjectNames } }) {
  const subjects = await listPhotoSubjects(database, { userId, photoId });
  if (subjects.length === 0) throw createPhotoNotFoundError(photoId);
  if (subjectNames.length > subjects.length) {
    const message = `subjectNames has ${subjectNames.length} items, but subjectCount is ${subjects.length}.`;
    throw new ApiError(400, 'invalid_request', message);
  }
  return subjects.map(({ id }) => id);
}

async function claimSubjects(transaction, { userId, subjectIds, choices }) {
  const names = choices.subjectNames;
  const subjects = await markSubjectsUsed(transaction, { userId, subjectIds, names });
  if (!subjects) throw createPhotoNotFoundError(choices.photoId);
  return subjects.map(({ id, kind }, index) => ({ subjectId: id, kind, name: names[index] }));
}

async function queueComic(transaction, request) {
  const { userId, idempotencyKey, choices, isStoryChecked, dailyLimit } = request;
  // The lock serializes the key lookup, the daily limit and the credit of concurrent requests.
  const user = await lockUser(transaction, userId);
  if (!user) throw new ApiError(401, 'unauthenticated', 'The account was deleted.');
  const repeatedComic = await findRepeatedComic(transaction, request);
  if (repeatedComic) return repeatedComic;

  const creditUsed = await reserveCredit(transaction, user);
  const { subjectNames, ...columns } = choices;
  await assertWithinDailyLimit(transaction, {
    user,
    panelCount: choices.panelCount,
    limit: dailyLimit,
  });
  const comicId = await queueRender(transaction, {
    ...columns,
    userId,
    idempotencyKey,
    isStoryChecked,
    creditUsed,
    requestHash: hashChoices(choices),
    title: getInitialTitle(choices),
    subjects: await claimSubjects(transaction, request),
  });
  return findComic(transaction, { id: comicId });
}

export async function createComic(context, request) {
  const { configuration, database, rateLimiter } = context;
  const { userId, choices } = request;
  assertValidChoices(choices);
  // Read before the key's lookup: a duplicate that commits in between must not cause a 402.
  const user = await findUser(database, userId);
  const repeatedComic = await findRepeatedComic(database, request);
  if (repeatedComic) return repeatedComic;

  // These refusals need no model, so they come before the safety check.
  const texts = listStoryTexts(choices);
  assertPrintableText(texts);
  const subjectIds = await listSubjectIds(database, request);
  chooseCredit(user);

  return rateLimiter.runWithinLimit('renderByUser', userId, async () => {
    const isStoryChecked = await tryCheckTexts(context, texts);
    const dailyLimit = configuration.dailyImageRequestLimit;
    return database.transaction((transaction) =>
      queueComic(transaction, { ...request, subjectIds, isStoryChecked, dailyLimit }),
    );
  });
}
