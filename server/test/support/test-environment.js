import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/create-database.js';
import { readEnvironment } from '../../src/infrastructure/configuration.js';

/**
 * Creates a database without rows on the server at DATABASE_URL, and an empty storage directory.
 * Under Vitest it is a copy of the migrated template, unless `isMigrated` is false.
 */
export async function createTestEnvironment({ isMigrated = true } = {}) {
  const databaseUrl = replaceDatabaseName(
    readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `panelkin_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabaseIfMissing(
    databaseUrl,
    isMigrated ? process.env.TEST_TEMPLATE_DATABASE : undefined,
  );
  const storageDirectory = await mkdtemp(join(tmpdir(), 'panelkin-test-'));

  return {
    settings: {
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://panelkin.test',
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      WORKER_HEARTBEAT_TIMEOUT_SECONDS: '3',
      DAILY_IMAGE_REQUEST_LIMIT: '100000',
      RATE_LIMIT_MULTIPLIER: '100000',
    },
    async listStoredKeys() {
      const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => relative(storageDirectory, join(entry.parentPath, entry.name)));
    },
    async removeEnvironment() {
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
