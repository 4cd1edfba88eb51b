import { isAxiosError } from 'axios';
import dayjs from 'dayjs';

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

/** Whether the request got no reply, in which case the server may still have applied it. */
export const isReplyMissing = (error) => ['network', 'timeout'].includes(getErrorCode(error));

function formatRetryTime(error) {
  const delaySeconds = Number(error?.response?.headers?.['retry-after']);
  return delaySeconds > 0 ? dayjs().add(delaySeconds, 'second').fromNow() : undefined;
}

/** With the `context` 'text', the message is about an edited text instead of a story. */
export function getErrorMessage(error, context) {
  const retryTime = formatRetryTime(error);
  return i18n.t([`errors:${getErrorCode(error)}`, 'errors:unknown'], {
    context: retryTime ? 'timed' : context,
    retryTime,
    character: error?.response?.data?.error?.character,
    maxSubjectCount: limits.photo.maxSubjectCount,
    minShortSide: limits.photo.minShortSide,
    maxMegabytes: limits.photo.maxBytes / 2 ** 20,
  });
}
