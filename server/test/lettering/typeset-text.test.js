import { chunk, uniq } from 'es-toolkit';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createSvg } from '../../src/lettering/svg.js';
import { drawText } from '../../src/lettering/typography/draw-text.js';
import { typesetText } from '../../src/lettering/typography/typeset-text.js';
import { anyLanguage, createAnyText, removeBreakCharacters } from './arbitraries.js';

const FONT_SIZE = 40;

function typesetSample(text, language, options) {
  return typesetText(text, { language, fontSize: FONT_SIZE, ...options });
}

function wrapText(text, language, emCount) {
  const { lines } = typesetSample(text, language, {
    maxWidth: emCount * FONT_SIZE,
    isSizeFixed: true,
  });
  return lines.map((line) => line.text);
}

function listGlyphs(block) {
  return block.lines.flatMap((line) => line.glyphs);
}

function listFontNames(block) {
  return uniq(listGlyphs(block).map((glyph) => glyph.fontName));
}

function rasterizeBlock(block) {
  const size = { width: Math.ceil(block.width) + 20, height: Math.ceil(block.height) + 20 };
  return sharp(createSvg(size, drawText(block, { x: 10, y: 10, fill: 'black' })));
}

describe('fonts', () => {
  test.each([
    ['Ça va, João? Größe ¿Sí?', 'Comic Relief'],
    ['Nguyễn', 'Noto Sans'],
    ['こんにちは', 'Noto Sans JP'],
    ['안녕하세요', 'Noto Sans KR'],
    ['கவின்', 'Noto Sans Tamil'],
    ['ਹਰਪ੍ਰੀਤ', 'Noto Sans Gurmukhi'],
    ['ધ્રુવ', 'Noto Sans Gujarati'],
    ['కృష్ణ', 'Noto Sans Telugu'],
    ['ಕಾವ್ಯ', 'Noto Sans Kannada'],
    ['അമ്മു', 'Noto Sans Malayalam'],
    ['ପ୍ରିୟା', 'Noto Sans Oriya'],
    ['නිමල්', 'Noto Sans Sinhala'],
    ['Արամ', 'Noto Sans Armenian'],
    ['ნინო', 'Noto Sans Georgian'],
    ['ሰላም', 'Noto Sans Ethiopic'],
    ['សុខា', 'Noto Sans Khmer'],
    ['ສົມ', 'Noto Sans Lao'],
    ['မြင့်', 'Noto Sans Myanmar'],
    ['𝓜𝓲𝓪', 'Comic Relief'],
  ])('"%s" in an English comic is set in %s alone', (text, fontName) => {
    expect(listFontNames(typesetSample(text, 'en'))).toEqual([fontName]);
  });

  test.each([
    ['ja', 'Noto Sans JP'],
    ['zh', 'Noto Sans SC'],
    ['zh-Hant', 'Noto Sans TC'],
  ])('an ideograph in %s has the form of %s', (language, fontName) => {
    expect(listFontNames(typesetSample('直', language))).toEqual([fontName]);
  });

  test.each([
    ['Mr. & Mrs. Lost', 'en', 'Bangers'],
    ['Mia и друзья', 'ru', 'Noto Sans/900Black_Italic'],
    ['Miaの冒険', 'ja', 'Noto Sans JP/900Black'],
  ])('the display text "%s" in %s is set in %s alone', (text, language, fontName) => {
    expect(listFontNames(typesetSample(text, language, { typeface: 'display' }))).toEqual([
      fontName,
    ]);
  });

  test('a Hindi conjunct is formed after a Latin name too', () => {
    const conjunctIds = listGlyphs(typesetSample('क्षि', 'hi')).map((glyph) => glyph.id);

    const glyphIds = listGlyphs(typesetSample('Mia क्षि', 'hi')).map((glyph) => glyph.id);

    expect(glyphIds.slice(3)).toEqual(conjunctIds);
  });

  test('a character without a font is omitted, not drawn as a box', () => {
    expect(listGlyphs(typesetSample('a𓀀b', 'en'))).toHaveLength(2);
  });
});

describe('emoji', () => {
  test.each(['👩🏽‍🚀', '👍🏿', '🇧🇷', '❤️', '1️⃣'])('%s is one glyph in colour', async (emoji) => {
    const block = typesetSample(emoji, 'en');

    const pixels = chunk([...(await rasterizeBlock(block).raw().toBuffer())], 4);

    expect(listGlyphs(block)).toHaveLength(1);
    expect(pixels.some(([red, , blue]) => Math.abs(red - blue) > 20)).toBe(true);
  });
});

describe('direction', () => {
  test('a Latin name keeps its order inside a right-to-left line', () => {
    const glyphs = listGlyphs(typesetSample('אב Mia גד', 'he'));

    expect(glyphs.map((glyph) => glyph.textIndex)).toEqual([8, 7, 3, 4, 5, 1, 0]);
  });

  test('right-to-left lines start at the right edge', () => {
    const { lines, width } = typesetSample('שלום לכולם, מה נשמע היום', 'he', {
      maxWidth: 8 * FONT_SIZE,
    });

    expect(lines.map((line) => line.x + line.width)).toEqual([
      expect.closeTo(width),
      expect.closeTo(width),
    ]);
  });
});

describe('characters', () => {
  test.each([
    ['Mr. & Mrs. Lost', 'en', 'Mr. & Mrs. Lost'],
    ['<3 Mia', 'en', '<3 Mia'],
    ['猫が逃げた！', 'ja', '猫が逃げた！'],
    ['𝓜𝓲𝓪 ℬℯ𝓃', 'en', 'Mia Ben'],
    [`"It's 'fine'..."`, 'en', '“It’s ‘fine’…”'],
    ["Get 'em", 'en', 'Get ’em'],
    ['Er sagt "Hallo"', 'de', 'Er sagt „Hallo“'],
    ['"待って"', 'ja', '「待って」'],
  ])('"%s" in %s is printed as "%s"', (text, language, expectedText) => {
    expect(typesetSample(text, language).text).toBe(expectedText);
  });

  test.each([
    ['Größe', 'de', 'GRÖSSE'],
    ['iyi ışık', 'tr', 'İYİ IŞIK'],
    ['καλημέρα', 'el', 'ΚΑΛΗΜΕΡΑ'],
    ['Miaの冒険', 'ja', 'Miaの冒険'],
  ])('"%s" in %s capitals is "%s"', (text, language, expectedText) => {
    expect(typesetSample(text, language, { isUppercase: true }).text).toBe(expectedText);
  });

  test('the ink of a block fills its box', async () => {
    const block = typesetSample('<b>Hi</b> & "bye"', 'en', { typeface: 'display' });

    const { info } = await rasterizeBlock(block).trim().toBuffer({ resolveWithObject: true });

    expect(Math.abs(info.width - block.width)).toBeLessThan(2);
    expect(Math.abs(info.height - block.height)).toBeLessThan(2);
  });
});

describe('line breaks', () => {
  test.each([3, 4, 5, 6, 7, 9, 12])('Japanese lines of %i em observe kinsoku', (emCount) => {
    const lines = wrapText('「待って！」と、ポチは走った。', 'ja', emCount);

    expect(lines.filter((line) => /^[、。！」っ]|「$/.test(line))).toEqual([]);
  });

  test.for([
    ['「待って！」と、ポチは走った。', 'ja', 9, ['「待って！」と、', 'ポチは走った。']],
    ['命がけでお皿を守ってね。', 'ja', 5.5, ['命がけで', 'お皿を', '守ってね。']],
    ['친구가 도착했습니다', 'ko', 7, ['친구가', '도착했습니다']],
    ['แมวกินปลา', 'th', 2.3, ['แมว', 'กิน', 'ปลา']],
    ['Geburtstagsüberraschung', 'de', 8, ['Geburtstags-', 'überraschung']],
    ['« Attends ! » dit-il', 'fr', 7.5, ['«\u00a0Attends\u00a0!\u00a0»', 'dit-il']],
    ['No word is left on its own', 'en', 11, ['No word is', 'left on its own']],
  ])('"%s" in %s breaks at %d em into %j', ([text, language, emCount, expectedLines]) => {
    expect(wrapText(text, language, emCount)).toEqual(expectedLines);
  });

  test('a title shrinks a little rather than break a word', () => {
    const { lines } = typesetSample('Geburtstagsüberraschung', 'de', { maxWidth: 11 * FONT_SIZE });

    expect(lines).toHaveLength(1);
  });
});

test('any title fits its box with every character', () => {
  const box = { maxWidth: 2244, maxHeight: 270 };
  const property = fc.property(createAnyText(60), anyLanguage, (text, language) => {
    const block = typesetText(text, { language, typeface: 'display', fontSize: 250, ...box });

    const lineText = block.lines.map((line) => line.text).join('');
    expect(block.width).toBeLessThan(box.maxWidth + 0.01);
    expect(block.height).toBeLessThan(box.maxHeight + 0.01);
    expect(removeBreakCharacters(lineText)).toBe(removeBreakCharacters(block.text));
  });
  fc.assert(property, { seed: 1, numRuns: 80 });
});
