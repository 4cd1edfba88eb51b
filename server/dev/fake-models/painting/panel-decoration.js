import {
  drawConfetti,
  drawRain,
  drawRays,
  drawSky,
  drawSparkle,
  drawSpeedLines,
  getCyclicItem,
} from '../../illustration/scenery/atmosphere.js';
import { WHITE } from '../../illustration/svg/color.js';
import { drawProp } from '../../illustration/svg/props.js';
import {
  CANVAS_SIZE,
  createStarPath,
  drawPath,
  drawRect,
  drawRepeated,
  drawUnlined,
} from '../../illustration/svg/shapes.js';

function drawTint(color, opacity) {
  return drawUnlined(drawRect([0, 0, CANVAS_SIZE, CANVAS_SIZE], color), opacity);
}

const EFFECTS = {
  night: () => drawTint('#120c45', 0.6),
  rain: () => [drawTint('#1d2b55', 0.35), drawRain()],
  confetti: drawConfetti,
  speed: () => drawSpeedLines(WHITE, 340),
  rays: () => drawRays([500, 620], '#ffd94a', 0.4),
  sparkles: () =>
    drawRepeated(14, (_, random) =>
      drawSparkle([random(80, 920), random(40, 700), random(14, 40)]),
    ),
};

// Top and bottom colours of the abstract backdrops.
const BURST_COLORS = [
  ['#ff5d8f', '#ffb36b'],
  ['#12a4f0', '#8ef0e0'],
  ['#8a5cf6', '#ff9ad5'],
  ['#ff9f1c', '#ffe66d'],
];

export function drawEffect(effect) {
  return [EFFECTS[effect]?.()];
}

/** The abstract backdrop of a close-up. */
export function drawBurst(variantIndex) {
  const colors = getCyclicItem(BURST_COLORS, variantIndex);
  return [drawSky(colors, CANVAS_SIZE), drawRays([500, 480], WHITE, 0.26)];
}

/** Props keep away from `side`, within the part of the square canvas that a panel of `size` shows. */
export function drawProps({ foregroundProp, floatingProp, subjects, shotType }, side, size) {
  const longSide = Math.max(size.width, size.height);
  const width = (CANVAS_SIZE * size.width) / longSide;
  const height = (CANVAS_SIZE * size.height) / longSide;
  const unit = Math.min(width, height);
  const top = (CANVAS_SIZE - height) / 2;
  const getX = (inset) => CANVAS_SIZE / 2 - side * (width / 2 - inset * unit);

  const floatingPosition = [getX(0.17), top + 0.17 * unit];
  const starburst = createStarPath([...floatingPosition, 0.155 * unit, 0.12 * unit], 13);
  const isCloseUp = shotType === 'close-up';
  // A group fills the bottom of the panel, so its foreground prop moves to the free top corner.
  const foregroundPlacement =
    subjects.length > 1
      ? [CANVAS_SIZE - getX(0.18), top + 0.19 * unit, side * 0.27 * unit, side * 8]
      : [getX(0.2), top + height - 0.2 * unit, -side * 0.38 * unit];
  return [
    floatingProp && isCloseUp && drawPath(starburst, '#fffbe8'),
    floatingProp &&
      drawProp(floatingProp, [...floatingPosition, (isCloseUp ? 0.17 : 0.22) * unit, -side * 10]),
    foregroundProp && drawProp(foregroundProp, foregroundPlacement),
  ];
}
