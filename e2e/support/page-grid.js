import { sharp } from './server-packages.js';

// In the default palette, a pixel below this luminance is ink.
const MAX_INK_LUMINANCE = 70;
// A panel's border is at least this fraction of the page long, even in a 4 x 4 grid.
const MIN_BORDER_RATIO = 0.18;

/** The runs of ink among `length` pixels that are as long as a border, as `{ start, end }`. */
function findBorders(length, getLuminance) {
  const borders = [];
  let start = 0;
  for (let index = 0; index <= length; index += 1) {
    if (index < length && getLuminance(index) < MAX_INK_LUMINANCE) continue;
    if (index - start >= length * MIN_BORDER_RATIO) borders.push({ start, end: index });
    start = index + 1;
  }
  return borders;
}

/** Reads the grid from the borders in a page image: the number of panels in each row. */
export async function countPanelsByRow(pageImage) {
  const { data, info } = await sharp(pageImage)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const findInColumn = (x) => findBorders(info.height, (y) => data[y * info.width + x]);
  const findInRow = (y) => findBorders(info.width, (x) => data[y * info.width + x]);

  const leftEdge = Array.from({ length: info.width }, (_, x) => x).find(
    (x) => findInColumn(x).length > 0,
  );
  // Two pixels inside a border, which is past its blurred edge.
  return findInColumn(leftEdge + 2).map(({ start }) => findInRow(start + 2).length);
}
