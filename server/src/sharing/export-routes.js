import { Router } from 'express';
import { assertHasPage } from '../comics/comic-status.js';
import { getOwnedComic } from '../comics/owned-comic.js';
import { getComicReference } from '../comics/routes.js';
import { BOOK_THREAD_COUNT } from '../pages/book/book-pool.js';
import { exportBook, exportCover, exportPage, exportSocialImage } from './export-comic.js';
import { createExportQueue } from './export-queue.js';
import { assertNotTakenDown } from './takedown.js';

// The last in either queue gets its file well within the app's 15-second timeout.
export const BOOK_QUEUE_LIMITS = { concurrency: BOOK_THREAD_COUNT, maximumWaitingCount: 8 };
const SHEET_QUEUE_LIMITS = { concurrency: 2, maximumWaitingCount: 24 };

export function createExportRouter(context) {
  const runBookExport = createExportQueue(BOOK_QUEUE_LIMITS);
  const runSheetExport = createExportQueue(SHEET_QUEUE_LIMITS);

  function createHandler(exportFile, { limitName, runExport = runSheetExport }) {
    return async (request, response) => {
      const reference = getComicReference(request);
      const comic = await getOwnedComic(context.database, reference);
      assertHasPage(comic);
      assertNotTakenDown(comic);
      const { fileName, content } = await context.rateLimiter.runWithinLimit(
        limitName,
        reference.userId,
        () => runExport(() => exportFile(context, comic, request.query)),
      );
      response.attachment(fileName).set('Cache-Control', 'private, no-store').send(content);
    };
  }

  const pdfHandlers = {
    page: createHandler(exportPage, { limitName: 'exportByUser' }),
    book: createHandler(exportBook, { limitName: 'exportByUser', runExport: runBookExport }),
  };
  return Router()
    .get('/comics/:id/pdf', (request, response) =>
      pdfHandlers[request.query.layout](request, response),
    )
    .get('/comics/:id/cover', createHandler(exportCover, { limitName: 'previewByUser' }))
    .get(
      '/comics/:id/social-image',
      createHandler(exportSocialImage, { limitName: 'previewByUser' }),
    );
}
