import { ApiError } from '../http/api-error.js';
import { hashJson } from '../infrastructure/hash-json.js';

/** Returns `row`, the result of an earlier request with the same key, if that had the same `body`. */
export function assertSameRequest(row, body) {
  if (row && row.requestHash !== hashJson(body)) {
    const message = 'This Idempotency-Key was already used with a different body.';
    throw new ApiError(409, 'idempotency_key_reused', message);
  }
  return row;
}
