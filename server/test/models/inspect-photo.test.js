import { expect, test } from 'vitest';
import { ModelResponseError } from '../../src/models/clients/model-errors.js';
import { inspectPhoto } from '../../src/models/prompts/inspect-photo.js';
import { createChatResponse, startScriptedModelServer } from '../support/scripted-model-server.js';
import { getImages, PHOTO, SAFE_VERDICT, SUBJECTS } from './prompt-fixtures.js';

async function runInspection(descriptions) {
  const response = createChatResponse({ ...SAFE_VERDICT, descriptions });
  const { storyModel, requests } = await startScriptedModelServer([response]);
  const result = await inspectPhoto(storyModel, { photo: PHOTO, subjects: SUBJECTS.slice(0, 2) });
  return { ...result, requests };
}

test('the photo is followed by the crops in subject order', async () => {
  const { requests } = await runInspection(['adult', 'child']);

  expect(getImages(requests[0])).toEqual([PHOTO, SUBJECTS[0].crop, SUBJECTS[1].crop]);
});

test('a long description is cut between words', async () => {
  const { descriptions } = await runInspection(['green cardigan, '.repeat(20), ' child\n']);

  expect(descriptions).toEqual([`${'green cardigan, '.repeat(8)}green`, 'child']);
});

test('fewer descriptions than subjects is a ModelResponseError', async () => {
  await expect(runInspection(['adult'])).rejects.toThrow(ModelResponseError);
});

test('a lone surrogate, which jsonb rejects, is replaced in a description', async () => {
  const { descriptions } = await runInspection(['adult \ud83d', 'child']);

  expect(descriptions[0]).toBe('adult \ufffd');
});
