import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { LargeHeader } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { useComicsQuery } from '@/queries/comics';

import { ComicList, ComicListSkeleton } from './components/ComicList';
import { CoverFan } from './components/CoverFan';

export function MyComicsScreen({ navigation }) {
  const { t } = useTranslation('library');
  const { isSignedIn } = useSession();
  const query = useComicsQuery();
  const hasComics = isSignedIn && query.data?.length > 0;
  const openCreate = () => navigation.navigate('CreatePhoto');

  function renderContent() {
    if (!isSignedIn) {
      return (
        <EmptyState
          illustration={<CoverFan />}
          title={t('guest.title')}
          message={t('guest.message')}
          action={{ label: t('common:signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      );
    }
    if (!query.data) return <QueryFallback query={query} skeleton={<ComicListSkeleton />} />;
    if (hasComics) return <ComicList query={query} />;
    return (
      <EmptyState
        illustration={<CoverFan />}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('createComic'), icon: 'add', onPress: openCreate }}
      />
    );
  }

  const createButton = hasComics && (
    <IconButton icon="add" variant="primary" label={t('createComic')} onPress={openCreate} />
  );

  return (
    <Screen
      hasTabBar
      isScrollable={!hasComics}
      contentStyle={styles.content}
      header={
        <View style={styles.header}>
          <LargeHeader title={t('common:tabs.myComics')} right={createButton} />
        </View>
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  content: { paddingHorizontal: 0 },
});
