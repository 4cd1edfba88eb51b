import * as Haptics from 'expo-haptics';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { SPRING } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DISABLED_OPACITY = 0.4;
const PRESSED_OPACITY_DROP = 0.2;

/** A pressable with haptics that dims and shrinks. With reduced motion it only dims. */
export function Touchable({ onPress, isDisabled = false, pressedScale = 0.95, style, ...props }) {
  const pressProgress = useSharedValue(0);
  const scaleDrop = useReducedMotion() ? 0 : 1 - pressedScale;

  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDisabled ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_OPACITY_DROP,
    transform: [{ scale: 1 - pressProgress.get() * scaleDrop }],
  }));

  function handlePress(event) {
    Haptics.selectionAsync();
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
}
