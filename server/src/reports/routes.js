import { Router } from 'express';
import { getOwnedComic } from '../comics/owned-comic.js';
import { getComicReference } from '../comics/routes.js';
import { submitReport } from './submit-report.js';

export function createReportsRouter({ database, rateLimiter }) {
  return Router().post('/comics/:id/reports', async (request, response) => {
    const comic = await getOwnedComic(database, getComicReference(request));
    await rateLimiter.runWithinLimit('reportByUser', request.userId, () =>
      submitReport(database, { ...request.body, comicId: comic.id, source: 'app' }),
    );
    response.sendStatus(204);
  });
}
