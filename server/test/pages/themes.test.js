import { uniq } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { CAPTION_LANGUAGES } from '../../src/catalog/caption-languages.js';
import { STYLES } from '../../src/catalog/styles.js';
import { findUnprintableCharacter } from '../../src/lettering/typography/printable-text.js';
import { composePage } from '../../src/pages/compose-page.js';
import { getPrintedStrings } from '../../src/pages/printed-strings.js';
import { openDrawing } from '../../src/pages/raster.js';
import { getTheme } from '../../src/pages/themes/themes.js';
import { drawMasthead } from '../../src/pages/title.js';
import { createComicArt } from './test-images.js';

const STYLE_IDS = STYLES.map((style) => style.id);
const TEXT_COLOR_PAIRS = [
  ['text', 'paper'],
  ['text', 'tint'],
  ['accent', 'paper'],
  ['captionInk', 'captionFill'],
  ['bandText', 'band'],
  ['bandAccent', 'band'],
];

/** As WCAG 2 defines it. */
function getContrastRatio(...colors) {
  const luminances = colors.map((color) => {
    const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')].map(
      (value) => ((value / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  });
  return Math.max(...luminances) / Math.min(...luminances);
}

test('every style has its own masthead and backdrop', async () => {
  const size = { width: 240, height: 80 };
  const drawings = STYLE_IDS.flatMap((styleId) => {
    const comic = { styleId, title: 'The Shortcut', captionLang: 'en' };
    return [drawMasthead(comic, size), getTheme(comic).drawBackdrop(size)].map(async (content) =>
      (await openDrawing(comic, content, { size }).raw().toBuffer()).toString('hex'),
    );
  });

  expect(uniq(await Promise.all(drawings))).toHaveLength(2 * STYLE_IDS.length);
});

test.each(STYLE_IDS)('text in the %s palette has a contrast of 4.5', (styleId) => {
  const { palette } = getTheme({ styleId });

  const lowContrastPairs = TEXT_COLOR_PAIRS.filter(
    ([text, background]) => getContrastRatio(palette[text], palette[background]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});

test('Manga Ink has no color, even with colored art and emoji', async () => {
  const comic = await createComicArt({
    styleId: 'manga-ink',
    title: 'Cake 🎂',
    panelFields: { captionText: '🍓' },
  });

  const images = await composePage(comic, { scale: 0.125 });

  for (const image of Object.values(images)) {
    const [red, green, blue] = await Promise.all(
      [0, 1, 2].map((channel) =>
        sharp(image).pipelineColourspace('srgb').extractChannel(channel).raw().toBuffer(),
      ),
    );
    expect(red.equals(green) && green.equals(blue)).toBe(true);
  }
});

test('every caption language has printable fixed words', () => {
  const text = CAPTION_LANGUAGES.flatMap(({ code }) => Object.values(getPrintedStrings(code))).join(
    ' ',
  );

  expect(findUnprintableCharacter(text)).toBeUndefined();
});
