import { once } from 'node:events';
import { createServer } from 'node:http';
import { answerUnchangedPolls } from './comics/unchanged-polls.js';
import { createHttpApp } from './http-app.js';
import { createDatabase, migrateDatabase } from './infrastructure/database.js';
import { createRateLimiter } from './infrastructure/rate-limiter.js';
import { createSemaphore } from './infrastructure/semaphore.js';
import { startWorker } from './infrastructure/worker.js';
import { createPoolDefinitions } from './worker-pools.js';

// Longer than a reverse proxy's usual 60 s, so that the proxy closes idle connections first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 12_000;

async function startHttpServer(context, httpOptions) {
  const handleRequest = answerUnchangedPolls(context, createHttpApp(context, httpOptions));
  const server = createServer(handleRequest).listen(context.configuration.port);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  return server;
}

async function stopHttpServer(server) {
  // close() alone would keep a connection whose request ends later open until its keep-alive timeout.
  const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** The composition root: migrates the database, then starts the API, the worker or both. */
export async function startApplication({ configuration, services, httpOptions = {} }) {
  const database = createDatabase(configuration, services.logger);
  // A job holds a connection while it stores files, which must not stall requests or heartbeats.
  const jobDatabase = createDatabase(configuration, services.logger);
  const context = {
    configuration,
    database,
    rateLimiter: createRateLimiter(database, configuration.rateLimitMultiplier),
    imageModelSemaphore: createSemaphore({
      databaseUrl: configuration.databaseUrl,
      permitCount: configuration.imageModelConcurrency,
      logger: services.logger,
    }),
    ...services,
  };
  // An upload that arrived before the detector had loaded would miss its deadline.
  await Promise.all([migrateDatabase(context), services.subjectDetector?.waitUntilReady()]);

  const server = configuration.runsApi ? await startHttpServer(context, httpOptions) : null;
  const worker = configuration.runsWorker
    ? startWorker(context, createPoolDefinitions({ ...context, database: jobDatabase }))
    : null;
  const port = server?.address().port;
  services.logger.info({ port, runsWorker: configuration.runsWorker }, 'Started');

  return {
    context,
    port,
    async stop() {
      await Promise.all([server && stopHttpServer(server), worker?.stop()]);
      await Promise.all([
        services.subjectDetector?.close(),
        context.imageModelSemaphore.close(),
        database.destroy(),
        jobDatabase.destroy(),
      ]);
    },
  };
}
