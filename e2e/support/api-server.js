import { spawn } from 'node:child_process';
import { on, once } from 'node:events';
import { createInterface } from 'node:readline';

import { readEnvironment } from '../../server/src/infrastructure/configuration.js';
import { createTestEnvironment } from '../../server/test/support/test-environment.js';
import { API_URL, resolveProjectPath } from './locations.js';

/** An empty variable counts as unset and hides its value in server/.env, such as a real model. */
function createEmptyEnvironment() {
  return Object.fromEntries(Object.keys(readEnvironment()).map((name) => [name, '']));
}

function readAddresses(outputLines, exitPromise) {
  return new Promise((resolve, reject) => {
    let url;
    outputLines.on('line', (line) => {
      const [, name, port] = line.match(/^(API|Fake model server): http:.*:(\d+)/) ?? [];
      if (name === 'API') url = `http://127.0.0.1:${port}`;
      else if (name) resolve({ url, fakeModelUrl: `http://127.0.0.1:${port}` });
    });
    exitPromise.then(([code]) => reject(new Error(`The server exited with code ${code}.`)), reject);
  });
}

/** Runs the server's dev entry on free ports, with the fake models and an empty database. */
export async function startApiServer(settings) {
  const environment = await createTestEnvironment();
  const child = spawn(process.execPath, [resolveProjectPath('server/dev/main.js')], {
    env: { ...createEmptyEnvironment(), ...environment.settings, ...settings, PUBLIC_URL: API_URL },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const outputLines = createInterface(child.stdout);

  /** Returns the next printed line that starts with `prefix`. The fake mailer prints each mail. */
  async function waitForOutputLine(prefix) {
    for await (const [line] of on(outputLines, 'line')) if (line.startsWith(prefix)) return line;
  }

  async function stopServer() {
    child.kill();
    await exitPromise;
    await environment.removeEnvironment();
  }

  try {
    const addresses = await readAddresses(outputLines, exitPromise);
    const databaseUrl = environment.settings.DATABASE_URL;
    return { ...addresses, databaseUrl, waitForOutputLine, stopServer };
  } catch (error) {
    await stopServer();
    throw error;
  }
}
