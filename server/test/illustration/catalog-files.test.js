import { stat } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { CATALOG_DIRECTORY, listCatalogImages } from '../../dev/illustration/catalog-images.js';
import { STYLES } from '../../src/catalog/styles.js';
import { TEMPLATES } from '../../src/catalog/templates.js';

const SHARED_NAMES = ['thumbnail', 'sample-1', 'sample-2', 'sample-3'];

const expectedPaths = [
  ...TEMPLATES.flatMap(({ id }) =>
    ['cover', ...SHARED_NAMES].map((name) => `templates/${id}/${name}.webp`),
  ),
  ...STYLES.flatMap(({ id }) => SHARED_NAMES.map((name) => `styles/${id}/${name}.webp`)),
];

test('every template and style has its square WebP files', async () => {
  for (const path of expectedPaths) {
    const { format, width, height } = await sharp(join(CATALOG_DIRECTORY, path)).metadata();
    expect({ format, height }, path).toEqual({ format: 'webp', height: width });
  }
});

test('every thumbnail is at most 60 kB', async () => {
  for (const path of expectedPaths.filter((candidate) => candidate.endsWith('thumbnail.webp'))) {
    const { size } = await stat(join(CATALOG_DIRECTORY, path));
    expect(size, path).toBeLessThanOrEqual(60_000);
  }
});

test('the generator has exactly one scene for each file', () => {
  const paths = listCatalogImages().flatMap(({ files }) => files.map(({ path }) => path));

  expect(paths.toSorted()).toEqual(expectedPaths.toSorted());
});
