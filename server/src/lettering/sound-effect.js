import { isTailBlocked } from './balloons/place-balloons.js';
import { areOverlapping, getCenter, getCoveredRatio } from './geometry.js';
import { getBodyRatio, ITEM_GAP, listClearBoxes } from './panel-space.js';
import { drawText } from './typography/draw-text.js';
import { typesetText } from './typography/typeset-text.js';

/** Relative to the balloons' font size, in order of preference. */
const FONT_SCALES = [3.2, 2.5, 1.9, 1.3];
const MAX_WIDTH_RATIO = 0.62;
const TILT_DEGREES = 8;
/** In em of the sound effect. The halo of paper keeps it legible on any art. */
const EDGE = { outline: 0.06, shadow: 0.055, halo: 0.11 };

/** The sizes in which `text` can be set, with the bounding box of the tilted letters. */
export function listSoundEffectShapes(text, { language, fontSize, bounds }) {
  const angle = (TILT_DEGREES * Math.PI) / 180;
  return FONT_SCALES.map((scale, index) => {
    const block = typesetText(text, {
      language,
      typeface: 'display',
      align: 'center',
      fontSize: scale * fontSize,
      maxWidth: MAX_WIDTH_RATIO * bounds.width,
      maxHeight: scale * fontSize,
    });
    const margin = 2 * (EDGE.halo + EDGE.shadow) * block.fontSize;
    return {
      block,
      width: block.width * Math.cos(angle) + block.height * Math.sin(angle) + margin,
      height: block.width * Math.sin(angle) + block.height * Math.cos(angle) + margin,
      cost: 1.5 * index + 0.5 * index ** 2,
    };
  }).filter(({ block }) => block.width > 0);
}

/** Low in the headroom is best. Legs come next, because the space beside a body holds the props. */
function getPositionCost(box, space) {
  const heightCost = 4 * (1 - getCenter(box).y / space.size.height);
  const costPerRatio = 10 - 5 * getBodyRatio(box, space);
  return heightCost + costPerRatio * getCoveredRatio(box, space.actionBox);
}

/** The cheapest position that is clear of `balloonPositions`, if any. */
export function placeSoundEffect(shapes, space, balloonPositions) {
  const { size, fontSize } = space;
  const isClearOfBalloons = (box) =>
    balloonPositions.every(
      (position) =>
        !areOverlapping(box, position.box, ITEM_GAP * fontSize) &&
        !isTailBlocked(position, box, fontSize),
    );
  let best;
  for (const shape of shapes) {
    // No position costs less than 0, so no smaller shape can win.
    if (shape.cost >= best?.cost) break;
    for (const box of listClearBoxes(shape, space).filter(isClearOfBalloons)) {
      const cost = shape.cost + getPositionCost(box, space);
      if (!best || cost < best.cost) best = { shape, box, cost };
    }
  }
  if (!best) return undefined;
  const angle = getCenter(best.box).x <= size.width / 2 ? -TILT_DEGREES : TILT_DEGREES;
  return { block: best.shape.block, bounds: best.box, angle };
}

export function drawSoundEffect({ block, bounds, angle }, { palette }) {
  const center = getCenter(bounds);
  const drawLayer = (fill, color, width) =>
    drawText(block, {
      x: -block.width / 2,
      y: -block.height / 2,
      fill,
      outline: { color, width },
      shadow: { color, offset: EDGE.shadow },
    });
  return `<g transform="translate(${center.x} ${center.y}) rotate(${angle})">
    ${drawLayer(palette.balloonFill, palette.balloonFill, EDGE.halo)}
    ${drawLayer(palette.soundEffectFill, palette.balloonInk, EDGE.outline)}
  </g>`;
}
