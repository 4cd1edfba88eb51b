import { isAxiosError } from 'axios';

import { i18n } from '@/services/i18n';

import limits from './limits.json';

/** An error raised in the app whose `code` has a text in the `errors` namespace. */
export class AppError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Returns the API's or the app's error code, or 'network', 'timeout' or 'unknown'. */
export function getErrorCode(error) {
  if (error instanceof AppError) return error.code;
  if (!isAxiosError(error)) return 'unknown';
  if (error.response) return error.response.data?.error?.code ?? 'internal_error';
  return error.code === 'ECONNABORTED' ? 'timeout' : 'network';
}

export function getErrorMessage(error) {
  return i18n.t([`errors:${getErrorCode(error)}`, 'errors:unknown'], {
    character: error?.response?.data?.error?.character,
    maxSubjectCount: limits.photo.maxSubjectCount,
    minShortSide: limits.photo.minShortSide,
    maxMegabytes: limits.photo.maxBytes / 2 ** 20,
  });
}
