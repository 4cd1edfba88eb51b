import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { assertHasPage } from '../comics/comic-status.js';
import { getOwnedComic } from '../comics/owned-comic.js';
import { getComicReference } from '../comics/routes.js';
import { BOOK_THREAD_COUNT, SERIES_CONCURRENCY } from '../pages/book/book-pool.js';
import {
  exportBook,
  exportCover,
  exportPage,
  exportSeriesBook,
  exportSocialImage,
} from './export-comic.js';
import { createExportQueue } from './export-queue.js';
import { assertNotTakenDown } from './takedown.js';

// The last in either queue gets its file well within the app's 15-second timeout.
export const BOOK_QUEUE_LIMITS = { concurrency: BOOK_THREAD_COUNT, maximumWaitingCount: 8 };
const SHEET_QUEUE_LIMITS = { concurrency: 2, maximumWaitingCount: 24 };
const SERIES_QUEUE_LIMITS = { concurrency: SERIES_CONCURRENCY, maximumWaitingCount: 2 };

const STALLED_DOWNLOAD_TIMEOUT_MS = 30_000;

/** Resolves once a stream is sent or abandoned, so that it counts against its queue until then. */
async function sendFile(response, { fileName, content }) {
  response.attachment(fileName).set('Cache-Control', 'private, no-store');
  if (Buffer.isBuffer(content)) return response.send(content);
  response.setTimeout(STALLED_DOWNLOAD_TIMEOUT_MS);
  await pipeline(content, response).catch((error) => {
    const isAbandoned = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'].includes(
      error.code,
    );
    content.destroy();
    if (!isAbandoned) throw error;
  });
}

export function createExportRouter(context) {
  const runBookExport = createExportQueue(BOOK_QUEUE_LIMITS);
  const runSeriesExport = createExportQueue(SERIES_QUEUE_LIMITS);
  const runSheetExport = createExportQueue(SHEET_QUEUE_LIMITS);

  function createHandler(exportFile, { limitName, runExport = runSheetExport }) {
    return async (request, response) => {
      const reference = getComicReference(request);
      const comic = await getOwnedComic(context.database, reference);
      assertHasPage(comic);
      assertNotTakenDown(comic);
      await context.rateLimiter.runWithinLimit(limitName, reference.userId, () =>
        runExport(async () => sendFile(response, await exportFile(context, comic, request.query))),
      );
    };
  }

  const pdfHandlers = {
    page: createHandler(exportPage, { limitName: 'exportByUser' }),
    book: createHandler(exportBook, { limitName: 'exportByUser', runExport: runBookExport }),
    series: createHandler(exportSeriesBook, {
      limitName: 'exportByUser',
      runExport: runSeriesExport,
    }),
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
