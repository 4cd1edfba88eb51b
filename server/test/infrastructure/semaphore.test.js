import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { connectToDatabase } from '../../src/infrastructure/database.js';
import { createLogger } from '../../src/infrastructure/logger.js';
import { createSemaphore } from '../../src/infrastructure/semaphore.js';
import { createTestEnvironment } from '../support/test-environment.js';
import { waitUntil } from '../support/wait-until.js';

let environment, otherProcess;

beforeAll(async () => {
  environment = await createTestEnvironment();
  otherProcess = await connectToDatabase(environment.settings.DATABASE_URL);
});

afterAll(async () => {
  await otherProcess.end();
  await environment.remove();
});

async function hasWaitingConnection() {
  const { rowCount } = await otherProcess.query(
    'select from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))',
  );
  return rowCount > 0;
}

/** Starts a call that queues behind another process's, and aborts it there. */
async function abortQueuedCall() {
  await otherProcess.query('select pg_advisory_lock(2)');
  onTestFinished(() => otherProcess.query('select pg_advisory_unlock_all()'));
  const semaphore = createSemaphore({
    databaseUrl: environment.settings.DATABASE_URL,
    permitCount: 1,
    logger: createLogger('silent'),
  });
  const controller = new AbortController();
  const callback = vi.fn();
  const result = semaphore.runWithPermit(callback, controller.signal).catch((error) => error);
  await waitUntil(hasWaitingConnection);
  controller.abort();
  return { semaphore, callback, error: await result };
}

test('an aborted call ends without waiting for the lock', async () => {
  const { semaphore, error } = await abortQueuedCall();
  onTestFinished(() => semaphore.close());

  expect(error.name).toBe('AbortError');
}, 10_000);

test('closing does not wait for the lock request of an aborted call', async () => {
  const { semaphore, callback } = await abortQueuedCall();

  await semaphore.close();

  expect(callback).not.toHaveBeenCalled();
}, 10_000);
