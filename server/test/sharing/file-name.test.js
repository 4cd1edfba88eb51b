import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFileName } from '../../src/sharing/file-name.js';

test.each([
  ['Mr. & Mrs. Lost', 'Mr. & Mrs. Lost.pdf'],
  ['Кто здесь? 🐶', 'Кто здесь 🐶.pdf'],
  ['...', 'Panelkin.pdf'],
  ['Con', 'Con_.pdf'],
  ['comic\u202eexe', 'comic exe.pdf'],
])('the title %j gives the file name %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('truncating the longest title keeps the label', () => {
  const fileName = createFileName('🐶'.repeat(60), 'pdf', 'หนังสือ');

  expect(fileName).toBe(`${'🐶'.repeat(56)} (หนังสือ).pdf`);
});

test('any title gives a visible file name of at most 255 bytes without reserved characters', () => {
  const title = fc.string({ unit: 'binary', maxLength: 60, size: 'max' });
  const property = fc.property(fc.oneof(title, fc.string()), (text) => {
    const fileName = createFileName(text, 'pdf');

    expect(fileName).toMatch(/^(?![. ])[^\\/:*?"<>|\p{Control}]+\.pdf$/u);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 1 });
});
