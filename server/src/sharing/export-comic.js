import { loadComicArt, loadPanelArt, readPageImage } from '../comics/comic-art.js';
import { listSeriesEpisodes } from '../comics/comic-repository.js';
import { ApiError } from '../http/api-error.js';
import { findCoverPanel } from '../pages/cover-panel.js';
import { PAPER_SIZES } from '../pages/page-layout.js';
import { getPrintedStrings } from '../pages/printed-strings.js';
import { runRenderTask, streamSeriesBookPdf } from '../pages/render-pool.js';
import { createFileName } from './file-name.js';

// Each export takes a comic that has a page, and returns `{ fileName, content }`. The content is a
// Buffer, or a stream for a series.

const COVER_PREVIEW_WIDTH = 900;
const SOCIAL_FORMAT_LABELS = { portrait: '4x5', story: '9x16' };

function loadDrawnPanel(context, comic, panelIndex) {
  const panel = comic.panels[panelIndex];
  if (!panel?.imageKey) {
    throw new ApiError(404, 'not_found', `The comic has no art at panelIndex ${panelIndex}.`);
  }
  return loadPanelArt(context, panel);
}

const getEpisodeFields = ({ series }) => ({ hasSequel: series.episodeCount > 1 });

const getBookLabel = ({ captionLang }) => getPrintedStrings(captionLang).book;

export async function exportPage(context, comic, { paperSize }) {
  const pageImage = await readPageImage(context, comic, 'page');
  return {
    fileName: createFileName(comic.title, 'pdf'),
    content: await runRenderTask('createPagePdf', comic, pageImage, paperSize),
  };
}

export async function exportBook(context, comic, { paperSize }) {
  const book = { ...(await loadComicArt(context, comic)), ...getEpisodeFields(comic) };
  return {
    fileName: createFileName(comic.title, 'pdf', getBookLabel(comic)),
    content: await runRenderTask('createBookPdf', book, paperSize),
  };
}

/**
 * The episodes of a series' book, and the fields in which its front pages differ from those of
 * `comic`. Undefined when `comic` is the only episode.
 */
async function findSeries({ database }, comic) {
  const episodes = (await listSeriesEpisodes(database, comic)).filter(
    ({ isTakenDown }) => !isTakenDown,
  );
  if (episodes.length < 2) return undefined;
  return { episodes, frontFields: { title: episodes[0].title, episodeNumber: null } };
}

async function* loadEpisodes(context, episodes) {
  for (const episode of episodes) yield loadComicArt(context, episode);
}

export async function exportSeriesBook(context, comic, { paperSize }) {
  const { episodes, frontFields } = (await findSeries(context, comic)) ?? {};
  if (!episodes) return exportBook(context, comic, { paperSize });
  const series = { ...(await loadComicArt(context, comic)), ...frontFields };
  const episodeRange = `${episodes[0].episodeNumber}-${episodes.at(-1).episodeNumber}`;
  const label = `${getBookLabel(comic)}, ${episodeRange}`;
  return {
    fileName: createFileName(series.title, 'pdf', label),
    content: streamSeriesBookPdf(series, loadEpisodes(context, episodes), paperSize),
  };
}

export async function exportCover(context, comic, { layout, paperSize, panelIndex }) {
  const panel = await loadDrawnPanel(context, comic, panelIndex ?? findCoverPanel(comic).index);
  const series = layout === 'series' ? await findSeries(context, comic) : undefined;
  const book = { ...comic, ...(series?.frontFields ?? getEpisodeFields(comic)) };
  const options = { size: PAPER_SIZES[paperSize], width: COVER_PREVIEW_WIDTH };
  const content = await runRenderTask('createCoverImage', book, panel, options);
  return { fileName: createFileName(comic.title, 'jpg', getBookLabel(comic)), content };
}

export async function exportSocialImage(context, comic, { format, panelIndex }) {
  const label = SOCIAL_FORMAT_LABELS[format];
  if (panelIndex === undefined) {
    const pageImage = await readPageImage(context, comic, 'preview');
    return {
      fileName: createFileName(comic.title, 'jpg', label),
      content: await runRenderTask('createSocialPageImage', comic, pageImage, format),
    };
  }
  const panel = await loadDrawnPanel(context, comic, panelIndex);
  return {
    fileName: createFileName(comic.title, 'jpg', `${panelIndex + 1}, ${label}`),
    content: await runRenderTask('createSocialPanelImage', comic, panel, format),
  };
}
