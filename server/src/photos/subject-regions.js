import { clamp, sortBy } from 'es-toolkit';
import {
  createBox,
  expandBox,
  getArea,
  getCenter,
  getEdges,
  getIntersectionArea,
} from './box-geometry.js';

const NO_MARGINS = { horizontal: 0, top: 0, bottom: 0 };

// By box type. A face box ends at the hairline and the cheeks; a manual box is only approximate.
const CORE_MARGINS = {
  face: { horizontal: 0.2, top: 0.35, bottom: 0.1 },
  body: NO_MARGINS,
  manual: NO_MARGINS,
};
const CROP_MARGINS = {
  face: { horizontal: 1, top: 0.6, bottom: 1.2 },
  body: { horizontal: 0.08, top: 0.08, bottom: 0.08 },
  manual: { horizontal: 0.3, top: 0.25, bottom: 0.5 },
};

/** Returns the region that identifies a subject: the whole head, or else the subject's own box. */
export function getCoreBox({ boundingBox, boxType }) {
  return expandBox(boundingBox, CORE_MARGINS[boxType]);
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
    expandBox(subject.boundingBox, CROP_MARGINS[subject.boxType]),
  );
}
