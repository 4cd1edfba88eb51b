import { assertAiConsent } from '../../accounts/ai-consent.js';
import { findUser } from '../../accounts/user-repository.js';
import { hashJson } from '../../infrastructure/hash-json.js';
import { markSubjectPhotosUsed } from '../../photos/subject-repository.js';
import { getDailyScriptLimit } from '../allowances.js';
import { resolveChoices } from '../comic-choices.js';
import { listSubjectIds } from '../comic-status.js';
import { chooseCredit, lockSpendingUser } from '../credits.js';
import { createDailyLimitError } from '../daily-limit.js';
import { enqueueScheduling } from '../enqueue-jobs.js';
import { assertSameRequest } from '../idempotency.js';
import { listStoryTexts, tryCheckTexts } from '../text-safety.js';
import { assertScriptIsUnexpired, hashStory } from './owned-script.js';
import { resolveEditedScript } from './script-edits.js';
import {
  findLatestVersion,
  findScript,
  insertScript,
  listCountedExpiryTimes,
} from './script-repository.js';

async function findRepeatedScript(database, { userId, idempotencyKey, body }) {
  const script = assertSameRequest(await findScript(database, { userId, idempotencyKey }), body);
  return script && assertScriptIsUnexpired(script);
}

function assertScriptIsAllowed(user, expiryTimes) {
  chooseCredit(user);
  const limit = getDailyScriptLimit(user);
  if (expiryTimes.length < limit) return;
  const message = `The limit of ${limit} scripts in 24 hours is reached.`;
  throw createDailyLimitError(message, expiryTimes.at(-limit).getTime());
}

async function queueScript(transaction, request, input) {
  const { userId, idempotencyKey, body } = request;
  const user = await lockSpendingUser(transaction, userId);
  const repeatedScript = await findRepeatedScript(transaction, request);
  if (repeatedScript) return repeatedScript;

  assertScriptIsAllowed(user, await listCountedExpiryTimes(transaction, userId));
  // Otherwise a photo could expire while its owner reads the script.
  await markSubjectPhotosUsed(transaction, { userId, subjectIds: listSubjectIds(input) });
  const storyHash = hashStory(input);
  const previousVersion =
    input.previousVersion ?? (await findLatestVersion(transaction, { userId, storyHash }))?.content;
  await enqueueScheduling(transaction);
  return insertScript(transaction, {
    userId,
    idempotencyKey,
    storyHash,
    requestHash: hashJson(body),
    input: { ...input, previousVersion },
  });
}

/** `request` is { userId, idempotencyKey, body }. */
export async function createScript(context, request) {
  const { database, rateLimiter } = context;
  const { userId, body } = request;
  // Read before the key's lookup: a duplicate that commits in between must not cause a 429.
  const user = await findUser(database, userId);
  const expiryTimes = await listCountedExpiryTimes(database, userId);
  const repeatedScript = await findRepeatedScript(database, request);
  if (repeatedScript) return repeatedScript;

  const { choices } = await resolveChoices(database, request);
  await assertAiConsent(database, userId);
  assertScriptIsAllowed(user, expiryTimes);

  return rateLimiter.runWithinLimit('scriptByUser', userId, async () => {
    const { script, editedTexts } = (await resolveEditedScript(database, request, choices)) ?? {};
    const input = { ...choices, note: body.note, previousVersion: script, editedTexts };
    const isStoryChecked = await tryCheckTexts(context, listStoryTexts(input));
    return database.transaction((transaction) =>
      queueScript(transaction, request, { ...input, isStoryChecked }),
    );
  });
}
