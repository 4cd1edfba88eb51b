import { CAPTION_LANGUAGES, getLanguageName } from './caption-languages.js';
import { getArtUrls } from './catalog-art.js';
import { getCatalogText } from './catalog-text.js';
import { STYLES } from './styles.js';
import { TEMPLATES } from './templates.js';

export function listTemplates(language, artVersion) {
  const { occasions, templates } = getCatalogText(language);
  return TEMPLATES.map(({ id, occasionId, defaultStyleId, lookStyleId }, order) => {
    const { beats, leadQuestion = null, ...text } = templates[id];
    return {
      id,
      ...text,
      occasion: { id: occasionId, name: occasions[occasionId] },
      leadQuestion,
      outline: beats,
      defaultStyleId,
      lookStyleId,
      ...getArtUrls(`templates/${id}`, artVersion),
      order,
    };
  });
}

export function listStyles(language, artVersion) {
  return STYLES.map(({ id, kind, promptKey }) => {
    const { thumbUrl, sampleUrls } = getArtUrls(`styles/${id}`, artVersion);
    return { id, ...getCatalogText(language).styles[id], kind, promptKey, thumbUrl, sampleUrls };
  });
}

/** Lists the caption languages in the alphabetical order of their names in `language`. */
export function listCaptionLanguages(language) {
  return CAPTION_LANGUAGES.map((captionLanguage) => ({
    ...captionLanguage,
    name: getLanguageName(captionLanguage.code, language),
  })).sort((first, second) => first.name.localeCompare(second.name, language));
}

export function listStoryIdeas(language) {
  return Object.entries(getCatalogText(language).storyIdeas).map(([id, text]) => ({ id, ...text }));
}
