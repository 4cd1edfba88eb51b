import { StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';

const THUMBNAIL_SIZE = 76;

/** Links to a template or a style. `children` go under the description. */
export function CatalogRow({ thumbUrl, eyebrow, title, description, onPress, children }) {
  return (
    <Touchable pressedScale={0.98} onPress={onPress} style={styles.row}>
      <ApiImage url={thumbUrl} style={styles.thumbnail} />
      <View style={styles.text}>
        {eyebrow && (
          <Text variant="badge" color="accent">
            {eyebrow}
          </Text>
        )}
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
        {children}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surface,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.md,
    backgroundColor: COLORS.surfaceRaised,
  },
  text: { flex: 1 },
});
