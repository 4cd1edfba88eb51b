import { getCenter } from './rectangles.js';
import { fillCircle, fillPath, fillRectangle } from './shapes.js';
import { createRaysPath, createStarPath, drawHalftoneVignette } from './themes/ornaments.js';

const BURST_RADIUS_RATIOS = [1, 0.7, 0.88, 0.68, 0.96, 0.72];

/** Stands in for missing art. An ellipsis reads as a pause in the story, in every language. */
export function drawPlaceholder({ width, height }, palette) {
  const size = { width, height };
  const { x, y } = getCenter(size);
  const unit = Math.min(width, height) / 100;
  const createBurst = (shift) =>
    createStarPath({ x: x + shift, y: y + shift, radius: 30 * unit }, 4, BURST_RADIUS_RATIOS);
  const dots = [-9, 0, 9].map((offset) =>
    fillCircle({ x: x + offset * unit, y, radius: 2.8 * unit }, palette.ink),
  );
  return `${fillRectangle(size, palette.tint)}
    ${fillPath(createRaysPath(size), palette.paper, 0.6)}
    ${drawHalftoneVignette(size, palette.accent, 0.22)}
    ${fillPath(createBurst(2 * unit), palette.accent)}
    <path d="${createBurst(0)}" fill="${palette.balloonFill}" stroke="${palette.ink}"
      stroke-width="${unit}" stroke-linejoin="round"/>
    ${dots.join('')}`;
}
