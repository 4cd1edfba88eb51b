import { uniq } from 'es-toolkit';
import { EMOJI_FAMILY, loadFont, NOTO_FAMILIES } from './fonts.js';

/**
 * Languages that Comic Relief cannot set. A language's family leads the fallback list, so that
 * shared characters (Han ideographs, quotation marks) take that language's forms.
 */
const LANGUAGE_TYPEFACES = {
  ar: { family: 'Noto Sans Arabic', lineHeight: 1.35 },
  bn: { family: 'Noto Sans Bengali', lineHeight: 1.3 },
  fa: { family: 'Noto Sans Arabic', lineHeight: 1.35 },
  he: { family: 'Noto Sans Hebrew', lineHeight: 1.1 },
  hi: { family: 'Noto Sans Devanagari', lineHeight: 1.3 },
  ja: { family: 'Noto Sans JP', lineHeight: 1.2 },
  ko: { family: 'Noto Sans KR', lineHeight: 1.2 },
  th: { family: 'Noto Sans Thai', lineHeight: 1.35 },
  vi: { family: 'Noto Sans', lineHeight: 1.25 },
  zh: { family: 'Noto Sans SC', lineHeight: 1.2 },
  'zh-Hant': { family: 'Noto Sans TC', lineHeight: 1.2 },
};
const DEFAULT_TYPEFACE = { family: 'Comic Relief', lineHeight: 1.1 };

/** Every typeface falls back on these, so they define what is printable. */
export const FALLBACK_FAMILIES = [DEFAULT_TYPEFACE.family, ...NOTO_FAMILIES, EMOJI_FAMILY];

/** Whether the font has a glyph for every letter and accent of `text`. */
function hasAllLetters(fontName, text) {
  const letters = text.match(/[\u0300-\u036f\p{Letter}]/gu) ?? [];
  return letters.every(loadFont(fontName).hasCharacter);
}

function getBodyTypeface(language) {
  const { family, lineHeight } = LANGUAGE_TYPEFACES[language] ?? DEFAULT_TYPEFACE;
  return { fontNames: uniq([family, ...FALLBACK_FAMILIES]), lineHeight, sizeRatio: 1 };
}

/** `font` when it has every letter of `text`; otherwise all of `text` is in black Noto. */
function getDisplayTypeface({ language, text, font }) {
  const displayName = font ? `${font.family}/${font.variant}` : 'Bangers';
  const getBlackFontName = (family) => `${family}/900Black`;
  const fallbackNames = [...NOTO_FAMILIES.map(getBlackFontName), ...FALLBACK_FAMILIES];
  if (hasAllLetters(displayName, text)) {
    const lineHeight = font?.lineHeight ?? 0.95;
    return { fontNames: [displayName, ...fallbackNames], lineHeight, sizeRatio: 1 };
  }
  const { family = 'Noto Sans', lineHeight = 1.05 } = LANGUAGE_TYPEFACES[language] ?? {};
  const fontName = family === 'Noto Sans' ? 'Noto Sans/900Black_Italic' : getBlackFontName(family);
  return { fontNames: uniq([fontName, ...fallbackNames]), lineHeight, sizeRatio: 0.78 };
}

/**
 * @param {'body' | 'display'} name
 * @returns {{ fontNames: string[], lineHeight: number, sizeRatio: number }} `sizeRatio` evens out
 *   the apparent size of narrow Bangers and wide Noto.
 */
export function getTypeface(name, { language, text, font }) {
  return name === 'display'
    ? getDisplayTypeface({ language, text, font })
    : getBodyTypeface(language);
}
