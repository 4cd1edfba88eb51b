import { lockComic } from '../comic-repository.js';
import { enqueueDraw } from '../enqueue-jobs.js';
import {
  endImageRequest,
  listStartableComicIds,
  lockSchedule,
  markWaitingComics,
  startNextImageRequest,
} from '../schedule-repository.js';
import { startScript } from '../state/render-state.js';

function startImageRequests({ configuration, database }, endedImageRequestId) {
  return database.transaction(async (transaction) => {
    const startNext = () => startNextImageRequest(transaction, configuration.imageModelConcurrency);
    await lockSchedule(transaction);
    if (endedImageRequestId) await endImageRequest(transaction, endedImageRequestId);
    for (let request = await startNext(); request; request = await startNext()) {
      await enqueueDraw(transaction, request);
    }
    await markWaitingComics(transaction);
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
 * Gives free image slots to the users whose turn it is, and lets each user have one script written
 * at a time. A job is queued only once it may call its model, so waiting takes no worker slot.
 * Runs after every step.
 */
export async function scheduleRenders(context, { endedImageRequestId } = {}) {
  await startImageRequests(context, endedImageRequestId);
  await startScripts(context);
}
