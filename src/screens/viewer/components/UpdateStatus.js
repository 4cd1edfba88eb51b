import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useComicUpdates } from '@/state/comic-updates';
import { canDraw, filterPanels, getUpdateKind } from '@/utils/comic-status';

/** A running translation, redraw, redo or edit, and why it is not advancing. */
export function UpdateProgress({ comic }) {
  const { t } = useTranslation('library');
  const pendingText = t(`updateProgress.${getUpdateKind(comic)}`);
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

function Offer({ message, color = 'warning', action }) {
  return (
    <View style={styles.bar}>
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
      <Button variant="light" isCompact {...action} />
    </View>
  );
}

const isUnsavedLettering = ({ kind, status }) =>
  kind === 'lettering' && (status === 'draft' || status === 'sent');

/** The one thing about the comic that needs the user most, if any. */
export function UpdateStatus({ comic, panelActions }) {
  const { t } = useTranslation('library');
  const updates = useComicUpdates().filter(({ comicId }) => comicId === comic.id);
  const readyRedraw = updates.find(({ status }) => status === 'ready');
  const unsavedLettering = updates.find(isUnsavedLettering);
  const failedPanels = filterPanels(comic, 'failed');

  const createOffer = (name, routeName, { index }) => ({
    message: t(`offers.${name}.message`, { number: index + 1 }),
    action: {
      label: t(`offers.${name}.action`),
      onPress: () => panelActions.openPanelScreen(routeName, index),
    },
  });

  if (comic.isUpdating) return <UpdateProgress comic={comic} />;
  if (comic.isTakenDown) {
    return <Notice tone="warning" icon="eye-off" message={t('takenDown')} style={styles.notice} />;
  }
  if (readyRedraw) {
    return <Offer color="accent" {...createOffer('redraw', 'PanelVersions', readyRedraw)} />;
  }
  if (unsavedLettering) {
    return <Offer {...createOffer('lettering', 'PanelEditor', unsavedLettering)} />;
  }
  if (failedPanels.length === 0) return null;
  if (!canDraw(comic)) {
    return <Notice tone="warning" message={t('errors:photo_expired')} style={styles.notice} />;
  }
  return (
    <Offer
      message={t('redo.offer', { count: failedPanels.length })}
      action={panelActions.createRedoAction(failedPanels)}
    />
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
