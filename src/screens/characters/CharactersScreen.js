import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useInsets';
import { useSession } from '@/hooks/useSession';
import { useSubjectsQuery } from '@/queries/subjects';

import { PhotoGroup } from './components/PhotoGroup';
import { useCharacterActions } from './useCharacterActions';

const SKELETON_HEIGHTS = [150, 76, 150];

function groupSubjectsByPhoto(subjects) {
  const photoIds = [...new Set(subjects.map(({ photoId }) => photoId))];
  return photoIds.map((id) => ({ id, subjects: subjects.filter(({ photoId }) => photoId === id) }));
}

function CharactersSkeleton() {
  return (
    <View style={styles.content}>
      {SKELETON_HEIGHTS.map((height, index) => (
        <Skeleton key={index} height={height} radius={RADII.lg} />
      ))}
    </View>
  );
}

function CharacterList({ subjects }) {
  const { t } = useTranslation('photo');
  const actions = useCharacterActions(subjects);
  const paddingBottom = useBottomInset();

  return (
    <FlatList
      data={groupSubjectsByPhoto(subjects)}
      renderItem={({ item }) => <PhotoGroup subjects={item.subjects} actions={actions} />}
      ListHeaderComponent={<Text color="textSecondary">{t('characters.intro')}</Text>}
      indicatorStyle="white"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

export function CharactersScreen({ navigation }) {
  const { t } = useTranslation('photo');
  const { isSignedIn } = useSession();
  const query = useSubjectsQuery();
  const subjects = isSignedIn ? query.data : [];

  return (
    <Screen isScrollable={subjects?.length === 0} header={<Header title={t('characters.title')} />}>
      {!subjects && <QueryFallback query={query} skeleton={<CharactersSkeleton />} />}
      {subjects?.length > 0 && <CharacterList subjects={subjects} />}
      {subjects?.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('characters.emptyTitle')}
          message={t('characters.emptyMessage')}
          action={{
            label: t('characters.create'),
            onPress: () => navigation.navigate('CreatePhoto'),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gutter, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
});
