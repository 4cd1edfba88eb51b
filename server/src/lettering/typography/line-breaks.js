import danish from 'hyphen/da/index.js';
import german from 'hyphen/de/index.js';
import finnish from 'hyphen/fi/index.js';
import hungarian from 'hyphen/hu/index.js';
import dutch from 'hyphen/nl/index.js';
import norwegian from 'hyphen/no/index.js';
import swedish from 'hyphen/sv/index.js';

export const SOFT_HYPHEN = '\u00ad';
export const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';
const ZERO_WIDTH_SPACE = '\u200b';

/** Languages whose compound words can be wider than a caption. */
const HYPHENATORS = {
  da: danish,
  de: german,
  fi: finnish,
  hu: hungarian,
  nl: dutch,
  no: norwegian,
  sv: swedish,
};
const LONG_WORD_PATTERN = /\p{Letter}{18,}/gu;
/** A kanji or katakana word with its hiragana ending or particle, short enough for any line. */
const JAPANESE_PHRASE_PATTERN =
  /(?:\p{Script=Han}{1,3}|[\p{Script=Katakana}ー]{1,7})\p{Script=Hiragana}{0,4}/gu;

const wordSegmenter = new Intl.Segmenter('und', { granularity: 'word' });

function splitWords(text) {
  return Array.from(wordSegmenter.segment(text), ({ segment }) => segment);
}

function joinCharacters(text) {
  return [...text].join(WORD_JOINER);
}

export function hyphenateLongWords(text, language) {
  const hyphenator = HYPHENATORS[language];
  return text.replace(LONG_WORD_PATTERN, (word) => hyphenator?.hyphenateSync(word) ?? word);
}

function separateThaiWords(text) {
  return text.replace(/\p{Script=Thai}+/gu, (run) => splitWords(run).join(ZERO_WIDTH_SPACE));
}

function joinHangulWords(text) {
  return text.replace(/(?<=[\p{Letter}\p{Number}])(?=\p{Script=Hangul})/gu, WORD_JOINER);
}

function joinHanWords(text, language) {
  return language === 'ja'
    ? text.replace(JAPANESE_PHRASE_PATTERN, joinCharacters)
    : text.replace(/\p{Script=Han}+/gu, (run) => splitWords(run).map(joinCharacters).join(''));
}

/** French sets a space inside guillemets and before two-part punctuation. */
function attachSpacedPunctuation(text) {
  return text.replace(/(?<=(?:^| )«) | (?=[!?:;]|»(?!\p{Letter}))/gu, NO_BREAK_SPACE);
}

/**
 * Adds the invisible characters that Pango needs to break lines correctly. By itself it keeps
 * Chinese and Japanese punctuation on the right line, but it has no hyphenation patterns and no
 * Thai dictionary, and it breaks inside Chinese, Japanese and Korean words.
 */
export function insertLineBreakHints(text, language) {
  const steps = [
    attachSpacedPunctuation,
    hyphenateLongWords,
    separateThaiWords,
    joinHangulWords,
    joinHanWords,
  ];
  return steps.reduce((hintedText, step) => step(hintedText, language), text);
}
