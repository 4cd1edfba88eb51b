import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { replaceFile } from '../../dev/illustration/image-files.js';
import { findStyle } from '../../src/catalog/styles.js';
import { findTemplate } from '../../src/catalog/templates.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/redraw-art.js', import.meta.url));
const SAMPLE_FILE_NAMES = ['sample-1.webp', 'sample-2.webp', 'sample-3.webp'];

let modelServer;
let outputDirectory;

beforeEach(async () => {
  modelServer = await startFakeModelServer();
  outputDirectory = await mkdtemp(join(tmpdir(), 'redraw-art-'));
});

afterEach(async () => {
  await modelServer.closeServer();
  await rm(outputDirectory, { recursive: true });
});

function runScript(id, modelUrl = modelServer.url) {
  const scriptArguments = [SCRIPT_PATH, '--output-directory', outputDirectory, id];
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      scriptArguments,
      { env: { IMAGE_MODEL_URL: modelUrl } },
      (error, _, stderr) => resolve({ exitCode: error?.code ?? 0, stderr }),
    );
  });
}

test('a template with a look gets new samples in both of its directories', async () => {
  await runScript('tokyo-detective');

  expect(await readdir(join(outputDirectory, 'templates/tokyo-detective'))).toEqual(
    SAMPLE_FILE_NAMES,
  );
  expect(await readdir(join(outputDirectory, 'styles/neon-noir'))).toEqual(SAMPLE_FILE_NAMES);
});

test('the model receives the art direction, the beat and the illustrated subjects', async () => {
  await runScript('best-friends');

  const [{ prompt, images }] = modelServer.requests;
  expect(prompt).toContain(findStyle('cartoon').artDirection);
  expect(prompt).toContain(findTemplate('best-friends').beats[0]);
  expect(images).toHaveLength(3);
});

test('a model failure on the last sample leaves the existing files unchanged', async () => {
  const existingPath = join(outputDirectory, 'styles/anime/sample-1.webp');
  await replaceFile(existingPath, 'existing');
  modelServer.addRule({ task: 'image', skip: 2, action: 'unavailable' });

  const { exitCode } = await runScript('anime');

  expect(exitCode).toBe(1);
  expect(await readFile(existingPath, 'utf8')).toBe('existing');
});

test('without IMAGE_MODEL_URL the script names the setting and fails', async () => {
  const result = await runScript('anime', '');

  expect(result).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('IMAGE_MODEL_URL is required'),
  });
});

test('an unknown id fails before any model request', async () => {
  const result = await runScript('westerns');

  expect(result).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('"westerns" is not the id'),
  });
  expect(modelServer.requests).toEqual([]);
});
