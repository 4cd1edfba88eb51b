import { drawText } from './typography/draw-text.js';
import { typesetText } from './typography/typeset-text.js';

const FONT_SCALE = 0.88;
/** 8 pt at 300 dpi, unless the balloons are smaller still. */
const MIN_FONT_SIZE = 33;
/** In em. */
const PADDING = { x: 0.55, y: 0.34 };
/** Room above and below the baseline that a line has whatever its letters, in em. */
const LINE_BOX = { ascent: 0.78, descent: 0.16 };
/** A box that would leave less than this beside it, in em, spans the cell. */
const MIN_SIDE_GAP = 2;

/** The caption box in the top corner where reading starts. Undefined for an empty `text`. */
export function createCaption(text, panel) {
  const { size, borderWidth, language, isMirrored } = panel;
  const fontSize = Math.max(FONT_SCALE * panel.fontSize, Math.min(MIN_FONT_SIZE, panel.fontSize));
  const inset = { x: borderWidth + PADDING.x * fontSize, y: borderWidth + PADDING.y * fontSize };
  const maxWidth = size.width - 2 * inset.x;
  const block = typesetText(text, { language, fontSize, maxWidth, isSizeFixed: true });
  if (block.width === 0) return undefined;

  const topSlack = Math.max(0, LINE_BOX.ascent * fontSize - block.lines[0].baseline);
  const bottom = Math.max(block.height, block.lines.at(-1).baseline + LINE_BOX.descent * fontSize);
  const isSpanning = maxWidth - block.width < MIN_SIDE_GAP * fontSize;
  const width = isSpanning ? size.width : block.width + 2 * inset.x;
  const height = topSlack + bottom + 2 * inset.y;
  return {
    block,
    bounds: { x: isMirrored ? size.width - width : 0, y: 0, width, height },
    textOrigin: {
      x: isMirrored ? size.width - inset.x - block.width : inset.x,
      y: inset.y + topSlack,
    },
  };
}

/** Stretches `caption` over all the paper above `frame`, so that the two share a border. */
export function stretchCaption(caption, { size, borderWidth }, frame) {
  const bounds = { x: 0, y: 0, width: size.width, height: frame.top + borderWidth };
  const y = caption.textOrigin.y + (bounds.height - caption.bounds.height) / 2;
  return { ...caption, bounds, textOrigin: { ...caption.textOrigin, y } };
}

/** An ink border just inside `box`, around `fill`. */
export function drawBorderedBox({ x, y, width, height }, { fill, ink, borderWidth }) {
  return `<rect x="${x + borderWidth / 2}" y="${y + borderWidth / 2}" width="${width - borderWidth}"
    height="${height - borderWidth}" fill="${fill}" stroke="${ink}" stroke-width="${borderWidth}"/>`;
}

export function drawCaption({ block, bounds, textOrigin }, { palette, borderWidth }) {
  return (
    drawBorderedBox(bounds, { fill: palette.captionFill, ink: palette.ink, borderWidth }) +
    drawText(block, { ...textOrigin, fill: palette.captionInk })
  );
}
