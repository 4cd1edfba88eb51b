import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { PRODUCTION_ENTRY, startServerProcess } from '../support/server-process.js';
import { createTestEnvironment } from '../support/test-environment.js';

async function findUnusedPort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

const unusedAddress = `127.0.0.1:${await findUnusedPort()}`;

const REQUIRED_SETTINGS = {
  PUBLIC_URL: 'https://panelkin.test',
  DATABASE_URL: `postgres://panelkin:secret-password@${unusedAddress}/panelkin`,
  STORAGE_DIRECTORY: 'storage',
  STORY_MODEL_URL: `http://${unusedAddress}/v1`,
  IMAGE_MODEL_URL: `http://${unusedAddress}/v1`,
  SMTP_URL: `smtp://${unusedAddress}`,
};

function runProductionEntry(settings) {
  const env = { ...REQUIRED_SETTINGS, PROCESS_ROLE: 'worker', ...settings };
  return spawnSync(process.execPath, [PRODUCTION_ENTRY], { env, encoding: 'utf8' });
}

test.each(Object.keys(REQUIRED_SETTINGS))('production refuses to start without %s', (name) => {
  const { status, stderr } = runProductionEntry({ [name]: '' });

  expect(status).toBe(1);
  expect(stderr).toContain(`${name} is required`);
});

test('a bucket without its credentials names the missing setting', () => {
  expect(runProductionEntry({ S3_BUCKET: 'comics' }).stderr).toContain(
    'S3_ACCESS_KEY_ID is required',
  );
});

test('an unreachable database says to set DATABASE_URL, without printing its password', () => {
  const { stderr } = runProductionEntry();

  expect(stderr).toContain('set DATABASE_URL');
  expect(stderr).not.toContain('secret-password');
});

test.each([
  ['STORAGE_DIRECTORY', { STORAGE_DIRECTORY: join(PRODUCTION_ENTRY, 'storage') }],
  [
    'S3_ENDPOINT',
    {
      S3_BUCKET: 'comics',
      S3_REGION: 'eu',
      S3_ENDPOINT: `http://${unusedAddress}`,
      S3_ACCESS_KEY_ID: 'test',
      S3_SECRET_ACCESS_KEY: 'test',
    },
  ],
])('unwritable storage stops the start and names %s', async (name, settings) => {
  const environment = await createTestEnvironment();
  onTestFinished(environment.remove);

  const { status, stderr } = runProductionEntry({ ...environment.settings, ...settings });

  expect(status).toBe(1);
  expect(stderr).toMatch(new RegExp(`Cannot write.*${name}`));
});

test('processes that start together on an empty database all migrate and run', async () => {
  const environment = await createTestEnvironment({ isMigrated: false });
  const settings = { ...REQUIRED_SETTINGS, ...environment.settings, PROCESS_ROLE: 'worker' };
  onTestFinished(environment.remove);

  const workers = await Promise.all([1, 2, 3].map(() => startServerProcess(settings)));

  expect(await Promise.all(workers.map((worker) => worker.stop()))).toEqual([0, 0, 0]);
});
