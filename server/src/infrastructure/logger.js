import pino from 'pino';

// Other error properties can hold row values, request bodies or credentials.
function serializeError({ name, message, code, stack, cause }) {
  return { type: name, message, code, stack, causeCode: cause?.code };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
