import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  findUnprintableCharacter,
  listPrintableRanges,
} from '../../src/lettering/typography/printable-text.js';

test.each([
  'Ça va, João?\n',
  'கவின் ਹਰਪ੍ਰੀਤ Արամ សុខា',
  '𝓜𝓲𝓪 ℬℯ𝓃',
  '貓が고양이',
  '♥★♪',
  '👩🏽‍🚀❤️🏴󠁧󠁢󠁳󠁣󠁴󠁿',
  'می\u200cروم',
])('%j is printable', (text) => {
  expect(findUnprintableCharacter(text)).toBeUndefined();
});

test.each(['𓀀', 'Ꮳ', '\uf8ff', '\uffff'])('%j is named as unprintable', (character) => {
  expect(findUnprintableCharacter(`Mia ${character}!`)).toBe(character);
});

test('the ranges hold exactly the printable characters', () => {
  const ranges = listPrintableRanges();
  const anyCodePoint = fc.oneof(
    fc.nat(0xffff),
    fc.integer({ min: 0x1d000, max: 0x1fbff }),
    fc.integer({ min: 0xe0000, max: 0xe1100 }),
  );
  const property = fc.property(anyCodePoint, (codePoint) => {
    const character = String.fromCodePoint(codePoint);
    fc.pre(character === character.normalize('NFC'));

    const isListed = ranges.some(([first, last]) => first <= codePoint && codePoint <= last);

    expect(isListed).toBe(findUnprintableCharacter(character) === undefined);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
