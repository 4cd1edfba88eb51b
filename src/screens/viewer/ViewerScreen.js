import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { useSession } from '@/hooks/useSession';
import { isNotFoundError, useComicQuery } from '@/queries/comics';
import { hasPage, isInProgress } from '@/utils/comic-status';

import { FinishedComic } from './components/FinishedComic';
import { UnfinishedComic } from './components/UnfinishedComic';
import { PAGE_ASPECT_RATIO } from './reader-geometry';

function MissingComic() {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const openLibrary = () => navigation.popTo('Tabs', { screen: 'MyComics' });

  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="book-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: openLibrary }}
      />
    </Screen>
  );
}

function SignedInViewer({ comicId }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useComicQuery(comicId);
  const { data: comic, isFetchedAfterMount, isPaused } = query;
  const isMissing = isNotFoundError(query.error);
  const isRendering = Boolean(comic) && isInProgress(comic) && !isMissing;
  // After a notification the cached status is out of date, so the first reply decides.
  const shouldRedirect = isFocused && isRendering && (isFetchedAfterMount || isPaused);

  useEffect(() => {
    if (shouldRedirect) navigation.replace('Rendering', { comicId });
  }, [shouldRedirect, navigation, comicId]);

  if (isMissing) return <MissingComic />;
  if (!comic || isRendering) {
    return (
      <Screen header={<Header title={comic?.title} />}>
        <QueryFallback query={query} skeleton={<Skeleton style={styles.skeleton} />} />
      </Screen>
    );
  }
  return hasPage(comic) ? <FinishedComic comic={comic} /> : <UnfinishedComic comic={comic} />;
}

export function ViewerScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const { isSignedIn } = useSession();

  if (isSignedIn) return <SignedInViewer comicId={route.params.comicId} />;
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('locked.title')}
        message={t('locked.message')}
        action={{ label: t('common:signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: PAGE_ASPECT_RATIO, marginVertical: 'auto' },
});
