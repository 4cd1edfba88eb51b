import { ApiError } from '../http/api-error.js';
import { createKeyedQueues } from './keyed-queues.js';

const MAX_WAITING_EDITS = 8;

const getComicQueue = createKeyedQueues();

/**
 * Serializes this process's edits of one comic. Run concurrently, each would compose a page, and
 * all but one would have to retry.
 */
export async function runInEditQueue(comicId, runEdit) {
  const queue = getComicQueue(comicId);
  if (queue.size >= MAX_WAITING_EDITS) {
    throw new ApiError(409, 'comic_busy', `${queue.size} edits of this comic are waiting.`);
  }
  return queue.add(runEdit);
}
