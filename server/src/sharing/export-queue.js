import PQueue from 'p-queue';
import { ApiError } from '../http/api-error.js';

const RETRY_AFTER_SECONDS = 5;

/**
 * Returns `runExport(createFile)`, which runs `concurrency` exports at a time and throws 503 once
 * `maximumWaitingCount` are waiting. A waiting export has loaded no image yet.
 */
export function createExportQueue({ concurrency, maximumWaitingCount }) {
  const queue = new PQueue({ concurrency });
  return async (createFile) => {
    if (queue.size >= maximumWaitingCount) {
      const message = `${queue.size} exports are waiting. Retry in ${RETRY_AFTER_SECONDS} s.`;
      throw Object.assign(new ApiError(503, 'server_busy', message), {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    return queue.add(createFile);
  };
}
