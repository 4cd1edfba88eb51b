import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run } from 'graphile-worker';
import { createQueueLogger } from './queue.js';
import { startHeartbeat } from './worker-heartbeat.js';

const RESTART_DELAY_MS = 1000;

async function runWorkerPool(context, { concurrency, taskList, cronItems }, stopSignal) {
  const { configuration, logger } = context;
  let stopHeartbeat;
  const events = new EventEmitter().on('pool:create', ({ workerPool }) => {
    stopHeartbeat = startHeartbeat(context, workerPool.id);
  });
  const runner = await run({
    connectionString: configuration.databaseUrl,
    concurrency,
    // Only for taking and ending jobs; tasks query through their own pool.
    maxPoolSize: 3,
    pollInterval: 1000,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 1,
    // Unbatched, a failure to record a job's result is an unhandled rejection. Batched, it stops the pool.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: createQueueLogger(logger),
    parsedCronItems: parseCronItems(cronItems),
    taskList,
    events,
  });

  let stopping;
  const stopRunner = () => {
    stopping ??= runner.stop().catch((error) => logger.warn({ error }, 'Worker pool had stopped'));
  };
  // The failed query may have locked a job, which only the end of this pool's heartbeat unlocks.
  events.on('worker:getJob:error', stopRunner);
  if (stopSignal.aborted) stopRunner();
  stopSignal.addEventListener('abort', stopRunner);
  try {
    await runner.promise;
    await stopping;
  } finally {
    stopSignal.removeEventListener('abort', stopRunner);
    await stopHeartbeat();
  }
}

/** Runs jobs until `stop`. A pool that a database outage ends is replaced by a new one. */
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

  const running = Promise.all(poolDefinitions.map(runUntilStopped));
  return {
    async stop() {
      stopController.abort();
      await running;
    },
  };
}
