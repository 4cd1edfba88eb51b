import { useRef } from 'react';

/**
 * Returns a function that calls the asynchronous `action`, unless its previous call is unfinished.
 * A mutation's `isPending` changes only with the next render, which a double tap can precede.
 */
export function useSingleFlight(action) {
  const isRunningRef = useRef(false);

  return async function runAction(...values) {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    try {
      return await action(...values);
    } finally {
      isRunningRef.current = false;
    }
  };
}
