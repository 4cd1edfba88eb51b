import { getLanguageName } from '../catalog/caption-languages.js';
import { APP_LANGUAGES } from '../http/api-contract.js';
import { negotiateLanguage } from '../http/localization.js';
import { createPageRenderer } from '../web/render-page.js';

const renderPage = createPageRenderer('legal');

/** `?lang=` overrides Accept-Language, so that a store's listing can link to one translation. */
export function getPageLanguage(request) {
  const { lang } = request.query;
  return APP_LANGUAGES.includes(lang) ? lang : negotiateLanguage(request);
}

/** Links to the page at `path` in each language. */
export function listTranslations(path) {
  return APP_LANGUAGES.map((code) => ({
    code,
    name: getLanguageName(code, code),
    url: `${path}?lang=${code}`,
  }));
}

export function sendPage(response, viewName, data) {
  const language = getPageLanguage(response.req);
  const languageQuery = response.req.query.lang === language ? `?lang=${language}` : '';
  response
    .vary('Accept-Language')
    .set('Content-Language', language)
    .send(renderPage(viewName, { language, languageQuery, ...data }));
}
