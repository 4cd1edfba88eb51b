export const normalizeText = (text) => text.trim().normalize('NFC');

/** Counts code points after trimming and NFC normalization, as the server does. */
export const countCharacters = (text) => Array.from(normalizeText(text)).length;
