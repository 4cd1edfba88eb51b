import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { filterPanels } from '@/utils/comic-status';

/** A running translation or redo, or else the offer to redo the failed panels. */
export function UpdateStatus({ comic, redo }) {
  const { t } = useTranslation('library');
  const failedPanels = filterPanels(comic, 'failed');
  const pendingText = t(comic.pendingCaptionLang ? 'translation.pending' : 'redo.pending');
  useAnnouncement(comic.isUpdating && pendingText);

  if (comic.isUpdating) {
    return (
      <View style={styles.bar}>
        <ActivityIndicator color={COLORS.primary} />
        <Text variant="label" style={styles.message}>
          {pendingText}
        </Text>
      </View>
    );
  }
  if (failedPanels.length === 0) return null;
  if (redo.expiryMessage)
    return <Notice tone="warning" message={redo.expiryMessage} style={styles.notice} />;
  return (
    <View style={styles.bar}>
      <Text variant="caption" color="warning" style={styles.message}>
        {t('redo.offer', { count: failedPanels.length })}
      </Text>
      <Button variant="light" isCompact {...redo.createAction(t('actions.redo'), failedPanels)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: COLORS.surfaceRaised,
  },
  notice: { backgroundColor: COLORS.surfaceRaised },
  message: { flex: 1 },
});
