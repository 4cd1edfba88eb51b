import { readPanelImages } from '../comics/comic-files.js';
import { assertHasPage } from '../comics/comic-status.js';
import { getOwnedComic } from '../comics/owned-comic.js';
import { createBookPdf } from '../pages/pdf/book-pdf.js';
import { createFileName } from './file-name.js';
import { createPagePdf } from '../pages/pdf/page-pdf.js';

/** Returns `{ fileName, content }` of the comic as a PDF in `layout`, 'page' or 'book'. */
export async function exportComic({ database, storage, rateLimiter }, { layout, ...reference }) {
  const comic = await getOwnedComic(database, reference);
  assertHasPage(comic);
  await rateLimiter.consume('exportByUser', reference.userId);
  const content =
    layout === 'book'
      ? await createBookPdf(comic, await readPanelImages(storage, comic))
      : await createPagePdf(comic, await storage.readFile(comic.pageImageKey));
  return { fileName: createFileName(comic.title, 'pdf'), content };
}
