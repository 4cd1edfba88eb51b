import { observable } from '@legendapp/state';

import { resetDraft, updateDraft } from './draft';

export function createSession({ tokenStorage, clearAccountData }) {
  const token$ = observable(null);
  // Why the last session ended: 'signedOut', 'expired' or 'deleted'.
  const endReason$ = observable(null);

  async function restore() {
    token$.set(await tokenStorage.getToken());
  }

  async function start(token) {
    await tokenStorage.setToken(token);
    endReason$.set(null);
    token$.set(token);
  }

  async function clearSession(endReason) {
    token$.set(null);
    endReason$.set(endReason);
    // Meanwhile the screens disable their private queries, so the reset does not refetch those.
    await tokenStorage.removeToken().finally(clearAccountData);
  }

  /** Removes the account's data from the device, and keeps the draft for `accountId` alone. */
  async function expire(accountId) {
    updateDraft({ ownerId: accountId });
    await clearSession('expired');
  }

  /** Removes the account's data and the draft from the device. */
  async function end(endReason) {
    resetDraft();
    await clearSession(endReason);
  }

  return { token$, endReason$, restore, start, expire, end };
}
