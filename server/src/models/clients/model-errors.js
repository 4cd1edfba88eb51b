import { ApiError } from '../../http/api-error.js';

// These errors are logged, so their messages never contain a prompt, a reply or user text.

/** Connection failure, timeout, abort, 408, 429 or 5xx. The caller can retry with backoff. */
export class ModelUnavailableError extends Error {
  name = 'ModelUnavailableError';

  /** `status` is set when the server answered, `isTimeout` when the configured timeout expired. */
  constructor(message, { status, isTimeout = false } = {}) {
    super(message);
    this.status = status;
    this.isTimeout = isTimeout;
  }
}

/** The server answered, but with no usable result: no image, an invalid reply or another 4xx. */
export class ModelResponseError extends Error {
  name = 'ModelResponseError';
}

/** The server's safety filter rejected the request or its result. */
export class ModelRefusalError extends Error {
  name = 'ModelRefusalError';
}

/** The error that the client sees when its request waited for a model that failed. */
export function convertModelError(error) {
  if (error instanceof ModelUnavailableError || error instanceof ModelResponseError) {
    return new ApiError(503, 'model_unavailable', 'A model server gave no usable answer. Retry.');
  }
  return error;
}
