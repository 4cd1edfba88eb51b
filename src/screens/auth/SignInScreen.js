import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useSignInMutation } from '@/queries/auth';

import { AuthLayout } from './components/AuthLayout';
import { CredentialsForm } from './components/CredentialsForm';
import { PromptLink } from './components/PromptLink';
import { ProviderButtons } from './components/ProviderButtons';
import { TermsNotice } from './components/TermsNotice';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const mutation = useSignInMutation();
  const navigateWithEmail = (name) => navigation.navigate(name, { email: form.getValues('email') });

  return (
    <AuthLayout
      hasCloseButton
      isCollapsible
      title={t('common:signIn')}
      subtitle={t('signIn.subtitle')}
    >
      <PromptLink
        prompt={t('signIn.newUser')}
        label={t('signIn.createAccount')}
        onPress={() => navigateWithEmail('SignUp')}
        style={styles.signUpLink}
      />
      {route.params?.isSessionExpired && (
        <Notice tone="warning" message={t('signIn.sessionExpired')} />
      )}
      <CredentialsForm form={form} mutation={mutation} submitLabel={t('common:signIn')}>
        <Button
          variant="plain"
          isCompact
          label={t('signIn.forgotPassword')}
          onPress={() => navigateWithEmail('ResetPassword')}
          style={styles.forgotPassword}
        />
      </CredentialsForm>
      <TermsNotice />
      <ProviderButtons />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  signUpLink: { marginTop: -SPACING.gutter, marginBottom: -SPACING.sm },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -SPACING.sm, paddingHorizontal: 0 },
});
