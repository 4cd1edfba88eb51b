import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { range } from 'es-toolkit';
import { openSync } from 'fontkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { CAPTION_LANGUAGES } from '../../src/catalog/caption-languages.js';
import { getFontPath } from '../../src/lettering/typography/fonts.js';
import { getCaptionTypeface, getTitleTypeface } from '../../src/lettering/typography/typefaces.js';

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
};

function listMissingCharacters(text, families) {
  const fonts = families.map((family) => openSync(getFontPath(family)));
  return [...text].filter(
    (character) => !fonts.some((font) => font.hasGlyphForCodePoint(character.codePointAt(0))),
  );
}

describe.each(CAPTION_LANGUAGES)('$englishName', ({ code }) => {
  const capitals = ALPHABETS[code].toLocaleUpperCase(code).normalize('NFC');

  test('has its whole alphabet in one caption font', () => {
    const [family] = getCaptionTypeface(code).families;

    expect(listMissingCharacters(`${ALPHABETS[code]}${capitals}0123456789.,!?…`, [family])).toEqual(
      [],
    );
  });

  test('has its whole alphabet in one title font', () => {
    const [family] = getTitleTypeface(capitals, code).families;

    expect(listMissingCharacters(capitals, [family])).toEqual([]);
  });
});

test.each(['Ça va, João? Größe ¿Sí?', 'こんにちは', '안녕하세요', '♥★♪🐶'])(
  'an English caption has a glyph for every character of "%s"',
  (text) => {
    expect(listMissingCharacters(text, getCaptionTypeface('en').families)).toEqual([]);
  },
);

/** Whether a new process that has Poppins as a system font can draw with it after `setupScript`. */
async function canUseSystemFont(setupScript) {
  const directory = await mkdtemp(path.join(tmpdir(), 'panelkin-fonts-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const configurationPath = path.join(directory, 'fonts.conf');
  const fontDirectories = ['Poppins', 'Comic Relief'].map(
    (family) => `<dir>${path.dirname(getFontPath(family, '700Bold'))}</dir>`,
  );
  await writeFile(
    configurationPath,
    `<fontconfig>${fontDirectories.join('')}<cachedir>${directory}</cachedir></fontconfig>`,
  );
  const script = `
    const { default: sharp } = await import('sharp');
    await sharp(Buffer.from('<svg width="9" height="9"><circle r="4"/></svg>')).toBuffer();
    ${setupScript}
    const renderText = (font) => sharp({ text: { text: 'Panelkin', font } }).raw().toBuffer();
    const preferred = await renderText('Poppins,Comic Relief, Bold 40');
    console.log(!preferred.equals(await renderText('Comic Relief, Bold 40')));`;
  const env = { ...process.env, FONTCONFIG_FILE: configurationPath };
  const options = { env, cwd: import.meta.dirname };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '-e', script],
    options,
  );
  return stdout.includes('true');
}

describe('a system font', () => {
  test('is used by sharp alone', async () => {
    expect(await canUseSystemFont('')).toBe(true);
  });

  test('is excluded by the font module, even when sharp was imported and used first', async () => {
    const setupScript = `
      const { registerFonts } = await import('../../src/lettering/typography/fonts.js');
      await registerFonts();`;

    expect(await canUseSystemFont(setupScript)).toBe(false);
  });
});
