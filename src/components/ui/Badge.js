import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** `tone` is accent, primary, warning, danger or neutral. Every tone is opaque, to sit on artwork. */
export function Badge({ label, icon, tone = 'accent', style }) {
  const isNeutral = tone === 'neutral';
  const color = isNeutral ? 'text' : 'textOnColor';
  const backgroundColor = isNeutral ? COLORS.surfaceRaised : COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="badge" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.sm,
  },
  label: { flexShrink: 1 },
});
