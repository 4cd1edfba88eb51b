import { createDatabase, migrateDatabase } from '../../src/infrastructure/database.js';
import { createLogger } from '../../src/infrastructure/logger.js';
import { createTestEnvironment } from './test-environment.js';

/** Vitest's global setup: migrates one database, which every test environment then copies. */
export default async function createTemplateDatabase() {
  const environment = await createTestEnvironment();
  const configuration = { databaseUrl: environment.settings.DATABASE_URL, databasePoolSize: 2 };
  const logger = createLogger('error');
  const database = createDatabase(configuration, logger);
  await migrateDatabase({ configuration, database, logger }).finally(() => database.destroy());
  process.env.TEST_TEMPLATE_DATABASE = new URL(configuration.databaseUrl).pathname.slice(1);
  return environment.removeEnvironment;
}
