import { maxBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { STYLES } from '../../src/catalog/styles.js';
import { TEMPLATES } from '../../src/catalog/templates.js';
import { checkTextSafety } from '../../src/models/prompts/check-text-safety.js';
import { drawPanel } from '../../src/models/draw-panel.js';
import { inspectPhoto } from '../../src/models/prompts/inspect-photo.js';
import { reviewPanel } from '../../src/models/prompts/review-panel.js';
import { translateComic } from '../../src/models/prompts/translate-comic.js';
import { writeScript } from '../../src/models/prompts/write-script.js';
import { createModelClients } from '../support/model-clients.js';
import { PHOTO as photo, SUBJECTS } from './prompt-fixtures.js';

const fake = await startFakeModelServer();
const { storyModel, imageModel } = createModelClients(fake.url);
afterAll(fake.close);

const subjectNames = SUBJECTS.map(() => 'N'.repeat(20));
const subjects = SUBJECTS.map((subject, index) => ({
  ...subject,
  name: subjectNames[index],
  description: 'd'.repeat(140),
}));
const storyText = 's'.repeat(200);
const template = maxBy(TEMPLATES, (entry) => JSON.stringify(entry).length);
const style = maxBy(STYLES, ({ artDirection }) => artDirection.length);
const panel = {
  scene: 'Subject 5 runs. '.repeat(500),
  shotType: 'wide',
  subjectIndexes: [0, 1, 2, 3, 4, 5],
};
const comic = { title: 't'.repeat(60), captions: Array(16).fill('c'.repeat(90)), subjectNames };
const script = { subjects, panelCount: 16, captionLang: 'de' };

// docs/models.md states these limits.
test.each([
  ['photo', 2500, () => inspectPhoto(storyModel, { photo, subjects })],
  ['safety', 2000, () => checkTextSafety(storyModel, { texts: [storyText, ...subjectNames] })],
  ['story script', 6000, () => writeScript(storyModel, { ...script, storyText })],
  ['template script', 6000, () => writeScript(storyModel, { ...script, template })],
  ['image', 2800, () => drawPanel(imageModel, { panel, style, photo, subjects, aspectRatio: 1 })],
  ['review', 3500, () => reviewPanel(storyModel, { image: photo, panel, subjects })],
  ['translation', 3000, () => translateComic(storyModel, { ...comic, captionLang: 'de' })],
])('the largest %s prompt is under %i characters', async (_, limit, sendPrompt) => {
  await sendPrompt();

  expect(fake.requests.at(-1).prompt.length).toBeLessThan(limit);
});
