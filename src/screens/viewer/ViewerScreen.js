import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { isNotFoundError, useComicQuery } from '@/queries/comics';
import { hasPage, isInProgress } from '@/utils/comic-status';

import { ComicLoader } from './components/ComicLoader';
import { FinishedComic } from './components/FinishedComic';
import { UnfinishedComic } from './components/UnfinishedComic';

export function ViewerScreen({ navigation, route }) {
  const { comicId } = route.params;
  const isFocused = useIsFocused();
  const query = useComicQuery(comicId);
  const { data, isFetchedAfterMount, isPaused } = query;
  const isRendering = Boolean(data) && isInProgress(data) && !isNotFoundError(query.error);
  const [isNew] = useState(route.params.isNew ?? isRendering);
  // After a notification the cached status is out of date, so the first reply decides.
  const shouldRedirect = isFocused && isRendering && (isFetchedAfterMount || isPaused);

  useEffect(() => {
    if (shouldRedirect) navigation.replace('Rendering', { comicId });
  }, [shouldRedirect, navigation, comicId]);

  const renderComic = (comic) =>
    hasPage(comic) ? (
      <FinishedComic comic={comic} isNew={isNew} />
    ) : (
      <UnfinishedComic comic={comic} />
    );

  return <ComicLoader query={query} renderComic={renderComic} />;
}
