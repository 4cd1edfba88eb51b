import { readFileSync } from 'node:fs';
import { APP_LANGUAGES } from '../http/api-contract.js';

const DEFAULT_LANGUAGE = 'en';

function readLocaleFile(language) {
  return JSON.parse(readFileSync(new URL(`./locales/${language}.json`, import.meta.url), 'utf8'));
}

const textByLanguage = new Map(
  APP_LANGUAGES.map((language) => [language, readLocaleFile(language)]),
);

/** Returns the app language that best matches the request's Accept-Language header. */
export function negotiateLanguage(request) {
  return request.acceptsLanguages(APP_LANGUAGES) || DEFAULT_LANGUAGE;
}

/** Returns `{ occasions, templates, styles, storyIdeas }`, in English when `language` is not an app language. */
export function getCatalogText(language) {
  return textByLanguage.get(language) ?? textByLanguage.get(DEFAULT_LANGUAGE);
}

export function getTemplateTitle(templateId, language) {
  return getCatalogText(language).templates[templateId].title;
}
