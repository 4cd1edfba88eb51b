import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/navigation/Screen';
import { COLORS, SIZES } from '@/constants/theme';
import { useTabBarInset } from '@/hooks/useInsets';
import { useScrollPosition } from '@/hooks/useScrollPosition';
import { useCatalog } from '@/queries/catalog';
import { useCatalogPrefetch } from '@/queries/catalog-prefetch';

import { ActiveComicCard } from './components/ActiveComicCard';
import { CatalogSections } from './components/CatalogSections';
import { COLLAPSE_DISTANCE, HomeHeader } from './components/HomeHeader';
import { HomeSkeleton } from './components/HomeSkeleton';
import { useRefresh } from './hooks/useRefresh';

export function HomeScreen() {
  const { templates, artStyles, fallbackQuery } = useCatalog();
  const { position, scrollProps } = useScrollPosition('y', COLLAPSE_DISTANCE);
  const scrollViewRef = useRef(null);
  const refreshProps = useRefresh();
  const paddingTop = useSafeAreaInsets().top + SIZES.header + COLLAPSE_DISTANCE;
  const paddingBottom = useTabBarInset();

  useScrollToTop(scrollViewRef);
  useCatalogPrefetch();

  return (
    <Screen isFullBleed isScrollable={false}>
      <HomeHeader position={position} />
      <Animated.ScrollView
        ref={scrollViewRef}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
        refreshControl={
          <RefreshControl
            tintColor={COLORS.primary}
            colors={[COLORS.primary]}
            progressBackgroundColor={COLORS.surface}
            progressViewOffset={paddingTop}
            {...refreshProps}
          />
        }
        {...scrollProps}
      >
        <ActiveComicCard artStyles={artStyles} />
        {fallbackQuery ? (
          <QueryFallback query={fallbackQuery} skeleton={<HomeSkeleton />} />
        ) : (
          <CatalogSections templates={templates} artStyles={artStyles} />
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
