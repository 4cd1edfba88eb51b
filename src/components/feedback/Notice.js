import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export const TONE_ICONS = {
  primary: 'information-circle',
  accent: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** An inline message. `tone` is primary, accent, warning or danger. */
export function Notice({ message, tone = 'danger', icon = TONE_ICONS[tone], style }) {
  useAnnouncement(message);

  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, { backgroundColor: COLORS[`${tone}Tint`] }, style]}
    >
      <Icon name={icon} color={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADII.md },
  message: { flex: 1 },
});
