import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { useSession } from '@/hooks/useSession';
import { isNotFoundError, useComicQuery } from '@/queries/comics';
import { hasPage } from '@/utils/comic-status';

/** Renders `renderContent(comic)` for a comic that has a page, and otherwise a screen that says why. */
export function ComicLoader({ comicId, title, renderContent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const query = useComicQuery(comicId);
  const { data: comic } = query;
  const isUnavailable = isNotFoundError(query.error) || (comic && !hasPage(comic));

  if (isSignedIn && comic && !isUnavailable) return renderContent(comic);

  function renderFallback() {
    if (!isSignedIn) {
      const action = { label: t('signIn'), onPress: () => navigation.navigate('SignIn') };
      return (
        <EmptyState
          icon="lock-closed-outline"
          title={t('errors:unauthenticated')}
          action={action}
        />
      );
    }
    if (isUnavailable) {
      const action = { label: t('close'), onPress: () => navigation.goBack() };
      return <EmptyState icon="book-outline" title={t('errors:not_found')} action={action} />;
    }
    return <QueryFallback query={query} skeleton={<Skeleton style={styles.skeleton} />} />;
  }

  return <Screen header={<Header title={title} />}>{renderFallback()}</Screen>;
}

const styles = StyleSheet.create({ skeleton: { flex: 1 } });
