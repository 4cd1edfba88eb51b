import { isPlainObject, mapValues } from 'es-toolkit';

/** Gives one line of trimmed NFC text, the form in which limits are counted. Invisible text is empty. */
export function normalizeText(text) {
  return text
    .toWellFormed()
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]/gu, ' ')
    .normalize('NFC')
    .replace(/^[\s\p{Default_Ignorable_Code_Point}]+$/u, '')
    .trim();
}

const normalizeLines = (text) =>
  text
    .split(/\r\n?|\n/)
    .map(normalizeText)
    .join('\n')
    .trim();

// A value of another type is left for the validator to refuse.
const forString = (normalize) => (value) => (typeof value === 'string' ? normalize(value) : value);
const forArray = (normalize) => (value) => (Array.isArray(value) ? value.map(normalize) : value);

const normalizeLine = forString(normalizeText);

/** `normalizers` has a function for each field that needs one. */
const forObject = (normalizers) => (value) =>
  isPlainObject(value)
    ? mapValues(value, (fieldValue, field) =>
        Object.hasOwn(normalizers, field) ? normalizers[field](fieldValue) : fieldValue,
      )
    : value;

const LETTERING_NORMALIZERS = {
  captionText: normalizeLine,
  soundEffect: normalizeLine,
  balloons: forArray(forObject({ text: normalizeLine })),
};

const normalizeBody = forObject({
  ...LETTERING_NORMALIZERS,
  email: normalizeLine,
  code: normalizeLine,
  name: normalizeLine,
  storyText: normalizeLine,
  detailText: normalizeLine,
  note: normalizeLine,
  title: normalizeLine,
  dedication: forString(normalizeLines),
  comment: forString(normalizeLines),
  subjectNames: forArray(normalizeLine),
  scriptEdits: forObject({
    title: normalizeLine,
    panels: forArray(forObject(LETTERING_NORMALIZERS)),
  }),
});

/** Runs before validation, so that the lengths in openapi.yaml apply to normalized text. */
export function normalizeTextFields(request, response, next) {
  request.body = normalizeBody(request.body);
  next();
}
