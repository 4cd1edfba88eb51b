import PQueue from 'p-queue';
import { ApiError } from '../http/api-error.js';

const MAX_WAITING_EDITS = 8;

const queuesByComicId = new Map();

/**
 * Serializes this process's edits of one comic. Run concurrently, each would compose a page, and
 * all but one would have to retry.
 */
export async function runInEditQueue(comicId, runEdit) {
  if (!queuesByComicId.has(comicId)) {
    const newQueue = new PQueue({ concurrency: 1 });
    newQueue.on('idle', () => queuesByComicId.delete(comicId));
    queuesByComicId.set(comicId, newQueue);
  }
  const queue = queuesByComicId.get(comicId);
  if (queue.size >= MAX_WAITING_EDITS) {
    throw new ApiError(409, 'comic_busy', `${queue.size} edits of this comic are waiting.`);
  }
  return queue.add(runEdit);
}
