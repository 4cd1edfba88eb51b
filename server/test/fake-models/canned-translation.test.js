import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CANNED_LANGUAGES } from '../../dev/fake-models/stories/story-data.js';
import {
  BEN,
  BIRTHDAY,
  joinLettering,
  MIA,
  requestTranslation,
  REX,
  STORIES,
  writeComic,
} from '../support/canned-comics.js';

describe('a translation', () => {
  test('into Japanese has only names left in another script', async () => {
    const options = fc.record({
      story: fc.constantFrom(...STORIES),
      captionLang: fc.constantFrom(...CANNED_LANGUAGES.filter((code) => code !== 'ja')),
    });
    const subjects = [MIA, BEN, REX];
    const property = fc.asyncProperty(options, async ({ story, captionLang }) => {
      const source = await writeComic({ ...story, subjects, captionLang, panelCount: 4 });

      const translation = await requestTranslation(source, subjects, 'ja');

      expect(joinLettering(translation).replace(/Mia|Ben|Rex/g, '')).not.toMatch(
        /\p{sc=Latin}{2}|\p{sc=Hangul}|\p{sc=Arabic}/u,
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('equals the comic written in the target language', async () => {
    const options = { template: BIRTHDAY, subjects: [MIA], panelCount: 16 };
    const expected = await writeComic({ ...options, captionLang: 'de' });

    const { title, panels } = await requestTranslation(await writeComic(options), [MIA], 'de');

    expect(title).toBe(expected.title);
    expect(joinLettering({ panels })).toBe(joinLettering(expected));
    expect(panels.map(({ soundEffect }) => soundEffect)).toContain('BUMM!');
  });

  test('keeps text that the user wrote', async () => {
    const balloons = [{ speakerIndex: 0, kind: 'speech', text: 'My own line' }];
    const panel = { captionText: 'My own words', balloons, soundEffect: 'BLORP' };
    const comic = { title: 'Our day', panels: range(4).map(() => panel) };

    expect(await requestTranslation(comic, [MIA], 'de')).toEqual(comic);
  });
});
