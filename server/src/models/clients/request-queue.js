import PQueue from 'p-queue';
import { createAbortError } from './model-errors.js';

/** A user waits for a check, and a render for a review. Writing takes the longest. */
export const REQUEST_PRIORITIES = { check: 2, review: 1, writing: 0 };

/**
 * Runs at most `concurrency` requests at once, the highest priority first. Writing leaves one slot
 * free, so that a check never waits for a whole script.
 */
export function createRequestQueue(concurrency) {
  const requestQueue = new PQueue({ concurrency });
  const writingQueue = new PQueue({ concurrency: Math.max(1, concurrency - 1) });

  return {
    /** Rejects as soon as `signal` aborts, which p-queue alone does only when the task's turn comes. */
    runRequest(sendRequest, { priority = REQUEST_PRIORITIES.writing, signal }) {
      const enqueueRequest = () => requestQueue.add(sendRequest, { priority });
      return new Promise((resolve, reject) => {
        const rejectAsAborted = () => reject(createAbortError());
        if (signal?.aborted) return rejectAsAborted();
        signal?.addEventListener('abort', rejectAsAborted);
        (priority === REQUEST_PRIORITIES.writing
          ? writingQueue.add(enqueueRequest)
          : enqueueRequest()
        )
          .then(resolve, reject)
          .finally(() => signal?.removeEventListener('abort', rejectAsAborted));
      });
    },
  };
}
