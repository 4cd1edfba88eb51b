import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';

/** `action` holds the props of a Button. `illustration` replaces the icon. */
export function EmptyState({
  icon,
  illustration,
  tone = 'primary',
  title,
  message,
  action,
  style,
  children,
}) {
  return (
    <View style={[styles.container, style]}>
      {illustration ?? (
        <View style={[styles.iconTile, { backgroundColor: COLORS[`${tone}Tint`] }]}>
          <Icon name={icon} size={36} color={tone} />
        </View>
      )}
      <Text variant="section" align="center">
        {title}
      </Text>
      {message && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconTile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
  },
  action: { minWidth: 180, marginTop: SPACING.lg },
});
