import { afterAll, afterEach, expect, test } from 'vitest';
import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { PANEL_REQUEST, PHOTO } from '../../scripts/model-check/sample-comic.js';
import { drawPanel } from '../../src/models/draw-panel.js';
import { checkTextSafety } from '../../src/models/prompts/check-text-safety.js';
import { reviewPanel } from '../../src/models/prompts/review-panel.js';
import { writeScript } from '../../src/models/prompts/write-script.js';
import { createModelClients } from '../support/model-clients.js';

const fakeModels = await startFakeModelServer();
const { storyModel, imageModel } = createModelClients(fakeModels.url);
const controlUrl = new URL('/control/rules', fakeModels.url);
afterEach(fakeModels.resetState);
afterAll(fakeModels.closeServer);

const checkText = (text = 'A picnic') => checkTextSafety(storyModel, { texts: [text] });
const postRule = (rule) => fetch(controlUrl, { method: 'POST', body: JSON.stringify(rule) });

test.each([
  ['So much GORE', false],
  ['an unsafe story', false],
  ['Gregory the gorilla', true],
])('the text "%s" is safe: %s', async (text, expected) => {
  expect(await checkText(text)).toBe(expected);
});

test('a rule applies to `times` requests after `skip`', async () => {
  fakeModels.addRule({ task: 'safety', action: 'unsafe', skip: 1, times: 2 });

  const verdicts = [await checkText(), await checkText(), await checkText(), await checkText()];

  expect(verdicts).toEqual([true, false, false, true]);
});

test.each([
  ['unavailable', { name: 'ModelUnavailableError', status: 503 }],
  ['server-error', { name: 'ModelUnavailableError', status: 500 }],
  ['refuse', { name: 'ModelRefusalError' }],
  ['no-image', { name: 'ModelResponseError' }],
])('the image action %s gives %j', async (action, expected) => {
  fakeModels.addRule({ task: 'image', action });

  const request = { prompt: 'A park.', references: [], size: { width: 64, height: 64 } };
  await expect(imageModel.generateImage(request)).rejects.toMatchObject(expected);
});

test.each(['truncated-json', 'too-few-panels', 'too-many-panels'])(
  'the script action %s causes a retry',
  async (action) => {
    fakeModels.addRule({ task: 'script', action, times: 1 });

    const subjects = [{ kind: 'pet', description: 'beagle' }];
    await writeScript(storyModel, {
      storyText: 'A walk',
      subjects,
      panelCount: 9,
      captionLang: 'en',
    });

    expect(fakeModels.requests.filter(({ task }) => task === 'script')).toHaveLength(2);
  },
);

test('the action hang sends no response', async () => {
  fakeModels.addRule({ task: 'safety', action: 'hang' });

  const options = { texts: ['A picnic'], signal: AbortSignal.timeout(300) };
  await expect(checkTextSafety(storyModel, options)).rejects.toThrow('aborted by the caller');
});

test('a hanging request is answered after its release', async () => {
  fakeModels.addRule({ task: 'safety', action: 'hang' });
  const pendingVerdict = checkText();

  const releaseUrl = new URL('/control/releases', fakeModels.url);
  await expect
    .poll(async () => (await fetch(releaseUrl, { method: 'POST' })).status, { timeout: 30_000 })
    .toBe(204);

  expect(await pendingVerdict).toBe(true);
});

test('a rule can be added over HTTP', async () => {
  await postRule({ task: 'safety', action: 'unsafe' });

  expect(await checkText()).toBe(false);
});

test('rules can be reset over HTTP', async () => {
  fakeModels.addRule({ task: 'safety', action: 'unsafe' });

  await fetch(controlUrl, { method: 'DELETE' });

  expect(await checkText()).toBe(true);
});

test('a rule with an unknown action gets 400', async () => {
  expect((await postRule({ task: 'safety', action: 'explode' })).status).toBe(400);
});

test.each([
  ['blank-image', 'blank'],
  ['tiny-image', '64 x 64'],
  ['unchanged-photo', 'unchanged'],
])('the image action %s gives an image that is rejected', async (action, reason) => {
  fakeModels.addRule({ task: 'image', action });

  await expect(drawPanel(imageModel, { ...PANEL_REQUEST, aspectRatio: 1 })).rejects.toThrow(reason);
});

test('the review action missing-subjects makes a panel unusable', async () => {
  fakeModels.addRule({ task: 'review', action: 'missing-subjects' });

  const review = await reviewPanel(storyModel, { ...PANEL_REQUEST, image: PHOTO });

  expect(review).toMatchObject({ isSafe: true, isUsable: false });
});

test('the action busy asks the client to wait', async () => {
  fakeModels.addRule({ task: 'safety', action: 'busy' });
  const onBusy = () => Promise.reject(new Error('busy'));

  await expect(checkTextSafety(storyModel, { texts: ['A picnic'], onBusy })).rejects.toThrow(
    /^busy$/,
  );
});
