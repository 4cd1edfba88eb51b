import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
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
  const handleSubmit = form.handleSubmit(({ email }) => {
    // The return key stays active, and a second request would replace the first code.
    if (!mutation.isPending) mutation.mutate(normalizeEmail(email));
  });

  if (mutation.isSuccess) {
    const email = mutation.variables;
    return (
      <AuthLayout title={t('reset.sentTitle')} subtitle={t('reset.sentSubtitle', { email })}>
        <NewPasswordForm email={email} />
        <Button variant="plain" isCompact label={t('reset.changeEmail')} onPress={mutation.reset} />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title={t('reset.title')} subtitle={t('reset.subtitle')}>
      <EmailField control={form.control} returnKeyType="send" onSubmitEditing={handleSubmit} />
      <SubmitButton label={t('reset.send')} mutation={mutation} onPress={handleSubmit} />
    </AuthLayout>
  );
}
