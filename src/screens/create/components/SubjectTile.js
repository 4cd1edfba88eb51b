import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';

export const AVATAR_SIZE = 54;

/** A button with the avatar in `children`, a small `badgeIcon` on it, and a caption beneath. */
export function SubjectTile({ caption, badgeIcon, isSelected = false, children, style, ...props }) {
  return (
    <Touchable style={[styles.tile, style]} {...props}>
      <View>
        {children}
        {badgeIcon && (
          <View style={[styles.badge, isSelected && styles.selectedBadge]}>
            <Icon name={badgeIcon} size={13} color={isSelected ? 'textOnColor' : 'text'} />
          </View>
        )}
      </View>
      <Text
        variant="badge"
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={2}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2, paddingTop: 3 },
  badge: {
    position: 'absolute',
    top: -3,
    right: -5,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.background,
    backgroundColor: COLORS.surfaceRaised,
  },
  selectedBadge: { backgroundColor: COLORS.accent },
});
