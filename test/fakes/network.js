const listeners = new Set();
let networkState = { isConnected: true };

export const getNetworkStateAsync = async () => networkState;

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setNetworkState(nextState) {
  networkState = nextState;
  listeners.forEach((listener) => listener(networkState));
}
