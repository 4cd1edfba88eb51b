import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { RADII, SPACING } from '@/constants/theme';

function DetailSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="100%" radius={RADII.xl} style={styles.hero} />
      <Skeleton width="65%" height={32} />
      <Skeleton width="85%" height={18} />
    </View>
  );
}

/** Shows the state of `query`. Without one, the catalog has loaded and lacks the entry. */
export function DetailFallback({ query }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();

  return (
    <Screen header={<Header />}>
      {query ? (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      ) : (
        <EmptyState
          icon="albums-outline"
          title={t('detail.notFound.title')}
          message={t('detail.notFound.message')}
          action={{
            label: t('detail.notFound.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  hero: { aspectRatio: 1.2, marginBottom: SPACING.sm },
});
