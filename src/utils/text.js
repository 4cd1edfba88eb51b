// Whitespace, and the default-ignorable code points that a keyboard or a paste can produce.
const INVISIBLE_TEXT_PATTERN =
  /^(?:[\s\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\uffa0]|\u034f|[\ufe00-\ufe0f])+$/;

/** Text that shows nothing is empty, as on the server. */
export const normalizeText = (text) =>
  text.normalize('NFC').replace(INVISIBLE_TEXT_PATTERN, '').trim();

/** Counts code points after trimming and NFC normalization, as the server does. */
export const countCharacters = (text) => Array.from(normalizeText(text)).length;

/** `ranges` holds the first and last code point of each printable range. */
export function findUnprintableCharacter(text, ranges) {
  const isPrintable = (codePoint) =>
    ranges.some(([first, last]) => codePoint >= first && codePoint <= last);
  const characters = Array.from(normalizeText(text).replace(/\s/g, ''));
  return characters.find((character) => !isPrintable(character.codePointAt(0)));
}
