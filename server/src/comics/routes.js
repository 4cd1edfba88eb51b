import { Router } from 'express';
import { cancelComic } from './cancel-comic.js';
import { readPublishedImage } from './comic-files.js';
import { listComics } from './comic-repository.js';
import { createComic } from './create-comic.js';
import { deleteComic } from './delete-comic.js';
import { editCaption, renameComic, requestTranslation } from './edit-comic.js';
import { getOwnedComic } from './owned-comic.js';
import { redoPanel } from './redo-panel.js';
import { serializeComic } from './serialize-comic.js';

export const getComicReference = ({ userId, params }) => ({ userId, comicId: params.id });

const getPanelReference = (request) => ({
  ...getComicReference(request),
  index: Number(request.params.index),
});

/** Makes a handler that answers with the comic that `getComic(request)` returns. */
function respondWithComic(status, getComic) {
  return async (request, response) => {
    const comic = serializeComic(await getComic(request));
    response.status(status).json(comic);
  };
}

export function createComicsRouter(context) {
  const { database } = context;
  const router = Router();

  router.get('/comics/:id', async (request, response) => {
    const comic = await getOwnedComic(database, getComicReference(request));
    response.set('Cache-Control', 'private, no-cache');
    response.json(serializeComic(comic));
  });

  router.get('/comics', async ({ userId, query: { cursor, limit } }, response) => {
    const rows = await listComics(database, { userId, cursor, limit: limit + 1 });
    const comics = rows.slice(0, limit);
    response.set('Cache-Control', 'private, no-cache').json({
      comics: comics.map(serializeComic),
      nextCursor: rows.length > limit ? comics.at(-1).sequenceNumber : null,
    });
  });

  router.post(
    '/comics',
    respondWithComic(201, (request) =>
      createComic(context, {
        userId: request.userId,
        idempotencyKey: request.get('Idempotency-Key'),
        choices: request.body,
      }),
    ),
  );

  router.patch(
    '/comics/:id',
    respondWithComic(200, (request) =>
      renameComic(context, { ...request.body, ...getComicReference(request) }),
    ),
  );

  router.delete('/comics/:id', async (request, response) => {
    await deleteComic(context, getComicReference(request));
    response.sendStatus(204);
  });

  router.post(
    '/comics/:id/cancel',
    respondWithComic(200, (request) => cancelComic(context, getComicReference(request))),
  );

  router.post(
    '/comics/:id/translate',
    respondWithComic(202, (request) =>
      requestTranslation(context, { ...request.body, ...getComicReference(request) }),
    ),
  );

  router.patch(
    '/comics/:id/panels/:index',
    respondWithComic(200, (request) =>
      editCaption(context, { ...request.body, ...getPanelReference(request) }),
    ),
  );

  router.post(
    '/comics/:id/panels/:index/redo',
    respondWithComic(202, (request) => redoPanel(context, getPanelReference(request))),
  );

  router.get('/comics/:id/images/:fileName', async (request, response) => {
    const { fileName } = request.params;
    const image = await readPublishedImage(context, { fileName, ...getComicReference(request) });
    // The app keeps its own copy, which sign-out clears; the system's HTTP cache would outlive it.
    response.set({ 'Cache-Control': 'private, no-store', ETag: `"${fileName}"` });
    response.type('jpeg').send(image);
  });

  return router;
}
