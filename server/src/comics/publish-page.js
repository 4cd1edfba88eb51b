import { composePage } from '../pages/compose-page.js';
import { enqueueFilePruning, readPanelImages, writeComicImage } from './comic-files.js';
import { findComic, updateComic } from './comic-repository.js';

/** Composes the page from the comic's current text and panels. The comic must be locked. */
export async function publishPage({ storage }, transaction, comicId) {
  const comic = await findComic(transaction, { id: comicId });
  const images = await readPanelImages(storage, comic);
  const { page, preview, linkPreview } = await composePage({
    title: comic.title,
    subjectNames: comic.subjectNames,
    captionLang: comic.captionLang,
    panels: comic.panels.map(({ captionText }, index) => ({ captionText, image: images[index] })),
  });
  // In sequence: a write that outlived a failed one would also outlive the lock.
  const writeImage = (name, content) => writeComicImage(storage, comic, { name, content });
  await updateComic(transaction, comicId, {
    pageImageKey: await writeImage('page', page),
    previewImageKey: await writeImage('preview', preview),
    linkPreviewImageKey: await writeImage('link-preview', linkPreview),
  });
  await enqueueFilePruning(transaction, comicId);
}
