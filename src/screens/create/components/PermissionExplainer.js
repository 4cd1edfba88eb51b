import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';

import { METHOD_ICONS } from '../photo-methods';

export function PermissionExplainer({ method }) {
  const { t } = useTranslation('photo');
  const { photoSource } = useServices();

  return (
    <EmptyState
      icon={METHOD_ICONS[method]}
      tone="warning"
      title={t(`permission.${method}.title`)}
      message={t(`permission.${method}.message`)}
      action={{
        label: t('common:openSettings'),
        variant: 'light',
        isCompact: true,
        onPress: () => photoSource.openSettings(),
      }}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADII.xl, backgroundColor: COLORS.surface },
});
