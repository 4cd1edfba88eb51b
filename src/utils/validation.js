import { i18n } from '@/services/i18n';

import { countCharacters, removeInvisibleCharacters } from './text';

/** Returns a translated message, or undefined for a valid `text`. */
export function getLengthError(text, { minLength, maxLength }) {
  const visibleLength = countCharacters(removeInvisibleCharacters(text));
  if (visibleLength === 0 && minLength === 1) return i18n.t('validation.required');
  if (visibleLength < minLength) return i18n.t('validation.tooShort', { minLength });
  if (countCharacters(text) > maxLength) return i18n.t('validation.tooLong', { maxLength });
  return undefined;
}
