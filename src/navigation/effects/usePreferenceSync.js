import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useTour } from '@/hooks/useTour';
import { useAccountQuery, useUpdateAccountMutation } from '@/queries/account';

/** Copies the device's preferences to the account, whose locale selects the language of pushes and mail. */
export function usePreferenceSync() {
  const locale = useTranslation().i18n.language;
  const { isTourSeen } = useTour();
  const isOnline = useIsOnline();
  const { data: user } = useAccountQuery();
  const { mutate: updateAccount } = useUpdateAccountMutation();

  const tourSeen = isTourSeen || Boolean(user?.tourSeen);
  const isOutdated = Boolean(user) && (user.locale !== locale || user.tourSeen !== tourSeen);

  useEffect(() => {
    if (isOutdated && isOnline) updateAccount({ locale, tourSeen });
  }, [isOutdated, isOnline, locale, tourSeen, updateAccount]);
}
