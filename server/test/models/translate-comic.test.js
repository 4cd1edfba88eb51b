import { expect, test } from 'vitest';
import { translateComic } from '../../src/models/prompts/translate-comic.js';
import { createChatResponse, startScriptedModelServer } from '../support/scripted-model-server.js';
import { getInput } from './prompt-fixtures.js';

const COMIC = { title: 'The Picnic', captions: ['Mia eats.', 'The end.'] };
const TRANSLATION = { title: 'Das Picknick', captions: ['Mia isst.', 'Ende.'] };

async function runTranslation(replies) {
  const { storyModel, requests } = await startScriptedModelServer(
    replies.map((reply) => createChatResponse(reply)),
  );
  const options = { ...COMIC, subjectNames: ['', 'Mia'], captionLang: 'de' };
  return { translation: await translateComic(storyModel, options), requests };
}

test('the request has the text, the language and the names to keep', async () => {
  const { requests } = await runTranslation([TRANSLATION]);

  const expected = { ...COMIC, language: { name: 'German' }, subjectNames: ['Mia'] };
  expect(getInput(requests[0])).toMatchObject(expected);
});

test.each([
  ['a missing caption', ['Ende.']],
  ['a caption of 91 characters', ['a'.repeat(91), 'Ende.']],
])('a reply with %s is retried', async (_, captions) => {
  const { translation } = await runTranslation([{ ...TRANSLATION, captions }, TRANSLATION]);

  expect(translation).toEqual(TRANSLATION);
});
