import { fillGradient, fillPath, transformElements } from '../shapes.js';
import { createPolygonPath, createSparklePath, drawClouds, scatterItems } from './ornaments.js';

const PAPER = '#FFFFFF';
const NAVY = '#232355';
const PINK = '#F2488F';
const SKY_COLORS = ['#5DB8FF', '#B9A8FF', '#FFA9D0'];
const PETAL_PATH = 'M0,1C-.9,.3 -.7,-.7 -.25,-1L0,-.65L.25,-1C.7,-.7 .9,.3 0,1Z';

function drawPetalsAndSparkles(size, { count, radius }) {
  return scatterItems(size, count, ({ x, y, weight, index }) =>
    index % 2
      ? fillPath(createSparklePath({ x, y, radius: radius * (0.5 + weight) }), PAPER, 0.9)
      : transformElements(
          `translate(${x} ${y}) rotate(${index * 47}) scale(${radius * (0.4 + 0.5 * weight)})`,
          fillPath(PETAL_PATH, '#FFE4F0'),
        ),
  );
}

/** Stripes of paper that slant both ends of the strip. */
function drawSlantedEnds({ width, height }) {
  const createStripe = (left, stripeWidth) =>
    createPolygonPath([
      [left + 0.3 * height, -1],
      [left + 0.3 * height + stripeWidth, -1],
      [left + stripeWidth, height + 1],
      [left, height + 1],
    ]);
  const stripes = [
    createStripe(-height, height),
    createStripe(width - 0.64 * height, 0.05 * height),
    createStripe(width - 0.45 * height, 0.07 * height),
    createStripe(width - 0.3 * height, height),
  ];
  return fillPath(stripes.join(''), PAPER);
}

export const animeTheme = {
  palette: {
    paper: PAPER,
    ink: NAVY,
    captionFill: '#FFE0EE',
    captionInk: NAVY,
    balloonFill: PAPER,
    soundEffectFill: '#FF8CBE',
    accent: '#D42A75',
    tint: '#E6EEFF',
    band: NAVY,
    bandAccent: '#FFA9D0',
  },
  title: {
    font: { family: 'Kanit', variant: '800ExtraBold_Italic' },
    align: 'start',
    insets: [0.34, 0.66],
    sizeRatio: 0.82,
    layers: [
      { fill: NAVY, outlineWidth: 0.075, offset: [0.035, 0.045] },
      { fill: PAPER, outlineColor: PINK, outlineWidth: 0.06 },
    ],
  },
  drawMasthead: (size) =>
    fillGradient(size, SKY_COLORS, { isHorizontal: true }) +
    drawPetalsAndSparkles(size, { count: 34, radius: size.height / 10 }) +
    drawSlantedEnds(size),
  drawBackdrop: (size) =>
    fillGradient(size, SKY_COLORS) +
    drawClouds(size, { radius: size.width / 7, color: '#FFD0E5' }) +
    drawClouds(size, { radius: size.width / 12, color: '#FFF0F7' }) +
    drawPetalsAndSparkles(size, { count: 60, radius: size.width / 50 }),
};
