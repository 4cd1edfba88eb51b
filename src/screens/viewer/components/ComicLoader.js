import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { useSession } from '@/hooks/useSession';
import { isNotFoundError } from '@/queries/comics';
import { isInProgress } from '@/utils/comic-status';

import { useEditActions } from '../hooks/useEditActions';
import { PAGE_ASPECT_RATIO } from '../reader-geometry';

function UnavailableComic({ reason, ...emptyStateProps }) {
  const { t } = useTranslation('library');

  return (
    <Screen header={<Header />}>
      <EmptyState
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        {...emptyStateProps}
      />
    </Screen>
  );
}

function TakenDownComic({ comic }) {
  const { label, isDisabled, onPress } = useEditActions(comic).deleteComic;
  const action = { label, isDisabled, onPress, variant: 'outline' };
  return (
    <UnavailableComic reason="takenDown" icon="eye-off-outline" tone="warning" action={action} />
  );
}

/** Shows `renderComic(comic)` for the comic of `query`, or else why it cannot be read. */
export function ComicLoader({ query, renderComic }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const comic = query.data;

  if (!isSignedIn) {
    const action = { label: t('common:signIn'), onPress: () => navigation.navigate('SignIn') };
    return <UnavailableComic reason="locked" icon="lock-closed-outline" action={action} />;
  }
  if (isNotFoundError(query.error)) {
    const openLibrary = () => navigation.popTo('Tabs', { screen: 'MyComics' });
    const action = { label: t('missing.action'), onPress: openLibrary };
    return <UnavailableComic reason="missing" icon="book-outline" action={action} />;
  }
  if (!comic || isInProgress(comic)) {
    return (
      <Screen header={<Header title={comic?.title} />}>
        <QueryFallback query={query} skeleton={<Skeleton style={styles.skeleton} />} />
      </Screen>
    );
  }
  return comic.isTakenDown ? <TakenDownComic comic={comic} /> : renderComic(comic);
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: PAGE_ASPECT_RATIO, marginVertical: 'auto' },
});
