import { fillGradient, fillPath } from '../shapes.js';
import { repeatItems, scatterItems } from './ornaments.js';

const UMBER = '#3B2616';
const CREAM = '#FFF6E0';
const PAINT_COLORS = ['#B4552A', '#C9772F', '#9A4526', '#DDA043'];
const BRISTLE_COUNT = 9;

/** A stroke of a flat brush, whose bristles start and end unevenly. */
function drawBrushStroke({ left, top, width, height }, color, opacity) {
  const thickness = height / BRISTLE_COUNT;
  const bristles = repeatItems(BRISTLE_COUNT, (index) => {
    const start = left + 0.22 * height * (1 + Math.sin(index * 2.1 + top));
    const length = left + width - start - 0.7 * height * (1 + Math.sin(index * 4.3 + left));
    const createTipPath = (direction) =>
      `q${direction * 4 * thickness},${direction * 0.65 * thickness} 0,${direction * 1.3 * thickness}`;
    return `M${start},${top + index * thickness}h${length}${createTipPath(1)}h${-length}${createTipPath(-1)}Z`;
  });
  return fillPath(bristles, color, opacity);
}

export const semiRealisticTheme = {
  palette: {
    paper: '#FBF3E2',
    ink: UMBER,
    captionFill: '#F3DDA8',
    captionInk: UMBER,
    balloonFill: '#FFFCF3',
    soundEffectFill: '#F0B24A',
    accent: '#9A4526',
    tint: '#F1E0BC',
    band: UMBER,
    bandAccent: '#F0B24A',
  },
  title: {
    font: { family: 'Playfair Display', variant: '800ExtraBold_Italic', lineHeight: 1.1 },
    isUppercase: false,
    align: 'start',
    insets: [0.5, 0.9],
    heightRatio: 0.8,
    sizeRatio: 0.76,
    needsBackdrop: true,
    layers: [{ fill: UMBER, offset: [0.02, 0.03], opacity: 0.6 }, { fill: CREAM }],
  },
  drawMasthead({ width, height }) {
    const drawRow = (color, opacity, inset) =>
      repeatItems(3, (index) => {
        const left = (0.08 + inset + 0.03 * index) * height;
        const top = (0.02 + inset / 3 + index * (0.31 - inset / 4)) * height;
        const stroke = {
          left,
          top,
          width: width - left - 2 * inset * height,
          height: height / 3.1,
        };
        return drawBrushStroke(stroke, color, opacity);
      });
    return (
      drawRow('#E3B25C', 0.9, 0) + drawRow('#C9772F', 0.9, 0.05) + drawRow('#A24824', 0.92, 0.12)
    );
  },
  drawBackdrop: (size) =>
    fillGradient(size, ['#8C3D20', '#B4552A', '#D58F3A']) +
    scatterItems(size, 40, ({ x, y, weight, index }) => {
      const width = size.width * (0.3 + 0.3 * weight);
      const stroke = { left: x - width / 2, top: y, width, height: size.width / 16 };
      return drawBrushStroke(stroke, PAINT_COLORS[index % PAINT_COLORS.length], 0.3);
    }),
};
