import { fillCircle, fillGradient, fillRectangle } from '../shapes.js';
import { repeatItems, scatterItems } from './ornaments.js';

const PAPER = '#F7F5F0';
const CHARCOAL = '#15181C';
const GOLD = '#E9C983';

/** The perforation of 35 mm film, along the top and bottom edges. */
function drawSprocketHoles({ width, height }) {
  const count = Math.round(width / (0.21 * height));
  const pitch = width / count;
  const hole = { width: 0.45 * pitch, height: 0.075 * height };
  const drawRow = (top) =>
    repeatItems(count, (index) =>
      fillRectangle({ ...hole, left: (index + 0.275) * pitch, top }, PAPER, 0.015 * height),
    );
  return drawRow(0.05 * height) + drawRow(0.95 * height - hole.height);
}

export const realisticTheme = {
  palette: {
    paper: PAPER,
    ink: CHARCOAL,
    captionFill: CHARCOAL,
    captionInk: '#F7EBD0',
    balloonFill: '#FFFFFF',
    soundEffectFill: GOLD,
    accent: '#86641C',
    tint: '#E7E2D6',
    band: '#0B0D10',
    bandAccent: GOLD,
  },
  title: {
    font: { family: 'Cinzel', variant: '800ExtraBold' },
    align: 'center',
    insets: [0.2, 0.2],
    heightRatio: 0.66,
    sizeRatio: 0.72,
    needsBackdrop: true,
    layers: [{ fill: GOLD }],
  },
  drawMasthead: (size) =>
    fillGradient(size, [CHARCOAL, '#26343B', CHARCOAL], { isHorizontal: true }) +
    drawSprocketHoles(size),
  drawBackdrop: (size) =>
    fillGradient(size, [CHARCOAL, '#22343C', '#3A3328']) +
    scatterItems(size, 36, ({ x, y, weight }) =>
      fillCircle(
        { x, y, radius: size.width * (0.015 + 0.06 * weight) },
        GOLD,
        0.11 - 0.08 * weight,
      ),
    ),
};
