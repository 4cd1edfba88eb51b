import { drawText } from '../lettering/typography/draw-text.js';
import { getAlignmentRatio, typesetText } from '../lettering/typography/typeset-text.js';

/** Fits `text` into `box`, centered vertically. Returns the block and its top left corner. */
export function typesetInBox(text, { box, align = 'center', typeface = 'body', ...options }) {
  const block = typesetText(text, {
    ...options,
    typeface,
    align,
    maxWidth: box.width,
    maxHeight: box.height,
  });
  return {
    block,
    x: box.left + (box.width - block.width) * getAlignmentRatio(align, options.language),
    y: box.top + (box.height - block.height) / 2,
  };
}

export function drawTextInBox(text, { color, ...options }) {
  const { block, x, y } = typesetInBox(text, options);
  return drawText(block, { x, y, fill: color });
}
