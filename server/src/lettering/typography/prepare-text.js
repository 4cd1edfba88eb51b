import { normalizeText } from '../../infrastructure/normalize-text.js';
import { getQuotationMarks, hasCapitals } from './languages.js';
import { NO_BREAK_SPACE, SOFT_HYPHEN } from './line-breaks.js';

/** The mathematical alphabets that "fancy text" keyboards type. U+2139 is an emoji. */
const STYLED_LETTER_PATTERN = /[\u{1d400}-\u{1d7ff}]|(?=\p{Letter})[\u2100-\u2138\u213c-\u2149]/gu;

export function replaceStyledLetters(text) {
  return text.replace(STYLED_LETTER_PATTERN, (letter) => letter.normalize('NFKC'));
}

function replaceTypewriterPunctuation(text, language) {
  const [opening, closing] = getQuotationMarks(language);
  return text
    .replace(/"([^"]*)"/g, `${opening}$1${closing}`)
    .replace(/(?<![\p{Letter}\p{Number}])'(?=\S.*'(?!\p{Letter}))/gu, '‘')
    .replaceAll("'", '’')
    .replaceAll('...', '…');
}

/** French sets a space inside guillemets and before two-part punctuation. */
function attachSpacedPunctuation(text) {
  return text.replace(/(?<=(?:^| )«) | (?=[!?:;]|»(?!\p{Letter}))/gu, NO_BREAK_SPACE);
}

/** The characters that are printed for `text`: one line, with typographic punctuation. */
export function prepareText(text, { language, isUppercase }) {
  const plainText = replaceStyledLetters(normalizeText(text))
    .replaceAll(SOFT_HYPHEN, '')
    .replace(/ {2,}/g, ' ');
  const punctuated = attachSpacedPunctuation(replaceTypewriterPunctuation(plainText, language));
  return isUppercase && hasCapitals(language)
    ? punctuated.toLocaleUpperCase(language).normalize('NFC')
    : punctuated;
}
