import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { useIdentityProvidersQuery, useProviderSignInMutation } from '@/queries/auth';
import { getErrorMessage } from '@/services/api/errors';

import { useSubmitSession } from '../useSubmitSession';

const BUTTON_VARIANTS = { apple: 'light', google: 'secondary' };

/** Offers only the providers that the server is configured for. */
export function ProviderButtons() {
  const { t } = useTranslation('auth');
  const query = useIdentityProvidersQuery();
  const providers = query.data ?? [];
  const mutation = useProviderSignInMutation();
  const submitSession = useSubmitSession(mutation);

  if (!query.data && (query.isPaused || query.errorUpdateCount > 0)) {
    return (
      <View>
        <Notice tone="warning" message={t('providersUnavailable')} />
        <Button
          variant="plain"
          isCompact
          label={t('common:retry')}
          isLoading={query.isFetching}
          isDisabled={query.isPaused}
          onPress={() => query.refetch()}
        />
      </View>
    );
  }
  if (providers.length === 0) return null;

  return (
    <>
      <View style={styles.divider}>
        <View style={styles.rule} />
        <Text variant="caption" color="textSecondary">
          {t('or')}
        </Text>
        <View style={styles.rule} />
      </View>
      {mutation.isError && <Notice message={getErrorMessage(mutation.error)} />}
      {providers.map((provider) => (
        <Button
          key={provider.id}
          variant={BUTTON_VARIANTS[provider.id]}
          icon={`logo-${provider.id}`}
          label={t(`providers.${provider.id}`)}
          isLoading={mutation.isPending && mutation.variables.id === provider.id}
          onPress={() => submitSession(provider)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rule: { flex: 1, height: 1, backgroundColor: COLORS.border },
});
