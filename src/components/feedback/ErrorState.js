import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/services/api/errors';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry, style }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('errorTitle')}
      message={getErrorMessage(error)}
      action={onRetry && { label: t('retry'), icon: 'refresh', onPress: () => onRetry() }}
      style={style}
    />
  );
}
