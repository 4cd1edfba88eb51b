import { escape } from 'es-toolkit';
import { insertLineBreakHints } from './line-breaks.js';
import { hasAllLetters, isRightToLeft } from './typefaces.js';

const LEFT_TO_RIGHT_MARK = '\u200e';
const RIGHT_TO_LEFT_MARK = '\u200f';
const ALPHABETIC_WORD_PATTERN =
  /((?:[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}]\p{Mark}*\u00ad?)+)/u;

/** Pango falls back letter by letter, which would mix two faces in a name such as "Nguyễn". */
function createWordMarkup(word, family) {
  return hasAllLetters(family, word)
    ? escape(word)
    : `<span face="Noto Sans">${escape(word)}</span>`;
}

/** Pango markup that shows `text` literally, in the direction and letter forms of `language`. */
export function createTextMarkup(text, { language, typeface, color }) {
  const content = insertLineBreakHints(text, language)
    .split(ALPHABETIC_WORD_PATTERN)
    .map((part, index) => (index % 2 ? createWordMarkup(part, typeface.families[0]) : escape(part)))
    .join('');
  const directionMark = isRightToLeft(language) ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
  return `<span lang="${escape(language)}" foreground="${color}">${directionMark}${content}</span>`;
}
