import sharp from 'sharp';
import { drawCard } from './card.js';
import { drawCreditsBand } from './credits.js';
import { letterPanel } from './letter-panel.js';
import { getPageLayout, PAGE } from './page-layout.js';
import { encodeForDrawing, openDrawing } from './raster.js';
import { fitRectangle, insetRectangle } from './rectangles.js';
import { getTheme } from './themes/themes.js';
import { drawTitle } from './title.js';

/** Social apps lay their controls over the top and bottom `safeInset` pixels of a story. */
const FORMATS = {
  portrait: { size: { width: 1080, height: 1350 }, safeInset: 0, titleHeight: 220 },
  story: { size: { width: 1080, height: 1920 }, safeInset: 220, titleHeight: 300 },
};
const PADDING = 44;
const BAND_HEIGHT = 96;

function encodeSocialImage(comic, content, size) {
  return openDrawing(comic, getTheme(comic).drawBackdrop(size) + content, { size })
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** The whole page, which carries its own title and names, on the backdrop of its theme. */
export async function createSocialPageImage(comic, pageImage, format) {
  const { size, safeInset } = FORMATS[format];
  const rectangle = fitRectangle(PAGE, insetRectangle(size, PADDING, safeInset + 30));
  const jpeg = await encodeForDrawing(sharp(pageImage), rectangle.width);
  const card = drawCard(jpeg, { rectangle, palette: getTheme(comic).palette, matRatio: 0 });
  return encodeSocialImage(comic, card, size);
}

/** One lettered panel between the title and the names. */
export async function createSocialPanelImage(comic, panel, format) {
  const { size, safeInset, titleHeight } = FORMATS[format];
  const bandTop = size.height - safeInset - BAND_HEIGHT;
  const top = safeInset + titleHeight;
  const panelArea = insetRectangle({ top, width: size.width, height: bandTop - top }, 60, PADDING);
  const rectangle = fitRectangle(getPageLayout(comic.panelCount).cellSize, panelArea);
  const titleArea = {
    top: safeInset + 22,
    width: size.width,
    height: rectangle.top - safeInset - 44,
  };
  const jpeg = await letterPanel(comic, panel, { width: rectangle.width });
  const content =
    drawCard(jpeg, { rectangle, palette: getTheme(comic).palette }) +
    drawTitle(comic, { box: insetRectangle(titleArea, PADDING, 14), fontSize: 150 }) +
    drawCreditsBand(comic, { top: bandTop, width: size.width, height: BAND_HEIGHT });
  return encodeSocialImage(comic, content, size);
}
