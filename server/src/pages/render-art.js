import sharp from 'sharp';
import { createBurstPath, createHalftonePath, createRaysPath, createSvg } from './ornaments.js';
import { PALETTE } from './palette.js';

/** A burst with an ellipsis: it reads as a pause in the story, in every language. */
function createPlaceholderSvg({ width, height }) {
  const center = { x: width / 2, y: height / 2 };
  const unit = Math.min(width, height) / 100;
  const burst = createBurstPath(center, 32 * unit);
  const halftone = createHalftonePath(
    { width, height, pitch: 5 * unit },
    (x, y) => 1.6 * Math.hypot(x - 0.5, y - 0.5) - 0.4,
  );
  const dots = [-10, 0, 10].map(
    (offset) => `<circle cx="${center.x + offset * unit}" cy="${center.y}" r="${3 * unit}"/>`,
  );
  return createSvg(
    { width, height },
    `<rect width="100%" height="100%" fill="${PALETTE.placeholder}"/>
    <path d="${createRaysPath(center, width + height)}" fill="${PALETTE.paper}"/>
    <path d="${halftone}" fill="${PALETTE.placeholderShade}"/>
    <g fill="${PALETTE.ink}">
      <path d="${burst}" transform="translate(${1.8 * unit} ${2.2 * unit})"/>
      <path d="${burst}" fill="${PALETTE.paper}" stroke="${PALETTE.ink}" stroke-width="${1.2 * unit}"
        stroke-linejoin="round"/>
      ${dots.join('')}
    </g>`,
  );
}

/** A sharp pipeline of the opaque RGB art of a panel; a null `image` gives the placeholder. */
export function openPanelArt(image, { width, height }) {
  return sharp(image ?? createPlaceholderSvg({ width, height }))
    .resize(width, height, { kernel: 'cubic' })
    .removeAlpha()
    .toColourspace('srgb');
}
