import { describe, expect, test } from 'vitest';
import {
  ModelResponseError,
  ModelUnavailableError,
} from '../../src/models/clients/model-errors.js';
import { STYLES } from '../../src/catalog/styles.js';
import { checkComicText, checkTextSafety } from '../../src/models/prompts/check-text-safety.js';
import { inspectPhoto } from '../../src/models/prompts/inspect-photo.js';
import { reviewPanel } from '../../src/models/prompts/review-panel.js';
import { createChatResponse, startScriptedModelServer } from '../support/scripted-model-server.js';
import { getInput, PHOTO, SAFE_VERDICT, SUBJECTS } from './prompt-fixtures.js';

const subjects = SUBJECTS.slice(0, 1);
const SAFE_REPLY = {
  ...SAFE_VERDICT,
  subjects: [{ noun: 'woman', description: 'adult' }],
  headBoxes: [],
  defects: [],
  likeness: ['strong'],
};

const CHECKS = {
  checkTextSafety: (storyModel) => checkTextSafety(storyModel, { texts: ['A picnic'] }),
  inspectPhoto: async (storyModel) =>
    (await inspectPhoto(storyModel, { photo: PHOTO, subjects })).isSafe,
  reviewPanel: async (storyModel) =>
    (
      await reviewPanel(storyModel, {
        image: PHOTO,
        panel: { scene: 'A park.', subjectIndexes: [0] },
        style: STYLES[0],
        subjects,
      })
    ).isSafe,
};

describe.each(Object.entries(CHECKS))('%s', (checkName, sendCheck) => {
  async function runCheck(response) {
    const { storyModel } = await startScriptedModelServer([response]);
    return sendCheck(storyModel);
  }

  test('a safe verdict passes', async () => {
    expect(await runCheck(createChatResponse(SAFE_REPLY))).toBe(true);
  });

  test.each([
    ['an unsafe verdict', createChatResponse({ ...SAFE_REPLY, verdict: 'unsafe' })],
    [
      'a safe verdict with an unsafe category',
      createChatResponse({ ...SAFE_REPLY, category: 'hate' }),
    ],
    ['a refusal', createChatResponse('', { message: { refusal: 'No.' } })],
    ['a filter error', { status: 400, body: { error: { code: 'content_policy_violation' } } }],
  ])('%s is unsafe', async (_, response) => {
    expect(await runCheck(response)).toBe(false);
  });

  test('a reply without a verdict rejects', async () => {
    const response = createChatResponse({ ...SAFE_REPLY, verdict: undefined });

    await expect(runCheck(response)).rejects.toThrow(ModelResponseError);
  });

  test('an unavailable server rejects', async () => {
    await expect(runCheck({ status: 503, body: '' })).rejects.toThrow(ModelUnavailableError);
  });
});

test('the check of a comic covers every lettered text', async () => {
  const { storyModel, requests } = await startScriptedModelServer([createChatResponse(SAFE_REPLY)]);
  const panels = [
    { summary: 'Summary', captionText: 'Caption', balloons: [{ text: 'Hi' }], soundEffect: 'POW' },
    { captionText: '', balloons: [], soundEffect: null },
  ];

  await checkComicText(storyModel, { title: 'Title', panels });

  expect(getInput(requests[0]).texts).toEqual(['Title', 'Summary', 'Caption', 'Hi', 'POW']);
});
