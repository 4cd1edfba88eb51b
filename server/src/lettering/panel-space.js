import { sumBy } from 'es-toolkit';
import { areOverlapping, getCoveredRatio, intersectBoxes, listGridBoxes } from './geometry.js';

/** In em: the distance between two items, and between an item and a head. */
export const ITEM_GAP = 0.2;
const GRID_COLUMN_COUNT = 22;
/** In fractions of the art: all but the headroom that the image prompt asks for. Props are here. */
const ACTION_BOX = { x: 0, y: 0.45, width: 1, height: 0.55 };

function convertToPixels({ x, y, width, height }, art) {
  return {
    x: art.left + x * art.width,
    y: art.top + y * art.height,
    width: width * art.width,
    height: height * art.height,
  };
}

export function convertToBox({ left, top, width, height }) {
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
  const frameBox = convertToBox(frame);
  const heads = panel.heads
    .map(({ subjectIndex, box }) => ({
      subjectIndex,
      box: intersectBoxes(convertToPixels(box, art), frameBox),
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
    actionBox: convertToPixels(ACTION_BOX, art),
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
  const step = space.size.width / GRID_COLUMN_COUNT;
  const listBoxes = (gridRegion) =>
    listGridBoxes(size, gridRegion, step).filter((box) => isClear(box, space));
  if (!captionBox) return listBoxes(region);

  // The grid would miss the row directly below the caption, which is often the only one that fits.
  const y = Math.ceil(captionBox.height + ITEM_GAP * fontSize) + 1;
  const captionRow = intersectBoxes(region, { ...region, y, height: size.height + 1 });
  return listBoxes(region).concat(listBoxes(captionRow));
}

/** The share of `box` that lies on the subjects' bodies, from 0 to 1. */
export function getBodyRatio(box, { bodyBoxes }) {
  return Math.min(
    1,
    sumBy(bodyBoxes, (bodyBox) => getCoveredRatio(box, bodyBox)),
  );
}
