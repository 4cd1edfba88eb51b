/** An invalid or unusable setting. Entry points print its message without a stack trace. */
export class StartupError extends Error {
  name = 'StartupError';
}
