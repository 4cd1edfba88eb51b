import { fillPath, fillRectangle } from '../shapes.js';
import { createPolygonPath, getNoise, repeatItems } from './ornaments.js';

const BLACK = '#000000';
const WHITE = '#FFFFFF';
const SPEED_LINE_COUNT = 13;
const FOCUS_LINE_COUNT = 150;

function createSpeedLinesPath({ width, height }) {
  const pitch = height / SPEED_LINE_COUNT;
  return repeatItems(SPEED_LINE_COUNT, (index) =>
    createPolygonPath([
      [width - height * (0.95 + 0.3 * Math.sin(index * 2.4)), (index + 0.5) * pitch],
      [width, (index + 0.15) * pitch],
      [width, (index + 0.85) * pitch],
    ]),
  );
}

/** Wedges that point from the edges at the center. */
function createFocusLinesPath({ width, height }) {
  const getPoint = (angle, distance) => [
    width * (0.5 + distance * Math.cos(angle)),
    height * (0.5 + distance * Math.sin(angle)),
  ];
  return repeatItems(FOCUS_LINE_COUNT, (index) => {
    const angle = (2 * Math.PI * (index + getNoise(3 * index))) / FOCUS_LINE_COUNT;
    return createPolygonPath([
      getPoint(angle, 0.3 + 0.2 * getNoise(3 * index + 1)),
      getPoint(angle, 0.8),
      getPoint(angle + 0.004 + 0.014 * getNoise(3 * index + 2), 0.8),
    ]);
  });
}

export const mangaInkTheme = {
  isMonochrome: true,
  palette: {
    paper: WHITE,
    ink: BLACK,
    captionFill: BLACK,
    captionInk: WHITE,
    balloonFill: WHITE,
    soundEffectFill: WHITE,
    accent: BLACK,
    tint: '#E6E6E6',
    band: BLACK,
    bandAccent: WHITE,
  },
  title: {
    align: 'start',
    insets: [0.16, 0.9],
    heightRatio: 0.9,
    sizeRatio: 0.9,
    layers: [{ fill: WHITE, outlineColor: BLACK, outlineWidth: 0.1 }],
  },
  drawMasthead: (size) => fillRectangle(size, BLACK) + fillPath(createSpeedLinesPath(size), WHITE),
  drawBackdrop: (size) => fillRectangle(size, BLACK) + fillPath(createFocusLinesPath(size), WHITE),
};
