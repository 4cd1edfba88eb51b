import { getLocales } from 'expo-localization';

export const PAPER_ASPECT_RATIOS = { a4: 210 / 297, letter: 8.5 / 11 };

// From the `paperSize` data of Unicode CLDR.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const getDevicePaperSize = () =>
  LETTER_REGION_CODES.includes(getLocales()[0].regionCode) ? 'letter' : 'a4';
