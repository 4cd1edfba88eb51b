import { drawBalloon } from './balloons/draw-balloon.js';
import { drawBorderedBox, drawCaption } from './caption-box.js';
import { convertToBox } from './panel-space.js';
import { drawSoundEffect } from './sound-effect.js';
import { createSvg } from './svg.js';

function drawPaper({ size, frame }, color) {
  const formatPath = ({ left = 0, top = 0, width, height }) =>
    `M${left},${top}h${width}v${height}h${-width}Z`;
  return `<path d="${formatPath(size)}${formatPath(frame)}" fill="${color}" fill-rule="evenodd"/>`;
}

/**
 * An SVG fragment with everything of a panel but its art: the paper beside the art, the border and
 * the lettering.
 *
 * @param {{ palette: { paper, ink, captionFill, captionInk, balloonFill, soundEffectFill,
 *   balloonInk? } }} options Colours; `balloonInk` defaults to `ink`.
 */
export function drawLetteringElements(layout, { palette }) {
  const { size, frame, caption, balloons, soundEffect, fontSize, borderWidth } = layout;
  const style = { palette: { balloonInk: palette.ink, ...palette }, fontSize, borderWidth };
  const border = { fill: 'none', ink: palette.ink, borderWidth };
  return [
    drawPaper(layout, palette.paper),
    drawBorderedBox(convertToBox(frame), border),
    // A caption above lowered art would float on the paper, so the cell keeps its own border.
    caption && frame.top > 0 ? drawBorderedBox({ x: 0, y: 0, ...size }, border) : '',
    caption ? drawCaption(caption, style) : '',
    soundEffect ? drawSoundEffect(soundEffect, style) : '',
    ...balloons.map((balloon) => drawBalloon(balloon, style)),
  ].join('');
}

/** An SVG document of the whole cell, `scale` times its size, to composite over the art. */
export function drawLettering(layout, { palette, scale = 1 }) {
  return createSvg(layout.size, drawLetteringElements(layout, { palette }), scale);
}
