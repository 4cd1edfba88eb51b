import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNotificationPermissionQuery } from '@/queries/notifications';

import { useCancelRender } from '../hooks/useCancelRender';

export function RenderingFooter({ comic, isLive }) {
  const { t } = useTranslation('create');
  const isOnline = useIsOnline();
  const willNotify = useNotificationPermissionQuery().data === 'granted';
  const confirmCancellation = useCancelRender(comic);

  return (
    <>
      {isLive && comic.waitReason === 'outage' && (
        <Notice tone="warning" icon="time" message={t('rendering.delayed')} />
      )}
      {isLive ? (
        <Footnote
          icon={willNotify ? 'notifications-outline' : 'albums-outline'}
          text={t(willNotify ? 'rendering.notifyHint' : 'rendering.libraryHint')}
          style={styles.hint}
        />
      ) : (
        <Notice tone="warning" icon="cloud-offline" message={t('rendering.reconnecting')} />
      )}
      <Button
        variant="outline"
        label={t('common:cancel')}
        isDisabled={!isOnline}
        onPress={confirmCancellation}
      />
    </>
  );
}

const styles = StyleSheet.create({ hint: { justifyContent: 'center', marginBottom: SPACING.xs } });
