// Usage: npm run reports -- [COMMAND COMIC]
// Lists the open reports, or acts on one comic, in the database and storage of the server's settings.
import { ApiError } from '../src/http/api-error.js';
import {
  getServerConfiguration,
  getServerSettingsShape,
  parseSettings,
  readEnvironment,
} from '../src/infrastructure/configuration.js';
import { connectToDatabase, createDatabase } from '../src/infrastructure/database.js';
import { createLogger } from '../src/infrastructure/logger.js';
import { StartupError } from '../src/infrastructure/startup-error.js';
import { createStorage } from '../src/infrastructure/storage.js';
import { runReportCommand } from '../src/sharing/report-commands.js';

async function runCommandLine() {
  const environment = readEnvironment();
  const settings = parseSettings(getServerSettingsShape(environment), environment);
  const configuration = getServerConfiguration(settings);
  // Unlike the pool, this names the setting to fix.
  await (await connectToDatabase(configuration.databaseUrl)).end();
  const logger = createLogger('warn');
  const database = createDatabase(configuration, logger);
  const context = {
    configuration,
    database,
    logger,
    storage: createStorage(configuration.storage),
  };
  try {
    console.log(await runReportCommand(context, process.argv.slice(2)));
  } finally {
    await database.destroy();
  }
}

try {
  await runCommandLine();
} catch (error) {
  console.error(error instanceof StartupError || error instanceof ApiError ? error.message : error);
  process.exitCode = 1;
}
