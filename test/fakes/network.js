const listeners = new Set();
let networkState = { isConnected: true };

export const getNetworkStateAsync = async () => networkState;

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Changes the state without an event, as Android does while the app is frozen. */
export function setNetworkStateSilently(nextState) {
  networkState = nextState;
}

export function setNetworkState(nextState) {
  networkState = nextState;
  listeners.forEach((listener) => listener(networkState));
}
