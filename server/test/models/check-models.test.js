import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, describe, expect, test } from 'vitest';
import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { checkModelServers } from '../../src/models/clients/check-model-servers.js';
import { createModelConfiguration } from '../support/model-clients.js';
import { startScriptedModelServer } from '../support/scripted-model-server.js';
import { startStrictImageServer } from './strict-image-server.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/check-models.js', import.meta.url));
const fakeServer = await startFakeModelServer();
const strictServer = await startStrictImageServer();
afterAll(() => Promise.all([fakeServer.closeServer(), strictServer.closeServer()]));

describe('the check-models script', () => {
  function runCommand(environment) {
    const env = {
      STORY_MODEL_URL: fakeServer.url,
      IMAGE_MODEL_URL: strictServer.url,
      ...environment,
    };
    return promisify(execFile)(process.execPath, [SCRIPT_PATH], { env });
  }

  test('every check passes on a strict image server with the preset openai', async () => {
    const { stdout } = await runCommand({ IMAGE_MODEL_PRESET: 'openai', IMAGE_MODEL_NAME: 'edit' });

    expect(stdout).toMatch(/^(PASS .* \(\d+\.\d s\)\n){9}No check failed\.\n$/);
  });

  test("without the preset, it fails with the setting and the server's whole error", async () => {
    await expect(runCommand()).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringMatching(
        /FAIL {2}Image model: panel.*\n.*IMAGE_MODEL_PRESET.*\n.*was rejected/,
      ),
    });
  });
});

describe('the startup check', () => {
  async function collectErrors(environment) {
    const messages = [];
    await checkModelServers({
      configuration: createModelConfiguration(fakeServer.url, environment),
      logger: { error: (message) => messages.push(message) },
    });
    return messages;
  }

  test('servers without a model list cause no error', async () => {
    expect(await collectErrors()).toEqual([]);
  });

  test('a URL without /v1 is logged with its setting', async () => {
    const messages = await collectErrors({ STORY_MODEL_URL: new URL(fakeServer.url).origin });

    expect(messages).toEqual([expect.stringContaining('STORY_MODEL_URL, which ends in /v1')]);
  });

  test('a closed port is logged with its setting', async () => {
    const { url, closeServer } = await startScriptedModelServer([]);
    closeServer();

    const messages = await collectErrors({ IMAGE_MODEL_URL: url });

    expect(messages).toEqual([expect.stringContaining('ECONNREFUSED. Check IMAGE_MODEL_URL')]);
  });
});
