// storyboards/<id>.yaml stages a story, and lettering/<id>.yaml has its words. README.md describes
// both. The files are read on first use, because most processes need few of them.
import { readFileSync } from 'node:fs';
import { memoize } from 'es-toolkit';
import { parse } from 'yaml';
import { getCatalogText } from '../../../src/catalog/catalog-text.js';
import { TEMPLATES } from '../../../src/catalog/templates.js';
import { APP_LANGUAGES } from '../../../src/http/api-contract.js';

export const CANNED_LANGUAGES = [...APP_LANGUAGES, 'ar'];
export const PLOT_IDS = ['master-plan', 'duck-inspector', 'nature-film', 'trainee-genie'];
export const GAG_IDS = ['snail-race', 'saved-sandwich', 'head-chicken'];
export const SEQUEL_ID = 'house-guest';
export const FIRST_EPISODE_IDS = [...TEMPLATES.map(({ id }) => id), ...PLOT_IDS];
export const STORY_IDS = [...FIRST_EPISODE_IDS, SEQUEL_ID, ...GAG_IDS];

export const readStoryData = memoize((name) =>
  parse(readFileSync(new URL(`${name}.yaml`, import.meta.url), 'utf8')),
);

/** Languages without canned lettering get English. */
export function getCannedLanguage({ code }) {
  return CANNED_LANGUAGES.includes(code) ? code : 'en';
}

function getCatalogTemplate(storyId, language) {
  return APP_LANGUAGES.includes(language) ? getCatalogText(language).templates[storyId] : undefined;
}

export function getTemplateTitle(templateId, language) {
  return (
    getCatalogTemplate(templateId, language)?.title ??
    readStoryData(`lettering/${templateId}`).arabicTitle
  );
}

/** The storyboard's panels, each with its `caption`, `lines` and `summary` patterns. */
export function listPanels(storyId, language) {
  const rows = readStoryData(`lettering/${storyId}`)[language].trim().split('\n');
  const { panels } = readStoryData(`storyboards/${storyId}`);
  // A template's 6-panel page has one panel for each beat of its outline in the catalog.
  const beatPanels = panels.filter(({ minPanelCount }) => minPanelCount <= 6);
  const beats = getCatalogTemplate(storyId, language)?.beats ?? [];
  const formatSummary = (caption, line) =>
    readStoryData('phrases')
      [language].summary.replace('{caption}', caption)
      .replace('{line}', line);
  return panels.map((panel, index) => {
    const [caption, line, reply, summary] = rows[index].split(' | ');
    return {
      ...panel,
      caption,
      lines: reply ? [line, reply] : [line],
      summary: summary ?? beats[beatPanels.indexOf(panel)] ?? formatSummary(caption, line),
    };
  });
}
