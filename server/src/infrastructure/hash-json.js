import { createHash } from 'node:crypto';
import { isPlainObject, pick } from 'es-toolkit';

const sortKeys = (key, value) =>
  isPlainObject(value) ? pick(value, Object.keys(value).sort()) : value;

/** The order of an object's keys does not change the hash. */
export function hashJson(value) {
  return createHash('sha256').update(JSON.stringify(value, sortKeys)).digest('hex');
}
