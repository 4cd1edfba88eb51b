import limits from '@/services/api/limits.json';
import { i18n } from '@/services/i18n';
import { removeInvisibleCharacters } from '@/utils/text';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
// The domain may be international.
const NON_ASCII_LOCAL_PART_PATTERN = /[^ -~](?=.*@)/u;
const RESET_CODE_PATTERN = new RegExp(`^\\d{${limits.resetCode.maxLength}}$`);

// NFKC converts the full-width characters of a Japanese keyboard.
export const normalizeEmail = (email) =>
  removeInvisibleCharacters(email).normalize('NFKC').trim().toLowerCase();

export const normalizeResetCode = (code) => code.normalize('NFKC').replace(/[\s-]/g, '');

export function validateEmail(text) {
  const email = normalizeEmail(text);
  const [character] = email.match(NON_ASCII_LOCAL_PART_PATTERN) ?? [];
  if (character) return i18n.t('auth:validation.emailCharacter', { character });
  const isValid = email.length <= limits.email.maxLength && EMAIL_PATTERN.test(email);
  return isValid || i18n.t('auth:validation.email');
}

export function validateResetCode(text) {
  const digitCount = limits.resetCode.maxLength;
  return (
    RESET_CODE_PATTERN.test(normalizeResetCode(text)) ||
    i18n.t('auth:validation.code', { digitCount })
  );
}

/** Spaces are part of a password, so it is counted untrimmed. */
export function validatePassword(password, isNew) {
  const { minLength, maxLength } = limits.password;
  const length = Array.from(password).length;
  if (isNew && length < minLength) return i18n.t('validation.tooShort', { minLength });
  if (length > maxLength) return i18n.t('validation.tooLong', { maxLength });
  return length > 0 || i18n.t('auth:validation.password');
}
