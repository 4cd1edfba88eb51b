import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseScene } from '../../dev/fake-models/scene-format.js';
import {
  CANNED_LANGUAGES,
  listPanels,
  PLOT_IDS,
  readData,
  STORY_IDS,
} from '../../dev/fake-models/stories/story-data.js';
import { translateCannedComic } from '../../dev/fake-models/stories/translate-canned-comic.js';
import { writeCannedScript } from '../../dev/fake-models/stories/write-canned-script.js';
import { getCatalogText, getTemplateTitle } from '../../src/catalog/catalog-text.js';
import { findTemplate, TEMPLATES } from '../../src/catalog/templates.js';
import { API_SCHEMAS, APP_LANGUAGES, PAGE_GRIDS } from '../../src/http/api-contract.js';
import { findUnprintableCharacter } from '../../src/lettering/typography/printable-text.js';
import { measureDialogue } from '../../src/models/prompts/text-limits.js';
import { translateComic } from '../../src/models/prompts/translate-comic.js';
import { writeScript } from '../../src/models/prompts/write-script.js';

const PANEL_COUNTS = API_SCHEMAS.PanelCount.enum;
const MIA = { kind: 'person', name: 'Mia' };
const BEN = { kind: 'person', name: 'Ben' };
const REX = { kind: 'pet', name: 'Rex' };
const BIRTHDAY = findTemplate('birthday-surprise');
const STORY_IDEAS = listStoryIdeas('en');
const STORIES = [
  ...TEMPLATES.map((template) => ({ template })),
  ...STORY_IDEAS.map((storyText) => ({ storyText })),
];

function listStoryIdeas(language) {
  return Object.values(getCatalogText(language).storyIdeas).map(({ storyText }) => storyText);
}

/** Validates with the product's schemas, and throws if the product asks to shorten a text. */
function createStoryModel(extraInput) {
  const replyBuilders = {
    comic_script: (input) => writeCannedScript({ ...input, ...extraInput }),
    comic_translation: translateCannedComic,
    text_safety: () => ({ category: 'none', verdict: 'safe' }),
  };
  return {
    async requestJson({ name, input, schema }) {
      if (!replyBuilders[name]) throw new Error(`Unexpected ${name}: ${JSON.stringify(input)}`);
      return schema.parse(replyBuilders[name](input));
    },
  };
}

function writeComic({ extraInput, ...options }) {
  const defaults = {
    storyText: 'A day out',
    subjects: [MIA, BEN],
    panelCount: 6,
    captionLang: 'en',
  };
  return writeScript(createStoryModel(extraInput), { ...defaults, ...options });
}

function translate(comic, subjects, captionLang) {
  const subjectNames = subjects.map(({ name }) => name);
  return translateComic(createStoryModel(), { ...comic, subjectNames, captionLang });
}

function listBalloons({ panels }) {
  return panels.flatMap(({ balloons }) => balloons);
}

function listCaptions({ panels }) {
  return panels.map(({ captionText }) => captionText);
}

function joinLettering(comic) {
  return [...listCaptions(comic), ...listBalloons(comic).map(({ text }) => text)].join('\n');
}

describe.each(CANNED_LANGUAGES)('in %s', (language) => {
  test('every panel has a row with a line for each balloon', () => {
    for (const id of STORY_IDS) {
      const lineCounts = listPanels(id, language).map(({ lines }) => lines.length);
      const { panels } = readData(`storyboards/${id}`);

      expect(lineCounts, id).toEqual(panels.map(({ balloons }) => balloons.length));
    }
  });

  test('every text is printable', () => {
    const texts = STORY_IDS.map((id) => readData(`lettering/${id}`)[language]);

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

  function assertForAnyScript(check) {
    const property = fc.asyncProperty(options, async ({ story, ...rest }) => {
      check(await writeComic({ ...story, ...rest }), rest);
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
  const { panels } = await writeComic({ template: BIRTHDAY, subjects: [MIA] });

  expect(panels[0].balloons.map(({ kind }) => kind)).toEqual(['speech', 'thought']);
});

test('a language without canned lettering gets English', async () => {
  expect(await writeComic({ captionLang: 'fi' })).toEqual(await writeComic({ captionLang: 'en' }));
});

describe('a template', () => {
  test.each(PANEL_COUNTS)(
    'starts and ends as its outline does in %i panels',
    async (panelCount) => {
      for (const template of TEMPLATES) {
        const { panels } = await writeComic({ template, panelCount });

        expect(panels[0].summary).toBe(template.beats[0]);
        expect(panels.at(-1).summary).toBe(template.beats.at(-1));
      }
    },
  );

  test('gives its translated title', async () => {
    const { title } = await writeComic({ template: BIRTHDAY, captionLang: 'ja' });

    expect(title).toBe(getTemplateTitle(BIRTHDAY.id, 'ja'));
  });

  test('about pets makes a pet the hero', async () => {
    const comic = await writeComic({ template: findTemplate('pet-stories'), subjects: [MIA, REX] });

    expect(comic.panels[0].captionText).toContain('Rex');
  });

  test('makes the lead the hero', async () => {
    const comic = await writeComic({ template: BIRTHDAY, extraInput: { lead: 'Subject 2' } });

    expect(comic.panels[0].captionText).toContain('Ben’s birthday');
  });

  test('includes the personal line', async () => {
    const detail = 'Mia turns 40 and still fears geese.';

    const comic = await writeComic({ template: BIRTHDAY, extraInput: { detail } });

    expect(listCaptions(comic)).toContain(detail);
  });
});

describe('a typed story', () => {
  test.each([
    ['a short story', 'we bake a cake.', 'We bake a cake'],
    [
      'a long story',
      'we go on and on '.repeat(12),
      'We go on and on we go on and on we go on and on we go on…',
    ],
  ])('gives the title of %s', async (_, storyText, expected) => {
    expect((await writeComic({ storyText })).title).toBe(expected);
  });

  test.each([
    ['We fly to the Moon', 'cockpit'],
    ['Ein Tag am Strand', 'beach'],
    ['学校でかくれんぼ', 'school'],
    ['يوم على الشاطئ', 'beach'],
    ['Monday at the office', 'office'],
    ['Something happens', 'town'],
  ])('"%s" opens before the backdrop %s', async (storyText, expected) => {
    const { panels } = await writeComic({ storyText });

    expect(parseScene(panels[0].scene).backdrop).toBe(expected);
  });

  test('shows a noun that has no theme in the dialogue and as a prop', async () => {
    const comic = await writeComic({ storyText: 'Our llama learns accounting' });

    expect(joinLettering(comic)).toContain('llama');
    expect(comic.panels.map(({ scene }) => scene).join()).toContain('llama');
  });

  test.each(APP_LANGUAGES)(
    'from the ideas in %s has the topic of the English one',
    async (language) => {
      const { themes } = readData('themes');
      const findTopic = async (storyText) => {
        const lettering = joinLettering(await writeComic({ storyText }));
        return themes.find(({ topic }) => lettering.includes(topic.en)).topic.en;
      };

      const topics = await Promise.all(listStoryIdeas(language).map(findTopic));

      expect(topics).toEqual(await Promise.all(STORY_IDEAS.map(findTopic)));
    },
  );

  test('selects among all the plots', async () => {
    const comics = await Promise.all(STORY_IDEAS.map((storyText) => writeComic({ storyText })));

    expect(uniq(comics.map((comic) => listCaptions(comic).at(-1)))).toHaveLength(PLOT_IDS.length);
  });

  test('can have any theme drawn', async () => {
    for (const { topic, prop } of readData('themes').themes) {
      const { panels } = await writeComic({ storyText: topic.en });

      expect(panels.map(({ scene }) => scene).join()).toContain(prop.replaceAll('-', ' '));
    }
  });

  test('has a person speak its quotation in the first panel', async () => {
    const storyText = 'Mia says "Not my circus" again';

    const { panels } = await writeComic({ storyText, subjects: [REX, MIA] });

    expect(panels[0].balloons).toEqual([
      { speakerIndex: 1, kind: 'speech', text: 'Not my circus' },
    ]);
  });
});

describe('a note', () => {
  const extraInput = { note: 'More drama' };

  test('gives a typed story another ending', async () => {
    const [first, second] = [await writeComic({}), await writeComic({ extraInput })];

    expect(listCaptions(second).at(-1)).not.toBe(listCaptions(first).at(-1));
  });

  test('gives a template another hero', async () => {
    const comic = await writeComic({ template: BIRTHDAY, extraInput });

    expect(comic.panels[0].balloons[0].speakerIndex).toBe(1);
  });

  test('appears in a caption', async () => {
    expect(listCaptions(await writeComic({ extraInput }))).toContain('Take two: More drama');
  });
});

describe('a sequel', () => {
  function writeSequel({ title, panels }, episodeNumber, story) {
    const previousEpisode = {
      title,
      summaries: panels.map(({ summary }) => summary),
      episodeNumber,
    };
    return writeComic({ extraInput: { previousEpisode, story } });
  }

  test.each([undefined, 'We go to the moon'])(
    'with the line %s recalls the ending',
    async (story) => {
      const first = await writeComic({});

      const second = await writeSequel(first, 1, story);

      expect(second.panels[0].captionText).toBe(`Previously: ${first.panels.at(-1).summary}`);
    },
  );

  test('has another plot', async () => {
    const first = await writeComic({});

    const second = await writeSequel(first, 1);

    expect(listCaptions(second).at(-1)).not.toBe(listCaptions(first).at(-1));
  });

  test('has the series title with its episode number', async () => {
    const second = await writeSequel(await writeComic({}), 1);

    expect((await writeSequel(second, 2)).title).toBe('A day out 3');
  });
});

describe('a translation', () => {
  test('into Japanese has only names left in another script', async () => {
    const options = fc.record({
      story: fc.constantFrom(...STORIES),
      captionLang: fc.constantFrom(...CANNED_LANGUAGES.filter((code) => code !== 'ja')),
    });
    const subjects = [MIA, BEN, REX];
    const property = fc.asyncProperty(options, async ({ story, captionLang }) => {
      const source = await writeComic({ ...story, subjects, captionLang, panelCount: 4 });

      const translation = await translate(source, subjects, 'ja');

      expect(joinLettering(translation).replace(/Mia|Ben|Rex/g, '')).not.toMatch(
        /\p{sc=Latin}{2}|\p{sc=Hangul}|\p{sc=Arabic}/u,
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('equals the comic written in the target language', async () => {
    const options = { template: BIRTHDAY, subjects: [MIA], panelCount: 16 };
    const expected = await writeComic({ ...options, captionLang: 'de' });

    const { title, panels } = await translate(await writeComic(options), [MIA], 'de');

    expect(title).toBe(expected.title);
    expect(joinLettering({ panels })).toBe(joinLettering(expected));
    expect(panels.map(({ soundEffect }) => soundEffect)).toContain('BUMM!');
  });

  test('keeps text that the user wrote', async () => {
    const balloons = [{ speakerIndex: 0, kind: 'speech', text: 'My own line' }];
    const panel = { captionText: 'My own words', balloons, soundEffect: 'BLORP' };
    const comic = { title: 'Our day', panels: range(4).map(() => panel) };

    expect(await translate(comic, [MIA], 'de')).toEqual(comic);
  });
});
