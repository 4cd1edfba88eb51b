import { StartupError } from './startup-error.js';

/** Starts a process's services, and stops them cleanly on SIGTERM or SIGINT. */
export async function runProcess(startServices) {
  // Listening first lets a signal that arrives during the start end the process cleanly too.
  const stopSignal = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  try {
    const services = await startServices();
    await stopSignal;
    await services.stopApplication();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
