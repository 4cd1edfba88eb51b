import { ModelResponseError, ModelUnavailableError } from './model-errors.js';

// A fast model replies within this timeout, and a slow one would exceed a longer timeout too.
const CHECK_TIMEOUT_MS = 5000;

/**
 * Resolves to the result of `runCheck(signal)`, or to undefined when the story model is slow, busy
 * or down. The caller then defers the check to a job, so that the user's request still succeeds.
 */
export async function tryCheckInRequest(runCheck, logger) {
  try {
    return await runCheck(AbortSignal.timeout(CHECK_TIMEOUT_MS));
  } catch (error) {
    const isModelFailure =
      error instanceof ModelUnavailableError || error instanceof ModelResponseError;
    if (!isModelFailure) throw error;
    logger?.warn({ error }, 'A check was deferred to a job');
    return undefined;
  }
}
