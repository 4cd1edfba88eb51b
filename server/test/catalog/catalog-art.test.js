import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { computeArtVersion } from '../../src/catalog/catalog-art.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function listEntries(path) {
  return (await server.request.get(path)).body;
}

test.each(['/templates', '/styles'])('every image URL in %s is served', async (path) => {
  const urls = (await listEntries(path))
    .flatMap(({ thumbUrl, coverUrl, sampleUrls }) => [thumbUrl, coverUrl, ...sampleUrls])
    .filter(Boolean);

  for (const url of urls) {
    const response = await server.request.head(url);
    expect(response.type, url).toBe('image/webp');
  }
});

test('an image URL has a version', async () => {
  const [{ thumbUrl }] = await listEntries('/templates');

  expect(thumbUrl).toMatch(/\?v=[0-9a-f]{10}$/);
});

test('an image is served as immutable', async () => {
  const [{ thumbUrl }] = await listEntries('/templates');

  const { headers } = await server.request.get(thumbUrl);

  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test.each(['/catalog/styles/unknown/thumbnail.webp', '/catalog/styles'])(
  '%s responds with not_found',
  async (path) => {
    const { body } = await server.request.get(path).expect(404);

    expect(body.error.code).toBe('not_found');
  },
);

test('changing an image file changes the art version', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'catalog-art-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'cover.webp'), 'first');
  const previousVersion = computeArtVersion(directory);

  await writeFile(join(directory, 'cover.webp'), 'second');

  expect(computeArtVersion(directory)).not.toBe(previousVersion);
});
