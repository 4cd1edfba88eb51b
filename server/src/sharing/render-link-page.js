import { readFileSync } from 'node:fs';
import { basename } from 'node:path/posix';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { APP_LANGUAGES, PAGE_GRIDS } from '../http/api-contract.js';
import { isRightToLeft } from '../lettering/typography/languages.js';
import { LINK_PREVIEW } from '../pages/create-link-preview.js';
import { formatCredits } from '../pages/credits.js';
import { listPanelTexts } from '../pages/panel-transcript.js';
import { getPanelImageSize, MASTHEAD_SIZES } from './link-images.js';
import { getLinkPath } from './share-links.js';

const eta = new Eta({ views: fileURLToPath(new URL('views', import.meta.url)), cache: true });

const textByLanguage = new Map(
  APP_LANGUAGES.map((language) => [
    language,
    JSON.parse(readFileSync(new URL(`locales/${language}.json`, import.meta.url), 'utf8')),
  ]),
);

function createTranslator(language) {
  return (key, values) =>
    textByLanguage.get(language)[key].replace(/\{(\w+)\}/g, (match, name) => values[name]);
}

/** Lists what the page may show, so that the template cannot reach the owner or the photo. */
function createComicView(comic, publicUrl) {
  const { title, dedication, styleId, captionLang, panelCount } = comic;
  const path = getLinkPath(comic.shareSlug);
  // Chat apps cache a preview by its URL, so the URL changes with each edit.
  const previewVersion = basename(comic.linkPreviewImageKey, '.jpg');
  const panels = comic.panels.map((panel) => ({
    index: panel.index,
    texts: listPanelTexts(comic, panel).filter(Boolean),
    isDrawn: panel.status === 'done',
  }));
  const credits = formatCredits(comic);
  return {
    title,
    dedication,
    styleId,
    captionLang,
    panelCount,
    path,
    panels,
    credits,
    description: credits || panels[0].texts.join(' '),
    url: publicUrl + path,
    direction: isRightToLeft(captionLang) ? 'rtl' : 'ltr',
    columnCount: PAGE_GRIDS[panelCount].columnCount,
    imageSize: getPanelImageSize(panelCount),
    mastheadSizes: MASTHEAD_SIZES,
    preview: { ...LINK_PREVIEW, url: `${publicUrl}${path}/preview.jpg?version=${previewVersion}` },
  };
}

function renderView(viewName, { language, storeUrls, comic }) {
  const translate = createTranslator(language);
  const stores = Object.entries(storeUrls)
    .filter(([, url]) => url)
    .map(([storeName, url]) => ({ label: translate(storeName), url }));
  return eta.render(viewName, { language, translate, stores, comic });
}

export function renderComicPage(comic, language, { publicUrl, storeUrls }) {
  return renderView('comic', { language, storeUrls, comic: createComicView(comic, publicUrl) });
}

export function renderRevokedPage(language, { storeUrls }) {
  return renderView('revoked', { language, storeUrls });
}
