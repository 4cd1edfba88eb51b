import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useRenderAt } from '@/hooks/useRenderAt';
import { useIsImageUnreachable } from '@/queries/images';
import { isInProgress } from '@/utils/comic-status';

import { formatCreationDate, getStatusBadge } from '../comic-labels';
import { ComicCover, COVER_ASPECT_RATIO } from './ComicCover';

/** With `isEpisode`, the episode's number is shown in place of the title, which the cover has. */
export const ComicCard = memo(function ComicCard({ comic, isEpisode = false, style }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const needsConnection = useIsImageUnreachable(comic.previewImageUrl);
  const statusBadge = getStatusBadge(comic);
  const isDone = !statusBadge.tone;
  const connectionBadge = { label: t('needsConnection'), icon: 'cloud-offline', tone: 'neutral' };
  const episodeName = isEpisode && t('episodeNumber', { number: comic.episodeNumber });
  const date = formatCreationDate(comic.createdAt);
  // The date is relative to the current day.
  useRenderAt(dayjs().add(1, 'day').startOf('day').toISOString());
  const labels = [
    comic.title,
    episodeName,
    statusBadge.label,
    needsConnection && connectionBadge.label,
    comic.shareSlug && t('status.shared'),
    t('common:panelCount', { count: comic.panelCount }),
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
      style={style}
    >
      <ComicCover
        comic={comic}
        badge={needsConnection ? connectionBadge : !isDone && statusBadge}
        isDimmed={needsConnection}
      />
      <Text variant="label" numberOfLines={1} style={styles.title}>
        {episodeName || comic.title}
      </Text>
      <View style={styles.details}>
        {isDone && <Icon name="checkmark-circle" size={14} color="textSecondary" />}
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.date}>
          {date}
        </Text>
        {Boolean(comic.shareSlug) && <Icon name="link" size={15} color="textSecondary" />}
      </View>
    </Touchable>
  );
});

export function ComicCardSkeleton({ style }) {
  return (
    <View style={style}>
      <Skeleton style={styles.coverSkeleton} />
      <Skeleton width="80%" height={14} style={styles.title} />
      <Skeleton width="45%" height={12} style={styles.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  date: { flexShrink: 1 },
  coverSkeleton: { aspectRatio: COVER_ASPECT_RATIO },
});
