import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ApiImage } from '@/components/ui/ApiImage';
import { COLORS, SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';

const MAX_HEIGHT_RATIO = 0.48;
const PARALLAX_FACTOR = 0.45;
const CLEAR_BACKGROUND = `${COLORS.background}00`;

/** The art is square, and is cropped only where it would push the title off a short screen. */
export function useHeroHeight() {
  const { width, height } = useContentSize();
  return Math.round(Math.min(width, height * MAX_HEIGHT_RATIO));
}

/** `position` is the scroll offset in hero heights. It is negative during an overscroll. */
export function DetailHero({ url, position }) {
  const height = useHeroHeight();
  const { top } = useSafeAreaInsets();
  const parallaxFactor = useReducedMotion() ? 0 : PARALLAX_FACTOR;

  const stretchStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + Math.max(0, -position.get()) }],
  }));
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, position.get()) * height * parallaxFactor }],
  }));

  return (
    <Animated.View style={[styles.hero, { height }, stretchStyle]}>
      <View style={styles.clip}>
        <Animated.View style={[styles.fill, parallaxStyle]}>
          <ApiImage url={url} contentPosition="top" style={styles.fill} />
        </Animated.View>
      </View>
      {top > 0 && (
        <LinearGradient
          colors={[COLORS.scrim, CLEAR_BACKGROUND]}
          style={[styles.statusBarScrim, { height: top + SPACING.xl }]}
        />
      )}
      <LinearGradient
        colors={[CLEAR_BACKGROUND, COLORS.scrim, COLORS.background]}
        locations={[0, 0.6, 0.97]}
        style={styles.bottomScrim}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hero: { transformOrigin: 'bottom' },
  clip: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.surface },
  fill: { flex: 1 },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  bottomScrim: { position: 'absolute', bottom: -1, left: 0, right: 0, height: '20%' },
});
