import { ApiError } from '../../http/api-error.js';
import { ModelRefusalError, ModelResponseError } from '../../models/clients/model-errors.js';

/** A photo of the comic was deleted while a step still needed it. */
export class PhotoExpiredError extends Error {
  name = 'PhotoExpiredError';
}

/** The failure code for an error that a retry would repeat; undefined for an outage. */
export function getFailureCode(error) {
  if (error instanceof ModelRefusalError) return 'unsafe';
  if (error instanceof PhotoExpiredError) return 'photo_expired';
  if (error instanceof ModelResponseError) return 'render_failed';
  if (error instanceof ApiError && error.status < 500) return 'render_failed';
  return undefined;
}

// A 500 for a panel or its review, or an invalid review, can mean an outage or this one request.
// It counts as an outage until it has lasted about 10 s.
const AMBIGUOUS_ERROR_RETRY_COUNT = 2;

export const isAmbiguousErrorPersistent = ({ payload }) =>
  payload.retryCount >= AMBIGUOUS_ERROR_RETRY_COUNT;
