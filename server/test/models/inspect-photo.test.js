import { expect, test } from 'vitest';
import { ModelResponseError } from '../../src/models/clients/model-errors.js';
import { inspectPhoto } from '../../src/models/prompts/inspect-photo.js';
import { createChatResponse, startScriptedModelServer } from '../support/scripted-model-server.js';
import { getImages, PHOTO, SAFE_VERDICT, SUBJECTS } from './prompt-fixtures.js';

async function runInspection(descriptions, verdict = SAFE_VERDICT) {
  const subjects = descriptions.map((description) => ({ noun: 'A woman', description }));
  const response = createChatResponse({ ...verdict, subjects });
  const { storyModel, requests } = await startScriptedModelServer([response]);
  const result = await inspectPhoto(storyModel, { photo: PHOTO, subjects: SUBJECTS.slice(0, 2) });
  return { ...result, requests };
}

test('the crops in subject order are followed by the photo', async () => {
  const { requests } = await runInspection(['adult', 'child']);

  expect(getImages(requests[0])).toEqual([SUBJECTS[0].crop, SUBJECTS[1].crop, PHOTO]);
});

test('a long description is truncated at a word boundary', async () => {
  const { subjects } = await runInspection(['green cardigan, '.repeat(20), ' child\n']);

  expect(subjects.map(({ description }) => description)).toEqual([
    `${'green cardigan, '.repeat(8)}green`,
    'child',
  ]);
});

test('fewer descriptions than subjects is a ModelResponseError', async () => {
  await expect(runInspection(['adult'])).rejects.toThrow(ModelResponseError);
});

test('a lone surrogate, which jsonb rejects, is replaced in a description', async () => {
  const { subjects } = await runInspection(['adult \ud83d', 'child']);

  expect(subjects[0].description).toBe('adult \ufffd');
});

test('a blank description is a ModelResponseError', async () => {
  await expect(runInspection(['adult', ' '])).rejects.toThrow(ModelResponseError);
});

test('an unsafe photo needs no descriptions', async () => {
  const result = await runInspection([], { category: 'violence', verdict: 'unsafe' });

  expect(result).toMatchObject({ isSafe: false, subjects: [] });
});

test('the article is removed from a noun', async () => {
  const { subjects } = await runInspection(['adult', 'child']);

  expect(subjects[0].noun).toBe('woman');
});
