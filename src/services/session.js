import { observable } from '@legendapp/state';

import { resetDraft } from '@/state/draft';

export function createSession({ tokenStorage, clearAccountData }) {
  const token$ = observable(null);

  async function restore() {
    token$.set(await tokenStorage.getToken());
  }

  async function start(token) {
    await tokenStorage.setToken(token);
    token$.set(token);
  }

  /** Removes the account's data from the device and keeps the draft. */
  async function expire() {
    token$.set(null);
    // Meanwhile the screens disable their private queries, so the reset does not refetch those.
    await tokenStorage.removeToken().finally(clearAccountData);
  }

  async function end() {
    resetDraft();
    await expire();
  }

  return { token$, restore, start, expire, end };
}
