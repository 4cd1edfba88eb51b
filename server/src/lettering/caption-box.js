import { drawText } from './typography/draw-text.js';
import { typesetText } from './typography/typeset-text.js';

const FONT_SCALE = 0.88;
/** 8 pt at 300 dpi, unless the balloons are smaller still. */
const MIN_FONT_SIZE = 33;
/** In em. */
const PADDING = { x: 0.55, y: 0.34 };
/** Room above and below the baseline that a line has whatever its letters, in em. */
const LINE_BOX = { ascent: 0.78, descent: 0.16 };
/** A caption that would cover a head is tried again at these shares of the cell's width. */
const WIDTH_RATIOS = [1, 0.62, 0.45];
const MAX_NARROW_LINE_COUNT = 3;

function createCaption(text, panel, widthRatio) {
  const { size, borderWidth, language, isMirrored } = panel;
  const fontSize = Math.max(FONT_SCALE * panel.fontSize, Math.min(MIN_FONT_SIZE, panel.fontSize));
  const inset = { x: borderWidth + PADDING.x * fontSize, y: borderWidth + PADDING.y * fontSize };
  const maxWidth = widthRatio * size.width - 2 * inset.x;
  const block = typesetText(text, { language, fontSize, maxWidth, isSizeFixed: true });
  if (block.width === 0) return undefined;

  const topSlack = Math.max(0, LINE_BOX.ascent * fontSize - block.lines[0].baseline);
  const bottom = Math.max(block.height, block.lines.at(-1).baseline + LINE_BOX.descent * fontSize);
  const width = block.width + 2 * inset.x;
  const x = isMirrored ? size.width - width : 0;
  return {
    block,
    bounds: { x, y: 0, width, height: topSlack + bottom + 2 * inset.y },
    textOrigin: { x: x + inset.x, y: inset.y + topSlack },
  };
}

/** Caption boxes for the top corner where reading starts, widest first. None for an empty `text`. */
export function listCaptions(text, panel) {
  const widest = createCaption(text, panel, WIDTH_RATIOS[0]);
  if (!widest) return [];
  const wordCount = (lineTexts) => lineTexts.join(' ').split(' ').length;
  const narrower = WIDTH_RATIOS.slice(1)
    .filter(
      (ratio) => ratio * panel.size.width < widest.bounds.width && widest.block.lines.length === 1,
    )
    .map((ratio) => createCaption(text, panel, ratio))
    .filter(
      ({ block }) =>
        block.lines.length <= MAX_NARROW_LINE_COUNT &&
        wordCount(block.lines.map((line) => line.text)) === wordCount([block.text]),
    );
  return [widest, ...narrower];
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
