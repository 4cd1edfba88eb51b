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

/** Creates an empty database on the server at DATABASE_URL and an empty storage directory. */
export async function createTestEnvironment() {
  const databaseUrl = replaceDatabaseName(
    readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL,
    `panelkin_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'panelkin-test-'));

  return {
    settings: {
      PORT: '0',
      PUBLIC_URL: 'https://panelkin.test',
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      RATE_LIMIT_MULTIPLIER: '100000',
    },
    async listStoredKeys() {
      const entries = await readdir(storageDirectory, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => relative(storageDirectory, join(entry.parentPath, entry.name)));
    },
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}
