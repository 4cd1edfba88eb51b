import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { GridGlyph } from '@/components/comic/GridGlyph';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { filterPanels, getCurrentPanelNumber } from '@/utils/comic-status';

import { getActivePanelIndex, getProgress, getRenderStage } from '../render-stage';
import { TimeLeft } from './TimeLeft';

const STATUS_COLORS = { pending: 'surfaceRaised', done: 'accent', failed: 'warning' };
const FILL_COLORS = [COLORS.primary, COLORS.accent];
const FILL_TIMING = { duration: 600 };

export function RenderProgress({ comic, isRightToLeft, isLive }) {
  const { t } = useTranslation('create');
  const { estimatedSecondsLeft, panelCount, panels, waitReason } = comic;
  const stageText = t(`rendering.stages.${getRenderStage(comic)}`, {
    number: getCurrentPanelNumber(comic),
    total: panelCount,
  });
  const percent = Math.round(getProgress(comic) * 100);
  const pendingCount = filterPanels(comic, 'pending').length;
  const activeIndex = getActivePanelIndex(comic);
  const cellColors = panels.map(({ index, status }) =>
    index === activeIndex ? 'primary' : STATUS_COLORS[status],
  );
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, FILL_TIMING) }));

  // The text of the stage `queued` already names this wait.
  const isWaitRedundant = comic.status === 'queued' && waitReason === 'queue';
  const waitText = isLive && waitReason && !isWaitRedundant && t(`common:waitReason.${waitReason}`);

  useAnnouncement(stageText);

  return (
    <View style={styles.container}>
      <GridGlyph cellColors={cellColors} isRightToLeft={isRightToLeft} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text variant="heading">{stageText}</Text>
          {waitText && (
            <Text variant="caption" color={waitReason === 'outage' ? 'warning' : 'textSecondary'}>
              {waitText}
            </Text>
          )}
          {isLive && !waitReason && estimatedSecondsLeft !== null && pendingCount > 0 && (
            <TimeLeft
              key={`${pendingCount}:${estimatedSecondsLeft}`}
              estimatedSeconds={estimatedSecondsLeft}
              pendingCount={pendingCount}
            />
          )}
        </View>
        <View
          accessible
          role="progressbar"
          aria-label={stageText}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <Animated.View style={[styles.fill, fillStyle]}>
            <LinearGradient
              colors={FILL_COLORS}
              start={[0, 0]}
              end={[1, 0]}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  details: { flex: 1, gap: 6 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: COLORS.surfaceRaised },
  fill: { height: '100%', overflow: 'hidden', borderRadius: RADII.pill },
});
