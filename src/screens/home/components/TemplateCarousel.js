import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { PageDots } from '@/components/ui/PageDots';
import { SPACING } from '@/constants/theme';
import { useContentSize } from '@/hooks/useContentSize';
import { useScrollPosition } from '@/hooks/useScrollPosition';

import { CARD_GAP, useCardSize } from '../hooks/useCardSize';
import { TemplateCard } from './TemplateCard';

export function TemplateCarousel({ templates }) {
  const cardWidth = useCardSize().width;
  const snapInterval = cardWidth + CARD_GAP;
  const { position, scrollProps } = useScrollPosition('x', snapInterval);
  // Lets the last card snap to the gutter like the others.
  const paddingRight = useContentSize().width - SPACING.gutter - cardWidth;

  return (
    <>
      <Animated.ScrollView
        horizontal
        snapToInterval={snapInterval}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingRight }]}
        {...scrollProps}
      >
        {templates.map((template, index) => (
          <TemplateCard key={template.id} template={template} index={index} position={position} />
        ))}
      </Animated.ScrollView>
      <PageDots aria-hidden pageCount={templates.length} position={position} />
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.gutter },
  content: { gap: CARD_GAP, paddingLeft: SPACING.gutter },
});
