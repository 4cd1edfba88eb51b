import { insetRectangle } from '../rectangles.js';
import { fillGradient, fillPath, fillRectangle, strokeRectangle } from '../shapes.js';
import { createPolygonPath, repeatItems, scatterItems } from './ornaments.js';

const NIGHT = '#0F0B26';
const MAGENTA = '#FF3DB4';
const CYAN = '#3DF0FF';
/** Wide, faint strokes stack up to a glow. */
const GLOW_WIDTHS = [0.15, 0.12, 0.09, 0.065, 0.04];

function drawRain(size, length) {
  const drops = scatterItems(size, 70, ({ x, y }) =>
    createPolygonPath([
      [x, y],
      [x - 0.25 * length, y + length],
      [x - 0.21 * length, y + length],
    ]),
  );
  return fillPath(drops, CYAN, 0.4);
}

function drawSkyline({ width, height }, { towerWidth, towerHeight }) {
  return repeatItems(width / towerWidth, (index) => {
    const top = height - towerHeight * (0.65 + 0.35 * Math.sin(index * 2.3));
    const tower = { left: index * towerWidth, top, width: towerWidth + 1, height: height - top };
    const windowSize = { width: towerWidth / 12, height: towerWidth / 8 };
    const windows = scatterItems(
      insetRectangle(tower, towerWidth / 5, tower.height / 6),
      4,
      ({ x, y }) =>
        fillRectangle({ ...windowSize, left: x, top: y }, index % 3 ? '#2C8FB0' : '#B02C8A'),
    );
    return fillRectangle(tower, '#090619') + windows;
  });
}

function drawNeonTube(size) {
  const unit = size.height / 100;
  const drawStroke = (lineWidth, color, opacity) =>
    strokeRectangle(insetRectangle(size, 6 * unit - lineWidth / 2), {
      color,
      lineWidth,
      opacity,
      cornerRadius: 14 * unit,
    });
  const glow = [12, 9, 6, 4].map((lineWidth) => drawStroke(lineWidth * unit, CYAN, 0.13));
  return glow.join('') + drawStroke(1.8 * unit, '#D6FCFF', 1);
}

export const neonNoirTheme = {
  palette: {
    paper: NIGHT,
    ink: '#6A4CE8',
    balloonInk: NIGHT,
    text: '#E9E4FF',
    captionFill: CYAN,
    captionInk: NIGHT,
    balloonFill: '#F6F2FF',
    soundEffectFill: '#FFE9F8',
    accent: '#FF6BC6',
    tint: '#2A1F5C',
    band: '#05030F',
    bandAccent: CYAN,
  },
  title: {
    font: { family: 'Tilt Neon', variant: '400Regular' },
    align: 'center',
    insets: [0.25, 0.25],
    heightRatio: 0.82,
    sizeRatio: 0.76,
    needsBackdrop: true,
    layers: [
      ...GLOW_WIDTHS.map((outlineWidth) => ({ fill: MAGENTA, outlineWidth, opacity: 0.14 })),
      { fill: '#FFEAF8', outlineColor: MAGENTA, outlineWidth: 0.02 },
    ],
  },
  drawMasthead: (size) => drawRain(size, size.height / 5) + drawNeonTube(size),
  drawBackdrop: (size) =>
    fillGradient(size, [NIGHT, '#241257', '#8A1F7A']) +
    drawSkyline(size, { towerWidth: size.width / 13, towerHeight: size.height / 3.6 }) +
    drawRain(size, size.width / 20),
};
