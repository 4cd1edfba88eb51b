import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { SIZES, SPACING } from '@/constants/theme';
import { useTabBarInset } from '@/hooks/useInsets';
import { useScrollPosition } from '@/hooks/useScrollPosition';
import { ACCOUNT_QUERY_KEY } from '@/queries/account';
import { CATALOG_QUERY_KEY, useCatalog } from '@/queries/catalog';
import { useCatalogPrefetch } from '@/queries/catalog-prefetch';
import { COMIC_LIST_QUERY_KEY } from '@/queries/comic-cache';
import { Section } from '@/screens/catalog/components/Section';
import { usePullToRefresh } from '@/screens/library/hooks/usePullToRefresh';

import { ActiveRenders } from './components/ActiveRenders';
import { CatalogSections } from './components/CatalogSections';
import { COLLAPSE_DISTANCE, HomeHeader } from './components/HomeHeader';
import { HomeSkeleton } from './components/HomeSkeleton';
import { LatestComics } from './components/LatestComics';

const REFRESHED_QUERY_KEYS = [CATALOG_QUERY_KEY, ACCOUNT_QUERY_KEY, COMIC_LIST_QUERY_KEY];

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const { templates, artStyles, fallbackQuery } = useCatalog();
  const { position, scrollProps } = useScrollPosition('y', COLLAPSE_DISTANCE);
  const scrollViewRef = useRef(null);
  const refreshProps = usePullToRefresh(REFRESHED_QUERY_KEYS);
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
        refreshControl={<RefreshControl progressViewOffset={paddingTop} {...refreshProps} />}
        {...scrollProps}
      >
        <Section style={styles.createSection}>
          <Button
            label={t('home.create')}
            icon="add"
            onPress={() => navigation.navigate('CreatePhoto')}
          />
        </Section>
        <ActiveRenders artStyles={artStyles} />
        <LatestComics />
        {fallbackQuery ? (
          <QueryFallback query={fallbackQuery} skeleton={<HomeSkeleton />} />
        ) : (
          <CatalogSections templates={templates} artStyles={artStyles} />
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  createSection: { marginTop: SPACING.sm },
});
