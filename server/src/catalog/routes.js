import express, { Router } from 'express';
import { APP_LANGUAGES } from '../http/api-contract.js';
import { sendLocalizedJson } from '../http/localization.js';
import { listPrintableRanges } from '../lettering/typography/printable-text.js';
import { ART_DIRECTORY, ART_ROUTE, computeArtVersion } from './catalog-art.js';
import { listCaptionLanguages, listStoryIdeas, listStyles, listTemplates } from './list-catalog.js';

export function createCatalogArtRouter() {
  return Router().use(
    ART_ROUTE,
    express.static(ART_DIRECTORY, { immutable: true, maxAge: '1y', redirect: false }),
  );
}

/** The catalog changes only with a deployment, so each translation is built once, at startup. */
function createListHandler(listEntries, artVersion) {
  const entriesByLanguage = new Map(
    APP_LANGUAGES.map((language) => [language, listEntries(language, artVersion)]),
  );
  return (request, response) =>
    sendLocalizedJson(response, (language) => entriesByLanguage.get(language));
}

function getPrintableCharacters(request, response) {
  response.set('Cache-Control', 'public, max-age=86400').json({ ranges: listPrintableRanges() });
}

export function createCatalogRouter() {
  const artVersion = computeArtVersion(ART_DIRECTORY);
  return Router()
    .get('/templates', createListHandler(listTemplates, artVersion))
    .get('/styles', createListHandler(listStyles, artVersion))
    .get('/caption-languages', createListHandler(listCaptionLanguages))
    .get('/printable-characters', getPrintableCharacters)
    .get('/story-ideas', createListHandler(listStoryIdeas));
}
