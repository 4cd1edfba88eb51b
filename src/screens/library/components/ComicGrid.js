import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { COLORS, SPACING } from '@/constants/theme';
import { useToast } from '@/context/ToastContext';
import { useTabBarInset } from '@/hooks/useInsets';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isChanging } from '@/utils/comic-status';

import { CARD_MARGIN, ComicCard, ComicCardSkeleton, LiveComicCard } from './ComicCard';

const COLUMN_COUNT = 2;
const ANIMATED_CARD_COUNT = 6;
const STAGGER_MS = 50;

const getComicId = (comic) => comic.id;

// FlashList would otherwise hold the position and leave a new comic above the visible area.
const SCROLL_ANCHORING = { disabled: true };

function renderComic({ item: comic, index }) {
  const Card = isChanging(comic) ? LiveComicCard : ComicCard;
  const entering = index < ANIMATED_CARD_COUNT ? FadeInDown.delay(index * STAGGER_MS) : undefined;
  return (
    <Animated.View entering={entering}>
      <Card comic={comic} />
    </Animated.View>
  );
}

function NextPageStatus({ query }) {
  const { t } = useTranslation('library');

  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common:loading')} color={COLORS.accent} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button
      label={t('loadMore')}
      icon="refresh"
      variant="secondary"
      isCompact
      onPress={() => query.fetchNextPage()}
    />
  );
}

export function ComicGrid({ query }) {
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const paddingBottom = useTabBarInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  async function handleRefresh() {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showError(error);
  }

  async function handleEndReached() {
    if (!query.hasNextPage) return;
    // A query runs one request at a time, so a running refresh has to end first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlashList
      ref={listRef}
      testID="comic-grid"
      data={query.data}
      numColumns={COLUMN_COUNT}
      keyExtractor={getComicId}
      renderItem={renderComic}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={handleEndReached}
      onEndReachedThreshold={2}
      ListFooterComponent={<NextPageStatus query={query} />}
      ListFooterComponentStyle={styles.footer}
      refreshControl={
        <RefreshControl
          // An offline refresh is paused, and would spin until the network returns.
          refreshing={isRefreshing && isOnline}
          onRefresh={handleRefresh}
          tintColor={COLORS.accent}
          colors={[COLORS.accent]}
          progressBackgroundColor={COLORS.surfaceRaised}
        />
      }
      indicatorStyle="white"
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

export function ComicGridSkeleton() {
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: 2 * COLUMN_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonCell}>
          <ComicCardSkeleton />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - CARD_MARGIN, paddingTop: SPACING.sm },
  footer: { alignItems: 'center' },
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.gutter - CARD_MARGIN,
  },
  skeletonCell: { width: `${100 / COLUMN_COUNT}%` },
});
