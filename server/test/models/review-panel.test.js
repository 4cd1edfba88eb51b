import { expect, test } from 'vitest';
import { reviewPanel } from '../../src/models/prompts/review-panel.js';
import { createChatResponse, startScriptedModelServer } from '../support/scripted-model-server.js';
import { getImages, PHOTO, SAFE_VERDICT, SUBJECTS } from './prompt-fixtures.js';

async function runReview(likeness, defects = []) {
  const response = createChatResponse({ ...SAFE_VERDICT, defects, likeness });
  const { storyModel, requests } = await startScriptedModelServer([response]);
  const panel = { subjectIndexes: [1, 4] };
  const review = await reviewPanel(storyModel, { image: PHOTO, panel, subjects: SUBJECTS });
  return { ...review, requests };
}

test('the panel is followed by the crops of its own subjects', async () => {
  const { requests } = await runReview(['strong', 'strong']);

  expect(getImages(requests[0])).toEqual([PHOTO, SUBJECTS[1].crop, SUBJECTS[4].crop]);
});

test.each([
  [['strong', 'fair'], [], true],
  [['strong', 'weak'], [], false],
  [['missing', 'strong'], [], false],
  [['strong', 'strong'], ['lettering'], false],
])('likeness %j with defects %j is safe, and acceptable: %s', async (...row) => {
  const [likeness, defects, isAcceptable] = row;

  expect(await runReview(likeness, defects)).toMatchObject({ isSafe: true, isAcceptable });
});

test('a weak likeness scores lower than stray lettering', async () => {
  const weakReview = await runReview(['strong', 'weak']);
  const letteredReview = await runReview(['strong', 'strong'], ['lettering']);

  expect(weakReview.score).toBeLessThan(letteredReview.score);
});

test('an acceptable panel scores higher than any unacceptable one', async () => {
  const fairReview = await runReview(['fair', 'fair']);
  const letteredReview = await runReview(['strong', 'strong'], ['lettering']);

  expect(fairReview.score).toBeGreaterThan(letteredReview.score);
});
