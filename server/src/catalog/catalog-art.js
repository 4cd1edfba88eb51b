import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ART_DIRECTORY = fileURLToPath(new URL('../../assets/catalog', import.meta.url));
export const ART_ROUTE = '/catalog';

const SAMPLE_NAMES = ['sample-1', 'sample-2', 'sample-3'];

/** Hashes every image in `directory`, so that redrawn art gets new URLs. */
export function computeArtVersion(directory) {
  const hash = createHash('sha256');
  const paths = readdirSync(directory, { recursive: true }).filter((path) =>
    path.endsWith('.webp'),
  );
  for (const path of paths.sort()) hash.update(readFileSync(join(directory, path)));
  return hash.digest('hex').slice(0, 10);
}

/** Returns the image URLs of one entry, such as `'styles/anime'`. Only a template has a cover. */
export function getArtUrls(entryPath, artVersion) {
  const getUrl = (name) => `${ART_ROUTE}/${entryPath}/${name}.webp?v=${artVersion}`;
  return {
    thumbUrl: getUrl('thumbnail'),
    coverUrl: getUrl('cover'),
    sampleUrls: SAMPLE_NAMES.map(getUrl),
  };
}
