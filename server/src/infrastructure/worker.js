import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { withTimeout } from 'es-toolkit';
import { parseCronItems, run } from 'graphile-worker';
import { createQueueLogger } from './queue.js';
import { startHeartbeat } from './worker-heartbeat.js';

const RESTART_DELAY_MS = 1000;
const POOL_STOP_TIMEOUT_MS = 5000;

// A failed query can leave a job locked, and only the end of its pool's heartbeat unlocks it.
const POOL_ENDING_EVENTS = ['stop', 'pool:fatalError', 'worker:getJob:error'];

function startRunner({ configuration, logger }, { concurrency, taskList, cronItems }, events) {
  return run({
    connectionString: configuration.databaseUrl,
    concurrency,
    // Only for taking and ending jobs; tasks query through the application's pool.
    maxPoolSize: 3,
    pollInterval: 1000,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 1,
    // Unbatched, a failure to record a job's result is an unhandled rejection. Batched, it is an event.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createQueueLogger(logger),
    parsedCronItems: parseCronItems(cronItems),
    taskList,
    events,
  });
}

/** graphile-worker 0.17 may never finish stopping after it has failed to record a job's result. */
async function stopRunner(runner, logger) {
  // Rejects when the runner has begun to stop by itself.
  const stopPromise = runner.stop().catch(() => {});
  await withTimeout(() => Promise.all([stopPromise, runner.promise]), POOL_STOP_TIMEOUT_MS).catch(
    (error) => logger.warn({ error }, 'Worker pool abandoned: it did not stop cleanly'),
  );
}

/** Runs one pool until `stopSignal` aborts or the pool fails. */
async function runWorkerPool(context, poolDefinition, stopSignal) {
  const events = new EventEmitter();
  const requestStop = () => events.emit('stop');
  const poolEnded = new Promise((resolve) => {
    POOL_ENDING_EVENTS.forEach((eventName) => events.on(eventName, resolve));
  });
  let stopHeartbeat;
  events.on('pool:create', ({ workerPool }) => {
    stopHeartbeat = startHeartbeat(context, workerPool.id);
  });

  stopSignal.addEventListener('abort', requestStop);
  try {
    const runner = await startRunner(context, poolDefinition, events);
    await poolEnded;
    await stopRunner(runner, context.logger);
  } finally {
    stopSignal.removeEventListener('abort', requestStop);
    await stopHeartbeat?.();
  }
}

/** Runs jobs until `stopWorker`. A pool that a database outage ends is replaced by a new one. */
export function startWorker(context, poolDefinitions) {
  const stopController = new AbortController();

  async function runUntilStopped(poolDefinition) {
    while (!stopController.signal.aborted) {
      await runWorkerPool(context, poolDefinition, stopController.signal).catch((error) =>
        context.logger.error({ error }, 'Worker pool failed'),
      );
      if (!stopController.signal.aborted) await sleep(RESTART_DELAY_MS);
    }
  }

  const poolsStopped = Promise.all(poolDefinitions.map(runUntilStopped));
  return {
    async stopWorker() {
      stopController.abort();
      await poolsStopped;
    },
  };
}
