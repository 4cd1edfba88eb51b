import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/navigation/Screen';
import { SIZES, SPACING } from '@/constants/theme';

import { useHeroHeight } from './DetailHero';
import { TitleBar } from './TitleBar';

/** The hero runs under the title bar and the gutters, as that of DetailLayout does. */
function DetailSkeleton({ barHeight }) {
  const heroHeight = useHeroHeight();

  return (
    <>
      <Skeleton height={heroHeight} radius={0} style={[styles.hero, { marginTop: -barHeight }]} />
      <View style={styles.summary}>
        <Skeleton width="65%" height={32} />
        <Skeleton width="85%" height={18} />
      </View>
    </>
  );
}

/** Shows the state of `query`. Without one, the catalog has loaded and lacks the entry. */
export function DetailFallback({ query }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const barHeight = useSafeAreaInsets().top + SIZES.header;
  const scrollPosition = useSharedValue(0);

  return (
    <Screen isFullBleed contentStyle={{ paddingTop: barHeight }}>
      <TitleBar position={scrollPosition} />
      {query ? (
        <QueryFallback query={query} skeleton={<DetailSkeleton barHeight={barHeight} />} />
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
  hero: { marginHorizontal: -SPACING.gutter },
  summary: { gap: SPACING.md, marginTop: SPACING.lg },
});
