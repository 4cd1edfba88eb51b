import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { updateComic } from '../comic-repository.js';
import { enqueueFilePruning, enqueueTextUpdate } from '../enqueue-jobs.js';
import { LETTERING_FIELDS } from '../panel-lettering.js';
import { updatePanel } from '../panel-repository.js';
import { saveProgress } from './transitions.js';

const TEXT_COLUMNS = ['title', 'dedication', 'coverPanelIndex', 'captionLang'];

export const getUpdateFailureCode = (failureCode) =>
  failureCode === 'unsafe' ? 'unsafe' : 'update_failed';

/** Saves the text of `revisedComic`, a copy of `comic` that shares its unchanged panels. */
export async function saveText(transaction, comic, revisedComic) {
  for (const panel of revisedComic.panels.filter((panel) => !comic.panels.includes(panel))) {
    const changes = pick(panel, [...LETTERING_FIELDS, 'balloonBoxes', 'versionId']);
    await updatePanel(transaction, { comicId: comic.id, index: panel.index }, changes);
  }
  await updateComic(transaction, comic.id, pick(revisedComic, TEXT_COLUMNS));
}

/** `imageKeys` holds the key columns of the page and of the images that are made from it. */
export async function savePage(transaction, comic, imageKeys) {
  await updateComic(transaction, comic.id, { ...imageKeys, isPageStale: false });
  await enqueueFilePruning(transaction, comic);
}

export function clearUpdateFailure(transaction, comic) {
  return updateComic(transaction, comic.id, { updateFailureCode: null });
}

/** `update` is { edit } or { captionLang }. Updates are applied one at a time, in order. */
export async function queueTextUpdate(transaction, comic, update) {
  const pendingUpdates = [...comic.pendingUpdates, { ...update, id: randomUUID() }];
  await updateComic(transaction, comic.id, { pendingUpdates });
  if (pendingUpdates.length > 1) return;
  await clearUpdateFailure(transaction, comic);
  await enqueueTextUpdate(transaction, { comicId: comic.id, updateId: pendingUpdates[0].id });
}

/** Ends the oldest pending update; with a `failureCode` if it changed nothing. */
export async function endTextUpdate(transaction, comic, failureCode) {
  const pendingUpdates = comic.pendingUpdates.slice(1);
  await saveProgress(transaction, comic, {
    pendingUpdates,
    updateFailureCode: failureCode ? getUpdateFailureCode(failureCode) : comic.updateFailureCode,
  });
  if (pendingUpdates.length === 0) return;
  await enqueueTextUpdate(transaction, { comicId: comic.id, updateId: pendingUpdates[0].id });
}
