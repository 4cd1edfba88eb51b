import { normalizeText } from '../infrastructure/normalize-text.js';
import { PALETTE } from './palette.js';
import { createRaster, openRaster, toOverlay, toRaster } from '../lettering/raster.js';
import { balanceLines, fitText } from '../lettering/typography/render-text.js';
import { createTextMarkup } from '../lettering/typography/text-markup.js';
import { getTitleTypeface } from '../lettering/typography/typefaces.js';

const OUTLINE_RATIO = 0.04;
const SHADOW_RATIO = 0.045;

function createTitleBlock(title, { language, align }) {
  const text = normalizeText(title).toLocaleUpperCase(language);
  const typeface = getTitleTypeface(text, language);
  const markup = createTextMarkup(text, { language, typeface, color: PALETTE.title });
  return { text, markup, typeface, align };
}

/** The letters' shape in ink, grown by `outline` and with that much transparent margin. */
async function createSilhouette(letters, outline) {
  const margin = { top: outline, bottom: outline, left: outline, right: outline };
  const alpha = await toRaster(
    openRaster(letters)
      .extend({ ...margin, background: 'transparent' })
      .extractChannel('alpha'),
  );
  // Amplifying the faint rim of a blur dilates the shape with round, antialiased corners.
  const mask = await toRaster(
    openRaster(alpha)
      .blur({ sigma: Math.max(0.3, outline * 0.6), minAmplitude: 0.05 })
      .linear(22, -260)
      .toColourspace('b-w'),
  );
  const { width, height, data } = mask;
  const fill = createRaster(mask, PALETTE.ink);
  return toRaster(openRaster(fill).joinChannel(data, { raw: { width, height, channels: 1 } }));
}

/**
 * Draws `title` as comic lettering, with an ink outline and a drop shadow.
 *
 * @returns {Promise<import('../lettering/raster.js').Raster>} RGBA, at most `box.width` x `box.height`.
 */
export async function renderTitle(title, { language, box, align }) {
  const block = createTitleBlock(title, { language, align });
  const effectSize = Math.ceil(box.fontSize * (2 * OUTLINE_RATIO + SHADOW_RATIO)) + 3;
  const textBox = {
    fontSize: Math.round(box.fontSize * block.typeface.sizeRatio),
    width: box.width - effectSize,
    height: box.height - effectSize,
  };
  const letters = await balanceLines(block, await fitText(block, textBox), textBox);
  const outline = Math.ceil(letters.fontSize * OUTLINE_RATIO);
  const shadow = Math.ceil(letters.fontSize * SHADOW_RATIO);
  const silhouette = await createSilhouette(letters, outline);
  return toRaster(
    openRaster(silhouette)
      .extend({ right: shadow, bottom: shadow, background: 'transparent' })
      .composite([
        toOverlay(silhouette, { left: shadow, top: shadow }),
        toOverlay(letters, { left: outline, top: outline }),
      ]),
  );
}

/** Draws the product's name, `height` pixels high at most, as an RGBA raster. */
export function renderWordmark({ height, color }) {
  const text = 'Panelkin';
  const typeface = getTitleTypeface(text, 'en');
  const markup = `<span foreground="${color}" letter_spacing="${height * 60}">${text}</span>`;
  return fitText({ text, markup, typeface }, { fontSize: height, width: 10 * height, height });
}
