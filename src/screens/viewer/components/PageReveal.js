import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { COLORS, SPACING } from '@/constants/theme';
import { getBoxStyle } from '@/utils/boxes';

import { listLocatedPanels } from '../reader-geometry';

// In fractions of the animation's duration.
const ENTRY_KEYFRAMES = [0, 0.22, 0.32];
const FIRST_PANEL_START = 0.15;
const PANEL_DURATION = 0.25;

function PanelCover({ box, start, progress }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [start, start + PANEL_DURATION], [1, 0], 'clamp'),
  }));
  return <Animated.View testID="panel-cover" style={[styles.cover, getBoxStyle(box), fadeStyle]} />;
}

/** The page's container. As `progress` goes from 0 to 1, it scales in and its panels fade in. */
export function PageReveal({ comic, progress, style, children }) {
  const interval = (1 - FIRST_PANEL_START - PANEL_DURATION) / comic.panelCount;
  const entryStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), ENTRY_KEYFRAMES, [0.82, 1.03, 1], 'clamp') },
      { rotate: `${interpolate(progress.get(), ENTRY_KEYFRAMES, [-5, 0.8, 0], 'clamp')}deg` },
    ],
  }));

  return (
    <Animated.View style={[styles.page, style, entryStyle]}>
      {children}
      <View style={styles.covers}>
        {listLocatedPanels(comic).map(({ index, pageBox }) => (
          <PanelCover
            key={index}
            box={pageBox}
            start={FIRST_PANEL_START + index * interval}
            progress={progress}
          />
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SPACING.xs,
    backgroundColor: COLORS.paper,
    boxShadow: `0 8px 32px ${COLORS.scrim}`,
  },
  covers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  cover: { borderWidth: 1.5, borderColor: COLORS.ink, backgroundColor: COLORS.paper },
});
