import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { useServices } from '@/context/ServicesContext';
import { useEnableNotifications, useNotificationPermissionQuery } from '@/queries/notifications';

export function NotificationsRow() {
  const { t } = useTranslation('settings');
  const { push } = useServices();
  const enableNotifications = useEnableNotifications();
  const { data: status } = useNotificationPermissionQuery();

  return (
    <SettingsRow
      icon="notifications"
      label={t('notifications.title')}
      value={status && t(status === 'granted' ? 'notifications.on' : 'notifications.off')}
      // After the user has decided, only the system settings can change the permission.
      onPress={() => (status === 'undetermined' ? enableNotifications() : push.openSettings())}
    />
  );
}
