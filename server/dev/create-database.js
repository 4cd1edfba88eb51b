import pg from 'pg';
import { connectToDatabase } from '../src/infrastructure/database.js';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/panelkin';

export function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

/** Runs `callback(client, name)` on the server of `databaseUrl`, outside the database it names. */
async function runOnMaintenanceDatabase(databaseUrl, callback) {
  const client = await connectToDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await callback(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl, templateName = 'template0') {
  return runOnMaintenanceDatabase(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount > 0) return;
    const [identifier, template] = [name, templateName].map(pg.escapeIdentifier);
    await client.query(`create database ${identifier} encoding 'UTF8' template ${template}`);
  });
}

export function dropDatabase(databaseUrl) {
  return runOnMaintenanceDatabase(databaseUrl, (client, name) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
