import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/theme';

import { COVER_ASPECT_RATIO } from './ComicCover';

// In drawing order. `side` is -1 for the left cover and 1 for the right one.
const COVERS = [
  { source: require('@/assets/tour/panel-2.webp'), side: -1 },
  { source: require('@/assets/tour/panel-3.webp'), side: 1 },
  { source: require('@/assets/tour/panel-4.webp'), side: 0 },
];

const WINDOW_HEIGHT_FRACTION = 0.22;

/** Three sample covers, fanned out. */
export function CoverFan() {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const width = height * COVER_ASPECT_RATIO;

  return (
    <View aria-hidden style={[styles.fan, { width, height }]}>
      {COVERS.map(({ source, side }) => {
        const transform = [
          { translateX: side * width * 0.66 },
          { rotate: `${side * 11}deg` },
          { scale: side === 0 ? 1 : 0.86 },
        ];
        return (
          <View key={side} style={[StyleSheet.absoluteFill, styles.cover, { transform }]}>
            <Image source={source} contentFit="cover" style={styles.art} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { marginBottom: SPACING.lg },
  cover: {
    padding: SPACING.xs,
    borderRadius: RADII.md,
    backgroundColor: COLORS.paper,
    boxShadow: `0 8px 24px ${COLORS.scrim}`,
  },
  art: { flex: 1, borderRadius: RADII.sm },
});
