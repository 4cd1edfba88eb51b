import { maxBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';
import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { STYLES } from '../../src/catalog/styles.js';
import { TEMPLATES } from '../../src/catalog/templates.js';
import { checkComicText } from '../../src/models/prompts/check-text-safety.js';
import { drawPanel } from '../../src/models/draw-panel.js';
import { inspectPhoto } from '../../src/models/prompts/inspect-photo.js';
import { reviewPanel } from '../../src/models/prompts/review-panel.js';
import { rewriteScene } from '../../src/models/prompts/rewrite-scene.js';
import { translateComic } from '../../src/models/prompts/translate-comic.js';
import { writeScript } from '../../src/models/prompts/write-script.js';
import { createModelClients } from '../support/model-clients.js';
import { PHOTO as photo, SUBJECTS } from './prompt-fixtures.js';

const fake = await startFakeModelServer();
const { storyModel, imageModel } = createModelClients(fake.url);
afterAll(fake.closeServer);

const subjectNames = SUBJECTS.map(() => 'N'.repeat(20));
const subjects = SUBJECTS.map((subject, index) => ({
  ...subject,
  name: subjectNames[index],
  noun: 'n'.repeat(24),
  description: 'd'.repeat(140),
  outfit: 'o'.repeat(140),
}));
const storyText = `"${'s'.repeat(198)}"`;
const template = maxBy(TEMPLATES, (entry) => JSON.stringify(entry).length);
const style = maxBy(STYLES, ({ artDirection }) => artDirection.length);
const panel = {
  scene: 'Subject 5 runs. '.repeat(500),
  shotType: 'wide',
  subjectIndexes: [0, 1, 2, 3, 4, 5],
};
const line = 'c'.repeat(90);
const letteredPanel = {
  summary: 's'.repeat(160),
  captionText: line,
  balloons: [{ text: line }],
  soundEffect: 'e'.repeat(12),
};
const comic = { title: 't'.repeat(60), panels: Array(16).fill(letteredPanel), subjectNames };
const script = { subjects, panelCount: 16, captionLang: 'de' };
const note = 'n'.repeat(200);
const revisedSequel = {
  ...script,
  template,
  note,
  leadIndex: 0,
  detailText: line,
  previousEpisode: {
    title: comic.title,
    summaries: Array(16).fill(letteredPanel.summary),
    episodeNumber: 1,
  },
  previousVersion: comic,
};
const redraw = {
  panel: { ...panel, scene: panel.scene.slice(0, 1600) },
  letteredTexts: Array(5).fill(line),
  note,
  subjects,
};

// docs/models.md states these limits.
test.each(
  [
    ['photo', 'photo', 3000, () => inspectPhoto(storyModel, { photo, subjects })],
    ['safety', 'safety', 7500, () => checkComicText(storyModel, comic)],
    ['story script', 'script', 8500, () => writeScript(storyModel, { ...script, storyText })],
    ['template script', 'script', 8500, () => writeScript(storyModel, { ...script, template })],
    ['revised sequel', 'script', 19_000, () => writeScript(storyModel, revisedSequel)],
    ['scene', 'scene', 6000, () => rewriteScene(storyModel, redraw)],
    [
      'image',
      'image',
      5500,
      () => drawPanel(imageModel, { panel, style, subjects, aspectRatio: 1 }),
    ],
    [
      'review',
      'review',
      5500,
      () => reviewPanel(storyModel, { image: photo, panel, style, subjects }),
    ],
    [
      'translation',
      'translation',
      6000,
      () => translateComic(storyModel, { ...comic, captionLang: 'de' }),
    ],
  ].map(([name, task, limit, sendPrompt]) => ({ name, task, limit, sendPrompt })),
)('the largest $name prompt is under $limit characters', async ({ task, limit, sendPrompt }) => {
  await sendPrompt();

  expect(fake.requests.findLast((request) => request.task === task).prompt.length).toBeLessThan(
    limit,
  );
});
