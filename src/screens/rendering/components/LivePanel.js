import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApiImage } from '@/components/ui/ApiImage';
import { Icon } from '@/components/ui/Icon';
import { LightSweep } from '@/components/ui/LightSweep';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';

const BORDER_WIDTH = 2;
const REVEAL_DURATION_MS = 500;
const SWEEP_COLORS = [`${COLORS.primary}00`, `${COLORS.primary}55`, `${COLORS.primary}00`];

// Reserves two lines of caption, so that a waiting row has about its final height.
const MIN_CAPTION_HEIGHT = 40;

function PanelArt({ panel, aspectRatio }) {
  const { t } = useTranslation('create', { keyPrefix: 'rendering' });

  if (panel.status === 'done') {
    const label = t('panel', { number: panel.index + 1 });
    return (
      <ApiImage
        url={panel.imageUrl}
        label={label}
        transition={REVEAL_DURATION_MS}
        style={[styles.activeArt, { aspectRatio }]}
      />
    );
  }
  if (panel.status === 'failed') {
    return (
      <View style={[styles.centered, styles.failedArt, { aspectRatio }]}>
        <Icon name="alert-circle-outline" size={26} color="ink" />
        <Text variant="badge" color="ink" align="center">
          {t('panelFailed')}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.centered, styles.activeArt, { aspectRatio }]}>
      <LightSweep colors={SWEEP_COLORS} />
      <Icon name="brush" size={28} color="primary" />
    </View>
  );
}

/** A poll keeps the identity of an unchanged `panel`, so only the changed one renders again. */
export const LivePanel = memo(function LivePanel({ panel, isActive, aspectRatio, isRightToLeft }) {
  if (panel.status === 'pending' && !isActive) {
    return (
      <View aria-hidden style={[styles.cell, styles.waitingCell]}>
        <View style={[styles.centered, { aspectRatio }]}>
          <Text variant="comicTitle" style={styles.number}>
            {panel.index + 1}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.cell, isActive && styles.activeCell]}>
      <View style={[styles.captionBand, isActive && styles.activeCell]}>
        <Text
          variant="comicCaption"
          color="ink"
          style={[styles.caption, isRightToLeft && styles.rightToLeft]}
        >
          {panel.captionText}
        </Text>
      </View>
      <PanelArt panel={panel} aspectRatio={aspectRatio} />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, borderWidth: BORDER_WIDTH, borderColor: COLORS.ink },
  activeCell: { borderColor: COLORS.primary },
  waitingCell: {
    justifyContent: 'center',
    paddingVertical: MIN_CAPTION_HEIGHT / 2,
    borderStyle: 'dashed',
    borderColor: `${COLORS.ink}26`,
    backgroundColor: `${COLORS.ink}0A`,
  },
  captionBand: {
    flexGrow: 1,
    minHeight: MIN_CAPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 5,
    paddingVertical: SPACING.xs,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: COLORS.ink,
    backgroundColor: COLORS.captionBand,
  },
  caption: { fontSize: 11, lineHeight: 14 },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  centered: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  activeArt: { backgroundColor: COLORS.primaryTint },
  failedArt: { backgroundColor: `${COLORS.ink}14` },
  number: { paddingHorizontal: SPACING.xs, color: `${COLORS.ink}80` },
});
