import limits from '@/services/api/limits.json';

import { getLengthError } from './validation';

test.each(['\u200b'.repeat(5), `a${'\u200d'.repeat(4)}`, '\u3164'.repeat(5)])(
  'invisible characters do not count towards the minimum: %j',
  (text) => {
    expect(getLengthError(text, limits.storyText)).toBe('Use at least 5 characters');
  },
);

test('an invisible title is empty', () => {
  expect(getLengthError('\u2060 \ufeff', limits.title)).toBe("This can't be empty");
});

test("an emoji's joiners count towards the maximum, as on the server", () => {
  expect(getLengthError('👩‍👩‍👧', { minLength: 1, maxLength: 4 })).toBe('Use up to 4 characters');
});
