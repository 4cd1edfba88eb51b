import { lockComic } from '../comic-repository.js';
import { enqueueDraw, enqueueScriptPreview } from '../enqueue-jobs.js';
import {
  endImageRequest,
  listStartableComicIds,
  lockSchedule,
  startNextImageRequest,
} from '../schedule-repository.js';
import { startNextScripts } from '../scripts/script-repository.js';
import { startScript } from '../state/render-state.js';
import { markWaitingComics } from '../state/transitions.js';

async function startScriptPreviews(transaction) {
  for (const scriptId of await startNextScripts(transaction)) {
    await enqueueScriptPreview(transaction, scriptId);
  }
}

function startImageRequestsAndPreviews({ configuration, database }) {
  return database.transaction(async (transaction) => {
    const startNextRequest = () =>
      startNextImageRequest(transaction, configuration.imageModelConcurrency);
    await lockSchedule(transaction);
    for (let request = await startNextRequest(); request; request = await startNextRequest()) {
      await enqueueDraw(transaction, request);
    }
    await markWaitingComics(transaction);
    await startScriptPreviews(transaction);
  });
}

async function startScripts({ database }) {
  for (const comicId of await listStartableComicIds(database)) {
    await database.transaction(async (transaction) => {
      const comic = await lockComic(transaction, comicId);
      if (comic?.stage === 'queue') await startScript(transaction, comic);
    });
  }
}

/**
 * Assigns free image slots to users round-robin, and starts at most one comic's script and one
 * preview for each user. A job is queued only once it may call its model, so waiting
 * takes no worker slot. Runs after every step.
 */
export async function scheduleRenders(context, { endedImageRequestId } = {}) {
  // Outside the transaction: locking this row before its user's would deadlock with account deletion.
  if (endedImageRequestId) await endImageRequest(context.database, endedImageRequestId);
  await startImageRequestsAndPreviews(context);
  await startScripts(context);
}
