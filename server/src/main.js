import { startApplication } from './application.js';
import { createCoreServices } from './core-services.js';
import { loadConfiguration, readEnvironment } from './infrastructure/configuration.js';
import { runProcess } from './infrastructure/process-lifecycle.js';
import { createVendorServices } from './vendor-services.js';

await runProcess(() => {
  const environment = readEnvironment();
  const configuration = loadConfiguration(environment);
  const services = { ...createVendorServices(environment), ...createCoreServices(configuration) };
  return startApplication({ configuration, services });
});
