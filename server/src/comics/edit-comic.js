import { isEqual } from 'es-toolkit';
import { ApiError } from '../http/api-error.js';
import { assertPrintableText } from '../photos/printable-text.js';
import { assertHasPage, getPendingCaptionLang, isInProgress } from './comic-status.js';
import { runInEditQueue } from './edit-queue.js';
import { changeOwnedComic, getOwnedComic } from './owned-comic.js';
import { publishComic } from './publish-comic.js';
import { applyEdit, listNewTexts } from './revise-comic.js';
import { clearUpdateFailure, queueTextUpdate } from './state/text-state.js';
import { tryCheckTexts } from './text-safety.js';
import { assertCaptionLanguageExists } from './valid-choices.js';

// A running script or translation would overwrite the edit.
function assertComicIsEditable(comic) {
  if (isInProgress(comic)) {
    throw new ApiError(409, 'comic_not_finished', `The comic's status is ${comic.status}.`);
  }
  const captionLang = getPendingCaptionLang(comic);
  if (captionLang) {
    throw new ApiError(409, 'comic_busy', `A translation to ${captionLang} is running.`);
  }
  return comic;
}

async function publishEdit(context, reference, edit) {
  await runInEditQueue(reference.comicId, () =>
    publishComic(context, {
      loadComic: async () =>
        assertComicIsEditable(await getOwnedComic(context.database, reference)),
      reviseComic: (comic) => applyEdit(comic, edit),
      applyChange: clearUpdateFailure,
    }),
  );
  return getOwnedComic(context.database, reference);
}

function deferEdit(database, reference, edit) {
  return changeOwnedComic(database, reference, async (transaction, comic) => {
    assertComicIsEditable(comic);
    const isRepeated = isEqual(comic.pendingUpdates.at(-1)?.edit, edit);
    if (!isRepeated) await queueTextUpdate(transaction, comic, { edit });
  });
}

/**
 * `edit` is { changes } for the comic, or { index, changes } for a panel.
 * Returns { comic, isDeferred }. A deferred edit is valid, and a job checks and applies it.
 */
export async function editComic(context, reference, edit) {
  const { database, rateLimiter } = context;
  const comic = assertComicIsEditable(await getOwnedComic(database, reference));
  if ('index' in edit) assertHasPage(comic);

  return rateLimiter.runWithinLimit('editByUser', reference.userId, async () => {
    const revisedComic = await applyEdit(comic, edit);
    const texts = listNewTexts(comic, revisedComic);
    assertPrintableText(texts.flatMap((text) => text.split('\n')));
    // Edits are applied in request order, so a pending update defers this one.
    if (comic.pendingUpdates.length > 0 || !(await tryCheckTexts(context, texts))) {
      return { comic: await deferEdit(database, reference, edit), isDeferred: true };
    }
    if (isEqual(revisedComic, comic)) return { comic, isDeferred: false };
    return { comic: await publishEdit(context, reference, edit), isDeferred: false };
  });
}

export function requestTranslation({ database, rateLimiter }, reference, captionLang) {
  assertCaptionLanguageExists(captionLang);
  return rateLimiter.runWithinLimit('editByUser', reference.userId, () =>
    changeOwnedComic(database, reference, async (transaction, comic) => {
      assertHasPage(comic);
      if (captionLang === (getPendingCaptionLang(comic) ?? comic.captionLang)) return;
      assertComicIsEditable(comic);
      await queueTextUpdate(transaction, comic, { captionLang });
    }),
  );
}
