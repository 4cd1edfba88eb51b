import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormInput } from '@/components/ui/FormInput';
import { usePrintCheck } from '@/queries/printable-characters';
import { getErrorMessage } from '@/services/api/errors';
import { normalizeText } from '@/utils/text';
import { validateLength } from '@/utils/validation';

import { Dialog } from './Dialog';

/** Stays open with the typed text and the error when `onSubmit` rejects. */
export function PromptDialog({
  title,
  message,
  label,
  initialValue = '',
  limits,
  isMultiline = false,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation();
  const getPrintError = usePrintCheck();
  const form = useForm({ defaultValues: { text: initialValue }, mode: 'onChange' });
  const handleCancel = () => onClose(false);

  const handleSave = form.handleSubmit(async ({ text }) => {
    try {
      await onSubmit(normalizeText(text));
      onClose(true);
    } catch (error) {
      form.setError('text', { message: getErrorMessage(error) });
    }
  });

  return (
    <Dialog title={title} message={message} onDismiss={handleCancel}>
      <FormInput
        control={form.control}
        name="text"
        rules={{ validate: (text) => getPrintError(text) ?? validateLength(text, limits) }}
        label={label}
        characterLimit={limits.maxLength}
        multiline={isMultiline}
        autoFocus
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={handleSave}
      />
      <Button label={t('save')} isLoading={form.formState.isSubmitting} onPress={handleSave} />
      <Button label={t('cancel')} variant="secondary" onPress={handleCancel} />
    </Dialog>
  );
}
