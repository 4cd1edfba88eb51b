import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ApiImage';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { COLORS, SPACING } from '@/constants/theme';

/** A panel's image, or the placeholder of a panel that failed or is being redrawn. */
export function PanelArt({ panel, style, onLoad }) {
  const { t } = useTranslation('library');

  if (panel.status === 'done') {
    const label = t('panelLabel', { number: panel.index + 1 });
    return (
      <ApiImage url={panel.imageUrl} label={label} onLoad={onLoad} style={[styles.art, style]} />
    );
  }
  const isPending = panel.status === 'pending';
  return (
    <View style={[styles.art, styles.placeholder, style]}>
      {isPending ? (
        <ActivityIndicator size="large" color={COLORS.ink} />
      ) : (
        <Icon name="brush-outline" size={44} color="ink" />
      )}
      <Text variant="label" color="ink" align="center">
        {t(isPending ? 'redo.panelPending' : 'redo.panelFailed')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { backgroundColor: COLORS.paper },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
