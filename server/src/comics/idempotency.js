import { createHash } from 'node:crypto';
import { isPlainObject, pick } from 'es-toolkit';
import { ApiError } from '../http/api-error.js';

const sortKeys = (key, value) =>
  isPlainObject(value) ? pick(value, Object.keys(value).sort()) : value;

/** The order of an object's keys does not change the hash. */
export function hashJson(value) {
  return createHash('sha256').update(JSON.stringify(value, sortKeys)).digest('hex');
}

/** Returns `row`, the result of an earlier request with the same key, if that had the same `body`. */
export function assertSameRequest(row, body) {
  if (row && row.requestHash !== hashJson(body)) {
    const message = 'This Idempotency-Key was already used with a different body.';
    throw new ApiError(409, 'idempotency_key_reused', message);
  }
  return row;
}
