import { createRequestQueue } from '../pages/request-queue.js';

// The app checks every edited panel of a script at once.
export const MAX_LAYOUTS_PER_USER = 16;

/**
 * For the layouts that users request while they type. It runs one at a time, so that slow layouts
 * of overflowing text cannot occupy every render thread.
 */
export const runInLayoutQueue = createRequestQueue({
  concurrency: 1,
  maxWaitingCount: 32,
  maxCountPerUser: MAX_LAYOUTS_PER_USER,
  retryAfterSeconds: 1,
});
