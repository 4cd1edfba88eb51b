import { escape } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CAPTION_LANGUAGES } from '../../src/catalog/caption-languages.js';
import { getPageLayout } from '../../src/pages/page-layout.js';
import { createCaptionBlock, renderCaptions } from '../../src/pages/render-captions.js';
import { renderTitle } from '../../src/pages/render-title.js';
import { insertLineBreakHints } from '../../src/lettering/typography/line-breaks.js';
import { renderText } from '../../src/lettering/typography/render-text.js';
import { getTitleTypeface } from '../../src/lettering/typography/typefaces.js';
import { getInkArea, hashRaster } from '../pages/test-images.js';

const SINGLE_LINE = { fontSize: 40, width: 8000 };
const SMALLEST_BOX = getPageLayout(16).cell.captionBox;
const PIXELS_PER_POINT = 300 / 72;

function renderCaption(text, language, size = SINGLE_LINE) {
  return renderText(createCaptionBlock(text, language), size);
}

/** Draws `lines` with explicit line breaks and none of the caption markup. */
function renderLines(lines, { language, family }) {
  const { typeface } = createCaptionBlock('', language);
  const text = lines.join('\n');
  const markup = `<span lang="${language}" foreground="#16101F">${escape(text)}</span>`;
  const families = family ? [family] : typeface.families;
  return renderText({ text, markup, typeface: { ...typeface, families } }, SINGLE_LINE);
}

describe('captions', () => {
  test.each([
    { text: '猫が逃げた！', language: 'ja', family: 'Noto Sans JP' },
    { text: 'Mr. & Mrs. Lost', language: 'en', family: 'Comic Relief' },
    { text: '<3 Mia', language: 'en', family: 'Comic Relief' },
    { text: '<b>Hi</b> &amp; "bye"', language: 'en', family: 'Comic Relief' },
    { text: 'Nguyễn', language: 'en', family: 'Noto Sans' },
  ])('"$text" is drawn literally and all in $family', async ({ text, language, family }) => {
    const expected = await renderLines([text], { language, family });

    expect(hashRaster(await renderCaption(text, language))).toBe(hashRaster(expected));
  });

  test('an ideograph has different forms in Chinese and Japanese', async () => {
    const [chinese, japanese] = await Promise.all([
      renderCaption('直', 'zh'),
      renderCaption('直', 'ja'),
    ]);

    expect(hashRaster(chinese)).not.toBe(hashRaster(japanese));
  });

  test('an emoji sequence is drawn as one coloured glyph', async () => {
    const { data, width } = await renderCaption('👩🏽‍🚀', 'en');

    expect(width).toBeLessThan(1.5 * SINGLE_LINE.fontSize);
    expect(data.some((value, index) => index % 4 === 0 && value > 200)).toBe(true);
  });

  test('90 German characters fit the smallest cell at 7 pt or more, with none lost', async () => {
    const text =
      'Die Geburtstagsüberraschungsparty begann pünktlich, nur das Geburtstagskind fehlte völlig!';

    const [caption] = await renderCaptions([text], { language: 'de', box: SMALLEST_BOX });

    const singleLine = await renderCaption(text, 'de', {
      ...SINGLE_LINE,
      fontSize: caption.fontSize,
    });
    expect(text).toHaveLength(90);
    expect(caption.fontSize / PIXELS_PER_POINT).toBeGreaterThanOrEqual(7);
    expect(getInkArea(caption) / getInkArea(singleLine)).toBeCloseTo(1, 1.7);
  });

  test('short and long captions of one page share a font size', async () => {
    const texts = [
      'Oh!',
      'Three hours later every tree looked the same, and the sandwiches had run out.',
    ];

    const [short, long] = await renderCaptions(texts, { language: 'en', box: SMALLEST_BOX });

    expect(short.fontSize).toBe(long.fontSize);
  });
});

describe('line breaking', () => {
  test.each([
    { emCount: 6.2, lines: ['「待って！」', 'と、ポチは', '走った。'] },
    { emCount: 7.2, lines: ['「待って！」', 'と、ポチは', '走った。'] },
    { emCount: 9.2, lines: ['「待って！」と、', 'ポチは走った。'] },
    { emCount: 14.2, lines: ['「待って！」と、ポチは', '走った。'] },
  ])(
    'a Japanese line of $emCount em keeps punctuation with its phrase',
    async ({ emCount, lines }) => {
      const size = { ...SINGLE_LINE, width: Math.round(emCount * SINGLE_LINE.fontSize) };

      const caption = await renderCaption(lines.join(''), 'ja', size);

      expect(hashRaster(caption)).toBe(hashRaster(await renderLines(lines, { language: 'ja' })));
    },
  );

  test('a Korean line breaks only between words', async () => {
    const caption = await renderCaption('친구가 도착했습니다', 'ko', {
      ...SINGLE_LINE,
      width: 280,
    });

    const expected = await renderLines(['친구가', '도착했습니다'], { language: 'ko' });
    expect(hashRaster(caption)).toBe(hashRaster(expected));
  });

  test('Thai text can break between words', () => {
    expect(insertLineBreakHints('แมวกินปลา', 'th').split('\u200b')).toEqual(['แมว', 'กิน', 'ปลา']);
  });

  test('a long German word can break between syllables', () => {
    const syllables = insertLineBreakHints('Geburtstagsüberraschungsparty', 'de').split('\u00ad');

    expect(syllables.join('-')).toBe('Ge-burts-tags-über-ra-schungs-par-ty');
  });

  test('French punctuation stays with its word', () => {
    expect(insertLineBreakHints('« Attends ! » dit-il', 'fr').split(' ')).toHaveLength(2);
  });
});

test.each([
  { title: 'MR. & MRS. LOST 🎉', language: 'en', family: 'Bangers' },
  { title: 'MIA И ДРУЗЬЯ', language: 'ru', family: 'Noto Sans' },
  { title: 'MIAの冒険', language: 'ja', family: 'Noto Sans JP' },
])('the title "$title" is set in $family', ({ title, language, family }) => {
  expect(getTitleTypeface(title, language).families[0]).toBe(family);
});

describe('any text within the limits', () => {
  const language = fc.constantFrom(...CAPTION_LANGUAGES.map(({ code }) => code));
  const difficultCharacter = fc.constantFrom(
    ...'W猫ก้﷽क्षم한🐶 <&\n\0\u0301\u00ad\u200b\u202e\uffff',
  );
  const createText = (maxLength) =>
    fc.oneof(
      ...['binary', 'grapheme-composite', 'grapheme-ascii', difficultCharacter].map((unit) =>
        fc.string({ unit, maxLength, size: 'max' }),
      ),
      difficultCharacter.map((character) => character.repeat(maxLength)),
    );

  test('fits the band of the smallest cell as a caption', async () => {
    const property = fc.asyncProperty(createText(90), language, async (text, language) => {
      const [caption] = await renderCaptions([text], { language, box: SMALLEST_BOX });

      expect(caption.width).toBeLessThanOrEqual(SMALLEST_BOX.width);
      expect(caption.height).toBeLessThanOrEqual(SMALLEST_BOX.height);
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });

  test('fits the masthead as a title', async () => {
    const box = { width: 2244, height: 270, fontSize: 250 };
    const property = fc.asyncProperty(createText(60), language, async (text, language) => {
      const title = await renderTitle(text, { language, box });

      expect(title.width).toBeLessThanOrEqual(box.width);
      expect(title.height).toBeLessThanOrEqual(box.height);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
