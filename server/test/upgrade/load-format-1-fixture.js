import { cp, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { createDatabase } from '../../src/infrastructure/database.js';
import { createLogger } from '../../src/infrastructure/logger.js';
import { createQueueLogger } from '../../src/infrastructure/queue.js';
import { createTestEnvironment } from '../support/test-environment.js';

const FIXTURE_DIRECTORY = new URL('./format-1/', import.meta.url);
const FORMAT_1_MIGRATION_COUNT = 7;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT/;

export const readFixtureFile = (key) => readFile(new URL(`files/${key}`, FIXTURE_DIRECTORY));

/** Moves every time forward by the fixture's age, so that its session and photo have not expired. */
async function readFixture() {
  const json = await readFile(new URL('database.json', FIXTURE_DIRECTORY), 'utf8');
  const ageMs = Date.now() - Date.parse(JSON.parse(json).capturedAt);
  return JSON.parse(json, (key, value) =>
    TIMESTAMP_PATTERN.test(value) ? new Date(Date.parse(value) + ageMs).toISOString() : value,
  );
}

async function insertRows(database, { tables, jobs }) {
  for (const [tableName, rows] of Object.entries(tables)) {
    await database.raw(
      'insert into ?? overriding system value select * from json_populate_recordset(null::??, ?)',
      [tableName, tableName, JSON.stringify(rows)],
    );
  }
  await database.raw(
    "select setval('comics_sequence_number_seq', max(sequence_number)) from comics",
  );
  for (const job of jobs) {
    const { rows } = await database.raw(
      'select id from graphile_worker.add_job(:identifier, :payload, priority := :priority)',
      job,
    );
    await database.raw(
      `update graphile_worker._private_jobs
       set attempts = :attempts, locked_at = :locked_at, locked_by = :locked_by where id = :id`,
      { ...job, ...rows[0] },
    );
  }
}

/** Returns a test environment in format 1, and the fixture's session `token` and API `responses`. */
export async function loadFormat1Fixture() {
  const environment = await createTestEnvironment({ isMigrated: false });
  const { DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: storageDirectory } = environment.settings;
  const logger = createLogger('silent');
  const database = createDatabase({ databaseUrl, databasePoolSize: 2 }, logger);
  const fixture = await readFixture();
  try {
    await runMigrations({ connectionString: databaseUrl, logger: createQueueLogger(logger) });
    for (let count = 0; count < FORMAT_1_MIGRATION_COUNT; count += 1) await database.migrate.up();
    await insertRows(database, fixture);
  } finally {
    await database.destroy();
  }
  await cp(new URL('files', FIXTURE_DIRECTORY), storageDirectory, { recursive: true });
  return { environment, token: fixture.token, responses: fixture.responses };
}
