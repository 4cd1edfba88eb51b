import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { COLORS, SPACING } from '@/constants/theme';

import { usePanelSwipe } from '../hooks/usePanelSwipe';
import { PanelArt } from './PanelArt';

// Two lines of a caption. A longer caption crops the art slightly when the frame is low.
const TYPICAL_CAPTION_HEIGHT = 80;
const BORDER_WIDTH = 3;
const MIN_CARD_WIDTH_FRACTION = 0.75;

/** One panel at a time, as wide as `frame` allows, under its caption as real text. */
export function PanelPager({ panels, captionLang, slideIndex, frame, onSelect, onTap }) {
  // All panels of a comic have one aspect ratio, which only the images state.
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, rowStyle } = usePanelSwipe({
    slideIndex,
    slideCount: panels.length,
    slideWidth: frame.width,
    onSelect,
    onTap,
  });
  const fittingWidth = (frame.height - TYPICAL_CAPTION_HEIGHT) * aspectRatio;
  const cardWidth = Math.min(
    frame.width,
    Math.max(fittingWidth, frame.width * MIN_CARD_WIDTH_FRACTION),
  );

  function renderSlide(panel, index) {
    if (Math.abs(index - slideIndex) > 1) return null;
    const position = {
      left: index * frame.width,
      top: frame.y,
      width: frame.width,
      height: frame.height,
    };
    return (
      <View key={panel.index} aria-hidden={index !== slideIndex} style={[styles.slide, position]}>
        <View style={[styles.card, { width: cardWidth }]}>
          <Text
            variant="comicCaption"
            color="ink"
            align="center"
            accessibilityLanguage={captionLang}
            style={styles.caption}
          >
            {panel.captionText}
          </Text>
          <PanelArt
            panel={panel}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={[styles.art, { height: cardWidth / aspectRatio }]}
          />
        </View>
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, rowStyle]}>{panels.map(renderSlide)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  slide: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  card: {
    maxHeight: '100%',
    gap: BORDER_WIDTH,
    padding: BORDER_WIDTH,
    backgroundColor: COLORS.ink,
  },
  caption: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontSize: 18,
    lineHeight: 25,
    backgroundColor: COLORS.captionBand,
  },
  art: { flexShrink: 1 },
});
