import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

const OFFLINE_POLL_INTERVAL_MS = 3000;

const applyNetworkState = ({ isConnected }) => onlineManager.setOnline(isConnected !== false);

// After a failed read, the previous state stays until the next event or read.
const readNetworkState = () => getNetworkStateAsync().then(applyNetworkState, () => {});

function subscribeToAppState(setFocused) {
  const subscription = AppState.addEventListener('change', (state) => {
    setFocused(state === 'active');
    if (state === 'active') readNetworkState();
  });
  return () => subscription.remove();
}

/** Android can report a lost network while the app is frozen, and never report its return. */
function subscribeToNetwork() {
  const subscription = addNetworkStateListener(applyNetworkState);
  const timer = setInterval(() => {
    if (!onlineManager.isOnline()) readNetworkState();
  }, OFFLINE_POLL_INTERVAL_MS);

  return () => {
    subscription.remove();
    clearInterval(timer);
  };
}

/** Tells TanStack Query when the app is in the foreground and when the device is online. */
export async function connectQueryManagers() {
  focusManager.setEventListener(subscribeToAppState);
  onlineManager.setEventListener(subscribeToNetwork);
  await readNetworkState();
}
