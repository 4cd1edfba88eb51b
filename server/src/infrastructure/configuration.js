import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import { StartupError } from './startup-error.js';

const ENVIRONMENT_FILE = fileURLToPath(new URL('../../.env', import.meta.url));

const positiveInteger = z.coerce.number().int().positive();

const serverSettingsShape = {
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  WORKER_CONCURRENCY: positiveInteger.default(20),
  WORKER_HEARTBEAT_TIMEOUT_SECONDS: positiveInteger.default(15),
  IMAGE_MODEL_CONCURRENCY: positiveInteger.default(4),
  DAILY_IMAGE_REQUEST_LIMIT: positiveInteger.default(100),
  DETECTION_THREAD_COUNT: positiveInteger.default(2),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
  RATE_LIMIT_MULTIPLIER: positiveInteger.default(1),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  OPERATOR_NAME: z.string().trim().optional(),
  OPERATOR_ADDRESS: z.string().trim().optional(),
  OPERATOR_EMAIL: z.email().optional(),
  MODEL_PROVIDER_NAME: z.string().trim().optional(),
  DATA_REGION: z.string().toLowerCase().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
};

const directorySettingsShape = { STORAGE_DIRECTORY: z.string() };

const bucketSettingsShape = {
  S3_BUCKET: z.string(),
  S3_REGION: z.string(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
};

/** Returns the environment over server/.env. An empty variable counts as unset. */
export function readEnvironment() {
  dotenv.config({ path: ENVIRONMENT_FILE, quiet: true });
  return omitBy(process.env, (value) => value.trim() === '');
}

/** Validates `environment` against a zod shape and names every bad setting, but not its value. */
export function parseSettings(shape, environment) {
  const result = z.object(shape).safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name], message }) =>
    environment[name] === undefined ? `${name} is required.` : `${name}: ${message}`,
  );
  throw new StartupError(
    `Fix these settings (environment or server/.env):\n${problems.join('\n')}`,
  );
}

function getStorageConfiguration(settings) {
  if (!settings.S3_BUCKET) return { directory: settings.STORAGE_DIRECTORY };
  return {
    bucket: settings.S3_BUCKET,
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
  };
}

export function getServerSettingsShape(environment) {
  const storageShape = environment.S3_BUCKET ? bucketSettingsShape : directorySettingsShape;
  return { ...serverSettingsShape, ...storageShape };
}

/** @param settings the environment, parsed with the shape of getServerSettingsShape */
export function getServerConfiguration(settings) {
  return {
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    runsApi: settings.PROCESS_ROLE !== 'worker',
    runsWorker: settings.PROCESS_ROLE !== 'api',
    workerConcurrency: settings.WORKER_CONCURRENCY,
    workerHeartbeatTimeoutSeconds: settings.WORKER_HEARTBEAT_TIMEOUT_SECONDS,
    imageModelConcurrency: settings.IMAGE_MODEL_CONCURRENCY,
    dailyImageRequestLimit: settings.DAILY_IMAGE_REQUEST_LIMIT,
    detectionThreadCount: settings.DETECTION_THREAD_COUNT,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    rateLimitMultiplier: settings.RATE_LIMIT_MULTIPLIER,
    storeUrls: { appStore: settings.APP_STORE_URL, playStore: settings.PLAY_STORE_URL },
    operator: {
      name: settings.OPERATOR_NAME,
      address: settings.OPERATOR_ADDRESS,
      email: settings.OPERATOR_EMAIL,
      modelProvider: settings.MODEL_PROVIDER_NAME,
    },
    dataRegion: settings.DATA_REGION,
    logLevel: settings.LOG_LEVEL,
    storage: getStorageConfiguration(settings),
  };
}
