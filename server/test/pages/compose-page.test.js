import { range } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { composePage } from '../../src/pages/compose-page.js';
import { formatCredits } from '../../src/pages/credits.js';
import { letterPanel } from '../../src/pages/letter-panel.js';
import { FOOTER, getPageLayout } from '../../src/pages/page-layout.js';
import { scaleRectangle } from '../../src/pages/rectangles.js';
import {
  createComicArt,
  createNoiseImage,
  createPlainImage,
  getMeanDifference,
  readPixels,
} from './test-images.js';

const GRAY_STEP = 15;
const SCALE = 0.125;
const FAILED_PANEL = { image: null, artAspectRatio: null, heads: [] };

const composeSmallPage = async (comic) => (await composePage(comic, { scale: SCALE })).page;

/** Panel `index` is plain gray at level `index * GRAY_STEP`. */
async function createGrayComic(fields) {
  const comic = await createComicArt(fields);
  for (const panel of comic.panels) {
    const level = panel.index * GRAY_STEP;
    panel.image = await createPlainImage({ r: level, g: level, b: level });
  }
  return comic;
}

/** The panel index shown at each grid position, row by row from the top left. */
function readPanelIndexes(page, { columnCount, rowCount }) {
  return Promise.all(
    range(columnCount * rowCount).map(async (position) => {
      const x = 120 + (2240 * ((position % columnCount) + 0.5)) / columnCount;
      const y = 420 + (2900 * (Math.floor(position / columnCount) + 0.6)) / rowCount;
      const pixel = scaleRectangle({ left: x, top: y, width: 8, height: 8 }, SCALE);
      const [level] = await readPixels(page, pixel);
      return Math.round(level / GRAY_STEP);
    }),
  );
}

/** The share of the pixels of an image that show the red test art. */
async function measureArtShare(image) {
  const pixels = await sharp(image).raw().toBuffer();
  const offsets = range(0, pixels.length, 3);
  return (
    offsets.filter((offset) => pixels[offset] > 200 && pixels[offset + 1] < 60).length /
    offsets.length
  );
}

describe('a full-size page', async () => {
  const comic = await createComicArt({ panelCount: 16, title: 'W'.repeat(60), captionLang: 'ja' });
  const exif = { IFD0: { Make: 'PrivateCamera' } };
  const noise = await sharp(await createNoiseImage())
    .withExif(exif)
    .toBuffer();
  comic.panels.slice(0, 3).forEach((panel) => Object.assign(panel, { image: noise }));
  comic.panels[5].balloons = [{ speakerIndex: 0, kind: 'shout', text: '猫が逃げた！' }];
  const images = await composePage(comic);

  test('is A4 at 300 dpi, with a screen preview, a link preview and a 2:3 thumbnail', async () => {
    const formats = await Promise.all(
      [images.page, images.preview, images.linkPreview, images.thumbnail].map((image) =>
        sharp(image).metadata(),
      ),
    );

    expect(formats).toMatchObject([
      { format: 'jpeg', width: 2480, height: 3508, density: 300 },
      { format: 'jpeg', width: 1240, height: 1754 },
      { format: 'jpeg', width: 1200, height: 630 },
      { format: 'jpeg', width: 400, height: 600 },
    ]);
  });

  test('shows the same lettering as the lettered panel', async () => {
    const cell = getPageLayout(16).cells[5];
    const readLetteredPixels = async (panel) =>
      sharp(await letterPanel(comic, panel, { width: cell.width }))
        .raw()
        .toBuffer();

    const pixels = await readPixels(images.page, cell);

    expect(getMeanDifference(pixels, await readLetteredPixels(comic.panels[5]))).toBeLessThan(
      getMeanDifference(pixels, await readLetteredPixels(comic.panels[6])) / 3,
    );
  });

  test('prints nothing within 9 mm of the edge under the longest title', async () => {
    const { info } = await sharp(images.preview)
      .trim({ threshold: 30 })
      .toBuffer({ resolveWithObject: true });

    const [left, top] = [-info.trimOffsetLeft, -info.trimOffsetTop];
    const margins = [left, top, 1240 - left - info.width, 1754 - top - info.height];
    expect(Math.min(...margins)).toBeGreaterThan((9 / 25.4) * 150);
  });

  test('copies no metadata from a panel image', () => {
    expect(Object.values(images).filter((image) => image.includes('PrivateCamera'))).toEqual([]);
  });

  test('has a link preview under 300 kB when the art is noise', () => {
    expect(images.linkPreview.length).toBeLessThan(300_000);
  });
});

test.each([
  { columnCount: 2, rowCount: 2 },
  { columnCount: 2, rowCount: 3 },
  { columnCount: 3, rowCount: 3 },
  { columnCount: 3, rowCount: 4 },
  { columnCount: 4, rowCount: 4 },
])('panels fill the $columnCount x $rowCount grid in reading order', async (grid) => {
  const panelCount = grid.columnCount * grid.rowCount;

  const page = await composeSmallPage(await createGrayComic({ panelCount }));

  expect(await readPanelIndexes(page, grid)).toEqual(range(panelCount));
});

test.each(['ar', 'fa', 'he'])('panels run from right to left in %s', async (captionLang) => {
  const page = await composeSmallPage(await createGrayComic({ captionLang }));

  expect(await readPanelIndexes(page, { columnCount: 2, rowCount: 2 })).toEqual([1, 0, 3, 2]);
});

test('the footer shows the names', async () => {
  const readFooter = async (subjectNames) =>
    readPixels(
      await composeSmallPage(await createComicArt({ subjectNames })),
      scaleRectangle(FOOTER, SCALE),
    );

  const difference = getMeanDifference(await readFooter(['<3 Mia', 'Rex']), await readFooter([]));

  expect(difference).toBeGreaterThan(2);
});

test.each([
  [['<3 Mia', '', '$& Rex'], 'en', 'Starring <3 Mia and $& Rex'],
  [['Mia', 'Rex'], 'de', 'Mit Mia und Rex'],
  [['', ''], 'en', ''],
])('the names %j in %s give the credits %j', (subjectNames, captionLang, expected) => {
  expect(formatCredits({ subjectNames, captionLang })).toBe(expected);
});

describe('a lettered panel', () => {
  const letterFirstPanel = async (panelFields) => {
    const comic = await createComicArt({ panelFields });
    return letterPanel(comic, comic.panels[0], { width: 200 });
  };

  test('is filled by its art', async () => {
    expect(await measureArtShare(await letterFirstPanel())).toBeGreaterThan(0.9);
  });

  test('keeps shorter art without head boxes visible under the longest caption', async () => {
    const panelFields = { artAspectRatio: 0.92, heads: [], captionText: '猫'.repeat(90) };

    const artShare = await measureArtShare(await letterFirstPanel(panelFields));

    expect(artShare).toBeGreaterThan(0.7);
  });

  test('keeps the size of its cell when the art moves down', async () => {
    const image = await letterFirstPanel({ artAspectRatio: 1.46, heads: [] });

    expect(await sharp(image).metadata()).toMatchObject({ width: 200, height: 260 });
  });

  test('shows a placeholder when it has no image', async () => {
    const image = await letterFirstPanel({ ...FAILED_PANEL, captionText: '' });

    const pixels = await readPixels(image, { left: 40, top: 70, width: 120, height: 120 });
    const inkShare = pixels.filter((value) => value < 100).length / pixels.length;
    expect(inkShare).toBeGreaterThan(0.01);
    expect(inkShare).toBeLessThan(0.2);
  });
});
