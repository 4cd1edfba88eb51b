import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { Dialog } from './Dialog';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
}) {
  const { t } = useTranslation();
  const handleCancel = () => onClose(false);

  return (
    <Dialog title={title} message={message} onDismiss={handleCancel}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onClose(true)}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={handleCancel} />
    </Dialog>
  );
}
