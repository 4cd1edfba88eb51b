import { useEffect, useReducer } from 'react';

// A longer delay overflows the timer, which then fires at once.
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Renders the component again when the ISO 8601 `time`, which may be null, is reached. */
export function useRenderAt(time) {
  const [renderCount, requestRender] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    const delayMs = time ? Date.parse(time) - Date.now() : 0;
    if (delayMs <= 0 || delayMs > MAX_DELAY_MS) return undefined;
    const timer = setTimeout(requestRender, delayMs);
    return () => clearTimeout(timer);
  }, [time, renderCount]);
}
