import { readFileSync } from 'node:fs';
import { APP_LANGUAGES } from '../http/api-contract.js';

/** Maps each app language to the content of `src/<directoryName>/locales/<language>.json`. */
export function readTexts(directoryName) {
  const readLocaleFile = (language) =>
    readFileSync(new URL(`../${directoryName}/locales/${language}.json`, import.meta.url), 'utf8');
  return new Map(APP_LANGUAGES.map((language) => [language, JSON.parse(readLocaleFile(language))]));
}

/** Replaces each `{name}` in `text` with `values[name]`. */
export function fillPlaceholders(text, values) {
  return text.replace(/\{(\w+)\}/g, (match, name) => values[name]);
}
