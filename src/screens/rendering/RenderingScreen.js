import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Header } from '@/components/Header';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { useCaptionLanguagesQuery } from '@/queries/catalog';
import { isNotFoundError, useComicQuery } from '@/queries/comics';
import { isInProgress } from '@/utils/comic-status';

import { LivePage } from './components/LivePage';
import { RenderingFooter } from './components/RenderingFooter';
import { RenderProgress } from './components/RenderProgress';

function RenderingHeader() {
  const { t } = useTranslation('create', { keyPrefix: 'rendering' });
  return <Header title={t('title')} backIcon="chevron-down" backLabel={t('leave')} />;
}

function LiveRender({ comic, isLive }) {
  const scrollRef = useRef(null);
  const viewportHeight = useRef(0);
  const isMotionReduced = useReducedMotion();
  const { data: languages = [] } = useCaptionLanguagesQuery();
  const isRightToLeft = languages.some(
    (language) => language.code === comic.captionLang && language.isRightToLeft,
  );

  // The row goes to the bottom edge, which leaves the most room for the panel that just arrived.
  function scrollToRow({ y, height }) {
    const offset = Math.min(y, y + height + SPACING.xxl - viewportHeight.current);
    scrollRef.current.scrollTo({ y: Math.max(offset, 0), animated: !isMotionReduced });
  }

  const header = (
    <>
      <RenderingHeader />
      <RenderProgress comic={comic} isRightToLeft={isRightToLeft} isLive={isLive} />
    </>
  );

  return (
    <Screen
      ref={scrollRef}
      onLayout={({ nativeEvent }) => (viewportHeight.current = nativeEvent.layout.height)}
      header={header}
      footer={<RenderingFooter comic={comic} isLive={isLive} />}
    >
      <LivePage comic={comic} isRightToLeft={isRightToLeft} onActiveRowChange={scrollToRow} />
    </Screen>
  );
}

export function RenderingScreen({ navigation, route }) {
  const { comicId } = route.params;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { isSignedIn } = useSession();
  const query = useComicQuery(comicId);
  const comic = query.data;
  // The viewer has the states for an ended, a deleted and a signed-out comic.
  const hasEnded = !isSignedIn || isNotFoundError(query.error) || (comic && !isInProgress(comic));

  useEffect(() => {
    if (isFocused && hasEnded) navigation.replace('Viewer', { comicId });
  }, [isFocused, hasEnded, navigation, comicId]);

  if (comic && !hasEnded) return <LiveRender comic={comic} isLive={isOnline && !query.isError} />;
  return (
    <Screen header={<RenderingHeader />}>
      {!hasEnded && <QueryFallback query={query} skeleton={<Skeleton style={styles.skeleton} />} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { aspectRatio: 0.72, marginTop: SPACING.xxl } });
