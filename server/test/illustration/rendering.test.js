import { mean } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { listCatalogImages } from '../../dev/illustration/catalog-images.js';
import { applyEffects, getLuminance, readImage } from '../../dev/illustration/raster/image.js';
import { renderScene } from '../../dev/illustration/render-scene.js';
import { drawBackdrop, renderBackdrop } from '../../dev/illustration/render-backdrop.js';
import { BACKDROPS } from '../../dev/illustration/backdrops/index.js';
import { getArtStyle } from '../../dev/illustration/styles/art-styles.js';
import { STYLES } from '../../src/catalog/styles.js';

// From light to dark.
const SKIN_COLORS = ['#f3e7db', '#d7bd96', '#a07e56', '#825c43', '#604134'];

async function getTreatedLuminance(background, styleId) {
  const { headEffects, printEffects = [] } = getArtStyle(styleId);
  const swatch = await readImage(
    sharp({ create: { width: 96, height: 96, channels: 3, background } }),
  );
  const { data } = await applyEffects(swatch, [...headEffects, ...printEffects]);
  return mean(Array.from({ length: data.length / 4 }, (_, index) => getLuminance(data, index * 4)));
}

describe.each(STYLES)('the $id treatment', ({ id }) => {
  test('keeps dark skin between solid black and paper white', async () => {
    const luminance = await getTreatedLuminance(SKIN_COLORS.at(-1), id);

    expect(luminance).toBeGreaterThan(0.2);
    expect(luminance).toBeLessThan(0.6);
  });

  test('keeps skin tones in their order of lightness', async () => {
    const luminances = await Promise.all(
      SKIN_COLORS.map((color) => getTreatedLuminance(color, id)),
    );

    expect(luminances).toEqual(luminances.toSorted((first, second) => second - first));
  });
});

test('every backdrop fills a frame that is not square', async () => {
  for (const name of Object.keys(BACKDROPS)) {
    const { data } = await renderBackdrop(drawBackdrop(name), getArtStyle('cartoon'), {
      width: 60,
      height: 90,
    });
    expect(
      data.every((value, index) => index % 4 !== 3 || value === 255),
      name,
    ).toBe(true);
  }
});

test('a scene renders to the same bytes twice', async () => {
  const [{ scene, styleId }] = listCatalogImages(['bedtime-story']);

  const firstImage = await renderScene(scene, styleId, 160);
  const secondImage = await renderScene(scene, styleId, 160);

  expect(firstImage.equals(secondImage)).toBe(true);
});

test('every sample has a person or pet as a reference for the image model', () => {
  const samples = listCatalogImages().filter(({ description }) => description);

  const samplesWithoutSubject = samples.filter(
    ({ scene }) => !scene.elements.some(({ subject }) => subject),
  );

  expect(samplesWithoutSubject).toEqual([]);
});
