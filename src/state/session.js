import { observable } from '@legendapp/state';

import { resetDraft, updateDraft } from './draft';

export function createSession({ tokenStorage, clearAccountData }) {
  const token$ = observable(null);

  async function restore() {
    token$.set(await tokenStorage.getToken());
  }

  async function start(token) {
    await tokenStorage.setToken(token);
    token$.set(token);
  }

  async function clearSession() {
    token$.set(null);
    // Meanwhile the screens disable their private queries, so the reset does not refetch those.
    await tokenStorage.removeToken().finally(clearAccountData);
  }

  /** Removes the account's data from the device, and keeps the draft for `accountId` alone. */
  async function expire(accountId) {
    updateDraft({ ownerId: accountId });
    await clearSession();
  }

  async function end() {
    resetDraft();
    await clearSession();
  }

  return { token$, restore, start, expire, end };
}
