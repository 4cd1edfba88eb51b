import danish from 'hyphen/da/index.js';
import german from 'hyphen/de/index.js';
import finnish from 'hyphen/fi/index.js';
import hungarian from 'hyphen/hu/index.js';
import dutch from 'hyphen/nl/index.js';
import norwegian from 'hyphen/no/index.js';
import swedish from 'hyphen/sv/index.js';

const NO_BREAK_SPACE = '\u00a0';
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
const LONG_WORD_PATTERN = /\p{Letter}{16,}/gu;

const thaiSegmenter = new Intl.Segmenter('th', { granularity: 'word' });

function hyphenateLongWords(text, language) {
  const hyphenator = HYPHENATORS[language];
  return hyphenator
    ? text.replace(LONG_WORD_PATTERN, (word) => hyphenator.hyphenateSync(word))
    : text;
}

function separateThaiWords(text) {
  return text.replace(/\p{Script=Thai}+/gu, (run) =>
    Array.from(thaiSegmenter.segment(run), ({ segment }) => segment).join(ZERO_WIDTH_SPACE),
  );
}

function joinHangulSyllables(text) {
  return text.replace(/(?<=[\p{Letter}\p{Number}])(?=\p{Script=Hangul})/gu, WORD_JOINER);
}

/** French sets a space inside guillemets and before two-part punctuation. */
function attachSpacedPunctuation(text) {
  return text.replace(/(?<=«) | (?=[!?:;»])/g, NO_BREAK_SPACE);
}

/**
 * Adds the invisible characters that Pango needs to break lines correctly. By itself it follows
 * the Chinese and Japanese rules, but it has no hyphenation patterns and no Thai dictionary, and
 * it breaks inside Korean words.
 */
export function insertLineBreakHints(text, language) {
  const hyphenatedText = hyphenateLongWords(attachSpacedPunctuation(text), language);
  return joinHangulSyllables(separateThaiWords(hyphenatedText));
}
