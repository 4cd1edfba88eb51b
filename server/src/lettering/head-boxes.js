import { maxBy } from 'es-toolkit';
import { getArea, getCoveredRatio, intersectBoxes, uniteBoxes } from './geometry.js';

const WHOLE_ART = { x: 0, y: 0, width: 1, height: 1 };
/** Room for hair and hats around a reported head, in fractions of its size. */
const PADDING = { side: 0.03, top: 0.06 };
const PLAUSIBLE_HEAD = { minSide: 0.03, maxArea: 0.75, maxElongation: 3 };
/** Two boxes show the same head when this share of the smaller one is inside the other. */
const SAME_HEAD_RATIO = 0.5;
/** A reported box with this many times the area of its face is a whole figure. */
const FIGURE_AREA_RATIO = 4;

function padBox({ x, y, width, height }) {
  const padded = {
    x: x - PADDING.side * width,
    y: y - PADDING.top * height,
    width: (1 + 2 * PADDING.side) * width,
    height: (1 + PADDING.top) * height,
  };
  return intersectBoxes(padded, WHOLE_ART);
}

function isOnArt(box) {
  return getArea(intersectBoxes(box, WHOLE_ART)) > 0;
}

function getOverlapRatio(first, second) {
  return Math.max(getCoveredRatio(first, second), getCoveredRatio(second, first));
}

function hasHeadShape(box) {
  const [shortSide, longSide] = [Math.min(box.width, box.height), Math.max(box.width, box.height)];
  return (
    shortSide >= PLAUSIBLE_HEAD.minSide &&
    longSide / shortSide <= PLAUSIBLE_HEAD.maxElongation &&
    getArea(box) <= PLAUSIBLE_HEAD.maxArea
  );
}

/** Adds to a reported box the detected `face` that it shows, and whether it shows several. */
function matchFace({ subjectIndex, box }, faces) {
  const matches = faces.filter((face) => getOverlapRatio(box, face) >= SAME_HEAD_RATIO);
  const face = maxBy(matches, (match) => getArea(intersectBoxes(box, match)));
  const enclosedFaces = faces.filter((candidate) => getCoveredRatio(candidate, box) > 0.8);
  return { subjectIndex, box, face, isGroup: enclosedFaces.length > 1 };
}

function areConflicting(first, second) {
  return (
    first.subjectIndex === second.subjectIndex ||
    (first.face !== undefined && first.face === second.face) ||
    Math.min(getCoveredRatio(first.box, second.box), getCoveredRatio(second.box, first.box)) > 0.6
  );
}

function getHeadBox({ box, face, isGroup }) {
  if (!face) return padBox(box);
  const isFigure = !isGroup && getArea(box) > FIGURE_AREA_RATIO * getArea(face);
  return isFigure ? face : uniteBoxes(padBox(box), face);
}

/**
 * Merges the face detector's boxes, which are accurate but anonymous, with the review's, which say
 * who is who but can be wrong. Every box stays occupied; only a plausible one keeps its subject.
 *
 * @param {{ faceBoxes: Box[], subjectBoxes: { subjectIndex: number, box: Box }[],
 *   subjects?: { kind: 'person' | 'pet' }[] }} sources A subject counts as a person by default.
 * @returns {{ subjectIndex: number | null, box: Box }[]} In fractions of the art.
 */
export function combineHeadBoxes({ faceBoxes, subjectBoxes, subjects = [] }) {
  const faces = faceBoxes.filter(isOnArt).map((face) => intersectBoxes(face, WHOLE_ART));
  const reports = subjectBoxes
    .filter(({ box }) => isOnArt(box))
    .map((report) => matchFace(report, faces));
  // A review that misses every detected face has not located anyone. The detector misses most pets,
  // so it is no evidence against a review of pets alone.
  const hasOnlyPets = reports.every(({ subjectIndex }) => subjects[subjectIndex]?.kind === 'pet');
  const isReviewAligned = faces.length === 0 || hasOnlyPets || reports.some(({ face }) => face);
  const isPlausible = (report) =>
    isReviewAligned &&
    !report.isGroup &&
    hasHeadShape(getHeadBox(report)) &&
    !reports.some((other) => other !== report && areConflicting(report, other));

  return [
    ...reports.map((report) => ({
      subjectIndex: isPlausible(report) ? report.subjectIndex : null,
      box: getHeadBox(report),
    })),
    ...faces
      .filter((face) => !reports.some((report) => report.face === face))
      .map((box) => ({ subjectIndex: null, box })),
  ];
}
