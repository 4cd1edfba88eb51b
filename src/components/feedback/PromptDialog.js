import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormInput } from '@/components/ui/FormInput';
import { useTextCheck } from '@/queries/printable-characters';
import { getErrorMessage } from '@/services/api/errors';
import { normalizeText } from '@/utils/text';

import { Dialog } from './Dialog';
import { useDialogRequest } from './useDialogRequest';

const MAX_SINGLE_LINE_LENGTH = 30;

/** Stays open with the typed text and the error when `onSubmit` rejects. */
export function PromptDialog({
  title,
  message,
  label,
  initialValue = '',
  limits,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation();
  const getTextError = useTextCheck();
  const form = useForm({ defaultValues: { text: initialValue }, mode: 'onChange' });
  const { isPending, confirmDialog, cancelDialog } = useDialogRequest({
    sendRequest: ({ text }) => onSubmit(normalizeText(text)),
    onError: (error) => form.setError('text', { message: getErrorMessage(error, 'text') }),
    onClose,
  });
  const isMultiline = limits.maxLength > MAX_SINGLE_LINE_LENGTH;
  const handleSave = form.handleSubmit(confirmDialog);
  // With autoFocus, Android shows no keyboard: the modal's window does not have the focus yet.
  const focusInput = () => form.setFocus('text');

  return (
    <Dialog title={title} message={message} onShow={focusInput} onDismiss={cancelDialog}>
      <FormInput
        control={form.control}
        name="text"
        rules={{ validate: (text) => getTextError(text, limits) }}
        label={label}
        characterLimit={limits.maxLength}
        multiline={isMultiline}
        isCompact={!isMultiline}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={handleSave}
      />
      <Button label={t('save')} isLoading={isPending} onPress={handleSave} />
      <Button
        label={t('cancel')}
        variant="secondary"
        isDisabled={isPending}
        onPress={cancelDialog}
      />
    </Dialog>
  );
}
