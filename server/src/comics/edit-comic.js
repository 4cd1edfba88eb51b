import { enqueueTranslation } from './jobs/render-jobs.js';
import { ApiError } from '../http/api-error.js';
import { assertCaptionLanguageExists } from './catalog-choices.js';
import { enqueueFilePruning } from './comic-files.js';
import { updateComic, updatePanel } from './comic-repository.js';
import { assertHasPage, hasPage, isInProgress } from './comic-status.js';
import { changeOwnedComic, getOwnedComic, getPanel } from './owned-comic.js';
import { publishPage } from './publish-page.js';
import { assertTextIsSafe } from './text-safety.js';

const INTERRUPTED_EDIT_PRUNE_DELAY_SECONDS = 60;

// A running script or translation would overwrite the edit.
function assertEditable(comic) {
  if (isInProgress(comic)) {
    throw new ApiError(409, 'comic_not_finished', `The comic's status is ${comic.status}.`);
  }
  if (comic.pendingCaptionLang) {
    throw new ApiError(
      409,
      'comic_busy',
      `A translation to ${comic.pendingCaptionLang} is running.`,
    );
  }
}

async function editText(context, comic, { text, saveText }) {
  const { database, rateLimiter } = context;
  assertEditable(comic);
  await rateLimiter.consume('editByUser', comic.userId);
  await assertTextIsSafe(context, [text]);
  // Outside the transaction, so that the files of an edit that is rolled back are pruned too.
  await enqueueFilePruning(database, comic.id, INTERRUPTED_EDIT_PRUNE_DELAY_SECONDS);

  const reference = { userId: comic.userId, comicId: comic.id };
  return changeOwnedComic(database, reference, async (transaction, lockedComic) => {
    assertEditable(lockedComic);
    await saveText(transaction);
    if (hasPage(lockedComic)) await publishPage(context, transaction, comic.id);
  });
}

export async function renameComic(context, { title, ...reference }) {
  const comic = await getOwnedComic(context.database, reference);
  if (comic.title === title) return comic;
  return editText(context, comic, {
    text: title,
    saveText: (transaction) => updateComic(transaction, comic.id, { title }),
  });
}

export async function editCaption(context, { index, captionText, ...reference }) {
  const comic = await getOwnedComic(context.database, reference);
  assertHasPage(comic);
  if (getPanel(comic, index).captionText === captionText) return comic;
  return editText(context, comic, {
    text: captionText,
    saveText: (transaction) =>
      updatePanel(transaction, { comicId: comic.id, index }, { captionText }),
  });
}

export async function requestTranslation({ database, rateLimiter }, { captionLang, ...reference }) {
  assertCaptionLanguageExists(captionLang);
  await rateLimiter.consume('editByUser', reference.userId);
  return changeOwnedComic(database, reference, async (transaction, comic) => {
    assertHasPage(comic);
    if (captionLang === (comic.pendingCaptionLang ?? comic.captionLang)) return;
    assertEditable(comic);
    await updateComic(transaction, comic.id, { pendingCaptionLang: captionLang });
    await enqueueTranslation(transaction, { comicId: comic.id, captionLang });
  });
}
