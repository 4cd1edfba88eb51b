import sharp from 'sharp';
import { toRaster } from '../raster.js';
import { registerFonts } from './fonts.js';

const PANGO_UNITS_PER_PIXEL = 1024;
const VISIBLE_CHARACTER_PATTERN = /[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Format}]/u;

/**
 * Draws a text block, wrapped at `width`, as an RGBA raster that is cropped to the ink.
 *
 * @param {{ text: string, markup: string, typeface: object, align?: string }} block
 */
export async function renderText(block, { fontSize, width }) {
  // libvips throws for text that has no ink.
  if (!VISIBLE_CHARACTER_PATTERN.test(block.text)) {
    return { data: Buffer.alloc(4), width: 1, height: 1, channels: 4 };
  }
  await registerFonts();
  const { families, style, lineHeight } = block.typeface;
  // An absolute line height keeps a fallback font with tall metrics from spreading the lines.
  const lineHeightUnits = Math.round(fontSize * lineHeight * PANGO_UNITS_PER_PIXEL);
  const text = {
    text: `<span line_height="${lineHeightUnits}">${block.markup}</span>`,
    font: `${families.join(',')}, ${style} ${fontSize}px`,
    width,
    align: block.align,
    wrap: 'word-char',
    rgba: true,
  };
  return toRaster(sharp({ text }));
}

/** Draws a text block at the largest size, up to `fontSize`, that fits `width` x `height`. */
export async function fitText(block, { fontSize, width, height }) {
  const raster = await renderText(block, { fontSize, width: width - Math.ceil(fontSize / 4) });
  const overflowRatio = Math.max(raster.height / height, raster.width / width);
  if (overflowRatio <= 1) {
    return { ...raster, fontSize };
  }
  // The area of wrapped text is quadratic in the font size.
  const scale = Math.min(0.94, 1.08 / Math.sqrt(overflowRatio));
  return fitText(block, { fontSize: Math.floor(fontSize * scale), width, height });
}
