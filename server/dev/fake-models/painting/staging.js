// The staging rules: where each figure stands and how large it is, in units of the panel's canvas.
import { clamp } from 'es-toolkit';
import { CHIN_Y, FACE_SIZE } from './heads/head-frame.js';

// `faceHeight`, `headTop` and `maxChinY` are fractions of the panel's height; the space above
// `headTop` is for balloons. `headScale` enlarges a head on its body, so that it is recognizable in
// a full figure.
const SHOTS = {
  wide: { faceHeight: 0.18, headTop: 0.41, maxChinY: 0.72, headScale: 1.5, zoom: 1 },
  action: { faceHeight: 0.18, headTop: 0.43, maxChinY: 0.75, headScale: 1.5, zoom: 1.15, roll: 5 },
  'high-angle': { faceHeight: 0.19, headTop: 0.47, maxChinY: 0.8, headScale: 1.45, zoom: 1.25 },
  medium: { faceHeight: 0.215, headTop: 0.45, maxChinY: 0.81, headScale: 1.2, zoom: 1.3 },
  'low-angle': {
    faceHeight: 0.19,
    headTop: 0.44,
    maxChinY: 0.77,
    headScale: 1.1,
    zoom: 1.45,
    roll: -4,
  },
  'close-up': { faceHeight: 0.31, headTop: 0.44, maxChinY: 0.88, headScale: 1.15, zoom: 1.8 },
};

// Distances below the chin, in body units: to the soles, and to the edge of a foreground.
const BODIES = {
  person: { chinY: 160, height: 585, visibleHeight: 230 },
  pet: { chinY: 112, height: 265, visibleHeight: 150 },
};
const MAX_SLOT_WIDTH = 430;
const PET_HEAD_SCALE = 1.05;
const BACK_ROW = 0;
export const FRONT_ROW = 1;
const FLOOR_Y = 0.965;
export const FOREGROUND_Y = 0.85;
const MAX_FIGURES_PER_ROW = 4;
const SPEAKER_COUNT = 2;
// By figure count. The front row stands in the gaps of the back row.
const TWO_ROW_SLOT_INDEXES = { 5: [0, 1, 1.5, 2, 3], 6: [0, 1, 0.5, 1.5, 2, 3] };
const TWO_ROW_FACE_HEIGHT = 0.14;
// With short hair, in head units.
const BARE_HEAD_WIDTH = 265;

export const needsTwoRows = (figureCount) => figureCount > MAX_FIGURES_PER_ROW;

// The speakers are the first two figures, or in a right-to-left language the last two. They stand
// at the back, with no head above theirs.
export function getRow(index, figureCount) {
  const isInMiddle = index >= SPEAKER_COUNT && index < figureCount - SPEAKER_COUNT;
  return needsTwoRows(figureCount) && !isInMiddle ? BACK_ROW : FRONT_ROW;
}

export function getShot(shotType) {
  return SHOTS[shotType] ?? SHOTS.medium;
}

/** Returns the center `x` of each figure and of the ground prop, and the width that a head may have. */
function divideWidth({ figureCount, hasGroundProp, width, random }) {
  const hasTwoRows = needsTwoRows(figureCount);
  // With two rows, the prop stands at the end of the front row.
  const propShare = hasGroundProp && !hasTwoRows ? (figureCount > 2 ? 0.6 : 0.9) : 0;
  const slotCount = Math.min(figureCount, MAX_FIGURES_PER_ROW) + propShare;
  const margin = Math.max(width * 0.03, (width - MAX_SLOT_WIDTH * Math.max(2, slotCount)) / 2);
  const slotWidth = (width - 2 * margin) / slotCount;
  const shift = slotCount === 1 ? random(0.06, 0.14) * (random() < 0.5 ? -1 : 1) : 0;
  const slotIndexes = TWO_ROW_SLOT_INDEXES[figureCount];
  return {
    getX: (index) => margin + slotWidth * ((slotIndexes?.[index] ?? index) + 0.5) + shift * width,
    propX: width - margin - (slotWidth * propShare) / 2,
    slotWidth,
    maxHeadWidth: Math.min(width * 0.66, slotWidth * 0.95),
  };
}

// Figures look at the ground prop, else at each other. A lone one looks into the free space.
function getFacing({ pose }, x, { width, hasGroundProp, figureCount }) {
  if (hasGroundProp || (pose.isMoving && figureCount > 1)) return 1;
  return x <= width / 2 + 1 ? 1 : -1;
}

/** The `commonScale` of the heads, and the `minChinY` at which the tallest stays below the balloons. */
function frameHeads(figures, { width, height, shot, maxHeadWidth, random }) {
  const hasRoomBeside = figures.length === 1 && width > height * 0.9;
  const headTop = shot.headTop - (hasRoomBeside ? 0.08 : 0);
  const headHeight = Math.max(...figures.map(({ headBounds }) => CHIN_Y - headBounds.top));
  const faceHeight = needsTwoRows(figures.length)
    ? TWO_ROW_FACE_HEIGHT
    : shot.faceHeight * random(0.94, 1.04);
  const commonScale = Math.min(
    (faceHeight * height) / FACE_SIZE,
    // Under a tall hat the face is smaller, so that the body stays in the panel.
    ((shot.maxChinY - headTop) * height) / headHeight,
    maxHeadWidth / BARE_HEAD_WIDTH,
  );
  return { commonScale, minChinY: headTop * height + commonScale * headHeight };
}

/** The chin's height: as the shot frames it, but never so high that the figure floats. */
function getChinY({ kind, row, hasTwoRows }, stage, scale) {
  const { height, shot, groundY, hasForeground, minChinY } = stage;
  const rowDepth = hasTwoRows ? scale * FACE_SIZE * 1.55 : 0;
  const getBodyHeight = (body) =>
    (body[hasForeground ? 'visibleHeight' : 'height'] * scale) / shot.headScale;
  if (hasForeground) {
    return (
      groundY -
      getBodyHeight(BODIES[kind]) * (hasTwoRows ? 0.6 : 1) -
      (row === BACK_ROW ? rowDepth : 0)
    );
  }
  if (row === BACK_ROW)
    return Math.max(minChinY, groundY - getBodyHeight(BODIES.person) - 0.06 * height);
  const bodyHeight =
    kind === 'pet' ? (BODIES.pet.height * scale) / PET_HEAD_SCALE : getBodyHeight(BODIES.person);
  return Math.max(
    minChinY + rowDepth,
    groundY - (hasTwoRows ? Math.min(bodyHeight, 0.16 * height) : bodyHeight),
  );
}

/**
 * Takes figures with { kind, pose, headBounds }, left to right. Returns the `groundProp`'s
 * placement, and each figure's: its chin's `x` and `y`, `bodyScale`, `headScale`, `facing` (1 is
 * right), `lean` and `headTilt` in degrees, a pet's `stoolHeight`, and `row`, which is lower at the back.
 */
export function stageFigures(figures, stage) {
  const { width, height, shotType, hasForeground, random } = stage;
  const shot = getShot(shotType);
  const figureCount = figures.length;
  const { getX, propX, slotWidth, maxHeadWidth } = divideWidth({ ...stage, figureCount });
  const hasTwoRows = needsTwoRows(figureCount);
  const { commonScale, minChinY } = frameHeads(figures, { ...stage, shot, maxHeadWidth });
  const groundY = (hasForeground ? FOREGROUND_Y : FLOOR_Y) * height;
  const hasPerson = figures.some(({ kind }) => kind === 'person');

  const placements = figures.map((figure, index) => {
    const { kind, pose, headBounds } = figure;
    const body = BODIES[kind];
    const row = getRow(index, figureCount);
    // A wide hat or a pet's ears shrink that head only.
    const headScale = Math.min(
      commonScale,
      (maxHeadWidth * 1.15) / (headBounds.right - headBounds.left),
    );
    const bodyScale = commonScale / (kind === 'pet' ? PET_HEAD_SCALE : shot.headScale);
    const getY = (kind) =>
      getChinY({ kind, row, hasTwoRows }, { ...stage, shot, groundY, minChinY }, commonScale);
    // Beside people a pet sits on a stool, so that a balloon's tail can reach it past their heads.
    const isRaised =
      kind === 'pet' && !hasForeground && (hasTwoRows ? row === BACK_ROW : hasPerson);
    const baseY = isRaised ? Math.min(getY('pet'), getY('person') + 0.03 * height) : getY(kind);
    const isLeaping = kind === 'pet' && (pose.isMoving || pose.isAirborne);
    const poseLift = (pose.lift + (isLeaping && !isRaised ? 60 : 0)) * bodyScale;
    const lift = hasForeground || hasTwoRows ? 0 : poseLift;
    const halfWidth = ((headBounds.right - headBounds.left) / 2 + 20) * headScale;
    const x = clamp(getX(index), halfWidth, width - halfWidth);
    const facing = getFacing(figure, x, { ...stage, figureCount });
    return {
      x,
      y: Math.min(baseY - lift, groundY - 0.06 * height),
      chinY: body.chinY,
      bodyScale,
      headScale,
      facing,
      row,
      stoolHeight: isRaised ? (groundY - baseY + lift) / bodyScale - body.height : 0,
      lean: facing * (kind === 'pet' || hasForeground ? 0 : pose.lean),
      headTilt: facing * (pose.headTilt ?? pose.lean * 0.3) + random(-7, 7),
    };
  });
  const propSize = clamp(slotWidth * 0.95, height * 0.22, height * 0.38);
  return {
    placements,
    groundProp: [Math.min(propX, width - propSize * 0.45), groundY - propSize * 0.46, propSize],
  };
}
