import { buffer } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';
import { createBookPdf, generateSeriesBookPdf } from '../../src/pages/book/book-pdf.js';
import {
  findDedicateeIndex,
  findDedicationPortrait,
} from '../../src/pages/book/dedication-page.js';
import { findPortrait } from '../../src/pages/book/portraits.js';
import { parsePdf } from './parse-pdf.js';
import { createComicArt, createNoiseImage } from './test-images.js';

// This theme has the fewest ornaments to convert.
const createComic = (fields) => createComicArt({ styleId: 'realistic', ...fields });

const listPageTexts = async (fields) =>
  parsePdf(await createBookPdf(await createComic(fields), 'a4')).pageTexts;

test('a book has a cover, the characters, a page for each tall panel and an ending', async () => {
  expect(await listPageTexts()).toEqual([
    ['The Shortcut', 'Starring Mia and Rex · Made with AI'],
    ['Starring', 'Mia', 'Rex'],
    ['Day 1'],
    ['Day 2'],
    ['Day 3'],
    ['Day 4'],
    ['The End'],
  ]);
});

test('wide panels are two to a page', async () => {
  expect((await listPageTexts({ panelCount: 6 })).slice(2, -1)).toEqual([
    ['Day 1', 'Day 2'],
    ['Day 3', 'Day 4'],
    ['Day 5', 'Day 6'],
  ]);
});

test('the cover of a sequel has its number in the language of the comic', async () => {
  const [cover] = await listPageTexts({ episodeNumber: 2, captionLang: 'de', subjectNames: [] });

  expect(cover).toEqual(['The Shortcut', 'Folge 2 · Mit KI erstellt']);
});

test('an emoji is gray in the book of a monochrome style', async () => {
  const comic = await createComic({
    styleId: 'manga-ink',
    subjectNames: [],
    panelFields: { captionText: '🍓' },
  });

  const pdf = await createBookPdf({ ...comic, panels: comic.panels.slice(0, 1) }, 'a4');

  const [, storyColors] = parsePdf(pdf).pageColors;
  expect(new Set(storyColors.map((channels) => new Set(channels).size))).toEqual(new Set([1]));
});

describe("a series' book", () => {
  async function* createEpisodes(loadedNumbers = []) {
    for (const episodeNumber of [1, 3]) {
      loadedNumbers.push(episodeNumber);
      yield createComic({ episodeNumber, title: `Title ${episodeNumber}`, panelCount: 6 });
    }
  }

  test('opens each episode with its number and title, and ends once', async () => {
    const series = await createComic({ subjectNames: [] });

    const pdf = await buffer(generateSeriesBookPdf(series, createEpisodes(), 'a4'));

    const storyPages = [
      ['Day 1', 'Day 2'],
      ['Day 3', 'Day 4'],
      ['Day 5', 'Day 6'],
    ];
    expect(parsePdf(pdf).pageTexts).toEqual([
      ['The Shortcut', 'Made with AI'],
      ['Episode 1', 'Title 1'],
      ...storyPages,
      ['Episode 3', 'Title 3'],
      ...storyPages,
      ['The End'],
    ]);
  });

  test('loads an episode only after the pages before it were read', async () => {
    const loadedNumbers = [];
    const chunks = generateSeriesBookPdf(await createComic(), createEpisodes(loadedNumbers), 'a4');

    for (let pageCount = 0; pageCount < 6; pageCount += 1) await chunks.next();

    expect(loadedNumbers).toEqual([1]);
  });
});

test('a dedication follows the cover', async () => {
  const pageTexts = await listPageTexts({ dedication: 'For Mia 🎂\n\nWith love, Sam' });

  expect(pageTexts[1]).toEqual(['For Mia 🎂', 'With love, Sam']);
});

test.each([
  ['For REX, from Mia', null, 1],
  ['For Miabella', null, 3],
  ['Für Mias Geburtstag', 1, 0],
  ['Dedicated to Rex', null, 1],
  ['Dedicated to Ed and Mia', null, 4],
  ['Happy birthday!\nLove, Mia', 1, 1],
  ['Happy birthday!', null, 0],
])('the dedication %j with leadIndex %s shows subject %i', (dedication, leadIndex, expected) => {
  const subjectNames = ['Mia', 'Rex', '', 'Miabella', 'Ed'];

  expect(findDedicateeIndex({ dedication, subjectNames, leadIndex })).toBe(expected);
});

test("the dedication's portrait is from the story's ending", async () => {
  const { panels } = await createComic();

  expect(findDedicationPortrait(panels, 0).panel).toBe(panels.at(-1));
});

test('a story page holds its caption, the dialogue with its speakers, and its sound effect', async () => {
  const balloons = [
    { speakerIndex: 1, kind: 'thought', text: '動くな！' },
    { speakerIndex: null, kind: 'speech', text: 'どうして？' },
  ];

  const pageTexts = await listPageTexts({
    captionLang: 'ja',
    panelFields: { balloons, soundEffect: 'ドン' },
  });

  expect(pageTexts[2]).toEqual(['Day 1', 'Rex: 動くな！', 'どうして？', 'ドン']);
});

test('Arabic text is stored from left to right, as viewers expect', async () => {
  const pageTexts = await listPageTexts({ captionLang: 'ar' });

  expect(pageTexts.at(-1)).toEqual([[...'النهاية'].reverse().join('')]);
});

test('a comic without head boxes has no characters page', async () => {
  const pageTexts = await listPageTexts({ panelFields: { heads: [], artAspectRatio: 0.92 } });

  expect(pageTexts[1]).toEqual(['Day 1']);
});

test('a named subject who was never located is among the characters', async () => {
  const pageTexts = await listPageTexts({ subjectNames: ['Mia', '', 'Zoë'] });

  expect(pageTexts[1]).toEqual(['Starring', 'Mia', 'Zoë']);
});

test('art beyond its share of 10 MB is compressed', async () => {
  const image = await createNoiseImage({ side: 900, quality: 98 });
  const comic = await createComic({ panelCount: 16 });
  comic.panels[0].image = image;

  const pdf = await createBookPdf(comic, 'a4');

  expect(image.length).toBeGreaterThan(10_000_000 / 16);
  expect(pdf.length).toBeLessThan(image.length);
});

describe('findPortrait', () => {
  const createPanel = (index, ...boxes) => ({
    index,
    image: Buffer.alloc(1),
    artAspectRatio: 1,
    heads: boxes.map(([x, side], subjectIndex) => ({
      subjectIndex,
      box: { x, y: 0, width: side, height: side },
    })),
  });

  test('takes the largest view of the head', () => {
    const panels = [createPanel(0, [0.1, 0.2]), createPanel(1, [0.1, 0.4])];

    expect(findPortrait(panels, 0).panel.index).toBe(1);
  });

  test('prefers a view without another head', () => {
    const panels = [createPanel(0, [0.1, 0.3]), createPanel(1, [0.1, 0.4], [0.35, 0.4])];

    expect(findPortrait(panels, 0).panel.index).toBe(0);
  });

  test('stays inside the art for a head in its corner', () => {
    expect(findPortrait([createPanel(0, [0, 0.3])], 0)).toMatchObject({ left: 0, top: 0 });
  });
});
