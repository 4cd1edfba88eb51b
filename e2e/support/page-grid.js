import { sharp } from './server-packages.js';

const CAPTION_COLOR = [0xff, 0xe9, 0x7a];
const COLOR_TOLERANCE = 8;
// A band is wider than this even in a 4 x 4 grid, and rows of bands are further apart.
const MIN_EXTENT_RATIO = 0.15;

function countBands(pixels, width, y) {
  let bandCount = 0;
  let runLength = 0;
  for (let x = 0; x < width; x += 1) {
    const offset = (y * width + x) * CAPTION_COLOR.length;
    const isCaptionColor = CAPTION_COLOR.every(
      (value, channel) => Math.abs(pixels[offset + channel] - value) <= COLOR_TOLERANCE,
    );
    runLength = isCaptionColor ? runLength + 1 : 0;
    if (runLength === Math.round(width * MIN_EXTENT_RATIO)) bandCount += 1;
  }
  return bandCount;
}

/** Reads the grid from a page image: the number of caption bands in each row of panels. */
export async function countPanelsByRow(pageImage) {
  const { data, info } = await sharp(pageImage).raw().toBuffer({ resolveWithObject: true });
  const rows = [];
  for (let y = 0; y < info.height; y += 1) {
    const bandCount = countBands(data, info.width, y);
    if (bandCount === 0) continue;
    const row = rows.find(({ top }) => y - top < info.height * MIN_EXTENT_RATIO);
    if (row) row.bandCount = Math.max(row.bandCount, bandCount);
    else rows.push({ top: y, bandCount });
  }
  return rows.map(({ bandCount }) => bandCount);
}
