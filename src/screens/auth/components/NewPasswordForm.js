import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormInput } from '@/components/ui/FormInput';
import { useToast } from '@/context/ToastContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useConfirmResetMutation, useRequestResetMutation } from '@/queries/auth';

import { normalizeResetCode, validateResetCode } from '../credential-rules';
import { useSubmitSession } from '../useSubmitSession';
import { PasswordField } from './CredentialFields';
import { PromptLink } from './PromptLink';
import { SubmitButton } from './SubmitButton';

export function NewPasswordForm({ email }) {
  const { t } = useTranslation('auth');
  const { showToast, showError } = useToast();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const resendMutation = useRequestResetMutation();
  const confirmMutation = useConfirmResetMutation();
  const submitSession = useSubmitSession(confirmMutation);

  const handleSubmit = form.handleSubmit(({ code, password }) =>
    submitSession({ email, code: normalizeResetCode(code), password }),
  );

  const resendCode = useSingleFlight(() =>
    resendMutation.mutateAsync(email).then(() => showToast(t('reset.codeResent')), showError),
  );

  return (
    <>
      <FormInput
        control={form.control}
        name="code"
        rules={{ validate: validateResetCode }}
        label={t('reset.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        isNew
        label={t('reset.newPassword')}
        onSubmitEditing={handleSubmit}
      />
      <SubmitButton label={t('reset.submit')} mutation={confirmMutation} onPress={handleSubmit} />
      <PromptLink
        prompt={t('reset.noCode')}
        label={t('reset.resend')}
        isLoading={resendMutation.isPending}
        onPress={resendCode}
      />
    </>
  );
}
