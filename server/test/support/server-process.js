import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const PRODUCTION_ENTRY = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** Runs an entry as a child process, and resolves when it has started. */
export async function startServerProcess(settings, options = {}) {
  const { entryPath = PRODUCTION_ENTRY, commandPrefix = [], logLevel = 'info' } = options;
  const [command, ...commandArguments] = [...commandPrefix, process.execPath, entryPath];
  const child = spawn(command, commandArguments, {
    // Required to start; these processes send no mail.
    env: { SMTP_URL: 'smtp://127.0.0.1:2525', ...settings, LOG_LEVEL: logLevel },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit').then(([exitCode]) => exitCode);
  const outputLines = createInterface(child.stdout);
  const { port } = await new Promise((resolve, reject) => {
    outputLines.on('line', (line) => {
      if (line.includes('"msg":"Started"')) resolve(JSON.parse(line));
    });
    exit.then((exitCode) => reject(new Error(`The server exited with code ${exitCode}.`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    outputLines,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Resolves to the exit code. */
    stopServer(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
