import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMissingQuotations, findQuotations } from '../../src/models/prompts/quotations.js';
import { createScriptReply, getInput, runScript } from './prompt-fixtures.js';

test.each([
  ['Dad says "I know a shortcut" and then "Oops"', ['I know a shortcut', 'Oops']],
  ['Mia says “It’s fine!”', ['It’s fine!']],
  ['Opa ruft „Nie wieder!“ und »Doch«', ['Nie wieder!', 'Doch']],
  ['Il dit « Ça va ? » puis « Non »', ['Ça va ?', 'Non']],
  ['Hon säger ”Hej då”', ['Hej då']],
  ['ポチが「待って！」と言う', ['待って！']],
  ['他说“你好”', ['你好']],
  ['אבא אומר ״שלום״', ['שלום']],
  ["Mum's motto is 'I can't even' today", ["I can't even"]],
  ['She says ‘don’t panic’', ['don’t panic']],
  ["The dogs' ball isn't in the '90s kids' box", []],
  ['A 6" sub and a 12" pizza', []],
  ['An "unclosed phrase', []],
  ['Empty " " marks', []],
])('%s has the quotations %j', (text, expected) => {
  expect(findQuotations(text)).toEqual(expected);
});

test('a quotation longer than a balloon is split at a word boundary', () => {
  const phrase = Array.from({ length: 25 }, (_, index) => `word${index}`).join(' ');

  const parts = findQuotations(`"${phrase}"`);

  expect(parts.join(' ')).toBe(phrase);
  expect(parts.map((part) => part.length <= 90)).toEqual([true, true]);
});

async function runScriptWithDialogue(text, options) {
  const balloons = [{ speaker: 'Subject 1', kind: 'speech', text }];
  const reply = createScriptReply(options?.panelCount ?? 4);
  reply.panels[1].balloons = balloons;
  const { script, requests } = await runScript([reply], {
    storyText: 'Dad says "Trust me, I know a shortcut through the lake"',
    ...options,
  });
  return { requests, lines: script.panels.map((panel) => panel.balloons[0]?.text) };
}

const QUOTATION = 'Trust me, I know a shortcut through the lake';

test('the request lists the quotations', async () => {
  const { requests } = await runScriptWithDialogue(QUOTATION);

  expect(getInput(requests[0]).quotations).toEqual([QUOTATION]);
});

test('a line that differs in case or punctuation gets the exact wording', async () => {
  const { lines } = await runScriptWithDialogue('Trust me. I know a shortcut through the LAKE!');

  expect(lines).toEqual([undefined, QUOTATION, undefined, undefined]);
});

test('a quotation that the model paraphrased is added to the last panel without balloons', async () => {
  const { lines } = await runScriptWithDialogue('I know a better way.');

  expect(lines).toEqual([undefined, 'I know a better way.', undefined, QUOTATION]);
});

test("a quotation may exceed the panel's capacity", async () => {
  const { lines, requests } = await runScriptWithDialogue(QUOTATION, { panelCount: 16 });

  expect([lines[1], requests.length]).toEqual([QUOTATION, 1]);
});

test('every quotation is in a balloon, for any script', () => {
  const line = fc.constantFrom('A', 'B', 'C', 'D', 'A B', 'other');
  const panel = fc
    .array(line, { maxLength: 2 })
    .map((texts) => ({ balloons: texts.map((text) => ({ text })) }));
  const panels = fc.array(panel, { minLength: 4, maxLength: 6 });

  fc.assert(
    fc.property(panels, fc.subarray(['A', 'B', 'C', 'D']), (script, quotations) => {
      const result = addMissingQuotations(script, quotations, (_, text) => ({ text }));

      const dialogue = result.flatMap(({ balloons }) => balloons.map(({ text }) => text)).join();
      expect(quotations.filter((quotation) => !dialogue.includes(quotation))).toEqual([]);
    }),
    { seed: 1 },
  );
});
