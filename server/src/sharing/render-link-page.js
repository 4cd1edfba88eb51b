import { basename } from 'node:path/posix';
import { PAGE_GRIDS } from '../http/api-contract.js';
import { isRightToLeft } from '../lettering/typography/languages.js';
import { getLinkPanelSize, LINK_MASTHEAD_SIZES } from '../pages/create-link-images.js';
import { LINK_PREVIEW } from '../pages/create-link-preview.js';
import { formatCredits } from '../pages/credits.js';
import { formatEpisodeLabel } from '../pages/episode-badge.js';
import { listTranscriptTexts } from '../pages/panel-transcript.js';
import { createPageRenderer } from '../web/render-page.js';
import { getLinkPath } from './share-links.js';

export const renderPage = createPageRenderer('sharing');

/** Lists what the page may show, so that the template cannot reach the owner or the photo. */
function createComicView(comic, publicUrl) {
  const { title, dedication, styleId, captionLang, panelCount } = comic;
  const path = getLinkPath(comic.shareSlug);
  // Chat apps cache a preview by its URL, so the URL changes with each edit.
  const previewVersion = basename(comic.linkPreviewImageKey, '.jpg');
  const panels = comic.panels.map((panel) => ({
    index: panel.index,
    texts: listTranscriptTexts(comic, panel).filter(Boolean),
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
    episodeLabel: formatEpisodeLabel(comic),
    description: credits || panels[0].texts.join(' '),
    url: publicUrl + path,
    direction: isRightToLeft(captionLang) ? 'rtl' : 'ltr',
    columnCount: PAGE_GRIDS[panelCount].columnCount,
    imageSize: getLinkPanelSize(panelCount),
    mastheadSizes: LINK_MASTHEAD_SIZES,
    preview: { ...LINK_PREVIEW, url: `${publicUrl}${path}/preview.jpg?version=${previewVersion}` },
  };
}

function renderView(viewName, { language, storeUrls, comic }) {
  const stores = Object.entries(storeUrls)
    .filter(([, url]) => url)
    .map(([name, url]) => ({ name, url }));
  return renderPage(viewName, { language, stores, comic });
}

export function renderComicPage(comic, language, { publicUrl, storeUrls }) {
  return renderView('comic', { language, storeUrls, comic: createComicView(comic, publicUrl) });
}

export function renderRevokedPage(language, { storeUrls }) {
  return renderView('revoked', { language, storeUrls });
}
