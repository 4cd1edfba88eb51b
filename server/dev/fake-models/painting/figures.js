import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { applyEffects, openImage, readImage } from '../../illustration/raster/image.js';
import { getArtStyle } from '../../illustration/styles/art-styles.js';
import { createSubjectMask } from './subject-mask.js';

const FIGURE_SIZE = 720;
const OUTLINE_MARGIN = 36;
const FRAME_WIDTH = 18;
const TRANSPARENT = '#0000';
// About 2.5 MB each. Six subjects, each from a crop and from a sheet, need 12.
const MAX_CACHED_FIGURES = 24;

const cachedFigures = new Map();

function resizeFigure(pipeline) {
  return readImage(pipeline.resize(FIGURE_SIZE, FIGURE_SIZE, { fit: 'inside' }));
}

async function cutOutSubject(crop, mask) {
  const photo = await resizeFigure(sharp(crop));
  const alpha = await sharp(mask.data, { raw: { ...mask, channels: 1 } })
    .resize(photo.width, photo.height, { fit: 'fill' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  alpha.forEach((value, index) => {
    photo.data[index * 4 + 3] = value;
  });
  const trimmed = await readImage(openImage(photo).trim({ background: TRANSPARENT, threshold: 1 }));
  return resizeFigure(openImage(trimmed));
}

// An instant-photo frame, whose deep lower border stands on the panel's bottom edge.
async function frameSubject(crop) {
  const photo = await resizeFigure(sharp(crop));
  const border = {
    top: FRAME_WIDTH,
    left: FRAME_WIDTH,
    right: FRAME_WIDTH,
    bottom: 4 * FRAME_WIDTH,
  };
  return readImage(openImage(photo).extend({ ...border, background: 'white' }));
}

async function createFigure(subject, styleId) {
  const mask = await createSubjectMask(subject);
  const image = await (mask ? cutOutSubject(subject.crop, mask) : frameSubject(subject.crop));
  // No margin at the bottom, so that no outline closes the figure there.
  const margin = { top: OUTLINE_MARGIN, left: OUTLINE_MARGIN, right: OUTLINE_MARGIN };
  const padded = await readImage(openImage(image).extend({ ...margin, background: TRANSPARENT }));
  return applyEffects(padded, getArtStyle(styleId).photoEffects);
}

/** Resolves to the subject as an RGBA image in the style: cut out, or else framed. */
export async function getFigure(subject, styleId) {
  const key = createHash('sha256').update(subject.crop).update(styleId).digest('hex');
  if (!cachedFigures.has(key)) cachedFigures.set(key, await createFigure(subject, styleId));
  if (cachedFigures.size > MAX_CACHED_FIGURES)
    cachedFigures.delete(cachedFigures.keys().next().value);
  return cachedFigures.get(key);
}
