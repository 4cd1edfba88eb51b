import { mapValues } from 'es-toolkit';

/** The driver sends an array as a PostgreSQL array, which a jsonb column refuses. */
export function stringifyColumns(columns) {
  return mapValues(columns, (value) => (Array.isArray(value) ? JSON.stringify(value) : value));
}
