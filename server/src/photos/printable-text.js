import { ApiError } from '../http/api-error.js';
import { findUnprintableCharacter } from '../lettering/typography/printable-text.js';

/** Throws 422 with the first character of `texts` that no bundled font can print. */
export function assertPrintableText(texts) {
  const character = texts.filter(Boolean).map(findUnprintableCharacter).find(Boolean);
  if (character === undefined) return;
  const error = new ApiError(422, 'unprintable_text', `No font can print "${character}".`);
  throw Object.assign(error, { details: { character } });
}
