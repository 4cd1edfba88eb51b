import { fillCircle, fillPath, fillRectangle } from '../shapes.js';
import { createPolygonPath, repeatItems } from './ornaments.js';

const DEEP_TEAL = '#12404A';
const CREAM = '#FBF0D9';
const MUSTARD = '#F5BC42';
const SKY_COLORS = ['#E8604C', '#EE7B4F', '#F29A4E', MUSTARD];

function drawBandedSky({ width, height }) {
  const bandHeight = height / SKY_COLORS.length;
  return repeatItems(SKY_COLORS.length, (index) =>
    fillRectangle({ top: index * bandHeight, width, height }, SKY_COLORS[index]),
  );
}

/** `getHeight(x)` gives the height of the peaks at a fraction of the width. */
function drawMountains({ width, height }, { peakCount, getHeight, color }) {
  const ridge = Array.from({ length: 2 * peakCount + 1 }, (_, index) => {
    const x = index / (2 * peakCount);
    const ratio = index % 2 ? 0.85 + 0.15 * Math.sin(index * 1.7) : 0.42;
    return [x * width, height - ratio * getHeight(x)];
  });
  return fillPath(createPolygonPath([...ridge, [width, height], [0, height]]), color);
}

function drawLandscape(size, { sun, peakCount, getHeight }) {
  return (
    drawBandedSky(size) +
    fillCircle(sun, CREAM) +
    drawMountains(size, { peakCount, getHeight, color: '#2A8C8C' }) +
    drawMountains(size, {
      peakCount: peakCount + 2,
      getHeight: (x) => 0.55 * getHeight(x),
      color: DEEP_TEAL,
    })
  );
}

export const travelPosterTheme = {
  palette: {
    paper: CREAM,
    ink: DEEP_TEAL,
    captionFill: DEEP_TEAL,
    captionInk: CREAM,
    balloonFill: '#FFFBF0',
    soundEffectFill: MUSTARD,
    accent: '#BC3A28',
    tint: '#F3DDB0',
    band: DEEP_TEAL,
    bandAccent: MUSTARD,
  },
  title: {
    font: { family: 'Righteous', variant: '400Regular' },
    align: 'start',
    insets: [0.18, 1.2],
    heightRatio: 0.8,
    sizeRatio: 0.76,
    layers: [
      { fill: DEEP_TEAL, outlineWidth: 0.04, offset: [0.05, 0.05] },
      { fill: DEEP_TEAL, outlineWidth: 0.04, offset: [0.025, 0.025] },
      { fill: CREAM, outlineColor: DEEP_TEAL, outlineWidth: 0.04 },
    ],
  },
  drawMasthead: ({ width, height }) =>
    drawLandscape(
      { width, height },
      {
        sun: { x: width - 0.7 * height, y: 0.46 * height, radius: 0.33 * height },
        peakCount: Math.round(width / height),
        getHeight: (x) => height * (0.2 + 0.55 * x ** 6),
      },
    ),
  drawBackdrop: ({ width, height }) =>
    drawLandscape(
      { width, height },
      {
        sun: { x: 0.78 * width, y: 0.76 * height, radius: 0.14 * width },
        peakCount: 3,
        getHeight: () => 0.3 * height,
      },
    ),
};
