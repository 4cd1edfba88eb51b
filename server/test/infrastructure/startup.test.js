import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { mapValues, omit } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { loadConfiguration } from '../../src/application.js';
import { assertStorageIsWritable, createStorage } from '../../src/infrastructure/storage.js';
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

test('production refuses to start without its server settings, and names each one', () => {
  const emptySettings = mapValues(omit(REQUIRED_SETTINGS, ['SMTP_URL']), () => '');

  const { status, stderr } = runProductionEntry(emptySettings);

  expect(status).toBe(1);
  for (const name of Object.keys(emptySettings)) expect(stderr).toContain(`${name} is required`);
});

test('production refuses to start without SMTP_URL', () => {
  const { status, stderr } = runProductionEntry({ SMTP_URL: '' });

  expect(status).toBe(1);
  expect(stderr).toContain('SMTP_URL is required');
});

test('a bucket without its credentials names the missing setting', () => {
  expect(() => loadConfiguration({ ...REQUIRED_SETTINGS, S3_BUCKET: 'comics' })).toThrow(
    'S3_ACCESS_KEY_ID is required',
  );
});

test('an unreachable database says to set DATABASE_URL, without printing its password', () => {
  const { stderr } = runProductionEntry();

  expect(stderr).toContain('set DATABASE_URL');
  expect(stderr).not.toContain('secret-password');
});

test('an unwritable directory stops the start and names STORAGE_DIRECTORY', async () => {
  const environment = await createTestEnvironment();
  onTestFinished(environment.removeEnvironment);

  const { status, stderr } = runProductionEntry({
    ...environment.settings,
    STORAGE_DIRECTORY: join(PRODUCTION_ENTRY, 'storage'),
  });

  expect(status).toBe(1);
  expect(stderr).toMatch(/Cannot write.*STORAGE_DIRECTORY/);
});

test('an unreachable bucket fails the storage check and names S3_ENDPOINT', async () => {
  const configuration = loadConfiguration({
    ...REQUIRED_SETTINGS,
    S3_BUCKET: 'comics',
    S3_REGION: 'eu',
    S3_ENDPOINT: `http://${unusedAddress}`,
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test',
  });
  const storage = createStorage(configuration.storage);

  await expect(assertStorageIsWritable({ configuration, storage })).rejects.toThrow(
    /Cannot write.*S3_ENDPOINT/,
  );
});

test('processes that start together on an empty database all migrate and run', async () => {
  const environment = await createTestEnvironment({ isMigrated: false });
  onTestFinished(environment.removeEnvironment);
  const startProcess = (role) =>
    startServerProcess({ ...REQUIRED_SETTINGS, ...environment.settings, PROCESS_ROLE: role });

  const servers = await Promise.all(['api', 'api', 'worker'].map(startProcess));

  expect(await Promise.all(servers.map((server) => server.stopServer()))).toEqual([0, 0, 0]);
});
