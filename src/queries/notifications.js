import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/hooks/useSession';

const NOTIFICATION_PERMISSION_QUERY_KEY = ['notification-permission'];

/** Refetches when the app returns from the system settings. */
export function useNotificationPermissionQuery() {
  const { push } = useServices();

  return useQuery({
    queryKey: NOTIFICATION_PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermissionStatus(),
    staleTime: 0,
    networkMode: 'always',
    meta: { isPersisted: false },
  });
}

/** Registers the device once a session and the permission both exist, and retries on reconnect. */
export function useDeviceTokenRegistration() {
  const { push, apiClient } = useServices();
  const { isSignedIn } = useSession();
  const { data: permissionStatus } = useNotificationPermissionQuery();

  useQuery({
    queryKey: ['device-token'],
    async queryFn() {
      const deviceToken = await push.getDeviceToken();
      await apiClient.put('/device-token', deviceToken);
      return deviceToken;
    },
    enabled: isSignedIn && permissionStatus === 'granted',
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
}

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
