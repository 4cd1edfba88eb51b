import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { useSession } from '@/hooks/useSession';
import { isNotFoundError, useComicQuery } from '@/queries/comics';
import { PAGE_ASPECT_RATIO } from '@/utils/aspect-ratios';
import { isInProgress } from '@/utils/comic-status';

function UnavailableComic({ reason, icon, action }) {
  const { t } = useTranslation('viewer');

  return (
    <Screen header={<Header />}>
      <EmptyState
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        icon={icon}
        action={action}
      />
    </Screen>
  );
}

function SignedInComic({ comicId, renderComic }) {
  const { t } = useTranslation('viewer');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useComicQuery(comicId);
  const { data: comic, isFetchedAfterMount, isPaused } = query;
  const isMissing = isNotFoundError(query.error);
  const isRendering = Boolean(comic) && isInProgress(comic) && !isMissing;
  const [wasRendering] = useState(isRendering);
  // After a notification the cached status is out of date, so the first reply decides.
  const shouldRedirect = isFocused && isRendering && (isFetchedAfterMount || isPaused);

  useEffect(() => {
    if (shouldRedirect) navigation.replace('Rendering', { comicId });
  }, [shouldRedirect, navigation, comicId]);

  if (isMissing) {
    const openLibrary = () => navigation.popTo('Tabs', { screen: 'MyComics' });
    const action = { label: t('missing.action'), onPress: openLibrary };
    return <UnavailableComic reason="missing" icon="book-outline" action={action} />;
  }
  if (!comic || isRendering) {
    return (
      <Screen header={<Header title={comic?.title} />}>
        <QueryFallback query={query} skeleton={<Skeleton style={styles.skeleton} />} />
      </Screen>
    );
  }
  return renderComic(comic, wasRendering);
}

/** Shows `renderComic(comic, wasRendering)` once the comic's render has ended, or else a fallback. */
export function ComicLoader(props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();

  if (isSignedIn) return <SignedInComic {...props} />;
  const action = { label: t('signIn'), onPress: () => navigation.navigate('SignIn') };
  return <UnavailableComic reason="locked" icon="lock-closed-outline" action={action} />;
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: PAGE_ASPECT_RATIO, marginVertical: 'auto' },
});
