import { readFileSync } from 'node:fs';

/** Returns the catalog's user-facing text in an app language, such as `'de'`. */
export function readCatalogText(language) {
  return JSON.parse(readFileSync(new URL(`./locales/${language}.json`, import.meta.url), 'utf8'));
}
