import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const SWEEP = { duration: 1700, easing: Easing.inOut(Easing.quad) };

/** A gradient of `colors` that moves down its parent in a loop. Reduced motion stops the loop. */
export function LightSweep({ colors, locations }) {
  const progress = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${progress.get() * 300 - 100}%` }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, SWEEP), -1));
  }, [progress]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.clip]}>
      <Animated.View style={[styles.band, sweepStyle]}>
        <LinearGradient colors={colors} locations={locations} style={StyleSheet.absoluteFill} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  band: { height: '50%' },
});
