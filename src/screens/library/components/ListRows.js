import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';

import { COLUMN_COUNT } from '../list-rows';
import { ComicCard, ComicCardSkeleton } from './ComicCard';
import { CoverStrip } from './CoverStrip';

const COLUMN_INDEXES = Array.from({ length: COLUMN_COUNT }, (_, index) => index);

function ColumnRow({ renderCell }) {
  return (
    <View style={styles.row}>
      {COLUMN_INDEXES.map((index) => (
        <View key={index} style={styles.cell}>
          {renderCell(index)}
        </View>
      ))}
    </View>
  );
}

export function ComicsRow({ row: { comics } }) {
  return <ColumnRow renderCell={(index) => comics[index] && <ComicCard comic={comics[index]} />} />;
}

export function SkeletonRow() {
  return <ColumnRow renderCell={() => <ComicCardSkeleton />} />;
}

export function SeriesRow({ row: { key, title, comics, episodeCount } }) {
  const { t } = useTranslation('library');

  return (
    <View style={styles.series}>
      <View style={styles.seriesHeader}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.episodeCount}>
          <Icon name="albums" size={14} color="accent" />
          <Text variant="caption" color="textSecondary">
            {t('episodeCount', { count: episodeCount })}
          </Text>
        </View>
      </View>
      {/* The key resets the scroll position when the list recycles this row. */}
      <CoverStrip key={key} comics={comics} isSeries />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
  cell: { flex: 1 },
  series: {
    gap: SPACING.md,
    marginBottom: SPACING.gutter,
    paddingVertical: SPACING.lg,
    backgroundColor: COLORS.surface,
  },
  seriesHeader: { paddingHorizontal: SPACING.gutter },
  episodeCount: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
