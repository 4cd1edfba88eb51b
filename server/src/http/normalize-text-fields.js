import { isPlainObject, mapValues } from 'es-toolkit';
import { normalizeText } from '../infrastructure/normalize-text.js';

const normalizeLines = (text) =>
  text
    .split(/\r\n?|\n/)
    .map(normalizeText)
    .join('\n')
    .trim();

// A value of another type is left for the validator to refuse.
const createStringNormalizer = (normalize) => (value) =>
  typeof value === 'string' ? normalize(value) : value;
const createArrayNormalizer = (normalize) => (value) =>
  Array.isArray(value) ? value.map(normalize) : value;

const normalizeLine = createStringNormalizer(normalizeText);

/** `normalizers` has a function for each field that needs one. */
const createObjectNormalizer = (normalizers) => (value) =>
  isPlainObject(value)
    ? mapValues(value, (fieldValue, field) =>
        Object.hasOwn(normalizers, field) ? normalizers[field](fieldValue) : fieldValue,
      )
    : value;

const LETTERING_NORMALIZERS = {
  captionText: normalizeLine,
  soundEffect: normalizeLine,
  balloons: createArrayNormalizer(createObjectNormalizer({ text: normalizeLine })),
};

const normalizeBody = createObjectNormalizer({
  ...LETTERING_NORMALIZERS,
  email: normalizeLine,
  code: normalizeLine,
  name: normalizeLine,
  storyText: normalizeLine,
  detailText: normalizeLine,
  note: normalizeLine,
  title: normalizeLine,
  dedication: createStringNormalizer(normalizeLines),
  comment: createStringNormalizer(normalizeLines),
  subjectNames: createArrayNormalizer(normalizeLine),
  scriptEdits: createObjectNormalizer({
    title: normalizeLine,
    panels: createArrayNormalizer(createObjectNormalizer(LETTERING_NORMALIZERS)),
  }),
});

/** Runs before validation, so that the lengths in openapi.yaml apply to normalized text. */
export function normalizeTextFields(request, response, next) {
  request.body = normalizeBody(request.body);
  next();
}
