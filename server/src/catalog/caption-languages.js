// ISO 639-1 codes. Page composition must have a bundled font for the script of each.
const CAPTION_LANGUAGE_CODES =
  'en de fr es it pt ja ko zh ar hi th ru uk pl cs sk hu ro bg el tr nl sv da no fi id ms vi he fa bn hr ca tl'.split(
    ' ',
  );

const RIGHT_TO_LEFT_CODES = ['ar', 'he', 'fa'];

/** Returns the name of the language `code` in `displayLanguage`, capitalized for a list. */
export function getLanguageName(code, displayLanguage) {
  const name = new Intl.DisplayNames(displayLanguage, { type: 'language' }).of(code);
  return name[0].toLocaleUpperCase(displayLanguage) + name.slice(1);
}

export const CAPTION_LANGUAGES = CAPTION_LANGUAGE_CODES.map((code) => ({
  code,
  englishName: getLanguageName(code, 'en'),
  nativeName: getLanguageName(code, code),
  isRightToLeft: RIGHT_TO_LEFT_CODES.includes(code),
}));

export function findCaptionLanguage(code) {
  return CAPTION_LANGUAGES.find((language) => language.code === code);
}
