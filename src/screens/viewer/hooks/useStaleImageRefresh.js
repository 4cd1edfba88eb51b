import { useEffect, useEffectEvent } from 'react';

import { useRefreshComic } from '@/queries/comic-edits';
import { isNotFoundError } from '@/queries/comics';
import { useImageUriQuery } from '@/queries/images';

/** An edit on another device replaces the comic's images, so a missing one refetches the comic. */
export function useStaleImageRefresh(comicId, url) {
  const isMissing = isNotFoundError(useImageUriQuery(url).error);
  const refreshComic = useEffectEvent(useRefreshComic(comicId));

  useEffect(() => {
    if (isMissing) refreshComic();
  }, [isMissing, url]);
}
