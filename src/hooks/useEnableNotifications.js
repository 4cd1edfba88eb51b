import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { NOTIFICATION_PERMISSION_QUERY_KEY } from '@/queries/notifications';

/** Returns a function that asks for the permission and resolves to whether it is granted. */
export function useEnableNotifications() {
  const { push, queryClient } = useServices();

  return useCallback(async () => {
    // A render does not depend on notifications, so a failed prompt counts as a refusal.
    const status = await push.requestPermission().catch(() => 'denied');
    queryClient.setQueryData(NOTIFICATION_PERMISSION_QUERY_KEY, status);
    return status === 'granted';
  }, [push, queryClient]);
}
