import { afterEach, expect, test, vi } from 'vitest';
import { createRequestQueue } from '../../src/pages/request-queue.js';

afterEach(() => vi.useRealTimers());

/** A queue whose only slot is taken until `releaseSlot` is called. */
function createOccupiedQueue() {
  const runInQueue = createRequestQueue({ concurrency: 1, maxWaitingCount: 3 });
  let releaseSlot;
  const runningTask = new Promise((resolve) => (releaseSlot = resolve));
  runInQueue({ userId: 'first' }, () => runningTask);
  return { runInQueue, releaseSlot };
}

test('starts waiting tasks in order of arrival', async () => {
  const { runInQueue, releaseSlot } = createOccupiedQueue();
  const startedUserIds = [];
  const results = ['second', 'third'].map((userId) =>
    runInQueue({ userId }, () => startedUserIds.push(userId)),
  );

  releaseSlot();
  await Promise.all(results);

  expect(startedUserIds).toEqual(['second', 'third']);
});

test("starts a user's first task before another user's second", async () => {
  const { runInQueue, releaseSlot } = createOccupiedQueue();
  const startedUserIds = [];
  const results = ['second', 'second', 'third'].map((userId) =>
    runInQueue({ userId }, () => startedUserIds.push(userId)),
  );

  releaseSlot();
  await Promise.all(results);

  expect(startedUserIds).toEqual(['second', 'third', 'second']);
});

test("refuses a waiting task with 503 well before Android's 10 s read timeout", async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const { runInQueue } = createOccupiedQueue();
  const result = runInQueue({ userId: 'second' }, vi.fn());

  vi.advanceTimersByTime(5000);

  await expect(result).rejects.toMatchObject({ status: 503, code: 'server_busy' });
});
