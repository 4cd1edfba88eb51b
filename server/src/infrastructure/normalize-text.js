/** Returns one line of trimmed NFC text, the form in which limits are counted. Invisible text is empty. */
export function normalizeText(text) {
  return text
    .toWellFormed()
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]/gu, ' ')
    .normalize('NFC')
    .replace(/^[\s\p{Default_Ignorable_Code_Point}]+$/u, '')
    .trim();
}
