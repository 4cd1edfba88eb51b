import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** A status bar under the comic. `action` is the props of a button, and `color` a key of COLORS. */
export function ComicNotice({ message, detail, color = 'text', icon, isBusy = false, action }) {
  useAnnouncement(message);

  return (
    <View style={styles.bar}>
      {isBusy && <ActivityIndicator color={COLORS.primary} />}
      {icon && <Icon name={icon} color="warning" />}
      <View style={styles.texts}>
        <Text variant={isBusy ? 'label' : 'caption'} color={color}>
          {message}
        </Text>
        {detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {action && <Button variant="light" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceRaised,
  },
  texts: { flex: 1 },
});
