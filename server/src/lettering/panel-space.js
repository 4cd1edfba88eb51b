import { areOverlapping, getCoveredRatio, intersectBoxes, listGridBoxes } from './geometry.js';

/** In em: the distance between two items, and between an item and a head. */
export const ITEM_GAP = 0.2;
const GRID_COLUMN_COUNT = 26;

function toPixels({ x, y, width, height }, art) {
  return {
    x: art.left + x * art.width,
    y: art.top + y * art.height,
    width: width * art.width,
    height: height * art.height,
  };
}

export function toBox({ left, top, width, height }) {
  return { x: left, y: top, width, height };
}

function estimateBodyBox({ x, y, width, height }) {
  return { x: x - 0.2 * width, y: y + height, width: 1.4 * width, height: 2.5 * height };
}

/**
 * What lettering must avoid in `panel` when its art is at `art`, in pixels of the cell. Without a
 * known head, any part of the art may show one, so all of it is occupied.
 */
export function createPanelSpace(panel, { art, frame }) {
  const frameBox = toBox(frame);
  const heads = panel.heads
    .map(({ subjectIndex, box }) => ({
      subjectIndex,
      box: intersectBoxes(toPixels(box, art), frameBox),
    }))
    .filter(({ box }) => box.width > 0 && box.height > 0);
  return {
    size: panel.size,
    bounds: panel.bounds,
    fontSize: panel.fontSize,
    isMirrored: panel.isMirrored,
    heads,
    occupiedBoxes: heads.length > 0 ? heads.map((head) => head.box) : [frameBox],
    bodyBoxes: heads.map((head) => estimateBodyBox(head.box)),
    actionBox: toPixels({ x: 0.2, y: 0.4, width: 0.6, height: 0.5 }, art),
    captionBox: undefined,
  };
}

export function addCaptionBox(space, captionBox) {
  return { ...space, captionBox, occupiedBoxes: [...space.occupiedBoxes, captionBox] };
}

export function isClear(box, { occupiedBoxes, fontSize }) {
  return !occupiedBoxes.some((occupied) => areOverlapping(box, occupied, ITEM_GAP * fontSize));
}

/** The positions inside `region` for an item of `size` that cover nothing occupied. */
export function listClearBoxes(size, space, region = space.bounds) {
  const { captionBox, fontSize } = space;
  const regions = [region];
  if (captionBox) {
    // The grid would miss the row directly below the caption, which is often the only one that fits.
    const y = Math.ceil(captionBox.height + ITEM_GAP * fontSize) + 1;
    regions.push(intersectBoxes(region, { ...region, y, height: size.height + 1 }));
  }
  return regions
    .flatMap((gridRegion) => listGridBoxes(size, gridRegion, space.size.width / GRID_COLUMN_COUNT))
    .filter((box) => isClear(box, space));
}

/** The cost of hiding bodies and the middle of the action behind `box`. */
export function getCoveringCost(box, { bodyBoxes, actionBox }) {
  const bodyRatio = bodyBoxes.reduce((sum, body) => sum + getCoveredRatio(box, body), 0);
  return 12 * Math.min(1, bodyRatio) + 4 * getCoveredRatio(box, actionBox);
}
