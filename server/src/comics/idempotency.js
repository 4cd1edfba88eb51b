import { ApiError } from '../http/api-error.js';
import { hashJson } from '../infrastructure/hash-json.js';

export const createKeyReusedError = (message) =>
  new ApiError(409, 'idempotency_key_reused', message);

/** Returns `row`, the result of an earlier request with the same key, if that had the same `body`. */
export function assertSameRequest(row, body) {
  if (row && row.requestHash !== hashJson(body)) {
    throw createKeyReusedError('This Idempotency-Key was already used with a different body.');
  }
  return row;
}
