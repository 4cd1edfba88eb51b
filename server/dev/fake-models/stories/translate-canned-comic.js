import { getTemplateTitle } from '../../../src/catalog/catalog-text.js';
import { TEMPLATES } from '../../../src/catalog/templates.js';
import { addIntroduction, formatCaption, getBeatCaptions, getCannedLanguage } from './captions.js';
import { CAPTIONS, OWN_STORY_IDS } from './story-data.js';

/** Every title and caption that a canned script can hold, in the same order for each language. */
function listCannedTexts(language, names) {
  const templateBeats = TEMPLATES.flatMap(({ id }) => getBeatCaptions(id, language));
  const patterns = [
    ...CAPTIONS[language].asides,
    ...OWN_STORY_IDS.flatMap((id) => getBeatCaptions(id, language)),
  ];
  return [
    ...TEMPLATES.map(({ id }) => getTemplateTitle(id, language)),
    ...templateBeats,
    ...templateBeats.map((beat) => addIntroduction(beat, names, language)),
    ...['', ...names].flatMap((name) => patterns.map((pattern) => formatCaption(pattern, name))),
  ];
}

// The client collapses all white space, such as French no-break spaces, before it stores a text.
function getLookupKey(text) {
  return text.replace(/\s/g, '');
}

/** Translates canned text. Text that the user wrote stays as it is. */
export function translateCannedComic({ title, captions, subjectNames, language }) {
  const targetTexts = listCannedTexts(getCannedLanguage(language), subjectNames);
  const sourceKeyLists = Object.keys(CAPTIONS).map((code) =>
    listCannedTexts(code, subjectNames).map(getLookupKey),
  );
  function translateText(text) {
    const indexes = sourceKeyLists.map((keys) => keys.indexOf(getLookupKey(text)));
    return targetTexts[indexes.find((index) => index >= 0)] ?? text;
  }
  return { title: translateText(title), captions: captions.map(translateText) };
}
