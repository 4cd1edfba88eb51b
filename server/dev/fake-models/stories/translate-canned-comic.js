import { memoize } from 'es-toolkit';
import { TEMPLATES } from '../../../src/catalog/templates.js';
import { API_SCHEMAS } from '../../../src/http/api-contract.js';
import {
  CANNED_LANGUAGES,
  getCannedLanguage,
  getTemplateTitle,
  listPanels,
  readStoryData,
  STORY_IDS,
} from './story-data.js';
import { ellipsizeText, formatPattern } from './text-patterns.js';

const WILDCARD_PATTERN = /\{(?:topic|text)\}/;

/** Every pattern that a canned script can use, in the same order for each language. */
const listPatterns = memoize((language) => {
  const { themes, defaultTheme } = readStoryData('themes');
  return [
    ...STORY_IDS.flatMap((id) => listPanels(id, language)).flatMap((panel) => [
      panel.caption,
      ...panel.lines,
      panel.summary,
    ]),
    ...TEMPLATES.map(({ id }) => getTemplateTitle(id, language)),
    ...Object.values(readStoryData('sound-effects')).map((sound) => sound[language]),
    ...[...themes, defaultTheme].map(({ topic }) => topic[language]),
    ...Object.values(readStoryData('phrases')[language]),
  ];
});

/** Pairs of a text in any canned language and its translation, with each of `names` filled in. */
function listTextPairs(language, names) {
  const targetPatterns = listPatterns(language);
  return CANNED_LANGUAGES.flatMap((sourceLanguage) =>
    listPatterns(sourceLanguage).flatMap((pattern, index) => {
      const patterns = [pattern, targetPatterns[index]];
      if (!/\{(?:hero|name)\}/.test(pattern)) return [patterns];
      return [undefined, ...names].map((name) =>
        patterns.map((text) => formatPattern(text, { hero: name, name })),
      );
    }),
  );
}

function createTranslator(language, names) {
  const pairs = listTextPairs(language, names);
  const translations = new Map(pairs.toReversed());
  const wildcardPairs = pairs.filter(([source]) => WILDCARD_PATTERN.test(source));

  return function translateText(text) {
    if (names.includes(text)) return text;
    if (translations.has(text)) return translations.get(text);
    for (const [source, target] of wildcardPairs) {
      const [prefix, suffix] = source.split(WILDCARD_PATTERN);
      const value = text.slice(prefix.length, text.length - suffix.length);
      if (value && text === prefix + value + suffix) {
        const translation = target.replace(WILDCARD_PATTERN, () => translateText(value));
        return ellipsizeText(translation, API_SCHEMAS.CaptionText.maxLength);
      }
    }
    return text;
  };
}

/** Translates canned lettering. Names and text that the user wrote stay as they are. */
export function translateCannedComic({ title, panels, subjectNames = [], language }) {
  const translateText = createTranslator(getCannedLanguage(language), subjectNames);
  return {
    title: translateText(title),
    panels: panels.map(({ caption, balloons, soundEffect }) => ({
      caption: translateText(caption),
      balloons: balloons.map(translateText),
      soundEffect: soundEffect && translateText(soundEffect),
    })),
  };
}
