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

const FIELD_NORMALIZERS = {
  email: normalizeLine,
  code: normalizeLine,
  name: normalizeLine,
  storyText: normalizeLine,
  title: normalizeLine,
  captionText: normalizeLine,
  soundEffect: normalizeLine,
  dedication: forString(normalizeLines),
  subjectNames: forArray(normalizeLine),
  balloons: forArray((balloon) => ({ ...balloon, text: normalizeLine(balloon?.text) })),
};

/** Runs before validation, so that the lengths in openapi.yaml apply to normalized text. */
export function normalizeTextFields({ body }, response, next) {
  for (const [field, normalize] of Object.entries(FIELD_NORMALIZERS)) {
    if (body?.[field] !== undefined) body[field] = normalize(body[field]);
  }
  next();
}
