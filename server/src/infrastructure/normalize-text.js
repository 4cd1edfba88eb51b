const TEXT_FIELDS = ['email', 'code', 'storyText', 'title', 'captionText', 'subjectNames'];

/** Gives one line of trimmed NFC text, the form in which limits are counted. Invisible text is empty. */
export function normalizeText(text) {
  return text
    .toWellFormed()
    .replace(/[\p{Cc}\p{Zl}\p{Zp}]/gu, ' ')
    .normalize('NFC')
    .replace(/^[\s\p{Default_Ignorable_Code_Point}]+$/u, '')
    .trim();
}

function normalizeString(value) {
  return typeof value === 'string' ? normalizeText(value) : value;
}

/** Runs before validation, so that the lengths in openapi.yaml apply to normalized text. */
export function normalizeTextFields({ body }, response, next) {
  for (const field of TEXT_FIELDS.filter((name) => body?.[name] !== undefined)) {
    const value = body[field];
    body[field] = Array.isArray(value) ? value.map(normalizeString) : normalizeString(value);
  }
  next();
}
