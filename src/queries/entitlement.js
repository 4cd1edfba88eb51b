import dayjs from 'dayjs';

import { useRenderAt } from '@/hooks/useRenderAt';
import { useSession } from '@/hooks/useSession';
import limits from '@/services/api/limits.json';

import { useAccountQuery } from './account';

/** Derives Pro from the expiry date, so that a cached account stays right when a refresh fails. */
export function getEntitlement(user) {
  const isPro = Boolean(user?.proExpiresAt) && dayjs(user.proExpiresAt).isAfter();
  const freeCreditsLeft = user?.freeCreditsLeft ?? limits.initialFreeCredits;
  return { isPro, freeCreditsLeft, canRender: isPro || freeCreditsLeft > 0 };
}

/** `isKnown` is false while a signed-in user's account has never been loaded. */
export function useEntitlement() {
  const { isSignedIn } = useSession();
  const { data: user } = useAccountQuery();
  useRenderAt(user?.proExpiresAt);
  return { ...getEntitlement(user), isKnown: !isSignedIn || Boolean(user) };
}
