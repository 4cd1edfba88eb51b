import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from './ErrorState';
import { OfflineState } from './OfflineState';

/** Shown while `query` has no data: the offline state, the error with a retry, or `skeleton`. */
export function QueryFallback({ query, skeleton }) {
  const { t } = useTranslation();

  if (query.isPaused) return <OfflineState />;
  if (query.isError && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.loading}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1 } });
