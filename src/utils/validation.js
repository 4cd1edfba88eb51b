import { i18n } from '@/services/i18n';

import { countCharacters } from './text';

/** Returns true or a translated message, as a react-hook-form `validate` rule does. */
export function validateLength(text, { minLength, maxLength }) {
  const length = countCharacters(text);
  if (length === 0 && minLength === 1) return i18n.t('validation.required');
  if (length < minLength) return i18n.t('validation.tooShort', { minLength });
  if (length > maxLength) return i18n.t('validation.tooLong', { maxLength });
  return true;
}
