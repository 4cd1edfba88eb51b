import { Router } from 'express';
import { getComicReference } from '../comics/routes.js';
import { exportComic } from './export-comic.js';

export function createExportRouter(context) {
  return Router().get('/comics/:id/pdf', async (request, response) => {
    const { layout } = request.query;
    const { fileName, content } = await exportComic(context, {
      ...getComicReference(request),
      layout,
    });
    response.attachment(fileName).set('Cache-Control', 'private, no-store').send(content);
  });
}
