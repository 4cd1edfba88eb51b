import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startFakeModelServer } from '../../dev/fake-models/fake-model-server.js';
import { parseScene } from '../../dev/fake-models/stories/scene-format.js';
import { PAGE_STRUCTURE, STORYBOARDS, THEMES } from '../../dev/fake-models/stories/story-data.js';
import { SETTINGS } from '../../dev/illustration/backdrops/index.js';
import { createPropDefinitions, drawProp } from '../../dev/illustration/svg/props.js';
import { getTemplateTitle } from '../../src/catalog/catalog-text.js';
import { findTemplate, TEMPLATES } from '../../src/catalog/templates.js';
import { APP_LANGUAGES } from '../../src/http/api-contract.js';
import { translateComic } from '../../src/models/prompts/translate-comic.js';
import { writeScript } from '../../src/models/prompts/write-script.js';
import { createModelClients } from '../support/model-clients.js';

const fake = await startFakeModelServer();
const { storyModel } = createModelClients(fake.url);
afterAll(fake.close);

// The length of an own story selects its arc, so these two cover both.
const STORIES = [
  { storyText: 'A day out' },
  { storyText: 'A day away' },
  ...TEMPLATES.map((template) => ({ template })),
];

async function writeComic({ names = [''], ...options }) {
  const { title, panels } = await writeScript(storyModel, {
    storyText: 'A day out',
    subjects: names.map((name) => ({ kind: 'person', description: 'adult', name })),
    panelCount: 4,
    captionLang: 'en',
    ...options,
  });
  return { title, panels, captions: panels.map(({ caption }) => caption) };
}

test.each(APP_LANGUAGES)('in %s, every story has 16 distinct captions', async (captionLang) => {
  for (const story of STORIES) {
    for (const names of [[''], ['N'.repeat(20)]]) {
      const { captions } = await writeComic({ ...story, names, captionLang, panelCount: 16 });

      expect(uniq(captions)).toHaveLength(16);
      expect(captions.join()).not.toMatch(/[[\]{}|]/);
    }
  }
});

test.each([4, 6, 9, 12, 16])('%i panels start and end with the story', async (panelCount) => {
  const template = findTemplate('tokyo-detective');

  const { captions } = await writeComic({ template, panelCount });

  expect([captions[0], captions.at(-1)]).toEqual([template.beats[0], template.beats.at(-1)]);
});

test('each named subject is in a caption, and in that panel', async () => {
  const names = ['Mia', 'Ben', '$& Rex'];

  const { panels } = await writeComic({ names, panelCount: 6 });

  for (const index of range(names.length)) {
    expect(panels.find(({ caption }) => caption.includes(names[index])).subjectIndexes).toContain(
      index,
    );
  }
});

test('a language without canned captions gets English', async () => {
  expect(await writeComic({ captionLang: 'fi' })).toEqual(await writeComic({ captionLang: 'en' }));
});

test('a template gives its translated title', async () => {
  const { title } = await writeComic({ template: findTemplate('pet-stories'), captionLang: 'ja' });

  expect(title).toBe(getTemplateTitle('pet-stories', 'ja'));
});

test.each([
  ['a short story', 'we bake a cake.', 'We bake a cake'],
  [
    'a long story',
    'we go on and on '.repeat(12),
    'We go on and on we go on and on we go on and on we go on…',
  ],
])('the title of %s is made from it', async (_, storyText, expected) => {
  expect((await writeComic({ storyText })).title).toBe(expected);
});

test.each([
  ['We fly to the Moon', 'cockpit'],
  ['Ein Tag am Strand', 'beach'],
  ['学校でかくれんぼ', 'school'],
  ['Monday at the office', 'office'],
  ['Something happens', 'town'],
])('the story "%s" opens in the setting %s', async (storyText, expected) => {
  const { panels } = await writeComic({ storyText });

  expect(parseScene(panels[0].scene).setting).toBe(expected);
});

test('every setting and prop of the stories can be drawn', () => {
  const beats = Object.values(STORYBOARDS).flatMap((storyboard) => storyboard.beats);
  const settings = [...beats, ...THEMES].flatMap((entry) => entry.setting ?? entry.settings ?? []);
  const props = [...beats, ...THEMES, ...PAGE_STRUCTURE].flatMap((entry) => entry.props ?? []);
  const markup = props.filter(Boolean).map((prop) => drawProp(prop, [0, 0, 1]));

  expect(Object.keys(SETTINGS)).toEqual(expect.arrayContaining(settings));
  expect(() => createPropDefinitions(markup.join(''))).not.toThrow();
});

test('a translation equals the comic written in the target language', async () => {
  const language = fc.constantFrom(...APP_LANGUAGES);
  const options = fc.record({
    story: fc.constantFrom(...STORIES),
    panelCount: fc.constantFrom(4, 9, 16),
    sourceLang: language,
    captionLang: language,
  });

  await fc.assert(
    fc.asyncProperty(options, async ({ story, panelCount, sourceLang, captionLang }) => {
      const names = story.template ? [''] : ['Mia', '', 'ポチ'];
      const source = await writeComic({ ...story, names, panelCount, captionLang: sourceLang });
      const { title, captions } = await writeComic({ ...story, names, panelCount, captionLang });

      const translation = await translateComic(storyModel, {
        ...source,
        subjectNames: names,
        captionLang,
      });

      expect(translation).toEqual({ title, captions });
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a translation keeps text that the user wrote', async () => {
  const comic = { title: 'Our day', captions: ['My own words'] };

  const options = { ...comic, subjectNames: [], captionLang: 'de' };
  expect(await translateComic(storyModel, options)).toEqual(comic);
});
