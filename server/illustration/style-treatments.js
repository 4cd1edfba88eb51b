import sharp from 'sharp';

import { applyEffects, encodePng, readImage } from './raster/image.js';
import { getArtStyle } from './styles/art-styles.js';

/**
 * Gives an encoded cut-out photo the look of `styleId`, and returns a PNG of the same size.
 * Outlines grow into the transparent margin of `imageWithAlpha`.
 */
export async function applyStyleTreatment(imageWithAlpha, styleId) {
  const { photoEffects, printEffects = [] } = getArtStyle(styleId);
  const image = await readImage(sharp(imageWithAlpha).toColorspace('srgb'));
  return encodePng(await applyEffects(image, [...photoEffects, ...printEffects]));
}
