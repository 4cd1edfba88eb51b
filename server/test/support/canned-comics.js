import { translateCannedComic } from '../../dev/fake-models/stories/translate-canned-comic.js';
import { writeCannedScript } from '../../dev/fake-models/stories/write-canned-script.js';
import { getCatalogText } from '../../src/catalog/catalog-text.js';
import { findTemplate, TEMPLATES } from '../../src/catalog/templates.js';
import { API_SCHEMAS } from '../../src/http/api-contract.js';
import { translateComic } from '../../src/models/prompts/translate-comic.js';
import { writeScript } from '../../src/models/prompts/write-script.js';

export const PANEL_COUNTS = API_SCHEMAS.PanelCount.enum;
export const MIA = { kind: 'person', name: 'Mia' };
export const BEN = { kind: 'person', name: 'Ben' };
export const REX = { kind: 'pet', name: 'Rex' };
export const BIRTHDAY = findTemplate('birthday-surprise');
export const STORY_IDEAS = listStoryIdeas('en');
export const STORIES = [
  ...TEMPLATES.map((template) => ({ template })),
  ...STORY_IDEAS.map((storyText) => ({ storyText })),
];

export function listStoryIdeas(language) {
  return Object.values(getCatalogText(language).storyIdeas).map(({ storyText }) => storyText);
}

/** Validates with the product's schemas, and throws if the product asks to shorten a text. */
function createStoryModel(extraInput) {
  const replyBuilders = {
    comic_script: (input) => writeCannedScript({ ...input, ...extraInput }),
    comic_translation: translateCannedComic,
    text_safety: () => ({ category: 'none', verdict: 'safe' }),
  };
  return {
    async requestJson({ name, input, schema }) {
      if (!replyBuilders[name]) throw new Error(`Unexpected ${name}: ${JSON.stringify(input)}`);
      return schema.parse(replyBuilders[name](input));
    },
  };
}

export function writeComic({ extraInput, ...options }) {
  const defaults = {
    storyText: 'A day out',
    subjects: [MIA, BEN],
    panelCount: 6,
    captionLang: 'en',
  };
  return writeScript(createStoryModel(extraInput), { ...defaults, ...options });
}

export function requestTranslation(comic, subjects, captionLang) {
  const subjectNames = subjects.map(({ name }) => name);
  return translateComic(createStoryModel(), { ...comic, subjectNames, captionLang });
}

export function listBalloons({ panels }) {
  return panels.flatMap(({ balloons }) => balloons);
}

export function listCaptions({ panels }) {
  return panels.map(({ captionText }) => captionText);
}

export function joinLettering(comic) {
  return [...listCaptions(comic), ...listBalloons(comic).map(({ text }) => text)].join('\n');
}
