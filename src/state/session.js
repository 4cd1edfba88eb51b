import { observable } from '@legendapp/state';

import { resetComicUpdates } from './comic-updates';
import { draft$, resetDraft, resumeDraft, suspendDraft } from './draft';

export function createSession({ tokenStorage, clearAccountData }) {
  const token$ = observable(null);
  // How the last session ended: `{ reason, accountId? }`, for 'signedOut', 'expired' or 'deleted'.
  const end$ = observable(null);

  async function restoreSession() {
    token$.set(await tokenStorage.getToken());
  }

  /** Restores an expired session's unsaved work if it is that of `accountId`, else deletes it. */
  async function startSession(token, accountId) {
    if (draft$.peek().suspension?.accountId !== accountId) resetComicUpdates();
    // Before the token is set, which starts the upload of the draft's photos.
    resumeDraft(accountId);
    await tokenStorage.setToken(token);
    end$.set(null);
    token$.set(token);
  }

  async function clearSession(sessionEnd) {
    token$.set(null);
    end$.set(sessionEnd);
    // Meanwhile the screens disable their private queries, so the reset does not refetch those.
    await tokenStorage.removeToken().finally(clearAccountData);
  }

  /** Removes the account's data from the device, and keeps unsaved work for `accountId` alone. */
  async function expireSession(accountId) {
    suspendDraft(accountId);
    await clearSession({ reason: 'expired', accountId });
  }

  /** Removes the account's data and the draft from the device. */
  async function endSession(reason) {
    resetDraft();
    resetComicUpdates();
    await clearSession({ reason });
  }

  return { token$, end$, restoreSession, startSession, expireSession, endSession };
}
