import { StartupError } from './startup-error.js';

/** Starts a process's services, and stops them cleanly on SIGTERM or SIGINT. */
export async function runProcess(startServices) {
  try {
    const services = await startServices();
    let stopping;
    const stopOnce = () => {
      stopping ??= services.stop().then(() => process.exit(0));
    };
    process.on('SIGTERM', stopOnce).on('SIGINT', stopOnce);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
