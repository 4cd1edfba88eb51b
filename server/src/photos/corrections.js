import { z } from 'zod';
import { API_SCHEMAS } from '../http/api-contract.js';
import { ApiError } from '../http/api-error.js';
import { parseJson } from '../infrastructure/parse-json.js';
import {
  containsPoint,
  getCenter,
  getIntersectionOverUnion,
  sortLeftToRight,
} from './box-geometry.js';
import { assertAnySubject, assertSubjectLimit } from './photo-errors.js';

const MIN_MATCH_IOU = 0.7;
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
const correctionsSchema = z.array(
  z.strictObject({
    kind: z.enum(API_SCHEMAS.Subject.properties.kind.enum),
    boundingBox: boxSchema,
  }),
  'Expected a JSON array of subjects',
);

/** Validates the `subjects` field of an upload and returns its subjects, left to right. */
export function parseCorrections(subjectsJson) {
  const { data: subjects, error } = correctionsSchema.safeParse(parseJson(subjectsJson));
  if (error) {
    const [{ path, message }] = error.issues;
    throw new ApiError(400, 'invalid_request', `${['subjects', ...path].join('/')}: ${message}`);
  }
  assertAnySubject(subjects);
  assertSubjectLimit(subjects);
  return sortLeftToRight(subjects);
}

function isSameSubject(first, second) {
  return getIntersectionOverUnion(first.boundingBox, second.boundingBox) > MIN_MATCH_IOU;
}

// A user may remove a subject and tap it again, for example a dog that was detected as a person.
function isAddedAgain(detectedSubject, subject) {
  return (
    subject.boxType === 'manual' &&
    containsPoint(detectedSubject.boundingBox, getCenter(subject.boundingBox))
  );
}

function getBoxType(detectedSubject) {
  if (!detectedSubject) return 'manual';
  return detectedSubject.isFace ? 'face' : 'body';
}

/** Returns the user's subjects and the detected ones that they omit, each with a `boxType`. */
export function applyCorrections(detectedSubjects, corrections) {
  const addBoxType = ({ kind, boundingBox }) => {
    const match = detectedSubjects.find((detected) => isSameSubject(detected, { boundingBox }));
    return { kind, boundingBox, boxType: getBoxType(match) };
  };
  const subjects = corrections.map(addBoxType);
  const isKept = (detected) =>
    subjects.some((subject) => isSameSubject(detected, subject) || isAddedAgain(detected, subject));
  const removedSubjects = detectedSubjects.filter((detected) => !isKept(detected)).map(addBoxType);
  return { subjects, removedSubjects };
}
