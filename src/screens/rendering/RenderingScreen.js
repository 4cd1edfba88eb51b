import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Header } from '@/components/navigation/Header';
import { Screen } from '@/components/navigation/Screen';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useCaptionLanguagesQuery } from '@/queries/catalog';
import { isNotFoundError, useComicQuery } from '@/queries/comics';
import { PAGE_ASPECT_RATIO } from '@/utils/aspect-ratios';
import { isInProgress } from '@/utils/comic-status';

import { LivePage } from './components/LivePage';
import { RenderingFooter } from './components/RenderingFooter';
import { RenderProgress } from './components/RenderProgress';
import { useRowScroll } from './hooks/useRowScroll';

function useIsRightToLeft(captionLang) {
  const { data: languages = [] } = useCaptionLanguagesQuery();
  return languages.some(({ code, isRightToLeft }) => code === captionLang && isRightToLeft);
}

export function RenderingScreen({ navigation, route }) {
  const { t } = useTranslation('create', { keyPrefix: 'rendering' });
  const { comicId } = route.params;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  const query = useComicQuery(comicId);
  const comic = query.data;
  const isRightToLeft = useIsRightToLeft(comic?.captionLang);
  const { scrollProps, scrollToRow } = useRowScroll();
  // The viewer has the states for an ended, a deleted and a signed-out comic.
  const hasEnded = !isSignedIn || isNotFoundError(query.error) || (comic && !isInProgress(comic));

  useEffect(() => {
    if (isFocused && hasEnded) navigation.replace('Viewer', { comicId, isNew: true });
  }, [isFocused, hasEnded, navigation, comicId]);

  const isRendering = Boolean(comic) && !hasEnded;
  const isLive = isOnline && !query.isError;
  const header = (
    <>
      <Header title={t('title')} backIcon="chevron-down" backLabel={t('leave')} />
      {isRendering && (
        <RenderProgress comic={comic} isRightToLeft={isRightToLeft} isLive={isLive} />
      )}
    </>
  );

  return (
    <Screen
      header={header}
      footer={isRendering && <RenderingFooter comic={comic} isLive={isLive} />}
      {...scrollProps}
    >
      {isRendering && (
        <LivePage comic={comic} isRightToLeft={isRightToLeft} onActiveRowChange={scrollToRow} />
      )}
      {!comic && !hasEnded && (
        <QueryFallback query={query} skeleton={<Skeleton style={styles.skeleton} />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: PAGE_ASPECT_RATIO, marginTop: SPACING.xxl },
});
