import { maxBy, pick, uniq } from 'es-toolkit';
import { countCodePoints } from '../../../src/models/prompts/prompt-text.js';
import { findPropNames } from '../scene-format.js';
import { readStoryData } from './story-data.js';

const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });
const MAX_WHOLE_WORD_LENGTH = 4;

// Scripts other than Latin attach particles and articles to a word, so their keywords match anywhere.
function hasKeyword({ text, words }, keyword) {
  if (/[ -]/.test(keyword)) return words.join(' ').includes(keyword.replace('-', ' '));
  if (!/^\p{Script=Latin}/u.test(keyword)) return text.includes(keyword);
  if (keyword.length > MAX_WHOLE_WORD_LENGTH) return words.some((word) => word.startsWith(keyword));
  return words.includes(keyword) || words.includes(`${keyword}s`);
}

function listWords(text) {
  return [...wordSegmenter.segment(text)]
    .filter(({ isWordLike }) => isWordLike)
    .map(({ segment }) => segment);
}

function findTopicWord(text, maxLength) {
  const words = listWords(text).filter((word) => countCodePoints(word) <= maxLength);
  return words.find((word) => findPropNames(word).length > 0) ?? maxBy(words, countCodePoints);
}

/**
 * The `backdrops`, `outfit` and `props` that suit `text`, and its `topic`: a noun in `language`, or else a
 * word of `text` with at most `maxTopicLength` characters.
 */
export function findTheme(text, { language, maxTopicLength }) {
  const { themes, defaultTheme } = readStoryData('themes');
  const lowerCaseText = text.normalize().toLowerCase();
  const story = { text: lowerCaseText, words: lowerCaseText.match(/\p{L}+/gu) ?? [] };
  const matches = themes.filter(({ topic, keywords = '' }) =>
    [...Object.values(topic), ...(keywords.match(/\S+/g) ?? [])].some((keyword) =>
      hasKeyword(story, keyword.toLowerCase()),
    ),
  );
  const props = uniq([...matches.map(({ prop }) => prop), ...findPropNames(text)]);
  return {
    ...pick({ ...defaultTheme, ...matches.find(({ backdrops }) => backdrops) }, [
      'backdrops',
      'outfit',
    ]),
    props: props.length > 0 ? props : [defaultTheme.prop],
    topic:
      matches[0]?.topic[language] ??
      findTopicWord(text, maxTopicLength) ??
      defaultTheme.topic[language],
  };
}
