/** These errors are logged, so a message never contains a prompt, a reply or user text. */
export class ModelError extends Error {
  #responseText;

  /** `status` and `responseText` are set when the server answered with an error. */
  constructor(message, { status, responseText, cause } = {}) {
    super(message, { cause });
    this.status = status;
    this.#responseText = responseText;
  }

  /** The server's whole answer. It can quote the prompt, so it is hidden from serializers. */
  getResponseText() {
    return this.#responseText;
  }
}

/** Connection failure, timeout, abort, 408, 429 or 5xx. The caller can retry with backoff. */
export class ModelUnavailableError extends ModelError {
  name = 'ModelUnavailableError';

  /** `isTimeout` is true when the configured timeout expired. */
  constructor(message, { isTimeout = false, ...options } = {}) {
    super(message, options);
    this.isTimeout = isTimeout;
  }
}

/** The server answered, but with no usable result: no image, an invalid reply or another 4xx. */
export class ModelResponseError extends ModelError {
  name = 'ModelResponseError';
}

/** The server's safety filter rejected the request or its result, or the result is unsafe. */
export class ModelRefusalError extends ModelError {
  name = 'ModelRefusalError';
}

export function createAbortError() {
  return new ModelUnavailableError('The model request was aborted by the caller');
}
