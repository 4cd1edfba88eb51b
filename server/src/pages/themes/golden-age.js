import { fillCircle, fillPath, fillRectangle, strokeRectangle } from '../shapes.js';
import { createRaysPath, createStarPath, drawHalftoneVignette } from './ornaments.js';

const INK = '#221A17';
const RED = '#D8281E';
const YELLOW = '#FFD230';
const BLUE = '#1B54A6';
const PULP = '#F5E6BE';
const EXTRUSION_DEPTHS = [0.1, 0.075, 0.05, 0.025];

function drawSunburst(size, center) {
  return (
    fillRectangle(size, YELLOW) + fillPath(createRaysPath(size, { center, count: 30 }), '#FFAE22')
  );
}

function drawSeal({ x, y, radius }) {
  return (
    fillPath(createStarPath({ x, y, radius }, 18, [1, 0.86]), INK) +
    fillCircle({ x, y, radius: 0.78 * radius }, PULP) +
    fillCircle({ x, y, radius: 0.7 * radius }, BLUE) +
    fillPath(createStarPath({ x, y, radius: 0.62 * radius }, 5, [1, 0.4]), PULP)
  );
}

export const goldenAgeTheme = {
  palette: {
    paper: PULP,
    ink: INK,
    captionFill: YELLOW,
    captionInk: INK,
    balloonFill: '#FFF9E6',
    soundEffectFill: '#F5402E',
    accent: '#B81D15',
    tint: '#EBD28F',
    band: BLUE,
    bandAccent: YELLOW,
  },
  title: {
    align: 'center',
    insets: [1, 0.14],
    heightRatio: 0.9,
    sizeRatio: 0.92,
    needsBackdrop: true,
    layers: [
      ...EXTRUSION_DEPTHS.map((depth) => ({
        fill: BLUE,
        outlineWidth: 0.045,
        offset: [depth, depth],
      })),
      { fill: INK, outlineWidth: 0.05 },
      { fill: RED, outlineColor: '#FFF9E6', outlineWidth: 0.026 },
    ],
  },
  drawMasthead(size) {
    const center = { x: 0.54 * size.height, y: size.height / 2 };
    return (
      drawSunburst(size, center) +
      drawSeal({ ...center, radius: 0.41 * size.height }) +
      strokeRectangle(size, { color: INK, lineWidth: size.height / 30 })
    );
  },
  drawBackdrop: (size) => drawSunburst(size) + drawHalftoneVignette(size, RED, 0.6),
};
