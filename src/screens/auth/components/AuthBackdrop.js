import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { COLORS, RADII } from '@/constants/theme';

const DRIFT_DURATION_MS = 7000;

const FRAMES = [
  { color: COLORS.primary, angle: -14, box: { top: -50, left: -70, width: 190, height: 220 } },
  { color: COLORS.accent, angle: 12, box: { top: 24, right: -76, width: 150, height: 130 } },
  { color: COLORS.primary, angle: 18, box: { bottom: -110, right: -60, width: 220, height: 240 } },
];

function DriftingFrame({ color, angle, box, progress }) {
  const driftStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: progress.get() * angle },
      { rotate: `${angle + progress.get() * 5}deg` },
    ],
  }));

  return <Animated.View style={[styles.frame, box, { backgroundColor: color }, driftStyle]} />;
}

export function AuthBackdrop() {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: DRIFT_DURATION_MS }), -1, true));
  }, [progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <LinearGradient
        colors={[COLORS.backgroundGlow, COLORS.background]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      {FRAMES.map((frame) => (
        <DriftingFrame key={frame.angle} {...frame} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden', pointerEvents: 'none' },
  frame: { position: 'absolute', borderRadius: RADII.xl, opacity: 0.08 },
});
