import { clipToRectangle, fillCircle, fillGradient, fillPath } from '../shapes.js';
import { createStarPath, drawClouds, scatterItems } from './ornaments.js';

const PLUM = '#43346B';
const HONEY = '#FFDF8A';
const PAPER = '#FFFAF0';
const DUSK_COLORS = ['#5C56A8', '#8B7CCB', '#C4A9DE'];

function drawStars(size, { count, radius }) {
  return scatterItems(size, count, ({ x, y, weight }) =>
    weight > 0.55
      ? fillPath(createStarPath({ x, y, radius: radius * weight }, 5, [1, 0.52]), HONEY, 0.9)
      : fillCircle({ x, y, radius: radius / 6 }, PAPER, 0.8),
  );
}

function drawMoon({ x, y, radius }) {
  const crescent = `M${x + 0.3 * radius},${y - 0.95 * radius}
    a${radius},${radius} 0 1 0 ${0.6 * radius},${1.4 * radius}
    a${0.8 * radius},${0.8 * radius} 0 0 1 ${-0.6 * radius},${-1.4 * radius}Z`;
  return fillCircle({ x, y, radius: 1.45 * radius }, HONEY, 0.14) + fillPath(crescent, HONEY);
}

export const storybookTheme = {
  palette: {
    paper: PAPER,
    ink: PLUM,
    captionFill: '#EBE2FA',
    captionInk: PLUM,
    balloonFill: '#FFFEFA',
    soundEffectFill: HONEY,
    accent: '#6B54B0',
    tint: '#EBE2FA',
    band: PLUM,
    bandAccent: HONEY,
  },
  title: {
    font: { family: 'Pacifico', variant: '400Regular', lineHeight: 1.3 },
    isUppercase: false,
    align: 'center',
    insets: [0.9, 0.4],
    heightRatio: 0.84,
    sizeRatio: 0.7,
    layers: [
      { fill: PLUM, outlineWidth: 0.06, offset: [0, 0.035] },
      { fill: '#FFF3CF', outlineColor: PLUM, outlineWidth: 0.06 },
    ],
  },
  drawMasthead(size) {
    const { height } = size;
    const sky =
      fillGradient(size, DUSK_COLORS) +
      drawStars(size, { count: 44, radius: height / 14 }) +
      drawMoon({ x: 0.5 * height, y: 0.42 * height, radius: 0.25 * height }) +
      drawClouds(size, { radius: height / 5, color: '#DCCBF0' });
    return (
      clipToRectangle(size, sky, height / 5) +
      drawClouds(size, { radius: height / 11, color: PAPER })
    );
  },
  drawBackdrop: (size) =>
    fillGradient(size, DUSK_COLORS) +
    drawStars(size, { count: 90, radius: size.width / 55 }) +
    drawClouds(size, { radius: size.width / 6, color: '#D5C2EC' }) +
    drawClouds(size, { radius: size.width / 10, color: '#F1E8FB' }),
};
