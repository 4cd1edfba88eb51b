import { isEqual, maxBy, minBy, partition, without } from 'es-toolkit';
import {
  containsCenter,
  getArea,
  getCenterDistance,
  getIntersectionOverUnion,
} from './box-geometry.js';
import { getCoreBox, getCropBox } from './subject-regions.js';

// Both allow for a draft whose boxes came from an earlier release's detector.
const MIN_MATCH_IOU = 0.45;
const MIN_MATCH_AREA_RATIO = 0.65;
// Switching a subject's kind repeats its box, whereas a box added over it only comes close.
const MIN_SWITCHED_KIND_IOU = 0.98;

function areBoxesSimilar(firstBox, secondBox) {
  const areas = [firstBox, secondBox].map(getArea);
  return (
    getIntersectionOverUnion(firstBox, secondBox) >= MIN_MATCH_IOU &&
    Math.min(...areas) / Math.max(...areas) >= MIN_MATCH_AREA_RATIO
  );
}

/** Returns the detected subject that a correction keeps, or undefined for an added subject. */
function findDetectedSubject(detectedSubjects, { kind, boundingBox, detectedBox }) {
  if (detectedBox === null) return undefined;
  const box = detectedBox ?? boundingBox;
  const getIou = (detected) => getIntersectionOverUnion(detected.boundingBox, box);
  const isMatch = (detected) =>
    detectedBox || detected.kind === kind
      ? areBoxesSimilar(detected.boundingBox, box)
      : getIou(detected) >= MIN_SWITCHED_KIND_IOU;
  return maxBy(detectedSubjects.filter(isMatch), getIou);
}

/** Returns the background faces that a correction keeps: only an added or relocated person has any. */
function listKeptFaces(backgroundFaces, { kind, boundingBox }, match) {
  if (kind !== 'person' || (match && containsCenter(boundingBox, match.boundingBox))) return [];
  return backgroundFaces.filter((face) => containsCenter(boundingBox, face.boundingBox));
}

function createSubject(correction, { match, keptFaces }, detectedSubjects) {
  const { kind, boundingBox, detectedBox } = correction;
  const isFramedByUser = detectedBox !== undefined && !isEqual(detectedBox, boundingBox);
  const isFace = !isFramedByUser && Boolean(match?.isFace);
  // The neighbors are the detected ones, so that one correction never changes another's crop.
  const cropBox = isFramedByUser
    ? boundingBox
    : getCropBox({ boundingBox, isFace, isApproximate: !match }, without(detectedSubjects, match));
  const detection =
    minBy(keptFaces, (face) => getCenterDistance(boundingBox, face.boundingBox)) ?? match;
  const headBox = detection?.isFace ? getCoreBox(detection) : null;
  return { kind, boundingBox, isFace, headBox, cropBox };
}

/**
 * Returns the photo's final `subjects`, each with its `cropBox`, and divides `detections` into
 * `keptDetections` and `removedDetections`. Each of `blurBoxes` counts as a removed body.
 * openapi.yaml states the rules at SubjectCorrection and Detection.
 */
export function applyCorrections(detections, corrections, blurBoxes = []) {
  const [backgroundFaces, detectedSubjects] = partition(
    detections,
    ({ isBackground }) => isBackground,
  );
  const addableFaces = backgroundFaces.filter(
    (face) => !blurBoxes.some((box) => containsCenter(box, face.boundingBox)),
  );
  const items = (corrections ?? detectedSubjects).map((correction) => {
    const match = findDetectedSubject(detectedSubjects, correction);
    const keptFaces = listKeptFaces(addableFaces, correction, match);
    const subject = createSubject(correction, { match, keptFaces }, detectedSubjects);
    return { subject, match, keptFaces };
  });
  const [keptDetections, removedDetections] = partition(detections, (detection) =>
    items.some(({ match, keptFaces }) => detection === match || keptFaces.includes(detection)),
  );
  return {
    subjects: items.map(({ subject }) => subject),
    keptDetections,
    removedDetections: [
      ...removedDetections,
      ...blurBoxes.map((boundingBox) => ({ boundingBox, isFace: false })),
    ],
  };
}
