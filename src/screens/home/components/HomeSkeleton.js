import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/feedback/Skeleton';
import { RADII, SPACING } from '@/constants/theme';

import { CARD_GAP, useCardSize } from '../hooks/useCardSize';

const CARD_TEXT_HEIGHT = 80;

export function HomeSkeleton() {
  const { width, artHeight } = useCardSize();
  const card = <Skeleton width={width} height={artHeight + CARD_TEXT_HEIGHT} radius={RADII.xl} />;
  const tile = <Skeleton radius={RADII.lg} style={styles.tile} />;

  return (
    <View style={styles.skeleton}>
      <Skeleton width={120} height={28} />
      <View style={[styles.row, styles.carousel]}>
        {card}
        {card}
      </View>
      <Skeleton width={120} height={28} />
      <View style={styles.row}>
        {tile}
        {tile}
        {tile}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    gap: SPACING.xl,
    overflow: 'hidden',
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xl,
  },
  row: { flexDirection: 'row', gap: CARD_GAP },
  carousel: { marginBottom: SPACING.sm },
  tile: { flex: 1, aspectRatio: 1 },
});
