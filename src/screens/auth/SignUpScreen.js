import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignUpMutation } from '@/queries/auth';
import limits from '@/services/api/limits.json';

import { AuthLayout } from './components/AuthLayout';
import { CredentialsForm } from './components/CredentialsForm';
import { PromptLink } from './components/PromptLink';
import { ProviderButtons } from './components/ProviderButtons';
import { TermsNotice } from './components/TermsNotice';

export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { email: route.params?.email ?? '', password: '' } });
  const mutation = useSignUpMutation();

  return (
    <AuthLayout
      isCollapsible
      title={t('signUp.title')}
      subtitle={t('signUp.subtitle', { creditCount: limits.initialFreeCredits })}
    >
      <CredentialsForm
        form={form}
        mutation={mutation}
        submitLabel={t('signUp.submit')}
        isNewPassword
      />
      <TermsNotice />
      <ProviderButtons />
      <PromptLink
        prompt={t('signUp.existingUser')}
        label={t('common:signIn')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthLayout>
  );
}
