import { isRightToLeft } from '../lettering/typography/languages.js';

// ISO 639-1 codes, and zh-Hant. Lettering must have a bundled font for the script of each.
const CAPTION_LANGUAGE_CODES =
  'en de fr es it pt ja ko zh zh-Hant ar hi th ru uk pl cs sk hu ro bg el tr nl sv da no fi id ms vi he fa bn hr ca tl'.split(
    ' ',
  );

/** Beside Traditional Chinese, plain "Chinese" would not say which script `zh` uses. */
const NAMED_LOCALES = { zh: 'zh-Hans' };

/** Returns the name of the language `code` in `displayLanguage`, capitalized for a list. */
export function getLanguageName(code, displayLanguage) {
  const name = new Intl.DisplayNames(displayLanguage, { type: 'language' }).of(
    NAMED_LOCALES[code] ?? code,
  );
  return name[0].toLocaleUpperCase(displayLanguage) + name.slice(1);
}

export const CAPTION_LANGUAGES = CAPTION_LANGUAGE_CODES.map((code) => ({
  code,
  englishName: getLanguageName(code, 'en'),
  nativeName: getLanguageName(code, code),
  isRightToLeft: isRightToLeft(code),
}));

export function findCaptionLanguage(code) {
  return CAPTION_LANGUAGES.find((language) => language.code === code);
}
