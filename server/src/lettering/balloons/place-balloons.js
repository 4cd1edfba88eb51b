import { sortBy, sumBy } from 'es-toolkit';
import { areOverlapping, getSegmentDistance, isCrossingBox } from '../geometry.js';
import { ITEM_GAP } from '../panel-space.js';
import { TAIL } from './aim-tail.js';
import { listPositions } from './list-positions.js';

const MAX_FIRST_POSITION_COUNT = 120;
/** First positions that are closer than this, in em, lead to the same arrangement. */
const FIRST_POSITION_SPACING = 1.5;
/** A balloon starts the next row when its top is this share of the earlier one's height lower. */
const MIN_NEXT_ROW_RATIO = 0.9;

/** A balloon is read after another when it is further along the row and no higher, or below it. */
function isReadAfter(later, earlier, isMirrored) {
  const centerOffset = later.x + later.width / 2 - earlier.x - earlier.width / 2;
  const isFurtherAlong = isMirrored ? centerOffset < 0 : centerOffset > 0;
  return later.y >= earlier.y + (isFurtherAlong ? 0 : MIN_NEXT_ROW_RATIO * earlier.height);
}

/** Whether the tail of `position`, or the line along which it points, runs into `box`. */
export function isTailBlocked({ tail }, box, fontSize) {
  return tail !== undefined && isCrossingBox(tail.sightLine, box, TAIL.clearance * fontSize);
}

function areSeparate(first, second, fontSize) {
  return (
    !areOverlapping(first.box, second.box, ITEM_GAP * fontSize) &&
    !isTailBlocked(first, second.box, fontSize) &&
    !isTailBlocked(second, first.box, fontSize) &&
    !(
      first.tail &&
      second.tail &&
      getSegmentDistance(first.tail.sightLine, second.tail.sightLine) <
        2 * TAIL.clearance * fontSize
    )
  );
}

/** Gives each of `entries` its cheapest position that agrees with those `placed` before it. */
function completeArrangement(placed, entries, { fontSize, isMirrored }) {
  const arrangement = [...placed];
  for (const entry of entries) {
    const isInOrder = (position, other) =>
      entry.isPinned || other.entry.isPinned || isReadAfter(position.box, other.box, isMirrored);
    const position = entry.positions.find((candidate) =>
      arrangement.every(
        (other) => isInOrder(candidate, other) && areSeparate(candidate, other, fontSize),
      ),
    );
    if (!position) return undefined;
    arrangement.push({ ...position, entry });
  }
  return arrangement;
}

/** The cheapest position of each neighbourhood. Lazy, because the search usually ends early. */
function* generateFirstPositions({ positions }, fontSize) {
  const getCellIndex = (coordinate) => Math.round(coordinate / (FIRST_POSITION_SPACING * fontSize));
  const visitedKeys = new Set();
  for (const position of positions) {
    const key = [position.box.width, position.box.x, position.box.y].map(getCellIndex).join();
    if (!visitedKeys.has(key)) yield position;
    if (visitedKeys.add(key).size === MAX_FIRST_POSITION_COUNT) return;
  }
}

/**
 * The cheapest arrangement of `balloons` in `space`, or undefined when there is none. It tries many
 * positions for the first balloon and places the others greedily. Pinned balloons go first, and are
 * exempt from the reading order.
 *
 * @returns {{ positions: object[], cost: number } | undefined} `positions` are in the order given.
 */
export function placeBalloons(balloons, space, options) {
  if (balloons.length === 0) return { positions: [], cost: 0 };
  const entries = balloons.map((balloon, index) => ({
    index,
    isPinned: Boolean(balloon.pinnedBox),
    positions: listPositions(balloon, space, options),
  }));
  if (entries.some((entry) => entry.positions.length === 0)) return undefined;

  const [first, ...others] = sortBy(entries, [(entry) => (entry.isPinned ? 0 : 1)]);
  const minOthersCost = sumBy(others, (entry) => entry.positions[0].cost);
  let best;
  for (const position of generateFirstPositions(first, space.fontSize)) {
    if (position.cost + minOthersCost >= best?.cost) break;
    const arrangement = completeArrangement([{ ...position, entry: first }], others, space);
    const cost = arrangement && sumBy(arrangement, (placed) => placed.cost);
    if (arrangement && (!best || cost < best.cost)) best = { arrangement, cost };
  }
  return (
    best && { positions: sortBy(best.arrangement, [({ entry }) => entry.index]), cost: best.cost }
  );
}
