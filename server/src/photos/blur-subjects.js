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

const createBlurredLayer = (box) => ({ box, isBlurred: true });
const createSharpLayer = (box) => ({ box, isBlurred: false });
const listBoxes = (subjects) => subjects.map(({ boundingBox }) => boundingBox);

/**
 * Lists the regions from bottom to top. Heads and bodies lie in order of size, the smallest on top;
 * then come kept faces, and removed faces last. Every box is the detector's, so no box that a user
 * draws can uncover anyone.
 */
function listLayers({ keptDetections, removedDetections }) {
  const [keptFaces, keptBodies] = partition(keptDetections, ({ isFace }) => isFace);
  const removedFaces = removedDetections.filter(({ isFace }) => isFace);
  const headsAndBodies = [
    ...listBoxes(keptBodies).map(createSharpLayer),
    ...removedDetections.map(getCoreBox).map(createBlurredLayer),
  ];
  return [
    ...sortBy(headsAndBodies, [({ box }) => -getArea(box)]),
    ...listBoxes(keptFaces).map(createSharpLayer),
    ...listBoxes(removedFaces).map(createBlurredLayer),
  ];
}

export async function blurRemovedSubjects(bitmap, detections) {
  if (detections.removedDetections.length === 0) return bitmap;
  const overlays = await Promise.all(
    listLayers(detections).map((layer) => createOverlay(bitmap, layer)),
  );
  return renderBitmap(openBitmap(bitmap).composite(overlays).removeAlpha());
}
