import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

const ENTRY_DURATION_MS = 380;
const ENTRY_STAGGER_MS = 80;

/** A block of a catalog screen. Sections enter one after another, by `entryIndex`. */
export function Section({ title, hint, entryIndex = 0, style, children }) {
  return (
    <Animated.View
      entering={FadeInDown.duration(ENTRY_DURATION_MS).delay(entryIndex * ENTRY_STAGGER_MS)}
      style={[styles.section, title && styles.titled, style]}
    >
      {title && (
        <View>
          <Text variant="section">{title}</Text>
          {hint && (
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          )}
        </View>
      )}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.lg, paddingHorizontal: SPACING.gutter },
  titled: { marginTop: SPACING.xl },
});
