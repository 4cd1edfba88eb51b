import { range } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { composePage } from '../../src/pages/compose-page.js';
import { createThumbnail } from '../../src/pages/create-thumbnail.js';
import { FOOTER, getPageLayout, getPanelAspectRatio } from '../../src/pages/page-layout.js';
import { renderCaptionBands } from '../../src/pages/render-cells.js';
import { renderFooter } from '../../src/pages/render-footer.js';
import {
  createNoiseImage,
  createPlainImage,
  getMeanDifference,
  readPixels,
} from './test-images.js';

const GRAY_STEP = 15;

/** Panel `index` is plain gray at level `index * GRAY_STEP`. */
async function createComic({ panelCount = 4, captionText = 'Off we go!', ...fields } = {}) {
  const panels = await Promise.all(
    range(panelCount).map(async (index) => {
      const level = index * GRAY_STEP;
      return { captionText, image: await createPlainImage({ r: level, g: level, b: level }) };
    }),
  );
  return { title: 'The Shortcut', captionLang: 'en', panels, ...fields };
}

/** The panel index shown at each grid position, row by row from the top left. */
function readPanelIndexes(page, { columnCount, rowCount }) {
  return Promise.all(
    range(columnCount * rowCount).map(async (position) => {
      const left = Math.round(120 + (2240 * ((position % columnCount) + 0.5)) / columnCount);
      const top = Math.round(420 + (2900 * (Math.floor(position / columnCount) + 0.6)) / rowCount);
      const [level] = await readPixels(page, { left, top, width: 1, height: 1 });
      return Math.round(level / GRAY_STEP);
    }),
  );
}

function readFirstCell(page, { panelCount, part }) {
  const { cell, positions } = getPageLayout(panelCount);
  const [{ left, top }] = positions;
  const region = cell[part];
  return readPixels(page, { ...region, left: left + region.left, top: top + region.top });
}

describe('composePage', () => {
  test('returns an A4 page at 300 dpi, a screen preview and a link preview', async () => {
    const { page, preview, linkPreview } = await composePage(await createComic());

    const formats = await Promise.all(
      [page, preview, linkPreview].map((image) => sharp(image).metadata()),
    );
    expect(formats).toMatchObject([
      { format: 'jpeg', width: 2480, height: 3508, density: 300 },
      { format: 'jpeg', width: 1240, height: 1754 },
      { format: 'jpeg', width: 1200, height: 630 },
    ]);
  });

  test.each([
    { columnCount: 2, rowCount: 2 },
    { columnCount: 2, rowCount: 3 },
    { columnCount: 3, rowCount: 3 },
    { columnCount: 3, rowCount: 4 },
    { columnCount: 4, rowCount: 4 },
  ])('fills the $columnCount x $rowCount grid in reading order', async (grid) => {
    const panelCount = grid.columnCount * grid.rowCount;

    const { page } = await composePage(await createComic({ panelCount }));

    expect(await readPanelIndexes(page, grid)).toEqual(range(panelCount));
  });

  test.each(['ar', 'fa', 'he'])('orders panels from right to left in %s', async (captionLang) => {
    const { page } = await composePage(await createComic({ captionLang }));

    expect(await readPanelIndexes(page, { columnCount: 2, rowCount: 2 })).toEqual([1, 0, 3, 2]);
  });

  test('shows the caption "猫が逃げた！" in the band of its panel', async () => {
    const comic = await createComic({ captionLang: 'ja' });
    comic.panels[0].captionText = '猫が逃げた！';
    const { cell } = getPageLayout(4);
    const [expectedBand, otherBand] = await renderCaptionBands(comic.panels, {
      cell,
      language: 'ja',
    });

    const { page } = await composePage(comic);

    const band = await readFirstCell(page, { panelCount: 4, part: 'band' });
    expect(getMeanDifference(band, expectedBand.data)).toBeLessThan(
      getMeanDifference(band, otherBand.data) / 2,
    );
  });

  test('prints the name "<3 Mia" in the footer', async () => {
    const expected = await renderFooter(['<3 Mia'], 'en');
    const withoutNames = await renderFooter([], 'en');

    const { page } = await composePage(await createComic({ subjectNames: ['<3 Mia', ''] }));

    const footer = await readPixels(page, FOOTER);
    expect(getMeanDifference(footer, expected.data)).toBeLessThan(
      getMeanDifference(footer, withoutNames.data) / 2,
    );
  });

  test('leaves the art uncovered under the longest caption', async () => {
    const comic = await createComic({ panelCount: 16, captionText: '猫'.repeat(90) });

    const { page } = await composePage(comic);

    const art = await readFirstCell(page, { panelCount: 16, part: 'art' });
    expect(getMeanDifference(art, Buffer.alloc(art.length))).toBeLessThan(1);
  });

  test('draws a placeholder for a panel without an image', async () => {
    const comic = await createComic({ panelCount: 16 });
    comic.panels[0].image = null;

    const { page } = await composePage(comic);

    const art = await readFirstCell(page, { panelCount: 16, part: 'art' });
    const inkShare = art.filter((value) => value < 60).length / art.length;
    expect(inkShare).toBeGreaterThan(0.01);
    expect(inkShare).toBeLessThan(0.2);
  });

  test('prints nothing within 9 mm of the edge under the longest title', async () => {
    const { page } = await composePage(await createComic({ title: 'W'.repeat(60) }));

    const { info } = await sharp(page).trim().toBuffer({ resolveWithObject: true });
    const [left, top] = [-info.trimOffsetLeft, -info.trimOffsetTop];
    const margins = [left, top, 2480 - left - info.width, 3508 - top - info.height];
    expect(Math.min(...margins)).toBeGreaterThan((9 / 25.4) * 300);
  });

  test('copies no metadata from a panel image', async () => {
    const comic = await createComic();
    const exif = { IFD0: { Make: 'PrivateCamera' } };
    comic.panels[0].image = await sharp(comic.panels[0].image).withExif(exif).toBuffer();

    const images = await composePage(comic);

    expect(Object.values(images).filter((image) => image.includes('PrivateCamera'))).toEqual([]);
  });

  test('keeps the link preview under 300 kB when the art is noise', async () => {
    const panel = { captionText: 'Off we go!', image: await createNoiseImage() };

    const { linkPreview } = await composePage(await createComic({ panels: Array(16).fill(panel) }));

    expect(linkPreview.length).toBeLessThan(300_000);
  });
});

test.each([4, 6, 9, 12, 16])('the art of %i panels lies between 2:3 and 3:2', (panelCount) => {
  expect(getPanelAspectRatio(panelCount)).toBeGreaterThanOrEqual(2 / 3);
  expect(getPanelAspectRatio(panelCount)).toBeLessThanOrEqual(3 / 2);
});

test('createThumbnail returns a 2:3 JPEG', async () => {
  const thumbnail = await createThumbnail(await createPlainImage('red'));

  expect(await sharp(thumbnail).metadata()).toMatchObject({
    format: 'jpeg',
    width: 400,
    height: 600,
  });
});

test('createThumbnail keeps the sides of a wide panel', async () => {
  const panelImage = await sharp(await createPlainImage('red'))
    .resize(1200, 1000)
    .extend({ left: 300, background: 'blue' })
    .toBuffer();

  const [red, , blue] = await sharp(await createThumbnail(panelImage))
    .extract({ left: 20, top: 300, width: 1, height: 1 })
    .raw()
    .toBuffer();

  expect(blue).toBeGreaterThan(red);
});
