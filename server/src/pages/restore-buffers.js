import { cloneDeepWith } from 'es-toolkit';

/** A message from another thread holds a Uint8Array in place of each Buffer. No bytes are copied. */
export function restoreBuffers(message) {
  return cloneDeepWith(message, (value) =>
    value instanceof Uint8Array
      ? Buffer.from(value.buffer, value.byteOffset, value.byteLength)
      : undefined,
  );
}
