import { hasActivePro } from '../accounts/entitlement.js';
import { ApiError } from '../http/api-error.js';
import { MAX_PANEL_ATTEMPTS } from './comic-status.js';
import { countPendingPanels, listDailyRequestTimes } from './schedule-repository.js';

const DAY_MS = 24 * 60 * 60 * 1000;
// When the excess is only what running renders may still need.
const DEFAULT_RETRY_DELAY_MS = 60_000;

/** `retryTime` is in milliseconds since the epoch. */
export function createDailyLimitError(message, retryTime) {
  const retryAfterSeconds = Math.ceil((retryTime - Date.now()) / 1000);
  return Object.assign(new ApiError(429, 'daily_limit_reached', message), { retryAfterSeconds });
}

/**
 * Throws 429 unless a user without Pro has enough image requests left today for `panelCount` more
 * panels. Every attempt that a pending panel may need is counted here, so that work that was
 * admitted never exceeds the limit.
 */
export async function assertWithinDailyLimit(database, { user, panelCount, limit }) {
  if (hasActivePro(user)) return;
  const pendingCount = (await countPendingPanels(database, user.id)) + panelCount;
  const requestTimes = await listDailyRequestTimes(database, user);
  const excessCount = requestTimes.length + pendingCount * MAX_PANEL_ATTEMPTS - limit;
  if (excessCount <= 0) return;

  const lastExcessTime = requestTimes[excessCount - 1];
  const retryTime = lastExcessTime
    ? lastExcessTime.getTime() + DAY_MS
    : Date.now() + DEFAULT_RETRY_DELAY_MS;
  const message = `${panelCount} more panels could exceed ${limit} image requests in 24 hours.`;
  throw createDailyLimitError(message, retryTime);
}
