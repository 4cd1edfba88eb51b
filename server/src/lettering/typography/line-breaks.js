import { createRequire } from 'node:module';
import { memoize } from 'es-toolkit';
import { LineBreaker } from 'linebreak';

export const SOFT_HYPHEN = '\u00ad';
export const NO_BREAK_SPACE = '\u00a0';

/** How far a line break may go against the language's rules. Each level includes the earlier ones. */
export const BREAK_LEVELS = { betweenWords: 0, insideWords: 1, anywhere: 2 };

/** `penalty` is compared with the square of a line's deviation from its ideal width, in em. */
const BREAK_KINDS = {
  afterSentence: { level: BREAK_LEVELS.betweenWords, penalty: -3 },
  afterClause: { level: BREAK_LEVELS.betweenWords, penalty: -1.5 },
  afterWord: { level: BREAK_LEVELS.betweenWords, penalty: 0 },
  insidePhrase: { level: BREAK_LEVELS.insideWords, penalty: 10 },
  hyphenated: { level: BREAK_LEVELS.insideWords, penalty: 12, suffix: '-' },
  insideWord: { level: BREAK_LEVELS.insideWords, penalty: 30 },
  forced: { level: BREAK_LEVELS.anywhere, penalty: 100 },
  forcedBeforePunctuation: { level: BREAK_LEVELS.anywhere, penalty: 400 },
};

/** Languages whose compound words can be wider than a balloon. */
const HYPHENATED_LANGUAGES = ['da', 'de', 'fi', 'hu', 'nl', 'no', 'sv'];
const LONG_WORD_PATTERN = /\p{Letter}{12,}/gu;
const MIN_HYPHENATED_PART_LENGTH = 3;
const CJK_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー]/u;
/** Scripts without spaces, whose words the Unicode line breaking algorithm leaves to a dictionary. */
const DICTIONARY_SCRIPT_PATTERN = /[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]{2}/u;
/** A Japanese phrase starts with a kanji, katakana or Latin word, or with an honorific prefix. */
const JAPANESE_PHRASE_START_PATTERN =
  /(?<=\p{sc=Hiragana})(?:(?<![おご])\P{sc=Hiragana}|[おご]\p{sc=Han})|(?<=を)|(?<=\P{sc=Hiragana}[はがにもの])(?![はもでにの])\p{sc=Hiragana}{3}/uy;

const require = createRequire(import.meta.url);
const loadHyphenator = memoize((language) => require(`hyphen/${language}/index.js`));
const wordSegmenter = new Intl.Segmenter('und', { granularity: 'word' });
const graphemeSegmenter = new Intl.Segmenter('und', { granularity: 'grapheme' });

function listSegmentStarts(text, segmenter) {
  return Array.from(segmenter.segment(text), ({ index }) => index);
}

function listUnicodeBreaks(text) {
  const breaker = new LineBreaker(text);
  const indexes = [];
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak())
    indexes.push(next.position);
  return indexes;
}

function listHyphenationPoints(text, language) {
  if (!HYPHENATED_LANGUAGES.includes(language)) return [];
  return [...text.matchAll(LONG_WORD_PATTERN)].flatMap(({ 0: word, index }) => {
    const syllables = loadHyphenator(language).hyphenateSync(word).split(SOFT_HYPHEN);
    return syllables
      .map((_, count) => syllables.slice(0, count).join('').length)
      .filter((length) => Math.min(length, word.length - length) >= MIN_HYPHENATED_PART_LENGTH)
      .map((length) => index + length);
  });
}

function isJapanesePhraseStart(text, index) {
  JAPANESE_PHRASE_START_PATTERN.lastIndex = index;
  return JAPANESE_PHRASE_START_PATTERN.test(text);
}

/** The Unicode algorithm observes kinsoku, but breaks inside Chinese, Japanese and Korean words. */
function classifyUnicodeBreak(text, index, { language, wordStarts }) {
  const before = text.slice(Math.max(0, index - 3), index);
  if (/[.!?…。！？؟।][”’»」]?\s?$/u.test(before)) return 'afterSentence';
  if (/[,:;、，،]\s?$/u.test(before)) return 'afterClause';
  const pair = text.slice(index - 1, index + 1);
  if (!CJK_PATTERN.test(pair) || /[^\p{Letter}\p{Number}]/u.test(pair)) return 'afterWord';
  if (/\p{sc=Hangul}/u.test(pair) || !wordStarts.includes(index)) return 'insideWord';
  return language !== 'ja' || isJapanesePhraseStart(text, index) ? 'afterWord' : 'insidePhrase';
}

/** Where a line of `text` may end at `level`: `{ index, penalty, suffix? }`, in ascending order. */
export function listBreakPoints(text, { language, level }) {
  const listIfAllowed = (kind, listIndexes) =>
    BREAK_KINDS[kind].level <= level ? listIndexes().map((index) => [index, kind]) : [];
  const needsDictionary = CJK_PATTERN.test(text) || DICTIONARY_SCRIPT_PATTERN.test(text);
  const wordStarts = needsDictionary ? listSegmentStarts(text, wordSegmenter) : [];
  const kindsByIndex = new Map([
    ...listIfAllowed('forced', () => listSegmentStarts(text, graphemeSegmenter)),
    ...listIfAllowed('forcedBeforePunctuation', () =>
      Array.from(text.matchAll(/[\p{Punctuation}\u00a0]/gu), ({ index }) => index),
    ),
    ...listIfAllowed('hyphenated', () => listHyphenationPoints(text, language)),
    ...wordStarts
      .filter((index) => DICTIONARY_SCRIPT_PATTERN.test(text.slice(index - 1, index + 1)))
      .map((index) => [index, 'afterWord']),
    ...listUnicodeBreaks(text).map((index) => [
      index,
      classifyUnicodeBreak(text, index, { language, wordStarts }),
    ]),
  ]);
  return [...kindsByIndex]
    .filter(([index]) => index > 0 && index < text.length && text[index] !== ' ')
    .map(([index, kind]) => ({ index, ...BREAK_KINDS[kind] }))
    .filter((point) => point.level <= level)
    .sort((first, second) => first.index - second.index);
}
