import { assertAiConsent } from '../accounts/ai-consent.js';
import { ApiError } from '../http/api-error.js';
import { hashJson } from '../infrastructure/hash-json.js';
import { countRedrawsLeft } from './allowances.js';
import { assertHasPage, assertHasPhotos } from './comic-status.js';
import { assertSameRequest } from './idempotency.js';
import { changeOwnedComic, getOwnedComic, getPanel } from './owned-comic.js';
import { findRedrawRequest, insertRedrawRequest } from './panel-repository.js';
import { admitExtraPanel } from './redo-panel.js';
import { startRedraw } from './state/panel-state.js';
import { tryCheckTexts } from './text-safety.js';

function assertPanelIsRedrawable(comic, index) {
  assertHasPage(comic);
  const { status, redraw } = getPanel(comic, index);
  if (status !== 'done') {
    const message = `Only a done panel can be redrawn; panel ${index} is ${status}.`;
    throw new ApiError(409, 'panel_not_redoable', message);
  }
  if (redraw) throw new ApiError(409, 'comic_busy', `Panel ${index} is being redrawn.`);
  assertHasPhotos(comic);
  if (countRedrawsLeft(comic) === 0) {
    throw new ApiError(402, 'no_redraws_left', `redrawsLeft of comic ${comic.id} is 0.`);
  }
}

async function isRepeatedRequest(database, { comicId, idempotencyKey, index, note }) {
  const storedRequest = await findRedrawRequest(database, { comicId, idempotencyKey });
  return Boolean(assertSameRequest(storedRequest, { index, note }));
}

async function queueRedraw(transaction, comic, request) {
  const { comicId, idempotencyKey, index, note, isNoteChecked, dailyLimit } = request;
  if (await isRepeatedRequest(transaction, request)) return;
  assertPanelIsRedrawable(comic, index);
  await admitExtraPanel(transaction, comic, dailyLimit);
  const requestHash = hashJson({ index, note });
  await insertRedrawRequest(transaction, { comicId, idempotencyKey, requestHash });
  await startRedraw(transaction, comic, { index, note, isNoteChecked });
}

/** `request` is { userId, comicId, index, idempotencyKey, note }. `note` may be empty. */
export async function redrawPanel(context, request) {
  const { configuration, database, rateLimiter } = context;
  const { userId, index, note } = request;
  // Read before the key's lookup: a duplicate that commits in between must not cause a refusal.
  const comic = await getOwnedComic(database, request);
  if (await isRepeatedRequest(database, request)) return getOwnedComic(database, request);

  // These refusals need no model, so they come before the safety check.
  assertPanelIsRedrawable(comic, index);
  await assertAiConsent(database, userId);

  return rateLimiter.runWithinLimit('editByUser', userId, async () => {
    const isNoteChecked = await tryCheckTexts(context, note ? [note] : []);
    const dailyLimit = configuration.dailyImageRequestLimit;
    return changeOwnedComic(database, request, (transaction, lockedComic) =>
      queueRedraw(transaction, lockedComic, { ...request, isNoteChecked, dailyLimit }),
    );
  });
}
