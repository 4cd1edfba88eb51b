import { fillCircle, fillRectangle } from '../shapes.js';
import { repeatItems, scatterItems } from './ornaments.js';

const BLACK = '#121014';
const ACID_YELLOW = '#E9FF2E';
const HOT_PINK = '#FF2E93';
const CYAN = '#1FD9F2';

function drawBrickWall(size, brickHeight) {
  const brickWidth = 2.4 * brickHeight;
  const bricks = repeatItems(size.height / brickHeight, (row) =>
    repeatItems(size.width / brickWidth + 1, (column) => {
      const brick = {
        left: (column - (row % 2) / 2) * brickWidth,
        top: (row + 0.05) * brickHeight,
        width: brickWidth - 0.1 * brickHeight,
        height: 0.9 * brickHeight,
      };
      return fillRectangle(brick, (row * 5 + column * 3) % 7 < 2 ? '#43305C' : '#352649');
    }),
  );
  return fillRectangle(size, '#1D1529') + bricks;
}

/** A blot of spray paint, with overspray and drips. */
function drawPaintSplash({ x, y, radius }, color) {
  const getSquare = (ratio) => ({
    left: x - ratio * radius,
    top: y - (ratio * radius) / 2,
    width: 2 * ratio * radius,
    height: ratio * radius,
  });
  const drawDots = (ratio, count, getRadius) =>
    scatterItems(getSquare(ratio), count, (dot) =>
      fillCircle({ ...dot, radius: radius * getRadius(dot.weight) }, color),
    );
  const drips = scatterItems(getSquare(0.8), 5, (drip) => {
    const size = { width: 0.09 * radius, height: radius * (0.7 + 0.8 * drip.weight) };
    return fillRectangle({ ...size, left: drip.x, top: y }, color, size.width / 2);
  });
  return (
    drawDots(0.8, 12, (weight) => 0.25 + 0.2 * weight) +
    drawDots(1.7, 30, (weight) => 0.012 + 0.06 * weight ** 3) +
    drips
  );
}

export const streetsTheme = {
  palette: {
    paper: '#F1EFEA',
    ink: BLACK,
    captionFill: ACID_YELLOW,
    captionInk: BLACK,
    balloonFill: '#FFFFFF',
    soundEffectFill: HOT_PINK,
    accent: '#C9106A',
    tint: '#DEDAD2',
    band: BLACK,
    bandAccent: ACID_YELLOW,
  },
  title: {
    font: { family: 'Permanent Marker', variant: '400Regular', lineHeight: 1.1 },
    align: 'center',
    insets: [0.2, 0.2],
    heightRatio: 0.9,
    sizeRatio: 0.78,
    layers: [
      { fill: '#FFFFFF', outlineWidth: 0.125 },
      { fill: ACID_YELLOW, outlineColor: BLACK, outlineWidth: 0.085 },
    ],
  },
  drawMasthead: ({ width, height }) =>
    drawBrickWall({ width, height }, height / 4) +
    drawPaintSplash({ x: 0.07 * width, y: 0.3 * height, radius: 0.5 * height }, HOT_PINK) +
    drawPaintSplash({ x: 0.52 * width, y: 0.1 * height, radius: 0.45 * height }, '#8B3DFF') +
    drawPaintSplash({ x: 0.93 * width, y: 0.35 * height, radius: 0.45 * height }, CYAN),
  drawBackdrop: ({ width, height }) =>
    drawBrickWall({ width, height }, width / 18) +
    drawPaintSplash({ x: 0.08 * width, y: 0.08 * height, radius: 0.17 * width }, HOT_PINK) +
    drawPaintSplash({ x: 0.95 * width, y: 0.2 * height, radius: 0.14 * width }, CYAN) +
    drawPaintSplash({ x: 0.1 * width, y: 0.76 * height, radius: 0.13 * width }, '#8B3DFF') +
    drawPaintSplash({ x: 0.88 * width, y: 0.82 * height, radius: 0.11 * width }, HOT_PINK),
};
