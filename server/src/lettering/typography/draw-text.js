import { drawColorGlyph } from './draw-color-glyph.js';
import { loadFont, UNITS_PER_EM } from './fonts.js';

/** The glyphs of `block` in font units with the y axis up: `outlines`, and coloured `emoji`. */
function drawGlyphs(block) {
  const unitsPerPixel = UNITS_PER_EM / block.fontSize;
  const parts = { outlines: '', emoji: '' };
  for (const { glyphs, originX, baseline } of block.lines) {
    for (const { fontName, id, x, y } of glyphs) {
      const font = loadFont(fontName);
      const position = [originX * unitsPerPixel + x, y - baseline * unitsPerPixel].map(Math.round);
      const transform = `transform="translate(${position})"`;
      if (font.isColored) parts.emoji += `<g ${transform}>${drawColorGlyph(id)}</g>`;
      else parts.outlines += `<path ${transform} d="${font.getPath(id)}"/>`;
    }
  }
  return parts;
}

/**
 * An SVG fragment of a TextBlock with its top left corner at `x`, `y`. `outline.width` and
 * `shadow.offset` are in em, and extend beyond the block.
 *
 * @param {{ x?: number, y?: number, fill: string, outline?: { color: string, width: number },
 *   shadow?: { color: string, offset: number } }} style
 */
export function drawText(block, { x = 0, y = 0, fill, outline, shadow }) {
  const { outlines, emoji } = drawGlyphs(block);
  const strokeWidth = 2 * (outline?.width ?? 0) * UNITS_PER_EM;
  const drawSilhouette = (color, offset) =>
    `<g transform="translate(${offset} ${-offset})" fill="${offset ? color : 'none'}" stroke="${color}"
      stroke-width="${strokeWidth}" stroke-linejoin="round">${outlines}</g>`;
  const layers = [
    shadow ? drawSilhouette(shadow.color, shadow.offset * UNITS_PER_EM) : '',
    outline ? drawSilhouette(outline.color, 0) : '',
    `<g fill="${fill}">${outlines}</g>`,
    emoji,
  ];
  const scale = block.fontSize / UNITS_PER_EM;
  return `<g transform="translate(${x} ${y}) scale(${scale} ${-scale})">${layers.join('')}</g>`;
}
