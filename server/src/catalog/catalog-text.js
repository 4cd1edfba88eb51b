import { DEFAULT_LANGUAGE, readTexts } from '../http/localization.js';

const textByLanguage = readTexts('catalog');

/** Returns `{ occasions, templates, styles, storyIdeas }`, in English when `language` is not an app language. */
export function getCatalogText(language) {
  return textByLanguage.get(language) ?? textByLanguage.get(DEFAULT_LANGUAGE);
}

export function getTemplateTitle(templateId, language) {
  return getCatalogText(language).templates[templateId].title;
}
