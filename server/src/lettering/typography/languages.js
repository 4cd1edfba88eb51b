const RIGHT_TO_LEFT_LANGUAGES = ['ar', 'fa', 'he'];
const CASELESS_LANGUAGES = 'ar bn fa he hi ja ko th zh zh-Hant'.split(' ');

const LANGUAGES_BY_QUOTATION_MARKS = {
  '„“': ['bg', 'cs', 'de', 'hr', 'sk'],
  '„”': ['hu', 'pl', 'ro'],
  '«»': ['ar', 'ca', 'el', 'es', 'fa', 'fr', 'it', 'no', 'ru', 'uk'],
  '””': ['fi', 'sv'],
  '「」': ['ja', 'zh-Hant'],
  '""': ['he'],
};

export function isRightToLeft(language) {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language);
}

export function hasCapitals(language) {
  return !CASELESS_LANGUAGES.includes(language);
}

/** The opening and the closing mark, as a string of two characters. */
export function getQuotationMarks(language) {
  const entries = Object.entries(LANGUAGES_BY_QUOTATION_MARKS);
  return entries.find(([, languages]) => languages.includes(language))?.[0] ?? '“”';
}
