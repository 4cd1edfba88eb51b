import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ApiImage } from '@/components/ui/ApiImage';
import { COLORS, SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';
import { useBottomInset } from '@/hooks/useInsets';

const FADE = { duration: 200 };

// Dark enough for the controls to stay legible over a zoomed page.
const TOP_SCRIM = {
  colors: [COLORS.background, COLORS.scrim, 'transparent'],
  locations: [0, 0.5, 1],
};
const BOTTOM_SCRIM = {
  colors: ['transparent', COLORS.scrim, COLORS.background],
  locations: [0, 0.25, 1],
};

function ControlBar({ isVisible, scrim, style, children }) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isVisible ? 1 : 0, FADE) }));

  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[styles.bar, !isVisible && styles.inert, fadeStyle]}
    >
      <LinearGradient {...scrim} style={style}>
        {children}
      </LinearGradient>
    </Animated.View>
  );
}

/**
 * Full-bleed content under two bars of controls, on a blur of the optional `backdropUrl`.
 * `renderContent(frame)` gets the rectangle that the bars leave free.
 */
export function ReaderLayout({ backdropUrl, header, footer, areControlsVisible, renderContent }) {
  const { top: paddingTop } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const { width, height } = useContentSize();
  const [frame, setFrame] = useState({ x: 0, y: 0, width, height });

  return (
    <View style={styles.screen}>
      {backdropUrl && (
        <ApiImage
          url={backdropUrl}
          blurRadius={40}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      )}
      <ControlBar
        isVisible={areControlsVisible}
        scrim={TOP_SCRIM}
        style={[styles.header, { paddingTop }]}
      >
        {header}
      </ControlBar>
      <View
        testID="reader-frame"
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      />
      <View style={StyleSheet.absoluteFill}>{renderContent(frame)}</View>
      <ControlBar
        isVisible={areControlsVisible}
        scrim={BOTTOM_SCRIM}
        style={[styles.footer, { paddingBottom }]}
      >
        {footer}
      </ControlBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.background },
  backdrop: { opacity: 0.3 },
  bar: { zIndex: 1 },
  inert: { pointerEvents: 'none' },
  header: { paddingBottom: SPACING.sm },
  frame: { flex: 1 },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});
