const INVISIBLE_TEXT_PATTERN = /^[\s\p{Default_Ignorable_Code_Point}]+$/u;
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

export const removeInvisibleCharacters = (text) => text.replace(INVISIBLE_CHARACTER_PATTERN, '');

/** Invisible text is empty, as on the server. */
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

const NEAR_LIMIT_RATIO = 0.8;

/** Whether `characterCount` is close enough to `maxLength` to show a counter. */
export const isNearLimit = (characterCount, maxLength) =>
  characterCount >= maxLength * NEAR_LIMIT_RATIO;
