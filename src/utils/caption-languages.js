import { getLocales } from 'expo-localization';

const DEFAULT_CODE = 'en';

// Device codes that differ from the API's. Android before 15 can report the legacy `iw` and `in`.
const CODE_ALIASES = { nb: 'no', nn: 'no', fil: 'tl', iw: 'he', in: 'id' };

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

const normalizeForSearch = (text) =>
  text.toLowerCase().normalize('NFD').replace(COMBINING_ACCENTS, '').replace(/\s+/g, '');

/** The script decides, and without one the tag's region: zh-Hans-HK is Simplified Chinese. */
function isTraditionalChinese(languageTag) {
  const [language, scriptOrRegion] = languageTag.split('-');
  return language === 'zh' && ['Hant', ...TRADITIONAL_CHINESE_REGIONS].includes(scriptOrRegion);
}

function getCaptionCode({ languageTag, languageCode }) {
  if (isTraditionalChinese(languageTag)) return 'zh-Hant';
  return CODE_ALIASES[languageCode] ?? languageCode;
}

/** Returns the code of the device's most preferred language among `languages`, or English. */
export function getDeviceCaptionCode(languages) {
  const deviceCodes = getLocales().map(getCaptionCode);
  const isSupported = (deviceCode) => languages.some(({ code }) => code === deviceCode);
  return deviceCodes.find(isSupported) ?? DEFAULT_CODE;
}

/** Matches the translated, native and English names, ignoring case, accents and spaces. */
export function searchLanguages(languages, searchText) {
  const searchTerm = normalizeForSearch(searchText);
  return languages.filter(({ name, nativeName, englishName }) =>
    [name, nativeName, englishName].some((text) => normalizeForSearch(text).includes(searchTerm)),
  );
}
