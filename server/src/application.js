import sharp from 'sharp';
import { createAccountsRouter } from './accounts/routes.js';
import { createBearerTokenHandler } from './accounts/sessions.js';
import { ACCOUNT_CRON_ITEMS, createAccountTasks } from './accounts/tasks.js';
import { createAnalyticsRouter } from './analytics/routes.js';
import { createCatalogArtRouter, createCatalogRouter } from './catalog/routes.js';
import { createComicWorkerPools } from './comics/jobs/tasks.js';
import { createComicsRouter } from './comics/routes.js';
import { createScriptsRouter } from './comics/scripts/routes.js';
import { createHttpApp } from './http/http-app.js';
import { startHttpServer } from './http/http-server.js';
import {
  createRateLimiter,
  createRateLimitTasks,
  RATE_LIMIT_CRON_ITEMS,
} from './http/rate-limiter.js';
import {
  getServerConfiguration,
  getServerSettingsShape,
  parseSettings,
} from './infrastructure/configuration.js';
import { createDatabase, migrateDatabase } from './infrastructure/database.js';
import { createFileDeletionTasks } from './infrastructure/file-deletion.js';
import { createLogger } from './infrastructure/logger.js';
import { assertStorageIsWritable, createStorage } from './infrastructure/storage.js';
import { startWorker } from './infrastructure/worker.js';
import { createLegalPageRouter, createLegalRouter } from './legal/routes.js';
import { checkModelServers } from './models/clients/check-model-servers.js';
import { createImageModel } from './models/clients/image-model.js';
import { getModelConfiguration, modelSettingsShape } from './models/clients/model-settings.js';
import { createStoryModel } from './models/clients/story-model.js';
import { createNotificationsRouter } from './notifications/routes.js';
import { createNotificationTasks } from './notifications/tasks.js';
import { startRenderPool } from './pages/render-pool.js';
import { createSubjectDetector } from './photos/detection/subject-detector.js';
import { createPhotosRouter } from './photos/routes.js';
import { createPhotoTasks, PHOTO_CRON_ITEMS } from './photos/tasks.js';
import { createReportsRouter } from './reports/routes.js';
import { createReportTasks } from './reports/tasks.js';
import { createExportRouter } from './sharing/export-routes.js';
import { createLinkPageRouter, createSharingRouter } from './sharing/routes.js';
import { createSubscriptionsRouter } from './subscriptions/routes.js';
import { createSubscriptionTasks, SUBSCRIPTION_CRON_ITEMS } from './subscriptions/tasks.js';
import { createStaticFileRouter } from './web/middleware.js';

const MAINTENANCE_JOB_CONCURRENCY = 4;

// libvips's operation cache keeps a progressive JPEG's decoder alive without counting its memory:
// about 150 MB for each large upload, up to 100 of them.
sharp.cache(false);

export function loadConfiguration(environment) {
  const shape = { ...getServerSettingsShape(environment), ...modelSettingsShape };
  const settings = parseSettings(shape, environment);
  return { ...getServerConfiguration(settings), ...getModelConfiguration(settings) };
}

function createContext(configuration, services) {
  const {
    logger = createLogger(configuration.logLevel),
    subjectDetector = createSubjectDetector({
      threadCount: configuration.detectionThreadCount,
      acceptsPhotos: configuration.runsApi,
    }),
  } = services;
  const database = createDatabase(configuration, logger);
  return {
    configuration,
    logger,
    database,
    subjectDetector,
    storage: createStorage(configuration.storage),
    storyModel: createStoryModel(configuration.storyModel),
    imageModel: createImageModel(configuration.imageModel),
    rateLimiter: createRateLimiter(database, configuration.rateLimitMultiplier),
    ...services,
  };
}

function createApi(context, httpOptions) {
  return createHttpApp(context, {
    ...httpOptions,
    authenticateRequest: createBearerTokenHandler(context),
    webRouters: [
      createCatalogArtRouter(),
      createStaticFileRouter(),
      createLinkPageRouter(context),
      createLegalPageRouter(context),
    ],
    apiRouters: [
      createComicsRouter(context),
      createScriptsRouter(context),
      createAccountsRouter(context),
      createCatalogRouter(),
      createPhotosRouter(context),
      createExportRouter(context),
      createSharingRouter(context),
      createReportsRouter(context),
      createLegalRouter(context),
      createSubscriptionsRouter(context),
      createNotificationsRouter(context),
      createAnalyticsRouter(context),
    ],
  });
}

/** Mail, push and cleanup have a pool of their own, so that no render can delay them. */
function createWorkerPools(context) {
  const maintenancePool = {
    concurrency: MAINTENANCE_JOB_CONCURRENCY,
    taskList: {
      ...createAccountTasks(context),
      ...createFileDeletionTasks(context),
      ...createNotificationTasks(context),
      ...createPhotoTasks(context),
      ...createRateLimitTasks(context),
      ...createReportTasks(context),
      ...createSubscriptionTasks(context),
    },
    cronItems: [
      ...ACCOUNT_CRON_ITEMS,
      ...PHOTO_CRON_ITEMS,
      ...RATE_LIMIT_CRON_ITEMS,
      ...SUBSCRIPTION_CRON_ITEMS,
    ],
  };
  return [...createComicWorkerPools(context), maintenancePool];
}

/**
 * The composition root: migrates the database, then starts the API, the worker or both.
 * `services` holds the vendor services, and may replace any other service of the context.
 */
export async function startApplication({ configuration, services, httpOptions }) {
  const context = createContext(configuration, services);
  // An upload that arrived before the detector had loaded would miss its deadline.
  await Promise.all([
    migrateDatabase(context),
    context.subjectDetector.waitUntilReady(),
    startRenderPool(context.logger),
  ]);
  await assertStorageIsWritable(context);
  // Not awaited: it only logs, and a model server may start later than this one.
  checkModelServers(context);

  const server = configuration.runsApi
    ? await startHttpServer(createApi(context, httpOptions), configuration)
    : null;
  const worker = configuration.runsWorker ? startWorker(context, createWorkerPools(context)) : null;
  context.logger.info({ port: server?.port, runsWorker: configuration.runsWorker }, 'Started');

  return {
    context,
    port: server?.port,
    async stopApplication() {
      await Promise.all([server?.stopServer(), worker?.stopWorker()]);
      await Promise.all([context.subjectDetector.stopThreads(), context.database.destroy()]);
    },
  };
}
