import { sortBy } from 'es-toolkit';
import { createOutline } from '../../illustration/raster/figure-effects.js';
import { applyEffects, encodePng, openImage, readImage } from '../../illustration/raster/image.js';
import { renderSetting } from '../../illustration/render-backdrop.js';
import { getArtStyle } from '../../illustration/styles/art-styles.js';
import { WHITE } from '../../illustration/svg/color.js';
import { renderLayer } from '../../illustration/svg/render-layer.js';
import { CANVAS_SIZE } from '../../illustration/svg/shapes.js';
import { getFigureSlots, getFraming } from './figure-layout.js';
import { getFigure } from './figures.js';
import { drawBurst, drawEffect, drawProps } from './panel-decoration.js';
import { interpretPanelRequest } from './panel-request.js';
import { placeFigure } from './place-figure.js';

const addStickerBorder = createOutline(WHITE, 6);

function renderBackdrop({ setting, shotType, styleId, floatingProp = '' }, side, size) {
  const artStyle = getArtStyle(styleId);
  if (shotType === 'close-up') {
    return renderLayer(drawBurst(floatingProp.length), artStyle.backdrop, size);
  }
  const viewSize = CANVAS_SIZE / getFraming(shotType).zoom;
  const slack = CANVAS_SIZE - viewSize;
  const top = shotType === 'high-angle' ? slack : slack * 0.35;
  const viewBox = [side > 0 ? 0 : slack, top, viewSize, viewSize];
  return renderSetting(setting, artStyle, { ...size, viewBox });
}

function createOverlay({ data, width, height }) {
  return { input: Buffer.from(data), raw: { width, height, channels: 4 } };
}

async function renderFigures({ subjects, shotType, styleId }, side, size) {
  const slots = getFigureSlots(subjects.length, shotType, side);
  // Pets take the front row: a whole animal cannot be extended downwards like a torso.
  const orderedSubjects = sortBy(subjects, [({ kind }) => Number(kind === 'pet')]);
  return Promise.all(
    orderedSubjects.map(async (subject, index) => {
      // A mirrored person looks subtly wrong, and so does lettering on their clothes.
      const slot = { ...slots[index], isMirrored: subject.kind === 'pet' && side < 0 };
      return placeFigure(await getFigure(subject, styleId), slot, size);
    }),
  );
}

/** Runs in a worker thread, because segmentation and the style effects block for long. */
export async function paintPanel({ prompt, images, size, seed }) {
  const panel = await interpretPanelRequest({ prompt, images });
  const side = seed % 2 === 0 ? 1 : -1;
  const artStyle = getArtStyle(panel.styleId);
  const [backdrop, effect, figures, props] = await Promise.all([
    renderBackdrop(panel, side, size),
    renderLayer(drawEffect(panel.effect), artStyle.figure, size),
    renderFigures(panel, side, size),
    renderLayer(drawProps(panel, side, size), artStyle.figure, size).then(addStickerBorder),
  ]);
  const overlays = [createOverlay(effect), ...figures, createOverlay(props)];
  const image = await readImage(openImage(backdrop).composite(overlays));
  return encodePng(await applyEffects(image, artStyle.printEffects));
}
