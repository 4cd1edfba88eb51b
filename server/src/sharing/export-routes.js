import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { assertHasPage } from '../comics/comic-status.js';
import { getOwnedComic } from '../comics/owned-comic.js';
import { getComicReference } from '../comics/routes.js';
import { createCloseSignal, createRequestQueue } from '../pages/request-queue.js';
import {
  exportBook,
  exportCover,
  exportPage,
  exportSeriesBook,
  exportSocialImage,
} from './export-comic.js';
import { assertNotTakenDown } from './takedown.js';

const EXPORT_QUEUE_OPTIONS = { concurrency: 2, retryAfterSeconds: 5 };
export const BOOK_QUEUE_OPTIONS = { ...EXPORT_QUEUE_OPTIONS, maxWaitingCount: 8 };
const SINGLE_PAGE_QUEUE_OPTIONS = { ...EXPORT_QUEUE_OPTIONS, maxWaitingCount: 24 };
// A series keeps its slot for as long as the client takes to download it.
export const SERIES_QUEUE_OPTIONS = {
  ...EXPORT_QUEUE_OPTIONS,
  concurrency: 4,
  maxWaitingCount: 2,
  maxCountPerUser: 2,
};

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
  const runInBookQueue = createRequestQueue(BOOK_QUEUE_OPTIONS);
  const runInSeriesQueue = createRequestQueue(SERIES_QUEUE_OPTIONS);
  const runInSinglePageQueue = createRequestQueue(SINGLE_PAGE_QUEUE_OPTIONS);

  function createHandler(exportFile, { limitName, runInQueue = runInSinglePageQueue }) {
    return async (request, response) => {
      const { userId, query } = request;
      const comic = await getOwnedComic(context.database, getComicReference(request));
      assertHasPage(comic);
      assertNotTakenDown(comic);
      const sendExport = async () => sendFile(response, await exportFile(context, comic, query));
      await context.rateLimiter.runWithinLimit(limitName, userId, () =>
        runInQueue({ userId, signal: createCloseSignal(response) }, sendExport),
      );
    };
  }

  const pdfHandlers = {
    page: createHandler(exportPage, { limitName: 'exportByUser' }),
    book: createHandler(exportBook, { limitName: 'exportByUser', runInQueue: runInBookQueue }),
    series: createHandler(exportSeriesBook, {
      limitName: 'exportByUser',
      runInQueue: runInSeriesQueue,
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
