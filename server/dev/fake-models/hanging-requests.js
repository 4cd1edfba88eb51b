/** A hanging request waits until it is released, or until its client disconnects. */
export function createHangingRequests() {
  const releaseCallbacks = new Set();
  return {
    waitForRelease(response) {
      return new Promise((release) => {
        if (response.closed) return;
        releaseCallbacks.add(release);
        response.once('close', () => releaseCallbacks.delete(release));
      });
    },
    /** Returns false when no request hangs. */
    releaseOldestRequest() {
      const [release] = releaseCallbacks;
      release?.();
      return releaseCallbacks.delete(release);
    },
  };
}
