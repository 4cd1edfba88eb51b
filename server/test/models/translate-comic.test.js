import { expect, test } from 'vitest';
import { ModelRefusalError, ModelResponseError } from '../../src/models/clients/model-errors.js';
import { translateComic } from '../../src/models/prompts/translate-comic.js';
import { createChatResponse, startScriptedModelServer } from '../support/scripted-model-server.js';
import { getInput, SAFE_VERDICT } from './prompt-fixtures.js';

const SILENT_PANEL = { captionText: '', balloons: [], soundEffect: null };
const COMIC = {
  title: 'The Picnic',
  panels: [
    {
      captionText: 'Rex eats.',
      balloons: [{ speakerIndex: 0, kind: 'shout', text: 'My cake!' }],
      soundEffect: 'CHOMP',
    },
    ...Array(3).fill(SILENT_PANEL),
  ],
};

function createReply(firstPanel) {
  return {
    title: 'Das Picknick',
    panels: [
      { caption: 'Rex frisst.', balloons: ['Mein Kuchen!'], soundEffect: 'MAMPF', ...firstPanel },
      ...Array(3).fill({ caption: 'Erfunden.', balloons: ['Erfunden.'], soundEffect: 'PENG' }),
    ],
  };
}

async function runTranslation(replies, verdict = SAFE_VERDICT) {
  const { storyModel, requests } = await startScriptedModelServer(
    [...replies, verdict].map((reply) => createChatResponse(reply)),
  );
  const options = { ...COMIC, subjectNames: ['', 'Rex'], captionLang: 'de' };
  return { translation: await translateComic(storyModel, options), requests };
}

test('the request has the text, the language and the names to keep', async () => {
  const { requests } = await runTranslation([createReply()]);

  const { panels, ...input } = getInput(requests[0]);
  expect(input).toMatchObject({ language: { name: 'German' }, subjectNames: ['Rex'] });
  expect(panels[0]).toEqual({ caption: 'Rex eats.', balloons: ['My cake!'], soundEffect: 'CHOMP' });
});

test('captions, balloons and sound effects are translated, and nothing is added', async () => {
  const { translation } = await runTranslation([createReply()]);

  expect(translation).toEqual({
    title: 'Das Picknick',
    panels: [
      {
        captionText: 'Rex frisst.',
        balloons: [{ speakerIndex: 0, kind: 'shout', text: 'Mein Kuchen!' }],
        soundEffect: 'MAMPF',
      },
      ...Array(3).fill(SILENT_PANEL),
    ],
  });
});

test.each([
  ['a missing panel', { ...createReply(), panels: createReply().panels.slice(1) }],
  ['a missing balloon', createReply({ balloons: [] })],
  ['an empty caption', createReply({ caption: '' })],
])('a reply with %s is retried', async (_, invalidReply) => {
  const { translation } = await runTranslation([invalidReply, createReply()]);

  expect(translation.panels[0].captionText).toBe('Rex frisst.');
});

test('a caption that is too long is rewritten', async () => {
  const replies = [createReply({ caption: 'Rex '.repeat(30) }), { texts: ['Rex schmaust.'] }];

  const { translation } = await runTranslation(replies);

  expect(translation.panels[0].captionText).toBe('Rex schmaust.');
});

test.each(['レックス', 'King'])(
  'a name that became %s is restored through a placeholder',
  async (name) => {
    const replies = [name, '{1}'].map((subject) => createReply({ caption: `${subject} frisst.` }));

    const { translation, requests } = await runTranslation(replies);

    expect(JSON.stringify(getInput(requests[1]))).not.toContain('Rex');
    expect(translation.panels[0].captionText).toBe('Rex frisst.');
  },
);

test('a translation that drops the placeholder too is a ModelResponseError', async () => {
  const replies = Array(2).fill(createReply({ caption: 'King frisst.' }));

  await expect(runTranslation(replies)).rejects.toThrow(ModelResponseError);
});

test('an unsafe translation is a ModelRefusalError', async () => {
  const verdict = { category: 'hate', verdict: 'unsafe' };

  await expect(runTranslation([createReply()], verdict)).rejects.toThrow(ModelRefusalError);
});
