import { clipToRectangle, fillCircle, fillGradient } from '../shapes.js';
import { scatterItems } from './ornaments.js';

const PLUM = '#2E1A5C';
const WHITE = '#FFFFFF';
const SKY_COLORS = ['#19B5F0', '#7A6BFF', '#F45FC0'];
const BALL_COLORS = ['#FFD23F', '#5BF0C8', '#FF8A5B', '#FFB3E1'];

function drawGlossyBalls(area, { count, radius: maxRadius }) {
  return scatterItems(area, count, ({ x, y, weight, index }) => {
    const radius = maxRadius * (0.3 + 0.7 * weight);
    const getDisc = (shift, ratio) => ({
      x: x - shift * radius,
      y: y - shift * radius,
      radius: ratio * radius,
    });
    return (
      fillCircle(getDisc(-0.14, 1), PLUM, 0.18) +
      fillCircle(getDisc(0, 1), BALL_COLORS[index % BALL_COLORS.length]) +
      fillCircle(getDisc(0.14, 0.74), WHITE, 0.25) +
      fillCircle(getDisc(0.38, 0.2), WHITE, 0.9)
    );
  });
}

export const threeDimensionalTheme = {
  palette: {
    paper: '#F8F6FF',
    ink: PLUM,
    captionFill: '#C9F7EA',
    captionInk: PLUM,
    balloonFill: WHITE,
    soundEffectFill: '#FFB43F',
    accent: '#6340E0',
    tint: '#E4DDFF',
    band: PLUM,
    bandAccent: '#5BF0C8',
  },
  title: {
    font: { family: 'Lilita One', variant: '400Regular', lineHeight: 1.1 },
    isUppercase: false,
    align: 'center',
    insets: [0.45, 0.45],
    heightRatio: 0.9,
    sizeRatio: 0.84,
    layers: [
      { fill: PLUM, outlineWidth: 0.06, offset: [0, 0.09] },
      { fill: PLUM, outlineWidth: 0.06 },
      { fill: '#FF9F2E', outlineWidth: 0.008, offset: [0, 0.055] },
      { fill: '#FFCB57', offset: [0, 0.025] },
      { fill: WHITE },
    ],
  },
  drawMasthead: (size) =>
    clipToRectangle(
      size,
      fillGradient(size, SKY_COLORS, { isHorizontal: true }) +
        drawGlossyBalls(size, { count: 20, radius: size.height / 6.5 }),
      size.height / 2.6,
    ),
  drawBackdrop: (size) =>
    fillGradient(size, SKY_COLORS) + drawGlossyBalls(size, { count: 34, radius: size.width / 24 }),
};
