import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { filterPanels, getUpdateKind } from '@/utils/comic-status';

/** A running translation, redo or edit, and why it is not advancing. */
export function UpdateProgress({ comic }) {
  const { t } = useTranslation('library');
  const pendingText = t(`${getUpdateKind(comic)}.pending`);
  useAnnouncement(pendingText);

  return (
    <View style={styles.bar}>
      <ActivityIndicator color={COLORS.primary} />
      <View style={styles.message}>
        <Text variant="label">{pendingText}</Text>
        {comic.waitReason && (
          <Text variant="caption" color="textSecondary">
            {t(`updateWait.${comic.waitReason}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A running update, or else the offer to redo the failed panels. */
export function UpdateStatus({ comic, redo }) {
  const { t } = useTranslation('library');
  const failedPanels = filterPanels(comic, 'failed');

  if (comic.isUpdating) return <UpdateProgress comic={comic} />;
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
