import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { CAPTION_LANGUAGES } from '../../src/catalog/caption-languages.js';
import { loadFont } from '../../src/lettering/typography/fonts.js';
import { getTypeface } from '../../src/lettering/typography/typefaces.js';

function listCharacters(first, last) {
  return String.fromCodePoint(...range(first.codePointAt(0), last.codePointAt(0) + 1));
}

const LATIN = listCharacters('a', 'z');
const RUSSIAN = listCharacters('а', 'я');
const ARABIC = listCharacters('ء', 'غ') + listCharacters('ف', 'ْ') + '،؛؟٠١٢٣٤٥٦٧٨٩';
const ALPHABETS = {
  ar: ARABIC,
  bg: RUSSIAN,
  bn: 'অআইঈউঊঋএঐওঔকখগঘঙচছজঝঞটঠডঢণতথদধনপফবভমযরলশষসহৎািীুূৃেৈোৌ্ংঃঁ়।০১২৩৪৫৬৭৮৯',
  ca: `${LATIN}àçéèíïóòúü·`,
  cs: `${LATIN}áčďéěíňóřšťúůýž`,
  da: `${LATIN}æøåé`,
  de: `${LATIN}äöüß„“`,
  el: `${listCharacters('ά', 'ώ')}«»`,
  en: `${LATIN}‘’“”`,
  es: `${LATIN}áéíñóúü¿¡`,
  fa: `${ARABIC}پچژکگی۰۱۲۳۴۵۶۷۸۹`,
  fi: `${LATIN}åäöšž`,
  fr: `${LATIN}àâæçéèêëîïôœùûüÿ«»`,
  he: `${listCharacters('א', 'ת')}׳״־`,
  hi: listCharacters('ँ', '९'),
  hr: `${LATIN}čćđšž`,
  hu: `${LATIN}áéíóöőúüű`,
  id: LATIN,
  it: `${LATIN}àèéìòù`,
  ja: `${listCharacters('ぁ', 'ゖ')}${listCharacters('ァ', 'ー')}猫逃待走働込駅鬱々「」、。！？`,
  ko: listCharacters('가', '힣'),
  ms: LATIN,
  nl: `${LATIN}áéëïóöü`,
  no: `${LATIN}æøåéòô`,
  pl: `${LATIN}ąćęłńóśźż`,
  pt: `${LATIN}áâãàçéêíóôõú`,
  ro: `${LATIN}ăâîșț`,
  ru: `${RUSSIAN}ё«»—`,
  sk: `${LATIN}áäčďéíĺľňóôŕšťúýž`,
  sv: `${LATIN}åäöé`,
  th: listCharacters('ก', 'ฺ') + listCharacters('฿', '๙'),
  tl: `${LATIN}ñ`,
  tr: `${LATIN}çğıöşü`,
  uk: `${RUSSIAN}ґєії’`,
  vi: `${LATIN}àáâãèéêìíòóôõùúýăđĩũơư${listCharacters('Ạ', 'ỹ')}`,
  zh: `${listCharacters('一', '龥')}，。！？“”《》`,
  'zh-Hant': '貓狗們說這裡臺灣龜鬱麼為嗎，。！？「」',
};

function listMissingCharacters(text, { typefaceName, language }) {
  const [fontName] = getTypeface(typefaceName, { language, text }).fontNames;
  return [...text].filter((character) => !loadFont(fontName).hasCharacter(character));
}

describe.each(CAPTION_LANGUAGES)('$englishName', ({ code: language }) => {
  const capitals = ALPHABETS[language].toLocaleUpperCase(language).normalize('NFC');

  test('has its whole alphabet in one body font', () => {
    const text = `${ALPHABETS[language]}${capitals}0123456789.,!?…`;

    expect(listMissingCharacters(text, { typefaceName: 'body', language })).toEqual([]);
  });

  test('has its whole alphabet in one display font', () => {
    expect(listMissingCharacters(capitals, { typefaceName: 'display', language })).toEqual([]);
  });
});
