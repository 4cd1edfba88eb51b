import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconListItem } from '@/components/ui/IconListItem';
import { SPACING } from '@/constants/theme';
import { getErrorMessage } from '@/services/api/errors';

import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { useDialogRequest } from './useDialogRequest';

/**
 * Stays open while the optional `onConfirm` runs, and shows its error.
 * @param {{ details?: { icon: string, text: string }[] }} props
 */
export function ConfirmationDialog({
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}) {
  const { t } = useTranslation();
  const [error, setError] = useState(null);
  const { isPending, confirmDialog, cancelDialog } = useDialogRequest({
    sendRequest: () => onConfirm?.(),
    onError: setError,
    onClose,
  });

  return (
    <Dialog title={title} message={message} onDismiss={cancelDialog}>
      {details && (
        <View style={styles.details}>
          {details.map((detail) => (
            <IconListItem key={detail.icon} variant="caption" {...detail} />
          ))}
        </View>
      )}
      {error && !isPending && <Notice message={getErrorMessage(error)} />}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isPending}
        onPress={confirmDialog}
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        isDisabled={isPending}
        onPress={cancelDialog}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.md, marginBottom: SPACING.md } });
