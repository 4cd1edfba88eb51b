import { fillPath, fillRectangle } from '../shapes.js';
import { createStarPath, drawHalftone, drawHalftoneVignette } from './ornaments.js';

const INK = '#26231F';
const NEWSPRINT = '#F4EFE2';
const RED = '#D9483B';
/** The top and height of a newspaper's double rules, in fractions of the strip's height. */
const RULES = [
  [0, 0.04],
  [0.065, 0.012],
  [0.923, 0.012],
  [0.96, 0.04],
];

export const sundayStripTheme = {
  palette: {
    paper: NEWSPRINT,
    ink: INK,
    captionFill: '#D5E8EE',
    captionInk: INK,
    balloonFill: '#FFFDF7',
    soundEffectFill: '#F7D774',
    accent: '#B5352A',
    tint: '#DCE6E2',
    band: INK,
    bandAccent: '#F7D774',
  },
  title: {
    typeface: 'body',
    align: 'center',
    insets: [0.5, 0.5],
    heightRatio: 0.8,
    sizeRatio: 0.72,
    layers: [
      { fill: NEWSPRINT, outlineWidth: 0.11, offset: [0.02, 0.02] },
      { fill: '#F2B84B', outlineWidth: 0.012, offset: [0.045, 0.045] },
      { fill: INK, outlineWidth: 0.012 },
    ],
  },
  drawMasthead({ width, height }) {
    const dots = drawHalftone(
      { width, height },
      {
        pitch: height / 9,
        getCoverage: (x, y) => (Math.abs(y - 0.5) < 0.38 ? 2 * Math.abs(x - 0.5) - 0.3 : 0),
        color: '#9CC9D9',
      },
    );
    const stars = [0.27 * height, width - 0.27 * height].map((x) =>
      createStarPath({ x, y: height / 2, radius: 0.17 * height }),
    );
    const rules = RULES.map(([top, thickness]) =>
      fillRectangle({ top: top * height, width, height: thickness * height }, INK),
    );
    return dots + fillPath(stars.join(''), RED) + rules.join('');
  },
  drawBackdrop: (size) => fillRectangle(size, '#BFDDE6') + drawHalftoneVignette(size, '#7FB6CA', 1),
};
