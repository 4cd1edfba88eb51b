import { readFileSync } from 'node:fs';
import { APP_LANGUAGES } from './api-contract.js';

export const DEFAULT_LANGUAGE = 'en';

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

/** The app language that Accept-Language asks for; undefined when it names none. */
export function findRequestedLanguage(request) {
  const hasPreference = request.acceptsLanguages()[0] !== '*';
  return (hasPreference && request.acceptsLanguages(APP_LANGUAGES)) || undefined;
}

export const negotiateLanguage = (request) => findRequestedLanguage(request) ?? DEFAULT_LANGUAGE;

/** Sends `getBody(language)`, which a cache must revalidate. */
export function sendLocalizedJson(response, getBody) {
  const language = negotiateLanguage(response.req);
  response
    .vary('Accept-Language')
    .set({ 'Content-Language': language, 'Cache-Control': 'no-cache' })
    .json(getBody(language));
}
