import { mean, range } from 'es-toolkit';
import sharp from 'sharp';
import { getPanelAspectRatio } from '../../src/pages/page-layout.js';

const HEADS = [
  { subjectIndex: 0, box: { x: 0.1, y: 0.5, width: 0.25, height: 0.22 } },
  { subjectIndex: 1, box: { x: 0.65, y: 0.6, width: 0.2, height: 0.18 } },
];

export function createPlainImage(background) {
  const create = { width: 120, height: 120, channels: 3, background };
  return sharp({ create }).jpeg().toBuffer();
}

export function createNoiseImage({ side = 400, quality = 80 } = {}) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const create = { width: side, height: side, channels: 3, noise };
  return sharp({ create }).jpeg({ quality }).toBuffer();
}

/** A ComicArt with red art and two subjects. `panelFields` overrides the fields of every panel. */
export async function createComicArt({ panelCount = 4, panelFields, ...fields } = {}) {
  const image = await createPlainImage('red');
  const panels = range(panelCount).map((index) => ({
    index,
    image,
    artAspectRatio: getPanelAspectRatio(panelCount),
    heads: HEADS,
    captionText: `Day ${index + 1}`,
    balloons: [],
    soundEffect: null,
    ...panelFields,
  }));
  const subjectNames = ['Mia', 'Rex'];
  return {
    title: 'The Shortcut',
    captionLang: 'en',
    styleId: 'cartoon',
    subjectNames,
    panelCount,
    panels,
    ...fields,
  };
}

/** The RGB bytes of `region`. */
export function readPixels(image, { left, top, width, height }) {
  return sharp(image).extract({ left, top, width, height }).raw().toBuffer();
}

/** The mean difference of two byte arrays, from 0 to 255. */
export function getMeanDifference(first, second) {
  return mean(Array.from(first, (value, index) => Math.abs(value - second[index])));
}
