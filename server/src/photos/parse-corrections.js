import { z } from 'zod';
import { API_SCHEMAS, PHOTO_LIMITS } from '../http/api-contract.js';
import { ApiError } from '../http/api-error.js';
import { parseJson } from '../infrastructure/parse-json.js';
import { getIntersectionOverUnion, sortLeftToRight } from './box-geometry.js';
import { assertAnySubject, assertSubjectLimit } from './photo-errors.js';

// Allows for a client's rounding of x + width and y + height.
const MAX_EDGE = 1.001;
const MAX_BLUR_BOX_COUNT = 36;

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
const blurBoxesSchema = z
  .array(boxSchema, 'Expected a JSON array of boxes')
  .max(MAX_BLUR_BOX_COUNT);

function throwInvalidField(path, message) {
  throw new ApiError(400, 'invalid_request', `${path.join('/')}: ${message}`);
}

function parseField(fieldName, schema, json) {
  const { data, error } = schema.safeParse(parseJson(json));
  if (error) throwInvalidField([fieldName, ...error.issues[0].path], error.issues[0].message);
  return data;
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
    throwInvalidField(
      ['subjects', index],
      `Repeats the kind and position of subjects/${earlierIndex}`,
    );
  }
}

/** Validates the `subjects` field of an upload and returns its subjects, left to right. */
export function parseCorrections(subjectsJson) {
  const subjects = parseField('subjects', correctionsSchema, subjectsJson);
  assertAnySubject(subjects);
  assertSubjectLimit(subjects);
  assertNoDuplicate(subjects);
  return sortLeftToRight(subjects);
}

/** Validates the `blurBoxes` field of an upload and returns its boxes. */
export function parseBlurBoxes(blurBoxesJson) {
  return parseField('blurBoxes', blurBoxesSchema, blurBoxesJson);
}
