import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sanitizeScene } from '../../src/models/prompts/scene-text.js';

function sanitizeSceneWithNames(scene, names) {
  const subjects = names.map((name) => ({ name }));
  return sanitizeScene(scene, { subjects, letteredTexts: ['猫が逃げた！', 'Rain', ''] });
}

test.each([
  [['Mia'], "Mia's hat flies to Miami.", "Subject 1's hat flies to Miami."],
  [['mia'], 'MIA and Mia and mia', 'Subject 1 and Subject 1 and Subject 1'],
  [['Sun'], 'Sun naps under the Sun in warm sun.', 'Subject 1 naps under the Sun in warm sun.'],
  [['Rose', 'Will'], 'Will holds a rose for Rose.', 'Subject 2 holds a rose for Subject 1.'],
  [['Ann', 'Ann Lee'], 'Ann Lee greets Ann.', 'Subject 2 greets Subject 1.'],
  [['<3 Mia'], '<3 Mia waves.', 'Subject 1 waves.'],
  [['Zoë'], 'Zoe\u0308 waves.', 'Subject 1 waves.'],
  [['ポチ'], 'ポチ digs.', 'Subject 1 digs.'],
  [[undefined, '', 'Ben'], 'Ben waves.', 'Subject 3 waves.'],
  [['A', '1', 'Subject'], 'A kite lifts Subject 1.', 'A kite lifts Subject 1.'],
])('with names %j, "%s" becomes "%s"', (names, scene, expected) => {
  expect(sanitizeSceneWithNames(scene, names)).toBe(expected);
});

test('the caption is removed from the scene', () => {
  expect(sanitizeSceneWithNames('Subject 1 shouts 猫が逃げた！ loudly', [])).toBe(
    'Subject 1 shouts loudly',
  );
});

test('a quotation is removed from the scene', () => {
  expect(sanitizeSceneWithNames('A banner "Hooray" and a “Welcome” mat', [])).toBe(
    'A banner and a mat',
  );
});

test('any name that starts a scene is replaced', () => {
  const name = fc.stringMatching(/^[A-ZÄЖ猫(*+?[\\$][a-zéя.^|){ ]{0,18}[a-z.]$/);

  fc.assert(
    fc.property(name, (value) => {
      expect(sanitizeSceneWithNames(`${value} waves.`, [value])).toBe('Subject 1 waves.');
    }),
    { seed: 1 },
  );
});

test('a caption of one word stays in the scene', () => {
  expect(sanitizeSceneWithNames('Rain soaks the dogs’ bowl.', [])).toBe(
    'Rain soaks the dogs’ bowl.',
  );
});
