/** A mistake in the settings. Entry points print its message without a stack trace. */
export class StartupError extends Error {
  name = 'StartupError';
}
