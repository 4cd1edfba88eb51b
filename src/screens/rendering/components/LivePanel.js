import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LetteredPanel } from '@/components/comic/LetteredPanel';
import { Icon } from '@/components/ui/Icon';
import { LightSweep } from '@/components/ui/LightSweep';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';

const SWEEP_COLORS = [`${COLORS.primary}00`, `${COLORS.primary}55`, `${COLORS.primary}00`];

function FailedPanel() {
  const { t } = useTranslation('create', { keyPrefix: 'rendering' });

  return (
    <View style={[styles.placeholder, styles.failed]}>
      <Icon name="alert-circle-outline" size={26} color="ink" />
      <Text variant="badge" color="ink" align="center">
        {t('panelFailed')}
      </Text>
    </View>
  );
}

function ActivePanel({ captionText, isRightToLeft }) {
  return (
    <View style={[styles.placeholder, styles.active]}>
      <LightSweep colors={SWEEP_COLORS} />
      <Icon name="brush" size={28} color="primary" />
      <Text
        variant="comicCaption"
        color="ink"
        align="center"
        numberOfLines={3}
        style={[styles.caption, isRightToLeft && styles.rightToLeft]}
      >
        {captionText}
      </Text>
    </View>
  );
}

function PendingPanel({ number }) {
  return (
    <View aria-hidden style={[styles.placeholder, styles.pending]}>
      <Text variant="comicTitle" style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

/** A poll keeps the identity of an unchanged `panel`, so only the changed one renders again. */
export const LivePanel = memo(function LivePanel({
  panel,
  subjectNames,
  captionLang,
  isActive,
  aspectRatio,
  isRightToLeft,
}) {
  function renderContent() {
    if (panel.status === 'failed') return <FailedPanel />;
    if (isActive) {
      return <ActivePanel captionText={panel.captionText} isRightToLeft={isRightToLeft} />;
    }
    if (panel.status === 'pending') return <PendingPanel number={panel.index + 1} />;
    return (
      <LetteredPanel
        panel={panel}
        subjectNames={subjectNames}
        captionLang={captionLang}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return <View style={[styles.cell, { aspectRatio }]}>{renderContent()}</View>;
});

const styles = StyleSheet.create({
  cell: { flex: 1, overflow: 'hidden' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 2,
  },
  failed: { borderColor: COLORS.ink, backgroundColor: `${COLORS.ink}14` },
  active: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
  pending: {
    borderStyle: 'dashed',
    borderColor: `${COLORS.ink}26`,
    backgroundColor: `${COLORS.ink}0A`,
  },
  caption: { paddingHorizontal: SPACING.sm, fontSize: 12, lineHeight: 16 },
  rightToLeft: { writingDirection: 'rtl' },
  number: { paddingHorizontal: SPACING.xs, color: `${COLORS.ink}80` },
});
