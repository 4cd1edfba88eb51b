import { parseColor } from '../svg/color.js';
import { CANVAS_SIZE } from '../svg/shapes.js';
import { clampUnit, getLuminance, getUnitSize, mapPixels, openImage, readImage } from './image.js';

const BAYER_MATRIX = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5];
const LUMINANCE_WEIGHTS = [0.299, 0.587, 0.114];
const PIXEL_ART_COLUMN_COUNT = 180;

// Returns the threshold (0 to 1) of a 45 degree dot screen at a pixel.
function createDotScreen(image, spacing) {
  const period = Math.max(4, Math.round(spacing * getUnitSize(image)));
  const wave = Array.from({ length: period }, (_, index) =>
    Math.cos((index / period) * Math.PI * 2),
  );
  return (x, y) => 0.5 + (wave[x % period] * wave[y % period]) / 2;
}

/** Black, white and smooth grays. Dark skin stays a gray, so that its features still read. */
export function applyInkWash(image) {
  return mapPixels(image, (data, offset) => {
    data.fill(
      255 * clampUnit((getLuminance(data, offset) - 0.08) * 1.45) ** 0.85,
      offset,
      offset + 3,
    );
  });
}

/** Solid black, white paper and dot tones. */
export function applyScreentone(image) {
  const getThreshold = createDotScreen(image, 11);
  return mapPixels(image, (data, offset, { x, y }) => {
    const luminance = getLuminance(data, offset);
    const coverage = clampUnit(0.76 - luminance);
    const dot = clampUnit((coverage - getThreshold(x, y)) * 6 + 0.3) * 0.5 + coverage * 0.7;
    data.fill(16 + 239 * clampUnit((luminance - 0.11) * 8) * (1 - dot), offset, offset + 3);
  });
}

/** Coarse dots in three inks, each plate slightly out of register. */
export function applyHalftone(image) {
  const getThreshold = createDotScreen(image, 15);
  return mapPixels(image, (data, offset, { x, y }) => {
    for (let channel = 0; channel < 3; channel += 1) {
      const value = data[offset + channel];
      const dot = clampUnit((value / 255 - getThreshold(x + channel, y)) * 4 + 0.5);
      data[offset + channel] = value * 0.76 + dot * 61;
    }
  });
}

export async function applyPixelGrid(image) {
  const cellSize = Math.max(
    2,
    Math.round((getUnitSize(image) * CANVAS_SIZE) / PIXEL_ART_COLUMN_COUNT),
  );
  const [columnCount, rowCount] = [image.width, image.height].map((length) =>
    Math.ceil(length / cellSize),
  );
  const cells = await readImage(
    openImage(image).resize(columnCount, rowCount, { fit: 'fill', kernel: 'nearest' }),
  );
  const ditheredCells = mapPixels(cells, (data, offset, { x, y }) => {
    const bias = (BAYER_MATRIX[(y % 4) * 4 + (x % 4)] - 7.5) * 0.55;
    for (let index = offset; index < offset + 3; index += 1) {
      data[index] = Math.round((data[index] + bias) / 25.5) * 25.5;
    }
    data[offset + 3] = data[offset + 3] > 127 ? 255 : 0;
  });
  return readImage(
    openImage(ditheredCells).resize(image.width, image.height, { fit: 'fill', kernel: 'nearest' }),
  );
}

/** Returns an effect that maps black to `shadowColor` and white to `highlightColor`. */
export function createColorGrade(shadowColor, highlightColor, saturation = 1) {
  const [shadow, highlight] = [shadowColor, highlightColor].map(parseColor);
  const matrix = shadow.map((_, row) =>
    LUMINANCE_WEIGHTS.map(
      (weight, column) => weight * (1 - saturation) + (row === column ? saturation : 0),
    ),
  );
  const gains = shadow.map((value, channel) => (highlight[channel] - value) / 255);
  return (image) => readImage(openImage(image).recomb(matrix).linear(gains, shadow));
}
