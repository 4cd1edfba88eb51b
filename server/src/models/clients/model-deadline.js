// Leaves time to answer within 12 s, inside the app's 15 s timeout.
const MODEL_DEADLINE_MS = 10_000;

/** The abort signal for model calls that a request waits for. Create it when the request starts. */
export function createModelDeadline() {
  return AbortSignal.timeout(MODEL_DEADLINE_MS);
}
