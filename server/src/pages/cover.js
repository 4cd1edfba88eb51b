import sharp from 'sharp';
import { layOutCover } from './cover-layout.js';
import { drawCreditsBand, formatCreditLine } from './credits.js';
import { encodeForDrawing, openDrawing } from './raster.js';
import { insetRectangle } from './rectangles.js';
import { clipToRectangle, drawJpeg, strokeRectangle } from './shapes.js';
import { getTheme } from './themes/themes.js';
import { drawTitle } from './title.js';

/** The cover made from the bare art of `panel`: its SVG elements, and its texts with their boxes. */
export function drawCover(comic, panel, size) {
  const theme = getTheme(comic);
  const { isFullBleed, art, frame, title, band } = layOutCover(size, panel, theme.title);
  const border = { color: theme.palette.band, lineWidth: size.width / 130 };
  const banner = isFullBleed
    ? ''
    : theme.drawBackdrop(size) + strokeRectangle(insetRectangle(frame, -border.lineWidth), border);
  return {
    content:
      banner +
      clipToRectangle(frame, drawJpeg(panel.image, art)) +
      drawTitle(comic, { box: title, fontSize: 0.2 * size.width }) +
      drawCreditsBand(comic, band),
    texts: [
      { text: comic.title, box: title },
      { text: formatCreditLine(comic), box: insetRectangle(band, band.height / 3) },
    ],
  };
}

/** The cover of paper `size` as a JPEG that is `width` pixels wide. */
export async function createCoverImage(comic, panel, { size, width }) {
  const image = await encodeForDrawing(sharp(panel.image), width);
  const { content } = drawCover(comic, { ...panel, image }, size);
  return openDrawing(comic, content, { size, scale: width / size.width })
    .jpeg({ quality: 82 })
    .toBuffer();
}
