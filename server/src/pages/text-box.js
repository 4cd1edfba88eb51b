import { drawText } from '../lettering/typography/draw-text.js';
import { isRightToLeft } from '../lettering/typography/languages.js';
import { typesetText } from '../lettering/typography/typeset-text.js';

const ALIGNMENT_RATIOS = { start: 0, center: 0.5, end: 1 };

/** Fits `text` into `box`, centered vertically. Returns the block and its top left corner. */
export function typesetInBox(text, { box, align = 'center', typeface = 'body', ...options }) {
  const block = typesetText(text, {
    ...options,
    typeface,
    align,
    maxWidth: box.width,
    maxHeight: box.height,
  });
  const ratio = ALIGNMENT_RATIOS[align];
  return {
    block,
    x: box.left + (box.width - block.width) * (isRightToLeft(options.language) ? 1 - ratio : ratio),
    y: box.top + (box.height - block.height) / 2,
  };
}

export function drawTextInBox(text, { color, ...options }) {
  const { block, x, y } = typesetInBox(text, options);
  return drawText(block, { x, y, fill: color });
}
