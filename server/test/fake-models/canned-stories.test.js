import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  CANNED_LANGUAGES,
  listPanels,
  readStoryData,
  STORY_IDS,
} from '../../dev/fake-models/stories/story-data.js';
import { PAGE_GRIDS } from '../../src/http/api-contract.js';
import { findUnprintableCharacter } from '../../src/lettering/typography/printable-text.js';
import { measureDialogue } from '../../src/models/prompts/text-limits.js';
import {
  BIRTHDAY,
  joinLettering,
  listBalloons,
  listCaptions,
  MIA,
  PANEL_COUNTS,
  STORIES,
  writeComic,
} from '../support/canned-comics.js';

describe.each(CANNED_LANGUAGES)('in %s', (language) => {
  test('every panel has a row with a line for each balloon', () => {
    for (const id of STORY_IDS) {
      const lineCounts = listPanels(id, language).map(({ lines }) => lines.length);
      const { panels } = readStoryData(`storyboards/${id}`);

      expect(lineCounts, id).toEqual(panels.map(({ balloons }) => balloons.length));
    }
  });

  test('every text is printable', () => {
    const texts = STORY_IDS.map((id) => readStoryData(`lettering/${id}`)[language]);

    expect(findUnprintableCharacter(texts.join(' ').replaceAll('\n', ' '))).toBeUndefined();
  });

  test('every story fits the 16-panel page without repeating a caption', async () => {
    for (const story of STORIES) {
      const comic = await writeComic({ ...story, captionLang: language, panelCount: 16 });

      expect(uniq(listCaptions(comic))).toHaveLength(16);
    }
  });
});

describe('any script', () => {
  const name = fc.constantFrom(
    '',
    'Mia',
    '$& Rex',
    'ポチ',
    'ليلى',
    'N'.repeat(20),
    '名'.repeat(20),
  );
  const subject = fc.record({ kind: fc.constantFrom('person', 'pet'), name });
  const options = fc.record({
    story: fc.constantFrom(...STORIES),
    subjects: fc.array(subject, { minLength: 1, maxLength: 6 }),
    panelCount: fc.constantFrom(...PANEL_COUNTS),
    captionLang: fc.constantFrom(...CANNED_LANGUAGES),
  });

  function assertForAnyScript(assertScript) {
    const property = fc.asyncProperty(options, async ({ story, ...rest }) => {
      assertScript(await writeComic({ ...story, ...rest }), rest);
    });
    return fc.assert(property, { seed: 1, numRuns: 100 });
  }

  test('has a caption and dialogue that fits in every panel', async () => {
    await assertForAnyScript(({ panels }, { panelCount }) => {
      for (const { captionText, balloons } of panels) {
        expect(captionText).not.toBe('');
        expect(measureDialogue(balloons)).toBeGreaterThan(0);
        expect(measureDialogue(balloons)).toBeLessThanOrEqual(
          PAGE_GRIDS[panelCount].dialogueLength,
        );
      }
    });
  });

  test('has no pattern syntax left', async () => {
    await assertForAnyScript((comic) => expect(joinLettering(comic)).not.toMatch(/[[\]{}|]/));
  });

  test('shows at most three subjects between the first and the last panel', async () => {
    await assertForAnyScript(({ panels }) => {
      const subjectCounts = panels.slice(1, -1).map(({ subjectIndexes }) => subjectIndexes.length);

      expect(Math.max(...subjectCounts)).toBeLessThanOrEqual(3);
    });
  });
});

test.each(PANEL_COUNTS)(
  'each of six subjects has a line or a scene in %i panels',
  async (panelCount) => {
    const subjects = range(6).map(() => ({ kind: 'person', name: '' }));

    for (const story of STORIES) {
      const comic = await writeComic({ ...story, subjects, panelCount });
      const featuredIndexes = [
        ...comic.panels.slice(1, -1).flatMap(({ subjectIndexes }) => subjectIndexes),
        ...listBalloons(comic).map(({ speakerIndex }) => speakerIndex),
      ];

      expect(featuredIndexes, comic.title).toEqual(expect.arrayContaining(range(6)));
    }
  },
);

test('a lone subject says the line and thinks the reply', async () => {
  const { panels } = await writeComic({ subjects: [MIA] });

  expect(panels[0].balloons.map(({ kind }) => kind)).toEqual(['speech', 'thought']);
});

test('a lone subject hears the guests of a surprise party from outside the panel', async () => {
  const comic = await writeComic({ template: BIRTHDAY, subjects: [MIA] });

  expect(listBalloons(comic)).toContainEqual({
    speakerIndex: null,
    kind: 'shout',
    text: 'Surpriiise!',
  });
});

test('a language without canned lettering gets English', async () => {
  expect(await writeComic({ captionLang: 'fi' })).toEqual(await writeComic({ captionLang: 'en' }));
});
