import { Router } from 'express';
import { sendLocalizedJson } from '../http/localization.js';
import { setContentSecurityPolicy } from '../web/middleware.js';
import { createDeletionPageRouter } from './deletion-routes.js';
import { DELETION_PATH, DOCUMENT_NAMES, getLegalDocument } from './legal-documents.js';
import { getPageLanguage, listTranslations, sendPage } from './send-page.js';

export function createLegalRouter({ configuration }) {
  return Router().get('/legal/:document', (request, response) => {
    sendLocalizedJson(response, (language) =>
      getLegalDocument(request.params.document, language, configuration),
    );
  });
}

/** A paragraph that ends with the `text` of one of these shows it as a link. */
function listLinks({ operator, publicUrl }) {
  return [
    { text: operator.email, url: `mailto:${operator.email}` },
    { text: publicUrl + DELETION_PATH, url: DELETION_PATH },
  ].filter(({ text }) => text);
}

export function createLegalPageRouter(context) {
  const { configuration } = context;
  const router = Router().use(createDeletionPageRouter(context));
  for (const documentName of DOCUMENT_NAMES) {
    const path = `/${documentName}`;
    const navigation = { links: listLinks(configuration), translations: listTranslations(path) };
    router.get(path, setContentSecurityPolicy, (request, response) => {
      const document = getLegalDocument(documentName, getPageLanguage(request), configuration);
      sendPage(response, 'document', { document, ...navigation });
    });
  }
  return router;
}
