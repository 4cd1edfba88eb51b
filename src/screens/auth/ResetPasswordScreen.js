import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useRequestResetMutation } from '@/queries/auth';

import { AuthLayout } from './components/AuthLayout';
import { EmailField } from './components/CredentialFields';
import { NewPasswordForm } from './components/NewPasswordForm';
import { SubmitButton } from './components/SubmitButton';
import { normalizeEmail } from './credential-rules';

export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { email: route.params?.email ?? '' } });
  const mutation = useRequestResetMutation();
  const [codeEmail, setCodeEmail] = useState(null);

  const submitEmail = (action) => form.handleSubmit(({ email }) => action(normalizeEmail(email)));
  // A second request would replace the first code. SubmitButton shows the mutation's error.
  const requestCode = useSingleFlight((email) =>
    mutation.mutateAsync(email, { onSuccess: () => setCodeEmail(email) }).catch(() => {}),
  );

  function changeEmail() {
    mutation.reset();
    setCodeEmail(null);
  }

  if (codeEmail) {
    const subtitleKey = mutation.isSuccess ? 'reset.sentSubtitle' : 'reset.codeSubtitle';
    return (
      <AuthLayout title={t('reset.sentTitle')} subtitle={t(subtitleKey, { email: codeEmail })}>
        <NewPasswordForm email={codeEmail} />
        <Button variant="plain" isCompact label={t('reset.changeEmail')} onPress={changeEmail} />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title={t('reset.title')} subtitle={t('reset.subtitle')}>
      <EmailField
        control={form.control}
        returnKeyType="send"
        onSubmitEditing={submitEmail(requestCode)}
      />
      <SubmitButton
        label={t('reset.send')}
        mutation={mutation}
        onPress={submitEmail(requestCode)}
      />
      <Button
        variant="plain"
        isCompact
        label={t('reset.enterCode')}
        onPress={submitEmail(setCodeEmail)}
      />
    </AuthLayout>
  );
}
