import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const PRODUCTION_ENTRY = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** Runs the production entry as a child process, and resolves when it has started. */
export async function startServerProcess(settings, commandPrefix = []) {
  const [command, ...commandArguments] = [...commandPrefix, process.execPath, PRODUCTION_ENTRY];
  const child = spawn(command, commandArguments, {
    // Required to start; these processes send no mail.
    env: { SMTP_URL: 'smtp://127.0.0.1:2525', ...settings, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit').then(([exitCode]) => exitCode);
  const { port } = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"Started"')) resolve(JSON.parse(line));
    });
    exit.then((exitCode) => reject(new Error(`The server exited with code ${exitCode}.`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Resolves to the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
