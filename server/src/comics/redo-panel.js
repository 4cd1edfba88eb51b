import { assertAiConsent } from '../accounts/ai-consent.js';
import { lockUser } from '../accounts/user-repository.js';
import { ApiError } from '../http/api-error.js';
import { markSubjectsUsed } from '../photos/subject-repository.js';
import { createPhotoExpiredError, listSubjectIds } from './comic-status.js';
import { assertWithinDailyLimit } from './daily-limit.js';
import { changeOwnedComic, getPanel } from './owned-comic.js';
import { startRedo } from './state/panel-state.js';

/** Throws unless one more panel of the locked `comic` may be drawn. It counts as a use of the photos. */
export async function admitExtraPanel(transaction, comic, dailyLimit) {
  const user = await lockUser(transaction, comic.userId);
  const subjectIds = listSubjectIds(comic);
  if (!(await markSubjectsUsed(transaction, { userId: user.id, subjectIds }))) {
    throw createPhotoExpiredError(comic);
  }
  await assertWithinDailyLimit(transaction, { user, panelCount: 1, limit: dailyLimit });
}

async function queueRedo(transaction, comic, { index, dailyLimit }) {
  const panel = getPanel(comic, index);
  if (comic.status !== 'partial' || panel.status === 'done') {
    const message = `Only a failed panel of a partial comic can be redone; the comic is ${comic.status} and panel ${index} is ${panel.status}.`;
    throw new ApiError(409, 'panel_not_redoable', message);
  }
  if (panel.status === 'pending') return;

  await assertAiConsent(transaction, comic.userId);
  await admitExtraPanel(transaction, comic, dailyLimit);
  await startRedo(transaction, comic, index);
}

export function redoPanel({ configuration, database, rateLimiter }, { index, ...reference }) {
  const dailyLimit = configuration.dailyImageRequestLimit;
  return rateLimiter.runWithinLimit('editByUser', reference.userId, () =>
    changeOwnedComic(database, reference, (transaction, comic) =>
      queueRedo(transaction, comic, { index, dailyLimit }),
    ),
  );
}
