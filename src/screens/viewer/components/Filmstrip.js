import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';
import { getPanelImageUrl } from '@/utils/panels';

const THUMBNAIL_HEIGHT = 76;

/** Every panel as a thumbnail, scrolled to the current one. Screen readers use the arrows instead. */
export function Filmstrip({ panels, aspectRatio, slideIndex, onSelect }) {
  const scrollRef = useRef(null);
  const { width: screenWidth } = useContentSize();
  const width = THUMBNAIL_HEIGHT * aspectRatio;
  const centredOffset =
    SPACING.gutter + slideIndex * (width + SPACING.sm) - (screenWidth - width) / 2;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(centredOffset, 0) });
  }, [centredOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      aria-hidden
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {panels.map((panel, index) => (
        <Touchable
          key={panel.index}
          testID="filmstrip-thumbnail"
          onPress={() => onSelect(index)}
          style={[styles.thumbnail, { width }, index === slideIndex && styles.current]}
        >
          <ApiImage url={getPanelImageUrl(panel)} style={styles.image} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.gutter },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  thumbnail: {
    height: THUMBNAIL_HEIGHT,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.sm,
    borderColor: 'transparent',
  },
  current: { borderColor: COLORS.accent },
  image: { flex: 1, borderRadius: SPACING.xs, backgroundColor: COLORS.surfaceRaised },
});
