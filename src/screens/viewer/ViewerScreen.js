import { ComicLoader } from '@/components/comic/ComicLoader';
import { hasPage } from '@/utils/comic-status';

import { FinishedComic } from './components/FinishedComic';
import { UnfinishedComic } from './components/UnfinishedComic';

export function ViewerScreen({ route }) {
  const { comicId, isNew = false } = route.params;

  const renderComic = (comic, wasRendering) =>
    hasPage(comic) ? (
      <FinishedComic comic={comic} isNew={isNew || wasRendering} />
    ) : (
      <UnfinishedComic comic={comic} />
    );

  return <ComicLoader comicId={comicId} renderComic={renderComic} />;
}
