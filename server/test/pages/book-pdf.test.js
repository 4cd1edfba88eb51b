import { describe, expect, test } from 'vitest';
import { createBookPdf } from '../../src/pages/book/book-pdf.js';
import { findPortrait } from '../../src/pages/book/portraits.js';
import { parsePdf } from './parse-pdf.js';
import { createComicArt, createNoiseImage } from './test-images.js';

// This theme has the fewest ornaments to convert.
const createComic = (fields) => createComicArt({ styleId: 'realistic', ...fields });

const listPageTexts = async (fields) =>
  parsePdf(await createBookPdf(await createComic(fields), 'a4')).pageTexts;

test('a book has a cover, the characters, a page for each tall panel and an ending', async () => {
  expect(await listPageTexts()).toEqual([
    ['The Shortcut', 'Starring Mia and Rex'],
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

test('a dedication follows the cover', async () => {
  const pageTexts = await listPageTexts({ dedication: 'For Mia 🎂\n\nWith love, Sam' });

  expect(pageTexts[1]).toEqual(['For Mia 🎂', 'With love, Sam']);
});

test('a story page holds its caption, who says what, and its sound effect', async () => {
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
