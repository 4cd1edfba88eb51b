import { getCatalogText } from '../../../src/catalog/catalog-text.js';
import { API_SCHEMAS } from '../../../src/http/api-contract.js';
import { truncateText } from '../../../src/models/prompts/prompt-text.js';
import { CAPTIONS } from './story-data.js';

/** Languages without canned captions get English ones. */
export function getCannedLanguage({ code }) {
  return code in CAPTIONS ? code : 'en';
}

export function ellipsizeText(text, { maxLength }) {
  return [...text].length <= maxLength ? text : `${truncateText(text, maxLength - 1)}…`;
}

/** A template's beats are the catalog's own outline. */
export function getBeatCaptions(storyId, language) {
  const template = getCatalogText(language).templates[storyId];
  if (!template) return CAPTIONS[language][storyId];
  return template.beats.map((beat) => ellipsizeText(beat, API_SCHEMAS.CaptionText));
}

export function formatCaption(pattern, name) {
  return pattern.replace(/\[(.*?)\|(.*?)\]/g, name ? '$1' : '$2').replace('{name}', () => name);
}

/** Puts "Meet Mia and Ben." before `caption`, when there are names and the result fits. */
export function addIntroduction(caption, names, language) {
  if (names.length === 0) return caption;
  const nameList = new Intl.ListFormat(language).format(names);
  const text = formatCaption(CAPTIONS[language].introduction, nameList) + caption;
  return [...text].length <= API_SCHEMAS.CaptionText.maxLength ? text : caption;
}
