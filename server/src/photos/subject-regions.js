import { clamp, sortBy } from 'es-toolkit';
import {
  createBox,
  expandBox,
  getArea,
  getCenter,
  getEdges,
  getIntersectionArea,
} from './box-geometry.js';

// A face box ends at the brow, the cheeks and the chin.
const HEAD_MARGINS = { horizontal: 0.2, top: 0.55, bottom: 0.1 };
const FACE_CROP_MARGINS = { horizontal: 0.9, top: 0.85, bottom: 1.25 };
const BODY_CROP_MARGINS = { horizontal: 0.08, top: 0.08, bottom: 0.08 };
const APPROXIMATE_CROP_MARGINS = { horizontal: 0.3, top: 0.25, bottom: 0.5 };

/** Returns the region that identifies a subject: the whole head, or else the subject's own box. */
export function getCoreBox({ boundingBox, isFace }) {
  return isFace ? expandBox(boundingBox, HEAD_MARGINS) : boundingBox;
}

/** The inverse of `getCoreBox` for a face. */
export function getFaceBox(headBox) {
  const { horizontal, top, bottom } = HEAD_MARGINS;
  const width = headBox.width / (1 + 2 * horizontal);
  const height = headBox.height / (1 + top + bottom);
  return { x: headBox.x + horizontal * width, y: headBox.y + top * height, width, height };
}

function getCropMargins({ isFace, isApproximate }) {
  if (isFace) return FACE_CROP_MARGINS;
  return isApproximate ? APPROXIMATE_CROP_MARGINS : BODY_CROP_MARGINS;
}

/** Lists the ways to move one edge of `cropBox` past the neighbor, stopping at `coreBox`. */
function listTrimmedBoxes(cropBox, coreBox, neighborBox) {
  const [crop, core, neighbor] = [cropBox, coreBox, neighborBox].map(getEdges);
  const { x, y } = getCenter(neighborBox);
  return [
    x < core.left && { left: clamp(neighbor.right, crop.left, core.left) },
    x > core.right && { right: clamp(neighbor.left, core.right, crop.right) },
    y < core.top && { top: clamp(neighbor.bottom, crop.top, core.top) },
    y > core.bottom && { bottom: clamp(neighbor.top, core.bottom, crop.bottom) },
  ]
    .filter(Boolean)
    .map((movedEdge) => createBox({ ...crop, ...movedEdge }));
}

function excludeNeighbor(cropBox, coreBox, neighborBox) {
  const candidates = [cropBox, ...listTrimmedBoxes(cropBox, coreBox, neighborBox)];
  const [bestBox] = sortBy(candidates, [
    // Rounded, so that floating-point error does not decide between two boxes with no overlap.
    (box) => Math.round(getIntersectionArea(box, neighborBox) * 1e6),
    (box) => -getArea(box),
  ]);
  return bestBox;
}

/** Returns a subject's reference crop: head and shoulders for a face, trimmed at its neighbors. */
export function getCropBox(subject, neighbors) {
  const coreBox = getCoreBox(subject);
  return neighbors.reduce(
    (cropBox, neighbor) => excludeNeighbor(cropBox, coreBox, getCoreBox(neighbor)),
    expandBox(subject.boundingBox, getCropMargins(subject)),
  );
}
