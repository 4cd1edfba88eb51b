import { Router } from 'express';
import { readPageImage } from '../comics/comic-art.js';
import { getComicReference } from '../comics/routes.js';
import { ApiError } from '../http/api-error.js';
import { negotiateLanguage } from '../http/localization.js';
import { LINK_MASTHEAD_SIZES } from '../pages/create-link-images.js';
import { parseForm } from '../web/forms.js';
import { setContentSecurityPolicy } from '../web/middleware.js';
import { createFileName } from './file-name.js';
import { readLinkMastheadImage, readLinkPanelImage } from './link-images.js';
import { renderComicPage, renderRevokedPage } from './render-link-page.js';
import { createReportFormHandler, showReportForm } from './report-page.js';
import { findSharedComic, shareComic, stopSharingComic } from './share-links.js';
import { createStylesheetRouter } from './stylesheets.js';

export function createSharingRouter(context) {
  return Router()
    .post('/comics/:id/share', async (request, response) => {
      response.json(await shareComic(context, getComicReference(request)));
    })
    .delete('/comics/:id/share', async (request, response) => {
      await stopSharingComic(context, getComicReference(request));
      response.sendStatus(204);
    });
}

/** Puts the shared comic in `response.locals.comic`, or answers with the revoked page. */
function createLinkGuard({ configuration, database }) {
  return async (request, response, next) => {
    const language = negotiateLanguage(request);
    // No cache may keep a page or an image past the link's revocation.
    response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow' });
    const comic = await findSharedComic(database, request.params.slug);
    if (!comic) return response.status(410).send(renderRevokedPage(language, configuration));
    Object.assign(response.locals, { comic, language });
    next();
  };
}

export function createLinkPageRouter(context) {
  const guards = [setContentSecurityPolicy, createLinkGuard(context)];
  const router = Router().use('/s/static', createStylesheetRouter());

  router.get('/s/:slug', guards, (request, response) => {
    const { comic, language } = response.locals;
    response.send(renderComicPage(comic, language, context.configuration));
  });

  router.get('/s/:slug/report', guards, showReportForm);
  router.post('/s/:slug/report', guards, parseForm, createReportFormHandler(context));

  router.get('/s/:slug/preview.jpg', guards, async (request, response) => {
    const image = await readPageImage(context, response.locals.comic, 'linkPreview');
    // Chat apps that run in a browser embed the preview from their own origin.
    response.set('Cross-Origin-Resource-Policy', 'cross-origin').type('jpeg').send(image);
  });

  router.get('/s/:slug/page.jpg', guards, async (request, response) => {
    const { comic } = response.locals;
    const image = await readPageImage(context, comic, 'page');
    response.attachment(createFileName(comic.title, 'jpg')).send(image);
  });

  router.get('/s/:slug/panels/:index.webp', guards, async (request, response) => {
    const { comic } = response.locals;
    const panel = comic.panels.find(({ index }) => String(index) === request.params.index);
    if (!panel) throw new ApiError(404, 'not_found', 'The comic has no panel at this index.');
    const image = await readLinkPanelImage(context, comic, panel);
    response.type('webp').send(image);
  });

  for (const sizeName of Object.keys(LINK_MASTHEAD_SIZES)) {
    router.get(`/s/:slug/masthead-${sizeName}.webp`, guards, async (request, response) => {
      const image = await readLinkMastheadImage(response.locals.comic, sizeName);
      response.type('webp').send(image);
    });
  }

  return router;
}
