import fc from 'fast-check';
import { createFileName } from './file-name';

test.each([
  ['猫が逃げた！', '猫が逃げた！.pdf'],
  ['Mr. & Mrs. Lost', 'Mr. & Mrs. Lost.pdf'],
  ['Ça va, João?', 'Ça va, João.pdf'],
  ['../../secret', 'secret.pdf'],
  ['Day 1/2:\n"Go"', 'Day 1 2 Go.pdf'],
  ['???', 'Panelkin.pdf'],
])('the title %j gives the file name %j', (title, expectedFileName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedFileName);
});

test('a title of 60 characters keeps its qualifier', () => {
  expect(createFileName('a'.repeat(60), 'pdf', 'book')).toBe(`${'a'.repeat(53)} (book).pdf`);
});

test('any title gives one visible path segment of at most 255 bytes', () => {
  const titles = fc.string({ unit: fc.oneof(fc.string({ unit: 'binary' }), fc.string()) });
  const property = fc.property(titles, (title) => {
    const fileName = createFileName(title, 'pdf');
    expect(fileName).toMatch(/^[^./\\][^/\\]*\.pdf$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 1 });
});
