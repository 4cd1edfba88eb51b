import { sortBy } from 'es-toolkit';
import sharp from 'sharp';

import { drawLettering } from '../../src/lettering/draw-lettering.js';
import { layOutLettering } from '../../src/lettering/lay-out-lettering.js';
import { getTheme } from '../../src/pages/themes/themes.js';
import { CANVAS_SIZE } from './svg/shapes.js';

// In canvas units. A sample is shown at half of a phone's width, so its text is large.
const FONT_SIZE = 50;
const HEAD = { halfWidth: 118, top: 135, topWithHat: 175, bottom: 120 };

/** The people and pets of `scene`, left to right. */
export function listSceneFigures(scene) {
  return sortBy(
    scene.elements.filter(({ subject }) => subject),
    [({ placement }) => placement[0]],
  );
}

/** The heads of a scene that the engine draws, for `letterSample`. */
export function listSceneHeads(scene) {
  return listSceneFigures(scene).map(({ placement: [x, y, scale], hasHeadwear }, subjectIndex) => {
    const top = hasHeadwear ? HEAD.topWithHat : HEAD.top;
    const box = {
      x: (x - HEAD.halfWidth * scale) / CANVAS_SIZE,
      y: (y - top * scale) / CANVAS_SIZE,
      width: (2 * HEAD.halfWidth * scale) / CANVAS_SIZE,
      height: ((top + HEAD.bottom) * scale) / CANVAS_SIZE,
    };
    return { subjectIndex, box };
  });
}

/** Resolves to the square `image` with the sample's `lettering`, if any. The app draws the border. */
export async function letterSample(image, { lettering, styleId }, heads) {
  if (!lettering) return image;
  const { width: size } = await sharp(image).metadata();
  const { palette } = getTheme({ styleId });
  const layout = layOutLettering({
    ...lettering,
    size: { width: size, height: size },
    fontSize: (FONT_SIZE * size) / CANVAS_SIZE,
    borderWidth: 0,
    language: 'en',
    heads,
  });
  const { left, top, width, height } = layout.art;
  const art = await sharp(image)
    .resize(width, height)
    .extract({ left: 0, top: 0, width, height: Math.min(height, size - top) })
    .toBuffer();
  return sharp({ create: { width: size, height: size, channels: 3, background: palette.paper } })
    .composite([{ input: art, left, top }, { input: drawLettering(layout, { palette }) }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}
