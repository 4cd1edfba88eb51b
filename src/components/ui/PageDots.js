import { StyleSheet, View } from 'react-native';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';

import { COLORS, RADII } from '@/constants/theme';

const DOT_SIZE = 6;
const ACTIVE_DOT_WIDTH = 22;

function Dot({ index, position }) {
  const animatedStyle = useAnimatedStyle(() => {
    const proximity = Math.max(0, 1 - Math.abs(position.get() - index));
    return {
      width: DOT_SIZE + proximity * (ACTIVE_DOT_WIDTH - DOT_SIZE),
      backgroundColor: interpolateColor(proximity, [0, 1], [COLORS.borderStrong, COLORS.accent]),
    };
  });
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

/** `position` is a shared value that holds the fractional page index. */
export function PageDots({ pageCount, position, style, ...props }) {
  return (
    <View style={[styles.dots, style]} {...props}>
      {Array.from({ length: pageCount }, (_, index) => (
        <Dot key={index} index={index} position={position} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: DOT_SIZE },
  dot: { height: DOT_SIZE, borderRadius: RADII.pill },
});
