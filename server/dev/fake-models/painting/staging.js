// The staging rules: where each figure stands and how large it is, in units of the panel's canvas.
import { clamp } from 'es-toolkit';
import { FACE_SIZE } from './heads/head-frame.js';

// `faceHeight` and `headTop` are fractions of the panel's height; the space above `headTop` is for
// balloons. `headScale` enlarges a head on its body, so that it is recognisable in a full figure.
const SHOTS = {
  wide: { faceHeight: 0.175, headTop: 0.33, headScale: 1.35, zoom: 1 },
  action: { faceHeight: 0.175, headTop: 0.33, headScale: 1.4, zoom: 1.15, roll: 5 },
  'high-angle': { faceHeight: 0.19, headTop: 0.42, headScale: 1.45, zoom: 1.25 },
  medium: { faceHeight: 0.215, headTop: 0.38, headScale: 1.15, zoom: 1.3 },
  'low-angle': { faceHeight: 0.19, headTop: 0.35, headScale: 1.05, zoom: 1.45, roll: -4 },
  'close-up': { faceHeight: 0.31, headTop: 0.35, headScale: 1.15, zoom: 1.8 },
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
const MAX_SINGLE_ROW_COUNT = 3;

export const needsTwoRows = (figureCount) => figureCount > MAX_SINGLE_ROW_COUNT;

export function getShot(shotType) {
  return SHOTS[shotType] ?? SHOTS.medium;
}

/** Returns the center `x` of each figure and of the ground prop, and the width that a head may have. */
function divideWidth({ figureCount, hasGroundProp, width, random }) {
  const propShare = hasGroundProp ? (figureCount > 2 ? 0.35 : 0.8) : 0;
  const hasTwoRows = needsTwoRows(figureCount);
  // With two rows a head is almost two slots wide, so an empty slot separates the first two.
  const gapCount = hasTwoRows ? 1 : 0;
  const slotCount = figureCount + gapCount + propShare;
  const minMargin = width * (hasTwoRows ? 0.07 : 0.03);
  const margin = Math.max(minMargin, (width - MAX_SLOT_WIDTH * Math.max(2, slotCount)) / 2);
  const slotWidth = (width - 2 * margin) / slotCount;
  const shift = slotCount === 1 ? random(0.06, 0.14) * (random() < 0.5 ? -1 : 1) : 0;
  return {
    getX: (index) =>
      margin + slotWidth * (index + (index > 0 ? gapCount : 0) + 0.5) + shift * width,
    propX: width - margin - (slotWidth * propShare) / 2,
    slotWidth,
    maxHeadWidth: Math.min(width * 0.66, slotWidth * (hasTwoRows ? 1.85 : 0.95)),
  };
}

// Figures look at the ground prop, else at each other. A lone one looks into the free space.
function getFacing({ pose }, x, { width, hasGroundProp, figureCount }) {
  if (hasGroundProp || (pose.isMoving && figureCount > 1)) return 1;
  return x <= width / 2 + 1 ? 1 : -1;
}

// The first two figures are the speakers, so they stand at the back, with no head above theirs.
export function getRow(index, hasTwoRows) {
  return hasTwoRows && (index === 0 || index % 2 === 1) ? BACK_ROW : FRONT_ROW;
}

/** The chin's height: as the shot frames it, but never so high that the figure floats. */
function getChinY({ kind, row, hasTwoRows }, stage, scale) {
  const { width, height, shot, groundY, hasForeground } = stage;
  const rowDepth = hasTwoRows ? scale * FACE_SIZE * 1.4 : 0;
  const getBodyHeight = (body) =>
    (body[hasForeground ? 'visibleHeight' : 'height'] * scale) / shot.headScale;
  if (hasForeground) {
    return (
      groundY -
      getBodyHeight(BODIES[kind]) * (hasTwoRows ? 0.6 : 1) -
      (row === BACK_ROW ? rowDepth : 0)
    );
  }
  // Balloons in a narrow panel have more lines, and need more headroom.
  const headTop = shot.headTop + (width < height * 0.9 ? 0.09 : 0.02);
  const framedY = headTop * height + scale * (FACE_SIZE + 90);
  if (row === BACK_ROW)
    return Math.max(framedY, groundY - getBodyHeight(BODIES.person) - 0.06 * height);
  const bodyHeight =
    kind === 'pet' ? (BODIES.pet.height * scale) / PET_HEAD_SCALE : getBodyHeight(BODIES.person);
  return Math.max(
    framedY + rowDepth,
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
  const maxFaceHeight = hasTwoRows ? 0.16 : shot.faceHeight * random(0.94, 1.04);
  const commonScale = Math.min((maxFaceHeight * height) / FACE_SIZE, maxHeadWidth / 265);
  const groundY = (hasForeground ? FOREGROUND_Y : FLOOR_Y) * height;
  const hasPerson = figures.some(({ kind }) => kind === 'person');

  const placements = figures.map((figure, index) => {
    const { kind, pose, headBounds } = figure;
    const body = BODIES[kind];
    const row = getRow(index, hasTwoRows);
    // A wide hat or a pet's ears shrink that head only.
    const headScale = Math.min(
      commonScale,
      (maxHeadWidth * 1.15) / (headBounds.right - headBounds.left),
    );
    const bodyScale = commonScale / (kind === 'pet' ? PET_HEAD_SCALE : shot.headScale);
    const getY = (kind) =>
      getChinY({ kind, row, hasTwoRows }, { ...stage, shot, groundY }, commonScale);
    // Beside people a pet sits on a stool, so that a balloon's tail can reach it past their heads.
    const isRaised =
      kind === 'pet' && !hasForeground && (hasTwoRows ? row === BACK_ROW : hasPerson);
    const baseY = isRaised ? Math.min(getY('pet'), getY('person') + 0.03 * height) : getY(kind);
    const isLeaping = kind === 'pet' && (pose.isMoving || pose.isAirborne);
    const lift =
      hasForeground || hasTwoRows ? 0 : (pose.lift + (isLeaping && !isRaised ? 60 : 0)) * bodyScale;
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
  const propSize = clamp(slotWidth * 0.85, height * 0.2, height * 0.36);
  return {
    placements,
    groundProp: [Math.min(propX, width - propSize * 0.45), groundY - propSize * 0.46, propSize],
  };
}
