import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';

export async function registerDeviceToken({ push, apiClient }) {
  await apiClient.put('/device-token', await push.getDeviceToken());
}

/** Returns a function that asks for the permission once and resolves to whether pushes will arrive. */
export function useEnableNotifications() {
  const services = useServices();

  return useCallback(async () => {
    try {
      if ((await services.push.requestPermission()) !== 'granted') return false;
      await registerDeviceToken(services);
      return true;
    } catch {
      // A render does not depend on notifications, and the next launch registers again.
      return false;
    }
  }, [services]);
}
