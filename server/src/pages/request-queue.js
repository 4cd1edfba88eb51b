import { EventEmitter, once } from 'node:events';
import { finished } from 'node:stream';
import { pull } from 'es-toolkit';
import { ApiError } from '../http/api-error.js';

// Android fails a download that receives no byte for 10 s. The rest is for creating the file.
const WAIT_TIMEOUT_MS = 5000;

/** Aborts when the response ends or the client disconnects. */
export function createCloseSignal(response) {
  const controller = new AbortController();
  finished(response, () => controller.abort());
  return controller.signal;
}

/**
 * Returns `runInQueue({ userId, signal }, task)`, which runs `concurrency` tasks at a time,
 * alternating between users. It throws 503 past `maxWaitingCount` or `maxCountPerUser`, which counts
 * running tasks too, and after waiting WAIT_TIMEOUT_MS. `signal` drops a task that has not started.
 *
 * p-queue 8 does not suit: it keeps an aborted task queued until a slot is free.
 */
export function createRequestQueue({
  concurrency,
  maxWaitingCount,
  maxCountPerUser = Infinity,
  retryAfterSeconds,
}) {
  // The first `concurrency` entries are running.
  const entries = [];
  const events = new EventEmitter().setMaxListeners(maxWaitingCount);

  function throwServerBusyError(message) {
    throw Object.assign(new ApiError(503, 'server_busy', message), { retryAfterSeconds });
  }

  function assertCapacity(userTaskCount) {
    if (entries.length >= concurrency + maxWaitingCount) {
      throwServerBusyError(`${maxWaitingCount} requests are waiting.`);
    }
    if (userTaskCount >= maxCountPerUser) {
      throwServerBusyError(`The user has ${maxCountPerUser} requests in progress.`);
    }
  }

  /** Inserts `entry` before the waiting entries whose users had more tasks when they arrived. */
  function insertEntry(entry) {
    const previousIndex = entries.findLastIndex(
      ({ userTaskCount }, index) => index < concurrency || userTaskCount <= entry.userTaskCount,
    );
    entries.splice(previousIndex + 1, 0, entry);
  }

  async function waitForSlot(entry, requestSignal) {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), WAIT_TIMEOUT_MS);
    const signal = requestSignal
      ? AbortSignal.any([requestSignal, timeout.signal])
      : timeout.signal;
    try {
      while (entries.indexOf(entry) >= concurrency) await once(events, 'removal', { signal });
    } catch {
      // The app aborts every superseded preview, and a 4xx is not logged as a failure.
      if (requestSignal?.aborted)
        throw new ApiError(400, 'invalid_request', 'The client disconnected.');
      throwServerBusyError(`No slot was free within ${WAIT_TIMEOUT_MS} ms.`);
    } finally {
      clearTimeout(timer);
    }
  }

  return async function runInQueue({ userId, signal }, task) {
    const userTaskCount = entries.filter((entry) => entry.userId === userId).length;
    assertCapacity(userTaskCount);
    const entry = { userId, userTaskCount };
    insertEntry(entry);
    try {
      await waitForSlot(entry, signal);
      return await task();
    } finally {
      pull(entries, [entry]);
      events.emit('removal');
    }
  };
}
