import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import knex from 'knex';
import knexStringcase from 'knex-stringcase';
import pg from 'pg';
import { createQueueLogger } from './queue.js';
import { StartupError } from './startup-error.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 5000;
const MIGRATION_LOCK_KEY = 1;

/** Returns a knex instance that accepts and returns camelCase column names. */
export function createDatabase({ databaseUrl, databasePoolSize }, logger) {
  return knex({
    client: 'pg',
    connection: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    pool: { min: 0, max: databasePoolSize },
    acquireConnectionTimeout: 10_000,
    migrations: { directory: MIGRATIONS_DIRECTORY },
    // Keeps bound values out of error messages, and so out of the logs.
    compileSqlOnError: false,
    log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
    ...knexStringcase(),
  });
}

/** Opens one connection outside the pool, or explains which setting to fix. */
export async function connectToDatabase(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, and set DATABASE_URL (environment or server/.env) to its address, ' +
        'such as postgres://user:password@localhost:5432/panelkin.',
    );
  }
}

export async function migrateDatabase({ configuration, database, logger }) {
  const lockClient = await connectToDatabase(configuration.databaseUrl);
  try {
    // Processes that start together wait here; knex's own lock would fail all but one.
    await lockClient.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await runMigrations({
      connectionString: configuration.databaseUrl,
      logger: createQueueLogger(logger),
    });
    // An older process may restart after a newer one has migrated.
    await database.migrate.latest({ disableMigrationsListValidation: true });
  } finally {
    await lockClient.end();
  }
}
