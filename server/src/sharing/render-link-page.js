import { readFileSync } from 'node:fs';
import { basename } from 'node:path/posix';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { APP_LANGUAGES, PAGE_GRIDS } from '../http/api-contract.js';
import { LINK_PREVIEW } from '../pages/create-link-preview.js';
import { formatNames } from '../pages/format-names.js';
import { hyphenateLongWords } from '../lettering/typography/line-breaks.js';
import {
  getCaptionTypeface,
  hasAllLetters,
  isRightToLeft,
} from '../lettering/typography/typefaces.js';
import { getPanelImageSize } from './panel-images.js';
import { getLinkPath } from './share-links.js';

const LONG_TITLE_LENGTH = 28;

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
function createComicView(comic, { language, publicUrl }) {
  const { title, captionLang, panelCount } = comic;
  const path = getLinkPath(comic.shareSlug);
  // Chat apps cache a preview by its URL, so the URL changes with each edit.
  const previewVersion = basename(comic.linkPreviewImageKey, '.jpg');
  return {
    title,
    hyphenatedTitle: hyphenateLongWords(title, captionLang),
    hasLongTitle: title.length > LONG_TITLE_LENGTH,
    captionLang,
    panelCount,
    path,
    url: publicUrl + path,
    names: formatNames(comic.subjectNames, language),
    direction: isRightToLeft(captionLang) ? 'rtl' : 'ltr',
    hasComicTitleFont: hasAllLetters('Bangers', title),
    hasComicCaptionFont: getCaptionTypeface(captionLang).families[0] === 'Comic Relief',
    columnCount: PAGE_GRIDS[panelCount].columnCount,
    imageSize: getPanelImageSize(panelCount),
    preview: { ...LINK_PREVIEW, url: `${publicUrl}${path}/preview.jpg?version=${previewVersion}` },
    panels: comic.panels.map(({ index, status, captionText }) => ({
      index,
      captionText,
      hyphenatedCaption: hyphenateLongWords(captionText, captionLang),
      isDrawn: status === 'done',
    })),
  };
}

export function renderComicPage(comic, { language, publicUrl }) {
  const view = createComicView(comic, { language, publicUrl });
  return eta.render('comic', { language, translate: createTranslator(language), comic: view });
}

export function renderRevokedPage(language) {
  return eta.render('revoked', { language, translate: createTranslator(language) });
}
