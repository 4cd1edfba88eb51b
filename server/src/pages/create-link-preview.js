import { once } from 'es-toolkit';
import sharp from 'sharp';
import { createBackdropSvg } from './ornaments.js';
import { PALETTE } from './palette.js';
import {
  addBorder,
  openRaster,
  rotateRaster,
  toCenteredOverlay,
  toRaster,
} from '../lettering/raster.js';

export const LINK_PREVIEW = { width: 1200, height: 630 };

const TITLE_BOX = { width: 1080, height: 124, centerY: 92 };
const CARD = { width: 350, height: 396, border: 9, centerY: 392, pitch: 376 };
const CARD_ANGLES = [-3, 1, 3];

const renderBackdrop = once(() => toRaster(sharp(createBackdropSvg(LINK_PREVIEW))));

async function renderCard(cell, angle) {
  const resized = await toRaster(
    openRaster(cell).resize(CARD.width, CARD.height, { fit: 'inside' }),
  );
  return rotateRaster(addBorder(resized, { size: CARD.border, color: PALETTE.paper }), angle);
}

/** The image that chat apps show for a link: the title above the first three of `cells`. */
export async function createLinkPreview({ lettering, cells, isMirrored }) {
  const centerX = LINK_PREVIEW.width / 2;
  const [backdrop, title, ...cards] = await Promise.all([
    renderBackdrop(),
    toRaster(openRaster(lettering).resize(TITLE_BOX.width, TITLE_BOX.height, { fit: 'inside' })),
    ...cells
      .slice(0, CARD_ANGLES.length)
      .map((cell, index) => renderCard(cell, CARD_ANGLES[index])),
  ]);
  const pitch = isMirrored ? -CARD.pitch : CARD.pitch;
  const cardOverlays = cards.map((card, index) =>
    toCenteredOverlay(card, {
      x: centerX + (index - (cards.length - 1) / 2) * pitch,
      y: CARD.centerY,
    }),
  );
  return openRaster(backdrop)
    .composite([...cardOverlays, toCenteredOverlay(title, { x: centerX, y: TITLE_BOX.centerY })])
    .jpeg({ quality: 80 })
    .toBuffer();
}
