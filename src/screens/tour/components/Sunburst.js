import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';

const RAY_COUNT = 18;
const RADIUS = 100;
const DEGREES_PER_PAGE = 30;
const CENTER_HEIGHT_RATIO = 0.36;

function getRimPoint(halfRayIndex) {
  const angle = (halfRayIndex * Math.PI) / RAY_COUNT;
  return `${(RADIUS * Math.cos(angle)).toFixed(2)} ${(RADIUS * Math.sin(angle)).toFixed(2)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M0 0L${getRimPoint(index * 2)}L${getRimPoint(index * 2 + 1)}Z`,
).join('');

/** Rays behind the slides, which turn with the fractional page index in `position`. */
export function Sunburst({ position }) {
  const { width, height } = useContentSize();
  const degreesPerPage = useReducedMotion() ? 0 : DEGREES_PER_PAGE;
  const size = height * CENTER_HEIGHT_RATIO * 2;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${position.get() * degreesPerPage}deg` }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.rays, { left: (width - size) / 2 }, rotationStyle]}>
      <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${RADIUS * 2} ${RADIUS * 2}`}>
        <Defs>
          <RadialGradient id="glow" cx={0} cy={0} r={RADIUS} gradientUnits="userSpaceOnUse">
            <Stop offset={0.2} stopColor={COLORS.primary} stopOpacity={0.42} />
            <Stop offset={0.65} stopColor={COLORS.primary} stopOpacity={0.12} />
            <Stop offset={1} stopColor={COLORS.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={RADIUS} fill="url(#glow)" />
        <Path d={RAYS_PATH} fill="url(#glow)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rays: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
