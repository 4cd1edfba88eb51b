import { once } from 'es-toolkit';
import sharp from 'sharp';
import { formatNames } from '../format-names.js';
import { createBackdropSvg } from '../ornaments.js';
import { MARGIN, PAGE } from '../page-layout.js';
import { PALETTE } from '../palette.js';
import {
  addBorder,
  flattenRaster,
  openRaster,
  rotateRaster,
  toCenteredOverlay,
  toRaster,
} from '../../lettering/raster.js';
import { createCaptionBlock } from '../render-captions.js';
import { renderTitle, renderWordmark } from '../render-title.js';
import { NO_BREAK_SPACE } from '../../lettering/typography/line-breaks.js';
import { balanceLines, fitText } from '../../lettering/typography/render-text.js';

const FRAME_WIDTH = 16;
const TITLE_BOX = { width: 2000, height: 760, fontSize: 420 };
const ART_BOX = { width: 1780, height: 1640 };
const NAMES_BOX = { width: 1640, height: 210, fontSize: 110 };
const CENTER_X = PAGE.width / 2;
const ART_CENTER_Y = 1990;

const renderBackdrop = once(async () => {
  const inset = MARGIN + FRAME_WIDTH;
  const svg = createBackdropSvg({ width: PAGE.width - 2 * inset, height: PAGE.height - 2 * inset });
  const rays = await toRaster(sharp(svg).removeAlpha());
  const framed = addBorder(rays, { size: FRAME_WIDTH, color: PALETTE.ink });
  // Kept as a JPEG, because the raster takes 26 MB.
  return openRaster(addBorder(framed, { size: MARGIN, color: PALETTE.paper }))
    .jpeg({ quality: 95 })
    .toBuffer();
});

function addInkBorder(raster) {
  return addBorder(raster, { size: 12, color: PALETTE.ink });
}

async function renderArtCard(image) {
  const art = await toRaster(sharp(image).resize({ ...ART_BOX, fit: 'inside' }));
  const matted = addBorder(addInkBorder(art), { size: 40, color: PALETTE.paper });
  return rotateRaster(addInkBorder(matted), -3);
}

async function renderNamesLabel(subjectNames, language) {
  const unbreakableNames = subjectNames.map((name) => name.replaceAll(' ', NO_BREAK_SPACE));
  const names = formatNames(unbreakableNames, language);
  const block = { ...createCaptionBlock(names, language), align: 'centre' };
  const text = await balanceLines(block, await fitText(block, NAMES_BOX), NAMES_BOX);
  const label = await flattenRaster(text, PALETTE.caption);
  return rotateRaster(addInkBorder(addBorder(label, { size: 56, color: PALETTE.caption })), 2);
}

/** The cover as a JPEG of the full page. */
export async function renderBookCover({ title, subjectNames, language, image }) {
  const [backdrop, lettering, card, label, wordmark] = await Promise.all([
    renderBackdrop(),
    renderTitle(title, { language, box: TITLE_BOX, align: 'centre' }),
    renderArtCard(image),
    subjectNames.some(Boolean) && renderNamesLabel(subjectNames, language),
    renderWordmark({ height: 84, color: PALETTE.paper }),
  ]);
  const cardTop = ART_CENTER_Y - card.height / 2;
  const overlays = [
    [card, ART_CENTER_Y],
    [lettering, (MARGIN + cardTop + 60) / 2],
    [label, cardTop + card.height - 30],
    [wordmark, PAGE.height - MARGIN - 130],
  ]
    .filter(([raster]) => raster)
    .map(([raster, y]) => toCenteredOverlay(raster, { x: CENTER_X, y }));
  return sharp(backdrop).composite(overlays).jpeg({ quality: 88 }).toBuffer();
}
