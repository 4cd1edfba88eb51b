import { fileURLToPath } from 'node:url';
import cors from 'cors';
import { loadConfiguration, startApplication } from '../src/application.js';
import { readEnvironment } from '../src/infrastructure/configuration.js';
import { runProcess } from '../src/infrastructure/process-lifecycle.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './create-database.js';
import { startFakeModelServer } from './fake-models/fake-model-server.js';
import { createFakeVendorServices } from './fake-vendor-services.js';
import { seedTestLogins } from './test-logins.js';

// The browser preview has another origin than the API; a phone needs neither header.
const BROWSER_PREVIEW_MIDDLEWARE = [
  cors({ exposedHeaders: ['Content-Disposition', 'ETag', 'Retry-After'], maxAge: 600 }),
  (request, response, next) => {
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    next();
  },
];

await runProcess(async () => {
  const environment = readEnvironment();
  const fakeModels = await startFakeModelServer({
    port: Number(environment.FAKE_MODEL_PORT ?? 0),
    // The plain painter answers at once, and the story model then does too.
    isIllustrated: environment.FAKE_PAINTER !== 'plain',
  });
  const configuration = loadConfiguration({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${environment.PORT ?? 3000}`,
    STORAGE_DIRECTORY: fileURLToPath(new URL('../storage', import.meta.url)),
    STORY_MODEL_URL: fakeModels.url,
    IMAGE_MODEL_URL: fakeModels.url,
    DAILY_IMAGE_REQUEST_LIMIT: '100000',
    RATE_LIMIT_MULTIPLIER: '100000',
    LOG_LEVEL: 'warn',
    ...environment,
  });

  await createDatabaseIfMissing(configuration.databaseUrl);
  const application = await startApplication({
    configuration,
    services: createFakeVendorServices(),
    httpOptions: { middleware: BROWSER_PREVIEW_MIDDLEWARE },
  });
  await seedTestLogins(application.context);
  if (configuration.runsApi) console.log(`API: http://localhost:${application.port}`);
  console.log(`Fake model server: ${fakeModels.url}`);

  return { stopApplication: () => application.stopApplication().then(fakeModels.closeServer) };
});
