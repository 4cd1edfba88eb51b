import { expect, test } from 'vitest';
import { createScriptReply, getInput, runScript } from './prompt-fixtures.js';

const LONG_CAPTION = `${'word '.repeat(18)}a`;

function createReply(firstPanel, panelCount = 4) {
  const reply = createScriptReply(panelCount);
  return { ...reply, panels: reply.panels.with(0, { ...reply.panels[0], ...firstPanel }) };
}

function createDialogue(...texts) {
  return { balloons: texts.map((text) => ({ speaker: 'Subject 1', kind: 'speech', text })) };
}

test('a script within its limits takes one request', async () => {
  const { requests } = await runScript([
    createReply(createDialogue('a'.repeat(35), 'b'.repeat(35))),
  ]);

  expect(requests).toHaveLength(1);
});

test('only the caption of 91 characters and the title of 61 are rewritten', async () => {
  const reply = { ...createReply({ caption: LONG_CAPTION }), title: 't'.repeat(61) };

  const { script } = await runScript([reply, { texts: ['Short title', 'Short caption'] }]);

  expect([script.title, ...script.panels.map(({ captionText }) => captionText)]).toEqual([
    'Short title',
    'Short caption',
    'Caption 2',
    'Caption 3',
    'Caption 4',
  ]);
});

test.each([
  ['is still too long', { texts: [LONG_CAPTION] }],
  ['is empty', { texts: [''] }],
  ['is not JSON', 'Sorry.'],
])('when the rewrite %s, the caption is truncated at a word boundary', async (_, rewrite) => {
  const { script } = await runScript([createReply({ caption: LONG_CAPTION }), rewrite]);

  expect(script.panels[0].captionText).toBe(`${'word '.repeat(17).trim()}…`);
});

test.each([
  ['Latin', ['a'.repeat(80), 'b'.repeat(60)], [40, 30]],
  ['full-width', ['あ'.repeat(40), 'い'.repeat(30)], [20, 15]],
])("%s balloons share the panel's capacity", async (_, texts, expectedLengths) => {
  const replies = [createReply(createDialogue(...texts)), { texts: ['One', 'Two'] }];

  const { requests } = await runScript(replies);

  expect(getInput(requests[1]).texts.map(({ maxLength }) => maxLength)).toEqual(expectedLengths);
});

test('a balloon slightly above the capacity is not truncated when the rewrite fails', async () => {
  const text = 'This line has just a few words too many.';

  const { script } = await runScript([createReply(createDialogue(text), 16)], { panelCount: 16 });

  expect(script.panels[0].balloons[0].text).toBe(text);
});

test('the id of a subject without a name is rewritten', async () => {
  const replies = [createReply({ caption: 'Subject 1 waits.' }), { texts: ['She waits.'] }];

  expect((await runScript(replies)).script.panels[0].captionText).toBe('She waits.');
});
