import { createRequestQueue } from '../pages/request-queue.js';

/**
 * For the layouts that users request while they type. It runs one at a time, so that slow layouts
 * of overflowing text cannot occupy every render thread.
 */
export const runInLayoutQueue = createRequestQueue({
  concurrency: 1,
  maxWaitingCount: 16,
  retryAfterSeconds: 1,
});
