import { expect, test } from 'vitest';
import { STYLES } from '../../src/catalog/styles.js';
import { reviewPanel } from '../../src/models/prompts/review-panel.js';
import { createChatResponse, startScriptedModelServer } from '../support/scripted-model-server.js';
import { getImages, getInput, PHOTO, SAFE_VERDICT, SUBJECTS } from './prompt-fixtures.js';

const HEAD_BOX = { left: 100, top: 200, right: 400, bottom: 600 };

async function runReview(likeness, defects = [], headBoxes = [HEAD_BOX, HEAD_BOX]) {
  const response = createChatResponse({ ...SAFE_VERDICT, defects, headBoxes, likeness });
  const { storyModel, requests } = await startScriptedModelServer([response]);
  const panel = { scene: 'Subject 5 lifts Subject 2.', subjectIndexes: [4, 1] };
  const review = await reviewPanel(storyModel, {
    image: PHOTO,
    panel,
    style: STYLES[0],
    subjects: SUBJECTS,
  });
  return { ...review, requests };
}

test('the crops of its own subjects are followed by the panel', async () => {
  const { requests } = await runReview(['strong', 'strong']);

  expect(getImages(requests[0])).toEqual([SUBJECTS[4].crop, SUBJECTS[1].crop, PHOTO]);
});

test.each([
  [['strong', 'fair'], [], true],
  [['strong', 'weak'], [], false],
  [['missing', 'strong'], [], false],
  [['strong', 'strong'], ['lettering'], false],
  [['strong', 'strong'], ['style'], false],
])('likeness %j with defects %j is acceptable: %s', async (likeness, defects, isAcceptable) => {
  expect(await runReview(likeness, defects)).toMatchObject({ isSafe: true, isAcceptable });
});

test('a weak likeness scores lower than a lettering defect', async () => {
  const weakReview = await runReview(['strong', 'weak']);
  const letteredReview = await runReview(['strong', 'strong'], ['lettering']);

  expect(weakReview.score).toBeLessThan(letteredReview.score);
});

test('an acceptable panel scores higher than any unacceptable one', async () => {
  const fairReview = await runReview(['fair', 'fair']);
  const letteredReview = await runReview(['strong', 'strong'], ['lettering']);

  expect(fairReview.score).toBeGreaterThan(letteredReview.score);
});

test('the request has the style, the scene and the ids that the scene uses', async () => {
  const { requests } = await runReview(['strong', 'strong']);

  expect(getInput(requests[0])).toMatchObject({
    style: STYLES[0].artDirection,
    scene: 'Subject 5 lifts Subject 2.',
    subjects: [{ id: 'Subject 5' }, { id: 'Subject 2' }],
  });
});

test.each([
  [['missing', 'missing'], false],
  [['missing', 'weak'], true],
])('likeness %j is usable: %s', async (likeness, isUsable) => {
  expect(await runReview(likeness)).toMatchObject({ isUsable });
});

test('a head box is converted to fractions of the panel', async () => {
  const { subjectBoxes } = await runReview(['strong', 'strong']);

  expect(subjectBoxes[0].box).toEqual({ x: 0.1, y: 0.2, width: 0.3, height: 0.4 });
});

test('a missing subject has no box', async () => {
  const { subjectBoxes } = await runReview(['missing', 'strong']);

  expect(subjectBoxes).toMatchObject([{ subjectIndex: 1 }]);
});

test('an inverted box is dropped', async () => {
  const headBoxes = [{ ...HEAD_BOX, right: 50 }, HEAD_BOX];

  const { subjectBoxes } = await runReview(['strong', 'strong'], [], headBoxes);

  expect(subjectBoxes).toMatchObject([{ subjectIndex: 1 }]);
});

test('an oversized box is clamped', async () => {
  const headBoxes = [{ ...HEAD_BOX, left: -5, right: 1200 }, HEAD_BOX];

  const { subjectBoxes } = await runReview(['strong', 'strong'], [], headBoxes);

  expect(subjectBoxes[0].box).toEqual({ x: 0, y: 0.2, width: 1, height: 0.4 });
});
