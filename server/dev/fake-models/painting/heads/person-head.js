import { clamp, countBy, meanBy } from 'es-toolkit';
import { findFace } from './find-face.js';
import {
  CHIN_Y,
  convertToHeadPoint,
  createMask,
  getBounds,
  getLitColor,
  isInEllipse,
  listPixelIndexes,
  removeAppendages,
  renderHeadFrame,
} from './head-frame.js';
import { SEGMENTATION_SIZE, segmentSubject } from './segment-subject.js';

const MIN_CONFIDENCE = 0.75;
const MAX_ANGLE = 25;
const EAR_Y = 0;
const EAR_WIDTH = 20;
// The part of the hair's pixels that a color must have to count as the hair's.
const MIN_HAIR_COLOR_SHARE = 0.005;

function getEyeAngle([left, right]) {
  const degrees = (Math.atan2(right.y - left.y, right.x - left.x) * 180) / Math.PI;
  return clamp(degrees, -MAX_ANGLE, MAX_ANGLE);
}

// On a turned head the far ear is hidden, and its keypoint lies inside the cheek.
function getJaw({ eyes, mouth, ears }) {
  const left = Math.min(ears[0].x, eyes[0].x - 42);
  const right = Math.max(ears[1].x, eyes[1].x + 42);
  return { left, right, chinX: (mouth.x * 2 + (left + right) / 2) / 3 };
}

function isInJaw(point, { left, right, chinX }) {
  const radiusX = point.x < chinX ? chinX - left : right - chinX;
  return isInEllipse(point, [chinX, EAR_Y - 20, radiusX + 4, CHIN_Y - EAR_Y + 20], 2.15);
}

/** Returns a test for the colors of the hair or headscarf, as sampled around the temples. */
function createHairTest({ pixels, confidence }, jaw) {
  const getBin = (index) =>
    (pixels[index * 4] >> 5) * 64 + (pixels[index * 4 + 1] >> 5) * 8 + (pixels[index * 4 + 2] >> 5);
  const face = [(jaw.left + jaw.right) / 2, -30, (jaw.right - jaw.left) / 2 + EAR_WIDTH, 125];
  const hairIndexes = listPixelIndexes(
    (point, index) => confidence[index] > 0.9 && point.y < -40 && !isInEllipse(point, face),
  );
  const counts = countBy(hairIndexes, getBin);
  return (index) =>
    confidence[index] > MIN_CONFIDENCE &&
    counts[getBin(index)] > hairIndexes.length * MIN_HAIR_COLOR_SHARE;
}

/** Returns the ellipses that hair or a headscarf fills below the ears: none for short hair. */
function findLongHair(isHair, jaw) {
  const isHairAt = (x, y) => {
    const indexes = listPixelIndexes((point) => isInEllipse(point, [x, y, 12, 20]));
    return meanBy(indexes, (index) => Number(isHair(index))) > 0.33;
  };
  // Hair that hangs past the ear and the jaw. A dark collar touches only the lower sample.
  const locks = [
    [jaw.left, -1],
    [jaw.right, 1],
  ]
    .filter(
      ([x, side]) =>
        isHairAt(x + side * 22, 10) && isHairAt(x + side * 28, 40) && isHairAt(x + side * 6, 70),
    )
    .map(([x, side]) => [x + side * 12, -10, 78, 190]);
  const isScarf = locks.length > 0 && isHairAt(jaw.chinX, CHIN_Y + 26);
  const radiusX = (jaw.right - jaw.left) / 2 + 62;
  return isScarf ? [[(jaw.left + jaw.right) / 2, -10, radiusX, 205]] : locks;
}

// Hair and hats are about as wide on each side, so what sticks out on one side is background.
// A turned head, whose chin is off its center, has the back of the skull on one side.
function findCrown({ confidence }, center, chinX) {
  const { left, right } = getBounds(
    listPixelIndexes(({ y }, index) => y < -20 && confidence[index] > MIN_CONFIDENCE),
  );
  const radiusX = Math.min(center - left, right - center) * 1.25 + Math.abs(center - chinX) * 3;
  return [center, -90, clamp(radiusX, 130, 240), 245];
}

function createPersonMask(segmentation, jaw) {
  const isHair = createHairTest(segmentation, jaw);
  const longHair = findLongHair(isHair, jaw);
  const center = (jaw.left + jaw.right) / 2;
  // Short hair and the ears curve in to the jaw, instead of ending at a level line.
  const nape = [center, -70, (jaw.right - jaw.left) / 2 + 62, 125];
  const crown = findCrown(segmentation, center, jaw.chinX);
  return createMask((point, index) => {
    if (isInEllipse(point, [jaw.chinX, 10, 60, 90])) return true;
    if (segmentation.confidence[index] < MIN_CONFIDENCE) return false;
    if (point.y < -50) return isInEllipse(point, crown, 2.6);
    if (isInJaw(point, jaw) || isInEllipse(point, nape)) return true;
    // Below the chin, long hair lies on a collar or a shoulder.
    const isOnHair = point.y < CHIN_Y || isHair(index);
    return isOnHair && longHair.some((shape) => isInEllipse(point, shape));
  });
}

/** Resolves to { view, mask, eyes, mouth, skinColor, clothingColor }, or undefined without a face. */
export async function locatePersonHead(crop) {
  const face = await findFace(crop);
  if (!face) return undefined;
  const view = { ...face, angle: getEyeAngle(face.eyes) };
  const convertPoint = (point) => convertToHeadPoint(point, view);
  const [eyes, ears] = [face.eyes, face.ears].map((points) => points.map(convertPoint));
  const mouth = convertPoint(face.mouth);
  const segmentation = await segmentSubject(await renderHeadFrame(crop, view, SEGMENTATION_SIZE));
  const { pixels, confidence } = segmentation;
  const cheekIndexes = listPixelIndexes((point) =>
    eyes.some(({ x, y }) => isInEllipse(point, [x, y + 42, 18, 16])),
  );
  const shoulderIndexes = listPixelIndexes(
    ({ x, y }, index) => y > 170 && Math.abs(x) > 130 && confidence[index] > MIN_CONFIDENCE,
  );
  return {
    view,
    mask: await removeAppendages(createPersonMask(segmentation, getJaw({ eyes, mouth, ears }))),
    eyes,
    mouth,
    skinColor: getLitColor(pixels, cheekIndexes),
    clothingColor: shoulderIndexes.length > 0 ? getLitColor(pixels, shoulderIndexes) : undefined,
  };
}
