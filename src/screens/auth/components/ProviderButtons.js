import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { COLORS, SPACING } from '@/constants/theme';
import { useIdentityProvidersQuery, useProviderSignInMutation } from '@/queries/auth';
import { getErrorMessage } from '@/services/api/errors';

import { useSubmitSession } from '../useSubmitSession';

const BUTTON_VARIANTS = { apple: 'light', google: 'secondary' };

// In a lower window, two labelled buttons would need a scroll.
const MIN_WINDOW_HEIGHT_FOR_LABELS = 780;

function Divider({ isCompact }) {
  const { t } = useTranslation('auth');

  return (
    <View style={[styles.divider, isCompact && styles.compactDivider]}>
      <View style={styles.line} />
      <Text variant="caption" color="textSecondary">
        {t('or')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

/** Offers only the providers that the server is configured for. */
export function ProviderButtons() {
  const { t } = useTranslation('auth');
  const query = useIdentityProvidersQuery();
  const providers = query.data ?? [];
  const mutation = useProviderSignInMutation();
  const submitSession = useSubmitSession(mutation);
  const isLogoOnly = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_LABELS;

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

  function renderButton(provider) {
    const label = t(`providers.${provider.id}`);
    const labelProps = isLogoOnly
      ? { 'aria-label': label, isCompact: true, style: styles.logoButton }
      : { label };
    return (
      <Button
        key={provider.id}
        variant={BUTTON_VARIANTS[provider.id]}
        icon={`logo-${provider.id}`}
        isLoading={mutation.isPending && mutation.variables.id === provider.id}
        onPress={() => submitSession(provider)}
        {...labelProps}
      />
    );
  }

  return (
    <>
      <Divider isCompact={isLogoOnly} />
      {mutation.isError && <Notice message={getErrorMessage(mutation.error)} />}
      <View style={[styles.buttons, isLogoOnly && styles.row]}>{providers.map(renderButton)}</View>
    </>
  );
}

const styles = StyleSheet.create({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    pointerEvents: 'none',
  },
  compactDivider: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  line: { flex: 1, height: 1, backgroundColor: COLORS.border },
  buttons: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  logoButton: { flex: 1 },
});
