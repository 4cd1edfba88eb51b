import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SIZES, SPACING } from '@/constants/theme';

/** A header over scrolled content. Its background fades in as `progress` goes from 0 to 1. */
export function BlurredBar({ progress, children }) {
  const { top } = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({ opacity: clamp(progress.get(), 0, 1) }));

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Animated.View style={[styles.background, backgroundStyle]}>
        <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />
        <View style={styles.tint} />
      </Animated.View>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // Keeps the title readable over white art, and on Android, where BlurView only tints.
  tint: {
    flex: 1,
    backgroundColor: COLORS.scrim,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: COLORS.border,
  },
  row: {
    height: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'box-none',
  },
});
