import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const REVEAL_SPRING = { damping: 15, stiffness: 140, mass: 0.9 };

/**
 * Animates from the values in `from` to its layout position, rotated by `angle` degrees, when `isActive`
 * becomes true. With reduced motion, Reanimated skips both the delay and the spring.
 */
export function Reveal({ isActive, delayMs = 0, from = {}, angle = 0, style, children }) {
  const { x = 0, y = 0, scale = 1, opacity = 0, angle: startAngle = angle } = from;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(isActive ? withDelay(delayMs, withSpring(1, REVEAL_SPRING)) : withTiming(0));
  }, [progress, isActive, delayMs]);

  const animatedStyle = useAnimatedStyle(() => {
    const interpolateValue = (start, end) => start + (end - start) * progress.get();
    return {
      opacity: Math.min(1, interpolateValue(opacity, 1)),
      transform: [
        { translateX: interpolateValue(x, 0) },
        { translateY: interpolateValue(y, 0) },
        { rotate: `${interpolateValue(startAngle, angle)}deg` },
        { scale: interpolateValue(scale, 1) },
      ],
    };
  });

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
