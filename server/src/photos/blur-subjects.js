import { partition, sortBy } from 'es-toolkit';
import { openBitmap, renderBitmap } from './bitmap.js';
import { convertToPixelRegion, getArea } from './box-geometry.js';
import { getCoreBox } from './subject-regions.js';

// A region is reduced to this many pixels a side and enlarged again, which hides any size of face.
const BLURRED_RESOLUTION = 4;

async function blurBitmap(bitmap) {
  const { width, height } = bitmap.info;
  const reduced = await renderBitmap(
    openBitmap(bitmap).resize(BLURRED_RESOLUTION, BLURRED_RESOLUTION, { fit: 'fill' }),
  );
  return renderBitmap(openBitmap(reduced).resize(width, height, { fit: 'fill' }));
}

async function createOverlay(bitmap, { box, isBlurred }) {
  const { left, top, width, height } = convertToPixelRegion(box, bitmap.info);
  const patch = await renderBitmap(openBitmap(bitmap).extract({ left, top, width, height }));
  const { data, info } = isBlurred ? await blurBitmap(patch) : patch;
  return { input: data, raw: { width, height, channels: info.channels }, left, top };
}

/** Where two regions overlap, the smaller one is on top, except that a kept face always is. */
function listLayers(subjects, removedSubjects) {
  const [faces, bodies] = partition(subjects, ({ boxType }) => boxType === 'face');
  const createSharpLayer = ({ boundingBox }) => ({ box: boundingBox, isBlurred: false });
  const layers = [
    ...removedSubjects.map((subject) => ({ box: getCoreBox(subject), isBlurred: true })),
    ...bodies.map(createSharpLayer),
  ];
  return [...sortBy(layers, [({ box }) => -getArea(box)]), ...faces.map(createSharpLayer)];
}

export async function blurRemovedSubjects(bitmap, { subjects, removedSubjects }) {
  if (removedSubjects.length === 0) return bitmap;
  const overlays = await Promise.all(
    listLayers(subjects, removedSubjects).map((layer) => createOverlay(bitmap, layer)),
  );
  return renderBitmap(openBitmap(bitmap).composite(overlays).removeAlpha());
}
