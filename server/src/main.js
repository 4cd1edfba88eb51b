import { loadConfiguration, startApplication } from './application.js';
import { readEnvironment } from './infrastructure/configuration.js';
import { runProcess } from './infrastructure/process-lifecycle.js';
import { createVendorServices } from './vendors/vendor-services.js';

await runProcess(() => {
  const environment = readEnvironment();
  const configuration = loadConfiguration(environment);
  return startApplication({ configuration, services: createVendorServices(environment) });
});
