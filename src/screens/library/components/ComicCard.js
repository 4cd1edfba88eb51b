import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useComicQuery } from '@/queries/comics';
import { isInProgress } from '@/utils/comic-status';

import { formatCreationDate, getStatusBadge } from '../comic-labels';
import { ComicCover, COVER_ASPECT_RATIO } from './ComicCover';

export const CARD_MARGIN = 6;

const NO_BREAK_SPACE = '\u00a0';

export const ComicCard = memo(function ComicCard({ comic }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const badge = getStatusBadge(comic);
  const panelCount = t('common:panelCount', { count: comic.panelCount });
  const date = formatCreationDate(comic.createdAt);
  const labels = [
    comic.title,
    badge.label,
    comic.shareSlug && t('status.shared'),
    panelCount,
    date,
  ];

  function handlePress() {
    navigation.navigate(isInProgress(comic) ? 'Rendering' : 'Viewer', { comicId: comic.id });
  }

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      pressedScale={0.97}
      onPress={handlePress}
      style={styles.card}
    >
      <ComicCover comic={comic} badge={badge} />
      <Text variant="label" numberOfLines={2} style={styles.title}>
        {comic.title}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
      >{`${panelCount} · ${date.replaceAll(' ', NO_BREAK_SPACE)}`}</Text>
    </Touchable>
  );
});

/** Polls its own comic, so that the list's pages are not fetched again. */
export function LiveComicCard({ comic }) {
  const { data: liveComic = comic } = useComicQuery(comic.id);
  return <ComicCard comic={liveComic} />;
}

export function ComicCardSkeleton() {
  return (
    <View style={styles.card}>
      <Skeleton style={styles.coverSkeleton} />
      <Skeleton width="80%" height={14} style={styles.title} />
      <Skeleton width="55%" height={12} style={styles.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: CARD_MARGIN, marginBottom: SPACING.gutter },
  title: { marginTop: SPACING.sm },
  coverSkeleton: { aspectRatio: COVER_ASPECT_RATIO },
});
