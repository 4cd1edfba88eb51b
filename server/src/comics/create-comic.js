import { omit } from 'es-toolkit';
import { assertAiConsent } from '../accounts/ai-consent.js';
import { findUser } from '../accounts/user-repository.js';
import { getTemplateTitle } from '../catalog/catalog-text.js';
import { API_SCHEMAS } from '../http/api-contract.js';
import { hashJson } from '../infrastructure/hash-json.js';
import { markSubjectsUsed } from '../photos/subject-repository.js';
import { createPhotoNotFoundError, resolveChoices } from './comic-choices.js';
import { findComic } from './comic-repository.js';
import { listSubjectIds } from './comic-status.js';
import { chooseCredit, lockSpendingUser, reserveCredit } from './credits.js';
import { assertWithinDailyLimit } from './daily-limit.js';
import { findDeletedKey } from './deleted-key-repository.js';
import { assertSameRequest, createKeyReusedError } from './idempotency.js';
import { approveScript } from './scripts/script-edits.js';
import { createSequelColumns } from './series.js';
import { queueApprovedRender, queueRender } from './state/render-state.js';
import { listStoryTexts, tryCheckTexts } from './text-safety.js';

/** The title until the script's title replaces it. */
function getInitialTitle({ templateId, storyText, previousEpisode, captionLang }) {
  if (templateId) return getTemplateTitle(templateId, captionLang);
  if (!storyText) return previousEpisode.title;
  const codePoints = [...storyText];
  const { maxLength } = API_SCHEMAS.Title;
  return codePoints.length <= maxLength
    ? storyText
    : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

async function findRepeatedComic(database, { userId, idempotencyKey, body }) {
  // In this order, so that a deletion between the two lookups is seen by the second.
  const comic = await findComic(database, { userId, idempotencyKey });
  if (!comic && (await findDeletedKey(database, { userId, idempotencyKey }))) {
    throw createKeyReusedError('The comic of this Idempotency-Key has been deleted.');
  }
  return assertSameRequest(comic, body);
}

async function claimSubjects(transaction, userId, choices) {
  const subjectIds = listSubjectIds(choices);
  const names = choices.subjectNames;
  if (!(await markSubjectsUsed(transaction, { userId, subjectIds, names }))) {
    throw createPhotoNotFoundError();
  }
}

async function queueComic(transaction, request) {
  const { userId, idempotencyKey, body, choices, previousComic, script, isChecked } = request;
  const user = await lockSpendingUser(transaction, userId);
  const repeatedComic = await findRepeatedComic(transaction, request);
  if (repeatedComic) return repeatedComic;

  const creditUsed = await reserveCredit(transaction, user);
  await assertWithinDailyLimit(transaction, {
    user,
    panelCount: choices.panelCount,
    limit: request.dailyLimit,
  });
  await claimSubjects(transaction, userId, choices);
  const fields = {
    ...omit(choices, ['subjectNames']),
    ...(previousComic && (await createSequelColumns(transaction, previousComic))),
    userId,
    idempotencyKey,
    creditUsed,
    requestHash: hashJson(body),
    title: getInitialTitle(choices),
  };
  const comicId = script
    ? await queueApprovedRender(transaction, fields, { script, isChecked })
    : await queueRender(transaction, { ...fields, isStoryChecked: isChecked });
  return findComic(transaction, { id: comicId });
}

/** `request` is { userId, idempotencyKey, body }. */
export async function createComic(context, request) {
  const { configuration, database, rateLimiter } = context;
  const { userId } = request;
  // Read before the key's lookup: a duplicate that commits in between must not cause a 402.
  const user = await findUser(database, userId);
  const repeatedComic = await findRepeatedComic(database, request);
  if (repeatedComic) return repeatedComic;

  // These refusals need no model, so they come before the safety check.
  const { choices, previousComic } = await resolveChoices(database, request);
  await assertAiConsent(database, userId);
  chooseCredit(user);

  return rateLimiter.runWithinLimit('renderByUser', userId, async () => {
    const { script, editedTexts } = (await approveScript(database, request, choices)) ?? {};
    // The preview has checked the story and the script's unedited text.
    const isChecked = await tryCheckTexts(context, editedTexts ?? listStoryTexts(choices));
    const dailyLimit = configuration.dailyImageRequestLimit;
    const checkedRequest = { ...request, choices, previousComic, script, isChecked, dailyLimit };
    return database.transaction((transaction) => queueComic(transaction, checkedRequest));
  });
}
