import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { createFakeVendorServices } from '../../dev/fake-vendor-services.js';
import { loadConfiguration, startApplication } from '../../src/application.js';
import { createLogger } from '../../src/infrastructure/logger.js';
import { signUp } from './api-client.js';
import { drainJobs } from './drain-jobs.js';
import { createTestEnvironment } from './test-environment.js';

// The real detector takes seconds to load, so only the photo tests pass it in.
const singlePersonDetector = {
  detectSubjects: async () => [
    { kind: 'person', boundingBox: { x: 0.35, y: 0.12, width: 0.18, height: 0.22 } },
  ],
  detectDrawnFaces: async () => [],
  detectPhotoFaces: async () => [],
  waitUntilReady: async () => {},
  stopThreads: async () => {},
};

/**
 * Starts the API and a worker on a new database, with response validation on.
 * `settings` overrides environment variables, `services` overrides services, and `environment`
 * replaces the new database and storage directory.
 */
export async function startTestServer({ settings, services, environment: givenEnvironment } = {}) {
  const environment = givenEnvironment ?? (await createTestEnvironment());
  const fakeModels = await startFakeModelServer();
  const allSettings = {
    ...environment.settings,
    STORY_MODEL_URL: fakeModels.url,
    IMAGE_MODEL_URL: fakeModels.url,
    // The servers of all Vitest workers share PostgreSQL's default of 100 connections.
    DATABASE_POOL_SIZE: '5',
    WORKER_CONCURRENCY: '4',
    ...settings,
  };
  const configuration = loadConfiguration(allSettings);
  const logLines = [];
  const { context, port, stopApplication } = await startApplication({
    configuration,
    httpOptions: { validateResponses: true },
    services: {
      logger: createLogger('debug', { write: (line) => logLines.push(line) }),
      // A test whose subject is the page passes 1.
      pageScale: 0.125,
      subjectDetector: singlePersonDetector,
      ...createFakeVendorServices(),
      ...services,
    },
  });
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    settings: allSettings,
    context,
    fakeModels,
    logLines,
    request: supertest(url),
    listStoredKeys: environment.listStoredKeys,
    signUp: (email) => signUp(url, email),
    listModelRequests: (task) => fakeModels.requests.filter((request) => request.task === task),
    drainJobs: () => drainJobs(context.database),

    async stopServer() {
      await stopApplication();
      await fakeModels.closeServer();
      await environment.removeEnvironment();
    },
  };
}

/** One server for a test file. `getOptions` may be async. The fake models are reset for each test. */
export function useTestServer(getOptions = () => ({})) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(await getOptions()));
  });
  beforeEach(() => {
    server.fakeModels.resetState();
  });
  afterAll(() => server.stopServer?.());
  return server;
}
