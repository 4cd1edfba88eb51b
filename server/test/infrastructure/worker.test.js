import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../src/infrastructure/database.js';
import { createLogger } from '../../src/infrastructure/logger.js';
import { enqueueJob } from '../../src/infrastructure/queue.js';
import { startWorker } from '../../src/infrastructure/worker.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createTestEnvironment } from '../support/test-environment.js';
import { waitUntil } from '../support/wait-until.js';

const FAILURE_DELAYS_MS = [0, 100, 200, 300];

test('jobs that fail one after another during a database outage all run again', async () => {
  const environment = await createTestEnvironment();
  const proxy = await startDatabaseProxy(environment.settings.DATABASE_URL);
  const logger = createLogger('silent');
  const configuration = {
    databaseUrl: proxy.url,
    databasePoolSize: 2,
    workerHeartbeatTimeoutSeconds: 1,
  };
  const database = createDatabase(configuration, logger);
  const startedDelays = [];
  const finishedDelays = new Set();
  async function runJob({ delayMs }) {
    startedDelays.push(delayMs);
    if (startedDelays.length > FAILURE_DELAYS_MS.length) return void finishedDelays.add(delayMs);
    await waitUntil(() => startedDelays.length >= FAILURE_DELAYS_MS.length);
    proxy.dropConnections();
    await sleep(delayMs);
    throw new Error('The database is down.');
  }
  for (const delayMs of FAILURE_DELAYS_MS) {
    await enqueueJob(database, { task: 'run_job', payload: { delayMs } });
  }
  const worker = startWorker({ configuration, database, logger }, [
    { concurrency: FAILURE_DELAYS_MS.length, taskList: { run_job: runJob }, cronItems: [] },
  ]);
  onTestFinished(async () => {
    await worker.stopWorker();
    await database.destroy();
    proxy.closeProxy();
    await environment.removeEnvironment();
  });

  await waitUntil(() => startedDelays.length === FAILURE_DELAYS_MS.length);
  await sleep(1000);
  proxy.acceptConnections();

  await waitUntil(() => finishedDelays.size === FAILURE_DELAYS_MS.length);
  expect(finishedDelays).toEqual(new Set(FAILURE_DELAYS_MS));
});
