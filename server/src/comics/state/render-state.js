import { pick } from 'es-toolkit';
import { enqueueComicNotification } from '../../notifications/tasks.js';
import { deleteComicRow, findComic, insertComic, updateOutfits } from '../comic-repository.js';
import { filterPanels, isInProgress } from '../comic-status.js';
import { returnCredit } from '../credits.js';
import { insertDeletedKey } from '../deleted-key-repository.js';
import {
  enqueueFilePruning,
  enqueuePanelShrinking,
  enqueueReview,
  enqueueScheduling,
  enqueueScript,
  enqueueScriptCheck,
} from '../enqueue-jobs.js';
import { LETTERING_FIELDS } from '../panel-lettering.js';
import { deletePendingPanels, failPendingPanels, updatePanel } from '../panel-repository.js';
import { applyTransition, APPROVED_SCRIPT_STATE, INITIAL_STATE } from './transitions.js';

function notifyOwner(transaction, comic, status) {
  return enqueueComicNotification(transaction, { userId: comic.userId, comicId: comic.id, status });
}

/** Returns the new comic's id. */
export async function queueRender(transaction, fields) {
  const comicId = await insertComic(transaction, { ...fields, ...INITIAL_STATE });
  await enqueueScheduling(transaction);
  return comicId;
}

export async function startScript(transaction, comic) {
  await applyTransition(transaction, comic, {
    transition: 'startScript',
    status: 'rendering',
    // Until a worker takes the job.
    waitReason: 'queue',
  });
  await enqueueScript(transaction, comic.id);
}

async function storeScript(transaction, comic, { title, outfits, panels }) {
  await updateOutfits(transaction, comic.id, outfits);
  for (const [index, panel] of panels.entries()) {
    const script = pick(panel, ['scene', 'shotType', 'subjectIndexes', 'summary']);
    await updatePanel(transaction, { comicId: comic.id, index }, { script });
  }
  await applyTransition(transaction, comic, {
    transition: 'saveScript',
    isStoryChecked: true,
    previousEpisode: null,
    uncheckedScript: { title, panels },
  });
}

/** Drawing can start. The script's text stays unpublished until it is checked. */
export async function saveScript(transaction, comic, script) {
  await storeScript(transaction, comic, script);
  await enqueueScriptCheck(transaction, comic.id);
}

/** Publishes the script's text, and queues reviews of the images drawn during its check. */
export async function publishScript(transaction, comic) {
  const { title, panels } = comic.uncheckedScript;
  for (const { index, unreviewedImageKey: imageKey } of comic.panels) {
    const panelReference = { comicId: comic.id, index };
    await updatePanel(transaction, panelReference, pick(panels[index], LETTERING_FIELDS));
    if (imageKey) await enqueueReview(transaction, { ...panelReference, imageKey });
  }
  await applyTransition(transaction, comic, {
    transition: 'publishScript',
    title,
    uncheckedScript: null,
  });
}

/** Like queueRender, for a comic that has its script from a preview. */
export async function queueApprovedRender(transaction, fields, { script, isChecked }) {
  const id = await insertComic(transaction, { ...fields, ...APPROVED_SCRIPT_STATE });
  await storeScript(transaction, { id, ...APPROVED_SCRIPT_STATE }, script);
  if (isChecked) await publishScript(transaction, await findComic(transaction, { id }));
  else await enqueueScriptCheck(transaction, id);
  await enqueueScheduling(transaction);
  return id;
}

/** Ends a render, a redo or a redraw whose page is stored. `comic` is from before that page. */
export async function finishRender(transaction, comic) {
  const status = filterPanels(comic, 'failed').length === 0 ? 'done' : 'partial';
  await applyTransition(transaction, comic, { transition: 'finishRender', status });
  const hasNewArt = comic.isPageStale;
  if (hasNewArt) await notifyOwner(transaction, comic, status);
  // Without a new page, savePage has not queued the pruning of the rejected images.
  else await enqueueFilePruning(transaction, comic);
}

async function stopRender(transaction, comic, changes) {
  await applyTransition(transaction, comic, {
    ...changes,
    uncheckedScript: null,
    previousEpisode: null,
  });
  await returnCredit(transaction, comic);
  await enqueueFilePruning(transaction, comic);
  await enqueuePanelShrinking(transaction, comic.id);
}

export async function failRender(transaction, comic, failureCode) {
  await failPendingPanels(transaction, comic.id);
  await stopRender(transaction, comic, { transition: 'failRender', status: 'failed', failureCode });
  await notifyOwner(transaction, comic, 'failed');
}

/** The comic's jobs see that they are no longer due, and end by themselves. */
export async function cancelRender(transaction, comic) {
  await deletePendingPanels(transaction, comic.id);
  await stopRender(transaction, comic, { transition: 'cancelRender', status: 'canceled' });
  await enqueueScheduling(transaction);
}

/** Deletes the comic's rows. A running render is canceled first, which returns its credit. */
export async function removeComic(transaction, comic) {
  if (isInProgress(comic)) await cancelRender(transaction, comic);
  await deleteComicRow(transaction, comic.id);
  await insertDeletedKey(transaction, comic);
}
