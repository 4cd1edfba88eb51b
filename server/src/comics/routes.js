import { pick } from 'es-toolkit';
import { Router } from 'express';
import { createCloseSignal } from '../pages/request-queue.js';
import { cancelComic } from './cancel-comic.js';
import { readComicImage } from './comic-images.js';
import { findEtagColumns, listComics } from './comic-repository.js';
import { createComic } from './create-comic.js';
import { deleteComic } from './delete-comic.js';
import { editComic, requestTranslation } from './edit-comic.js';
import { getOwnedComic } from './owned-comic.js';
import { previewPanel } from './preview-panel.js';
import { redoPanel } from './redo-panel.js';
import { redrawPanel } from './redraw-panel.js';
import { formatEtag, serializeComic } from './serialize-comic.js';

export const getComicReference = ({ userId, params }) => ({ userId, comicId: params.id });

const getPanelIndex = (request) => Number(request.params.index);

export const getPanelEdit = (request) => ({ index: getPanelIndex(request), changes: request.body });

export const getIdempotentRequest = (request) => ({
  userId: request.userId,
  idempotencyKey: request.get('Idempotency-Key'),
  body: request.body,
});

// The app keeps its own copy, which sign-out clears; the system's HTTP cache would outlive it.
export const NO_STORE = { 'Cache-Control': 'no-store' };

function sendComic(response, status, comic) {
  response.set({ ...NO_STORE, ETag: formatEtag(comic) });
  response.status(status).json(serializeComic(comic));
}

function sendEditResult(response, { comic, isDeferred }) {
  sendComic(response, isDeferred ? 202 : 200, comic);
}

// Not request.fresh, which is false with the Cache-Control: no-cache that fetch adds to the header.
async function isUnchanged(database, request) {
  // A proxy that compresses the response weakens its ETag.
  const etag = request.get('If-None-Match')?.replace(/^W\//, '');
  const columns = etag && (await findEtagColumns(database, getComicReference(request)));
  return Boolean(columns) && etag === formatEtag(columns);
}

function createPanelsRouter(context) {
  const router = Router();

  router.patch('/comics/:id/panels/:index', async (request, response) => {
    const edit = getPanelEdit(request);
    sendEditResult(response, await editComic(context, getComicReference(request), edit));
  });

  router.post('/comics/:id/panels/:index/preview', async (request, response) => {
    const edit = { ...getPanelEdit(request), signal: createCloseSignal(response) };
    response.set(NO_STORE).json(await previewPanel(context, getComicReference(request), edit));
  });

  router.post('/comics/:id/panels/:index/redo', async (request, response) => {
    const reference = { ...getComicReference(request), index: getPanelIndex(request) };
    sendComic(response, 202, await redoPanel(context, reference));
  });

  router.post('/comics/:id/panels/:index/redraw', async (request, response) => {
    const comic = await redrawPanel(context, {
      ...getComicReference(request),
      index: getPanelIndex(request),
      idempotencyKey: request.get('Idempotency-Key'),
      note: request.body?.note ?? '',
    });
    sendComic(response, 202, comic);
  });

  return router;
}

export function createComicsRouter(context) {
  const { database } = context;
  const router = Router();

  router.get('/comics/:id', async (request, response) => {
    if (await isUnchanged(database, request)) {
      response.set({ ...NO_STORE, ETag: request.get('If-None-Match') });
      response.status(304).end();
    } else {
      sendComic(response, 200, await getOwnedComic(database, getComicReference(request)));
    }
  });

  router.get('/comics', async ({ userId, query }, response) => {
    const { limit } = query;
    const filters = pick(query, ['cursor', 'idempotencyKey', 'seriesId']);
    const rows = await listComics(database, { ...filters, userId, limit: limit + 1 });
    const comics = rows.slice(0, limit);
    response.set(NO_STORE).json({
      comics: comics.map(serializeComic),
      nextCursor: rows.length > limit ? comics.at(-1).sequenceNumber : null,
    });
  });

  router.post('/comics', async (request, response) => {
    sendComic(response, 201, await createComic(context, getIdempotentRequest(request)));
  });

  router.patch('/comics/:id', async (request, response) => {
    const edit = { changes: request.body };
    sendEditResult(response, await editComic(context, getComicReference(request), edit));
  });

  router.delete('/comics/:id', async (request, response) => {
    await deleteComic(context, getComicReference(request));
    response.sendStatus(204);
  });

  router.post('/comics/:id/cancel', async (request, response) => {
    sendComic(response, 200, await cancelComic(context, getComicReference(request)));
  });

  router.post('/comics/:id/translate', async (request, response) => {
    const reference = getComicReference(request);
    sendComic(
      response,
      202,
      await requestTranslation(context, reference, request.body.captionLang),
    );
  });

  router.get('/comics/:id/images/:fileName', async (request, response) => {
    const { fileName } = request.params;
    const image = await readComicImage(context, { fileName, ...getComicReference(request) });
    response.set({ ...NO_STORE, ETag: `"${fileName}"` });
    response.type('jpeg').send(image);
  });

  return router.use(createPanelsRouter(context));
}
