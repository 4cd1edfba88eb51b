import { uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { parseScene } from '../../dev/fake-models/scene-format.js';
import { PLOT_IDS, readStoryData } from '../../dev/fake-models/stories/story-data.js';
import { getTemplateTitle } from '../../src/catalog/catalog-text.js';
import { findTemplate, TEMPLATES } from '../../src/catalog/templates.js';
import { APP_LANGUAGES } from '../../src/http/api-contract.js';
import {
  BIRTHDAY,
  joinLettering,
  listCaptions,
  listStoryIdeas,
  MIA,
  PANEL_COUNTS,
  REX,
  STORY_IDEAS,
  writeComic,
} from '../support/canned-comics.js';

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
    [
      'a long story with a quotation',
      'Mia takes Rex to the beach at dawn and shouts "Not the sandcastle!"',
      'Mia takes Rex to the beach at dawn and shouts…',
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
      const { themes } = readStoryData('themes');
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
    for (const { topic, prop } of readStoryData('themes').themes) {
      const { panels } = await writeComic({ storyText: topic.en });

      expect(panels.map(({ scene }) => scene).join()).toContain(prop.replaceAll('-', ' '));
    }
  });

  test('has a person speak its quotation in the first panel', async () => {
    const storyText = 'Mia says "Not my circus" again';

    const { panels } = await writeComic({ storyText, subjects: [REX, MIA] });

    expect(panels[0].balloons[0]).toEqual({
      speakerIndex: 1,
      kind: 'speech',
      text: 'Not my circus',
    });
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

  test('opens where the first episode ended, with its prop', async () => {
    const first = await writeComic({ template: findTemplate('best-friends') });

    const second = await writeSequel(first, 1);

    expect(parseScene(second.panels[0].scene)).toMatchObject({
      backdrop: parseScene(first.panels.at(-1).scene).backdrop,
      groundProp: 'goose',
    });
  });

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
