/**
 * An error that the client may see. `code` is one of ErrorDetail's codes in openapi.yaml.
 * A thrower may also set `details`, further fields of ErrorDetail, and `retryAfterSeconds`.
 */
export class ApiError extends Error {
  constructor(status, code, message) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export function assertValid(isValid, message) {
  if (!isValid) throw new ApiError(400, 'invalid_request', message);
}
