import { lockUser } from '../accounts/user-repository.js';
import { ApiError } from '../http/api-error.js';
import { markSubjectsUsed } from '../photos/subject-repository.js';
import { assertWithinDailyLimit } from './daily-limit.js';
import { changeOwnedComic, getPanel } from './owned-comic.js';
import { startRedo } from './state/panel-state.js';

async function queueRedo(transaction, comic, { index, dailyLimit }) {
  const panel = getPanel(comic, index);
  if (comic.status !== 'partial' || panel.status === 'done') {
    const message = `Only a failed panel of a partial comic can be redone; the comic is ${comic.status} and panel ${index} is ${panel.status}.`;
    throw new ApiError(409, 'panel_not_redoable', message);
  }
  if (panel.status === 'pending') return;

  const user = await lockUser(transaction, comic.userId);
  const subjectIds = comic.subjects.map(({ subjectId }) => subjectId);
  const subjects = await markSubjectsUsed(transaction, { userId: user.id, subjectIds });
  if (!subjects?.length) {
    throw new ApiError(410, 'photo_expired', `Photo ${comic.photoId} has been deleted.`);
  }
  await assertWithinDailyLimit(transaction, { user, panelCount: 1, limit: dailyLimit });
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
