import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function OfflineState({ style }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('offline.title')}
      message={t('offline.message')}
      style={style}
    />
  );
}
