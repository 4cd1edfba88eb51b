import { partition, sortBy } from 'es-toolkit';
import { openBitmap, renderBitmap } from './bitmap.js';
import { convertToPixelRegion, FULL_BOX, getArea, getRelativeBox } from './box-geometry.js';
import { getCoreBox } from './subject-regions.js';

// A region is reduced to this many pixels a side and enlarged again, which hides any size of face.
const BLURRED_RESOLUTION = 4;

/** Returns the pixels of `bitmap` inside `box`, as an input of sharp's `composite`. */
async function createOverlay(bitmap, box) {
  const region = convertToPixelRegion(box, bitmap.info);
  const { data, info } = await renderBitmap(openBitmap(bitmap).extract(region));
  return { input: data, raw: info, left: region.left, top: region.top };
}

async function createBlurredOverlay(bitmap, box) {
  const { left, top, width, height } = convertToPixelRegion(box, bitmap.info);
  const reduced = await renderBitmap(
    openBitmap(bitmap)
      .extract({ left, top, width, height })
      .resize(BLURRED_RESOLUTION, BLURRED_RESOLUTION, { fit: 'fill' }),
  );
  const { data, info } = await renderBitmap(
    openBitmap(reduced).resize(width, height, { fit: 'fill' }),
  );
  return { input: data, raw: info, left, top };
}

async function applyOverlays(bitmap, pendingOverlays) {
  const overlays = await Promise.all(pendingOverlays);
  return renderBitmap(openBitmap(bitmap).composite(overlays).removeAlpha());
}

const createBlurredLayer = (box) => ({ box, isBlurred: true });
const createSharpLayer = (box) => ({ box, isBlurred: false });
const listBoxes = (subjects) => subjects.map(({ boundingBox }) => boundingBox);

/**
 * Lists the regions from bottom to top. Heads and bodies lie in order of size, the smallest on top;
 * then come kept faces, and removed faces last. No other box can therefore uncover a removed face.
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

/** Converts `layers` to fractions of `visibleBox`, and drops those that lie outside it. */
function clipLayers(layers, visibleBox) {
  return layers
    .map((layer) => ({ ...layer, box: getRelativeBox(layer.box, visibleBox) }))
    .filter(({ box }) => getArea(box) > 0);
}

/** `bitmap` shows the region `visibleBox` of the photo. It is returned if nothing in it is blurred. */
export async function blurRemovedSubjects(bitmap, detections, visibleBox = FULL_BOX) {
  // Where two overlap, the larger box comes last, since its blur is the coarser.
  const removedBoxes = sortBy(detections.removedDetections.map(getCoreBox), [getArea]);
  const blurredLayers = clipLayers(removedBoxes.map(createBlurredLayer), visibleBox);
  if (blurredLayers.length === 0) return bitmap;
  const blurredBitmap = await applyOverlays(
    bitmap,
    blurredLayers.map(({ box }) => createBlurredOverlay(bitmap, box)),
  );
  return applyOverlays(
    bitmap,
    clipLayers(listLayers(detections), visibleBox).map(({ box, isBlurred }) =>
      createOverlay(isBlurred ? blurredBitmap : bitmap, box),
    ),
  );
}
