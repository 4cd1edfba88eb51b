import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { COLORS, SPACING } from '@/constants/theme';
import { useTabBarInset } from '@/hooks/useInsets';
import { useIsOnline } from '@/hooks/useIsOnline';
import { COMIC_LIST_QUERY_KEY } from '@/queries/comic-cache';
import { useNextPages } from '@/queries/comics';

import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { createListRows } from '../list-rows';
import { ListCell } from './ListCell';
import { ComicsRow, SeriesRow, SkeletonRow } from './ListRows';

const ANIMATED_ROW_COUNT = 3;
const STAGGER_MS = 80;

// FlashList would otherwise hold the position and leave a new comic above the visible area.
const SCROLL_ANCHORING = { disabled: true };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

function renderRow({ item: row, index }) {
  const Row = row.type === 'series' ? SeriesRow : ComicsRow;
  const entering = index < ANIMATED_ROW_COUNT ? FadeInDown.delay(index * STAGGER_MS) : undefined;
  return (
    <Animated.View entering={entering}>
      <Row row={row} />
    </Animated.View>
  );
}

function NextPageStatus({ query }) {
  const { t } = useTranslation('library');
  const isOnline = useIsOnline();

  if (!query.hasNextPage) return null;
  if (!isOnline) return <Footnote icon="cloud-offline-outline" text={t('moreWhenOnline')} />;
  if (query.isFetching || !query.isFetchNextPageError) {
    return <ActivityIndicator aria-label={t('common:loading')} color={COLORS.accent} />;
  }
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

export function ComicList({ query }) {
  const paddingBottom = useTabBarInset();
  const refreshProps = usePullToRefresh([COMIC_LIST_QUERY_KEY]);
  // State, so that an end that is reached offline or during a refresh still loads the next page.
  const [rowCountAtEnd, setRowCountAtEnd] = useState(0);
  const listRef = useRef(null);
  const { data: comics, hasNextPage } = query;
  const rows = useMemo(() => createListRows(comics, hasNextPage), [comics, hasNextPage]);
  const hasIncompleteSeries = rows.some((row) => row.isComplete === false);

  useScrollToTop(listRef);
  useNextPages(query, rowCountAtEnd >= rows.length || hasIncompleteSeries);

  return (
    <FlashList
      ref={listRef}
      testID="comic-list"
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={() => setRowCountAtEnd(rows.length)}
      onEndReachedThreshold={2}
      ListFooterComponent={<NextPageStatus query={query} />}
      ListFooterComponentStyle={styles.footer}
      refreshControl={<RefreshControl {...refreshProps} />}
      indicatorStyle="white"
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

export function ComicListSkeleton() {
  return (
    <>
      <SkeletonRow />
      <SkeletonRow />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
  footer: { alignItems: 'center', paddingHorizontal: SPACING.gutter },
});
