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
    const startNext = () => startNextImageRequest(transaction, configuration.imageModelConcurrency);
    await lockSchedule(transaction);
    for (let request = await startNext(); request; request = await startNext()) {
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
 * Gives free image slots to the users whose turn it is, and lets each user have one comic's script
 * and one preview written at a time. A job is queued only once it may call its model, so waiting
 * takes no worker slot. Runs after every step.
 */
export async function scheduleRenders(context, { endedImageRequestId } = {}) {
  // On its own: holding this row while waiting for its user's would deadlock with account deletion.
  if (endedImageRequestId) await endImageRequest(context.database, endedImageRequestId);
  await startImageRequestsAndPreviews(context);
  await startScripts(context);
}
