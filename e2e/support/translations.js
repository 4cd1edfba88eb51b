import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createInstance } from 'i18next';

import { resolveProjectPath } from './locations.js';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** The server's `templates`, `styles` and `storyIdeas` in `language`, each keyed by id. */
export const readCatalogText = (language) =>
  readJson(resolveProjectPath(`server/src/catalog/locales/${language}.json`));

/** Returns the app's own `t` function, so that one step works in every language. */
export function createTranslator(language) {
  const directory = resolveProjectPath(`src/locales/${language}`);
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [basename(fileName, '.json'), readJson(join(directory, fileName))]);

  return createInstance({
    resources: { [language]: Object.fromEntries(namespaces) },
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  }).init();
}
