import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { PageDots } from '@/components/ui/PageDots';
import { SIZES, SPACING } from '@/constants/theme';
import { useAnalytics } from '@/context/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTour } from '@/hooks/useTour';
import { useCatalogPrefetch } from '@/queries/catalog-prefetch';

import { BookScene } from './components/BookScene';
import { PhotoScene } from './components/PhotoScene';
import { ShareScene } from './components/ShareScene';
import { Sunburst } from './components/Sunburst';
import { TourSlide } from './components/TourSlide';
import { usePager } from './hooks/usePager';

const SLIDES = [
  { name: 'photo', Scene: PhotoScene },
  { name: 'book', Scene: BookScene },
  { name: 'share', Scene: ShareScene },
];

export function TourScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const { markTourSeen } = useTour();
  const { trackEvent } = useAnalytics();
  const { pageIndex, position, showPage, pagerProps } = usePager();
  const isLastSlide = pageIndex === SLIDES.length - 1;
  useAnnouncement(t(`tour.${SLIDES[pageIndex].name}.title`));

  // Home then opens with its art already on the device.
  useCatalogPrefetch();

  function closeTour() {
    markTourSeen();
    // A replayed tour is above the tabs in the stack. The first one is the only route, and is replaced.
    navigation.popTo('Tabs');
  }

  function completeTour() {
    trackEvent('tour_completed');
    closeTour();
  }

  const header = (
    <View style={styles.header}>
      {!isLastSlide && (
        <Button label={t('tour.skip')} variant="plain" isCompact onPress={closeTour} />
      )}
    </View>
  );
  const footer = (
    <>
      <PageDots
        accessible
        role="img"
        aria-label={t('tour.progress', { number: pageIndex + 1, total: SLIDES.length })}
        pageCount={SLIDES.length}
        position={position}
        style={styles.dots}
      />
      <Button
        label={t(isLastSlide ? 'tour.getStarted' : 'common:next')}
        onPress={isLastSlide ? completeTour : () => showPage(pageIndex + 1)}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      background={<Sunburst position={position} />}
      header={header}
      footer={footer}
    >
      <Animated.ScrollView testID="tour-pager" {...pagerProps}>
        {SLIDES.map((slide, index) => (
          <TourSlide key={slide.name} slide={slide} isActive={index === pageIndex} />
        ))}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget, alignItems: 'flex-end', paddingHorizontal: SPACING.sm },
  dots: { marginTop: SPACING.xs, marginBottom: SPACING.md },
});
