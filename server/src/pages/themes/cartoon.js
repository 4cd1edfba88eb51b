import { fillPath, fillRectangle } from '../shapes.js';
import { createRaysPath, drawHalftone, drawHalftoneVignette } from './ornaments.js';

const INK = '#16101F';
const YELLOW = '#FFD426';

export const cartoonTheme = {
  palette: {
    paper: '#FFFDF6',
    ink: INK,
    captionFill: '#FFE97A',
    captionInk: INK,
    balloonFill: '#FFFFFF',
    soundEffectFill: YELLOW,
    accent: '#D91F6B',
    tint: '#FFE1EC',
    band: INK,
    bandAccent: YELLOW,
  },
  title: {
    align: 'start',
    insets: [0.1, 0.1],
    layers: [
      { fill: INK, outlineWidth: 0.06, offset: [0.05, 0.06] },
      { fill: YELLOW, outlineColor: INK, outlineWidth: 0.06 },
    ],
  },
  drawMasthead: (size) =>
    drawHalftone(size, {
      pitch: size.height / 8,
      getCoverage: (x) => 0.95 - 0.85 * x,
      color: '#FF8FB8',
    }),
  drawBackdrop: (size) =>
    fillRectangle(size, '#7B3FF2') +
    fillPath(createRaysPath(size), '#9260FA') +
    drawHalftoneVignette(size, '#4B1DB5', 0.55),
};
