import { memoize, uniq } from 'es-toolkit';
import { openSync } from 'fontkit';
import { FONT_VARIANTS, getFontPath } from './fonts.js';

/**
 * Languages that Comic Relief cannot set. A language's family leads the fallback list, so that
 * shared characters (Han ideographs, quotation marks) take that language's forms.
 */
const LANGUAGE_TYPEFACES = {
  ar: { family: 'Noto Sans Arabic', lineHeight: 1.5 },
  bn: { family: 'Noto Sans Bengali', lineHeight: 1.4 },
  fa: { family: 'Noto Sans Arabic', lineHeight: 1.5 },
  he: { family: 'Noto Sans Hebrew', lineHeight: 1.2 },
  hi: { family: 'Noto Sans Devanagari', lineHeight: 1.4 },
  ja: { family: 'Noto Sans JP', lineHeight: 1.25 },
  ko: { family: 'Noto Sans KR', lineHeight: 1.25 },
  th: { family: 'Noto Sans Thai', lineHeight: 1.45 },
  vi: { family: 'Noto Sans', lineHeight: 1.3 },
  zh: { family: 'Noto Sans SC', lineHeight: 1.25 },
};
const DEFAULT_TYPEFACE = { family: 'Comic Relief', lineHeight: 1.18 };
const NOTO_FAMILIES = Object.keys(FONT_VARIANTS).filter((family) => family.startsWith('Noto'));
const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'fa', 'he'];

const openFont = memoize((family) => openSync(getFontPath(family)));

export function isRightToLeft(language) {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language);
}

/** Whether `family` has a glyph for every letter and accent of `text`. */
export function hasAllLetters(family, text) {
  const font = openFont(family);
  const letters = text.match(/[\u0300-\u036f\p{Letter}]/gu) ?? [];
  return letters.every((letter) => font.hasGlyphForCodePoint(letter.codePointAt(0)));
}

export function getCaptionTypeface(language) {
  const { family, lineHeight } = LANGUAGE_TYPEFACES[language] ?? DEFAULT_TYPEFACE;
  return { families: uniq([family, ...NOTO_FAMILIES]), style: 'Bold', lineHeight };
}

/** Bangers when it has every letter of `title`; otherwise the whole title is in black Noto. */
export function getTitleTypeface(title, language) {
  if (hasAllLetters('Bangers', title)) {
    const lineHeight = language === 'vi' ? 1.3 : 1.05;
    return { families: ['Bangers', ...NOTO_FAMILIES], style: '', lineHeight, sizeRatio: 1 };
  }
  const { family, lineHeight } = LANGUAGE_TYPEFACES[language] ?? {
    family: 'Noto Sans',
    lineHeight: 1.15,
  };
  const style = family === 'Noto Sans' ? 'Heavy Italic' : 'Heavy';
  return { families: uniq([family, ...NOTO_FAMILIES]), style, lineHeight, sizeRatio: 0.78 };
}
