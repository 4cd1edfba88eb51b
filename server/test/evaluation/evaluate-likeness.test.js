import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { readFixture } from '../support/photo-fixtures.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/evaluate-likeness.js', import.meta.url));
const fakeServer = await startFakeModelServer();
const directory = await mkdtemp(join(tmpdir(), 'panelkin-evaluation-'));

function runEvaluation(args) {
  const env = {
    INIT_CWD: directory,
    STORY_MODEL_URL: fakeServer.url,
    IMAGE_MODEL_URL: fakeServer.url,
  };
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, ...args], { env });
}

function readOutput(fileName) {
  return readFile(join(directory, 'output', fileName), 'utf8');
}

beforeAll(async () => {
  await mkdir(join(directory, 'photos'));
  await writeFile(join(directory, 'photos', 'a&b #1.JPG'), await readFixture('astronaut.jpg'));
  await writeFile(join(directory, 'photos', 'coffee.jpg'), await readFixture('coffee.jpg'));
});

afterAll(async () => {
  await fakeServer.closeServer();
  await rm(directory, { recursive: true });
});

describe('a run in which panel 1 passes on a retry and panel 4 gets no image', () => {
  beforeAll(async () => {
    fakeServer.addRule({ task: 'review', action: 'poor-likeness', times: 1 });
    fakeServer.addRule({ task: 'image', action: 'no-image', skip: 4 });
    await runEvaluation(['photos', 'output']);
  });

  test('the report has the pass rates, the retries and the time per panel', async () => {
    expect(JSON.parse(await readOutput('report.json')).summary).toEqual({
      panelCount: 4,
      firstAttemptPassRate: 0.5,
      passRate: 0.75,
      retryCount: 2,
      secondsPerPanel: expect.any(Number),
    });
  });

  test('the contact sheet links the photo and every drawn attempt', async () => {
    const sources = [...(await readOutput('contact-sheet.html')).matchAll(/src="images\/(.*?)"/g)];

    const fileNames = await readdir(join(directory, 'output', 'images'));
    expect(fileNames).toHaveLength(5);
    expect(sources.map(([, source]) => decodeURIComponent(source))).toEqual(fileNames);
  });

  test('a photo without subjects is skipped with the reason', async () => {
    expect(await readOutput('contact-sheet.html')).toMatch(/coffee\.jpg.*Skipped: .*find anyone/s);
  });

  test('a file name is escaped', async () => {
    expect(await readOutput('contact-sheet.html')).toContain('<h2>a&amp;b #1.JPG</h2>');
  });
});

test.each([
  [['photos'], 'Expected two directories'],
  [['missing', 'output'], 'no such file or directory'],
  [['photos', 'output', '--style', 'cubism'], 'Unknown --style cubism'],
])('the arguments %j exit with "%s"', async (args, message) => {
  await expect(runEvaluation(args)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
