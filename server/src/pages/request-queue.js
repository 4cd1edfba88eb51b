import { EventEmitter, once } from 'node:events';
import { pull } from 'es-toolkit';
import { ApiError } from '../http/api-error.js';

// Android fails a download that receives no byte for 10 s. The rest is for creating the file.
const WAIT_TIMEOUT_MS = 5000;

/**
 * Returns `runInQueue({ userId, signal }, task)`, which runs `concurrency` tasks at a time, in
 * order. It throws 503 past `maxWaitingCount` or `maxCountPerUser`, which counts running tasks too,
 * and when WAIT_TIMEOUT_MS passes or `signal` aborts before the task starts.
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

  function assertCapacity(userId) {
    if (entries.length >= concurrency + maxWaitingCount) {
      throwServerBusyError(`${maxWaitingCount} requests are waiting.`);
    }
    if (entries.filter((entry) => entry.userId === userId).length >= maxCountPerUser) {
      throwServerBusyError(`The user has ${maxCountPerUser} requests in progress.`);
    }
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
      throwServerBusyError(
        timeout.signal.aborted
          ? `No slot was free within ${WAIT_TIMEOUT_MS} ms.`
          : 'The client disconnected.',
      );
    } finally {
      clearTimeout(timer);
    }
  }

  return async function runInQueue({ userId, signal }, task) {
    assertCapacity(userId);
    const entry = { userId };
    entries.push(entry);
    try {
      await waitForSlot(entry, signal);
      return await task();
    } finally {
      pull(entries, [entry]);
      events.emit('removal');
    }
  };
}
