import { identity, kebabCase } from 'es-toolkit';
import { composePageImages, PAGE_IMAGE_KINDS } from './comic-art.js';
import { commitChange, createFileKey } from './comic-files.js';
import { hasPage } from './comic-status.js';
import { savePage, saveText } from './state/text-state.js';

const needsNewPage = (comic) => comic.isPageStale && (hasPage(comic) || comic.stage === 'page');

async function createPageFiles(context, comic) {
  const images = await composePageImages(context, comic);
  const files = {};
  const imageKeys = {};
  for (const kind of PAGE_IMAGE_KINDS) {
    const key = createFileKey(comic, kebabCase(kind));
    files[key] = images[kind];
    imageKeys[`${kind}ImageKey`] = key;
  }
  return { files, imageKeys };
}

/**
 * Commits the text of `reviseComic(comic)`, its page and `applyChange(transaction, comic)` together.
 * The page is composed under no lock, so this starts again whenever the comic changed meanwhile.
 * `loadComic()` resolves to the current comic, or to undefined to stop.
 */
export async function publishComic(context, { loadComic, reviseComic = identity, applyChange }) {
  let isCommitted = false;
  while (!isCommitted) {
    const comic = await loadComic();
    if (!comic) return;
    const revisedComic = await reviseComic(comic);
    const page = needsNewPage(revisedComic) ? await createPageFiles(context, revisedComic) : null;
    isCommitted = await commitChange(context, comic, {
      files: page?.files,
      isCurrent: ({ revision }) => revision === comic.revision,
      async applyChange(transaction) {
        await saveText(transaction, comic, revisedComic);
        if (page) await savePage(transaction, comic, page.imageKeys);
        await applyChange(transaction, comic);
      },
    });
  }
}
