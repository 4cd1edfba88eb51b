import { insetRectangle } from '../rectangles.js';
import { fillPath, fillRectangle } from '../shapes.js';
import { repeatItems, scatterItems } from './ornaments.js';

const MIDNIGHT = '#1A1440';
const GOLD = '#FFCE3A';
const WHITE = '#FFFFFF';
const SKY_COLORS = [MIDNIGHT, '#2A2170', '#3B35A0', '#3F5FC8'];
const HEART_ROWS = [' ## ## ', '#######', '#######', ' ##### ', '  ###  ', '   #   '];
const STAR_ROWS = [' # ', '###', ' # '];

const createPixelPath = (x, y, pixel) => `M${x},${y}h${pixel}v${pixel}h${-pixel}Z`;

function createSpritePath(rows, { x, y, pixel }) {
  return repeatItems(rows.length, (row) =>
    repeatItems(rows[row].length, (column) =>
      rows[row][column] === '#' ? createPixelPath(x + column * pixel, y + row * pixel, pixel) : '',
    ),
  );
}

/** A rectangle that lacks its four corner pixels. */
function fillNotchedRectangle(rectangle, color, pixel) {
  return (
    fillRectangle(insetRectangle(rectangle, pixel, 0), color) +
    fillRectangle(insetRectangle(rectangle, 0, pixel), color)
  );
}

/** Bands of color, each dithered into the one above. */
function drawDitheredSky({ width, height }, pixel) {
  return repeatItems(SKY_COLORS.length, (index) => {
    const top = (index * height) / SKY_COLORS.length;
    const dither = repeatItems(width / pixel, (column) =>
      createPixelPath(column * pixel, top - (1 + (column % 2)) * pixel, pixel),
    );
    return (
      fillRectangle({ top, width, height }, SKY_COLORS[index]) + fillPath(dither, SKY_COLORS[index])
    );
  });
}

export const pixelQuestTheme = {
  palette: {
    paper: '#EFEBFF',
    ink: MIDNIGHT,
    captionFill: '#2A2170',
    captionInk: WHITE,
    balloonFill: WHITE,
    soundEffectFill: GOLD,
    accent: '#4A3BC4',
    tint: '#D6CEFA',
    band: '#0E0A28',
    bandAccent: GOLD,
  },
  title: {
    font: { family: 'Press Start 2P', variant: '400Regular', lineHeight: 1.35 },
    align: 'start',
    insets: [0.22, 0.7],
    heightRatio: 0.7,
    sizeRatio: 0.64,
    needsBackdrop: true,
    layers: [{ fill: '#C2283C', offset: [0.09, 0.09] }, { fill: GOLD }],
  },
  drawMasthead(size) {
    const pixel = size.height / 27;
    const frames = [MIDNIGHT, WHITE, MIDNIGHT, '#2A2170'].map((color, index) =>
      fillNotchedRectangle(insetRectangle(size, index * pixel), color, pixel),
    );
    const heart = { x: size.width - 16.5 * pixel, y: 9 * pixel, pixel: 1.6 * pixel };
    return frames.join('') + fillPath(createSpritePath(HEART_ROWS, heart), '#FF4D6D');
  },
  drawBackdrop(size) {
    const pixel = size.width / 60;
    const stars = scatterItems(size, 46, ({ x, y, weight }) =>
      createSpritePath(weight > 0.7 ? STAR_ROWS : ['#'], { x, y, pixel: pixel / 2 }),
    );
    return drawDitheredSky(size, pixel) + fillPath(stars, '#BFD4FF', 0.8);
  },
};
