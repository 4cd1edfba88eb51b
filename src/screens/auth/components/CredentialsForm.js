import { normalizeEmail } from '../credential-rules';
import { useSubmitSession } from '../useSubmitSession';
import { EmailField, PasswordField } from './CredentialFields';
import { SubmitButton } from './SubmitButton';

/** `children` go between the fields and the button. */
export function CredentialsForm({ form, mutation, submitLabel, isNewPassword, children }) {
  const submitSession = useSubmitSession(mutation);
  const handleSubmit = form.handleSubmit(({ email, password }) =>
    submitSession({ email: normalizeEmail(email), password }),
  );

  return (
    <>
      <EmailField control={form.control} onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField control={form.control} isNew={isNewPassword} onSubmitEditing={handleSubmit} />
      {children}
      <SubmitButton label={submitLabel} mutation={mutation} onPress={handleSubmit} />
    </>
  );
}
