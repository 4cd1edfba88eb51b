export const normalizeText = (text) => text.trim().normalize('NFC');

/** Counts code points after trimming and NFC normalization, as the server does. */
export const countCharacters = (text) => Array.from(normalizeText(text)).length;

/** `ranges` holds the first and last code point of each printable range. */
export function findUnprintableCharacter(text, ranges) {
  const isPrintable = (codePoint) =>
    ranges.some(([first, last]) => codePoint >= first && codePoint <= last);
  const characters = Array.from(normalizeText(text).replace(/\s/g, ''));
  return characters.find((character) => !isPrintable(character.codePointAt(0)));
}
