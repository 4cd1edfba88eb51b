import { clamp } from 'es-toolkit';
import sharp from 'sharp';
import { toRaster } from '../raster.js';
import { registerFonts } from './fonts.js';
import { SOFT_HYPHEN } from './line-breaks.js';

/**
 * @typedef {{ text: string, markup: string, typeface: object, align?: string }} TextBlock
 * @typedef {{ width: number, height: number, fontSize: number }} TextBox
 */

const PANGO_UNITS_PER_PIXEL = 1024;
const VISIBLE_CHARACTER_PATTERN = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Format}]/u;
/** A word that is too wide reduces the text to this share of its size before it is broken. */
const WORD_BREAK_SCALE = 0.68;
const MEASURING_FONT_SIZE = 16;
const BALANCING_WIDTH_RATIOS = [0.62, 0.74, 0.86];

/** Draws a TextBlock, wrapped at `width`, as an RGBA raster that is cropped to the ink. */
export async function renderText(block, { fontSize, width, wrap = 'word' }) {
  // libvips throws for text that has no ink.
  if (!VISIBLE_CHARACTER_PATTERN.test(block.text)) {
    return { data: Buffer.alloc(4), width: 1, height: 1, channels: 4, fontSize };
  }
  await registerFonts();
  const { families, style, lineHeight } = block.typeface;
  // An absolute line height keeps a fallback font with tall metrics from spreading the lines.
  const lineHeightUnits = Math.round(fontSize * lineHeight * PANGO_UNITS_PER_PIXEL);
  const text = {
    text: `<span line_height="${lineHeightUnits}">${block.markup}</span>`,
    font: `${families.join(',')}, ${style} ${fontSize}px`,
    align: block.align,
    rgba: true,
    width,
    wrap,
  };
  return { ...(await toRaster(sharp({ text }))), fontSize };
}

async function shrinkText(block, box, fontSize) {
  const raster = await renderText(block, {
    fontSize,
    // Slanted letters and hyphens extend past the wrap width.
    width: box.width - Math.ceil(fontSize / 4),
    wrap: fontSize > box.fontSize * WORD_BREAK_SCALE ? 'word' : 'word-char',
  });
  const overflowRatio = Math.max(raster.height / box.height, raster.width / box.width);
  if (overflowRatio <= 1) {
    return raster;
  }
  // The area of wrapped text is quadratic in the font size.
  const scale = clamp(1.1 / Math.sqrt(overflowRatio), 0.82, 0.95);
  return shrinkText(block, box, Math.floor(fontSize * scale));
}

/**
 * Draws a TextBlock at the largest size, up to `maximumFontSize`, that fits the TextBox. The search
 * starts at the size whose ink would fill the box, because a long unbreakable text at full size
 * can exceed Cairo's limit of 32,767 pixels.
 *
 * @returns An RGBA raster with its `fontSize` and `unwrappedWidth`, the width as a single line.
 */
export async function fitText(block, box, maximumFontSize = box.fontSize) {
  const singleLine = await renderText(block, { fontSize: MEASURING_FONT_SIZE, wrap: 'none' });
  const areaRatio = (box.width * box.height) / (singleLine.width * singleLine.height);
  const fillingSize = Math.ceil(MEASURING_FONT_SIZE * Math.sqrt(areaRatio));
  const raster = await shrinkText(block, box, Math.min(maximumFontSize, fillingSize));
  return { ...raster, unwrappedWidth: (singleLine.width * raster.fontSize) / MEASURING_FONT_SIZE };
}

/** Rewraps a result of fitText into lines of similar length, so that no word is left alone. */
export async function balanceLines(block, raster, box) {
  const { fontSize } = raster;
  const lineHeight = fontSize * block.typeface.lineHeight;
  const lineCount = Math.max(1, Math.round(raster.height / lineHeight));
  const widths = BALANCING_WIDTH_RATIOS.map((ratio) => Math.ceil(raster.width * ratio)).filter(
    (width) => width * lineCount > raster.unwrappedWidth,
  );
  const maximumHeight = Math.min(box.height, raster.height + lineHeight / 3);
  const unhyphenatedBlock = { ...block, markup: block.markup.replaceAll(SOFT_HYPHEN, '') };
  for (const width of widths) {
    const candidate = await renderText(unhyphenatedBlock, { fontSize, width });
    if (candidate.width <= raster.width && candidate.height <= maximumHeight) {
      return candidate;
    }
  }
  return raster;
}
