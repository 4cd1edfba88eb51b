import { isEqual, maxBy, without } from 'es-toolkit';
import { z } from 'zod';
import { API_SCHEMAS, PHOTO_LIMITS } from '../http/api-contract.js';
import { ApiError } from '../http/api-error.js';
import { parseJson } from '../infrastructure/parse-json.js';
import { getArea, getIntersectionOverUnion, sortLeftToRight } from './box-geometry.js';
import { assertAnySubject, assertSubjectLimit } from './photo-errors.js';
import { getCoreBox, getCropBox } from './subject-regions.js';

// Both allow for a draft whose boxes came from an earlier release's detector.
const MIN_MATCH_IOU = 0.45;
const MIN_MATCH_AREA_RATIO = 0.65;
// Switching a subject's kind repeats its box, whereas a box added over it only comes close.
const MIN_SWITCHED_KIND_IOU = 0.98;
// Allows for a client's rounding of x + width and y + height.
const MAX_EDGE = 1.001;

const offsetSchema = z.number().min(0).lt(1);
const lengthSchema = z.number().positive().max(1);
const boxSchema = z
  .strictObject({ x: offsetSchema, y: offsetSchema, width: lengthSchema, height: lengthSchema })
  .refine(
    ({ x, y, width, height }) => x + width <= MAX_EDGE && y + height <= MAX_EDGE,
    'The box extends beyond the photo',
  );
// Not strict, so that a client can send a response's subjects back with their other fields.
const correctionsSchema = z.array(
  z.object({
    kind: z.enum(API_SCHEMAS.Subject.properties.kind.enum),
    boundingBox: boxSchema,
    detectedBox: boxSchema.nullish(),
  }),
  'Expected a JSON array of subjects',
);

function throwInvalidCorrection(path, message) {
  throw new ApiError(400, 'invalid_request', `${['subjects', ...path].join('/')}: ${message}`);
}

function isDuplicate(first, second) {
  const iou = getIntersectionOverUnion(first.boundingBox, second.boundingBox);
  return first.kind === second.kind && iou > PHOTO_LIMITS.maxSubjectOverlap;
}

// Merging duplicates instead would shift the names that the client sends by position.
function assertNoDuplicate(subjects) {
  for (const [index, subject] of subjects.entries()) {
    const earlierIndex = subjects.slice(0, index).findIndex((other) => isDuplicate(other, subject));
    if (earlierIndex === -1) continue;
    throwInvalidCorrection([index], `Repeats the kind and position of subjects/${earlierIndex}`);
  }
}

/** Validates the `subjects` field of an upload and returns its subjects, left to right. */
export function parseCorrections(subjectsJson) {
  const { data: subjects, error } = correctionsSchema.safeParse(parseJson(subjectsJson));
  if (error) throwInvalidCorrection(error.issues[0].path, error.issues[0].message);
  assertAnySubject(subjects);
  assertSubjectLimit(subjects);
  assertNoDuplicate(subjects);
  return sortLeftToRight(subjects);
}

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

function createSubject({ kind, boundingBox, detectedBox }, match, detectedSubjects) {
  const isFramedByUser = detectedBox !== undefined && !isEqual(detectedBox, boundingBox);
  const isFace = !isFramedByUser && Boolean(match?.isFace);
  // The neighbors are the detected ones, so that one correction never changes another's crop.
  const cropBox = isFramedByUser
    ? boundingBox
    : getCropBox({ boundingBox, isFace, isApproximate: !match }, without(detectedSubjects, match));
  const headBox = match?.isFace ? getCoreBox(match) : null;
  return { kind, boundingBox, isFace, headBox, cropBox };
}

/**
 * Returns the photo's final `subjects`, each with its `cropBox`, and divides the detected subjects
 * into `keptDetections` and `removedDetections`. openapi.yaml states the rules at SubjectCorrection.
 */
export function applyCorrections(detectedSubjects, corrections = detectedSubjects) {
  const matches = corrections.map((correction) =>
    findDetectedSubject(detectedSubjects, correction),
  );
  return {
    subjects: corrections.map((correction, index) =>
      createSubject(correction, matches[index], detectedSubjects),
    ),
    keptDetections: detectedSubjects.filter((detected) => matches.includes(detected)),
    removedDetections: without(detectedSubjects, ...matches),
  };
}
