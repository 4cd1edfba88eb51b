import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormInput } from '@/components/ui/FormInput';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import limits from '@/services/api/limits.json';

import { validateEmail, validatePassword } from '../credential-rules';

export function EmailField(props) {
  const { t } = useTranslation('auth');

  return (
    <FormInput
      name="email"
      rules={{ validate: validateEmail }}
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormInput
      name="password"
      rules={{ validate: (password) => validatePassword(password, isNew) }}
      label={t('password')}
      hint={isNew && t('passwordHint', { minLength: limits.password.minLength })}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.visibilityButton}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ visibilityButton: { marginRight: SPACING.xs } });
