import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createInstance } from 'i18next';

import { resolveProjectPath } from './locations.js';

/** Returns the app's own `t` function, so that one step works in every language. */
export function createTranslator(language) {
  const directory = resolveProjectPath(`src/locales/${language}`);
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
    ]);

  return createInstance({
    resources: { [language]: Object.fromEntries(namespaces) },
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  }).init();
}
