import sharp from 'sharp';
import { findCoverPanel } from '../cover-panel.js';
import { drawCover } from '../cover.js';
import { layOutPanels } from '../letter-panel.js';
import { PAPER_SIZES } from '../page-layout.js';
import { createPdf, generatePdf } from '../pdf/pdf-document.js';
import { setOutputColors } from '../raster.js';
import { getTheme } from '../themes/themes.js';
import { drawCharactersPage, listCharacters } from './characters-page.js';
import { drawClosingPage } from './closing-page.js';
import { drawDedicationPage } from './dedication-page.js';
import { drawEpisodePage } from './episode-page.js';
import { drawStoryPage, groupPanelsByPage } from './story-page.js';

/** For all panels together, so that a book stays under the 10 MB that mail servers accept. */
const ART_BYTE_LIMIT = 8_500_000;
const REDUCED_ART_SIZE = { width: 1400, height: 1400, fit: 'inside', withoutEnlargement: true };

/** The stored JPEG itself, unless it exceeds its share of the limit or has to be gray. */
async function prepareArt(comic, image) {
  const isOversized = image.length > ART_BYTE_LIMIT / comic.panelCount;
  if (!isOversized && !getTheme(comic).isMonochrome) return image;
  return setOutputColors(comic, sharp(image).resize(REDUCED_ART_SIZE))
    .jpeg({ quality: isOversized ? 78 : 90 })
    .toBuffer();
}

/** The comic with each panel's `layout`, and its `image` as the book embeds it. */
async function prepareComic(comic) {
  const panels = await Promise.all(
    comic.panels.map(async (panel) => ({
      ...panel,
      image: panel.image && (await prepareArt(comic, panel.image)),
    })),
  );
  return { ...comic, panels: await layOutPanels({ ...comic, panels }) };
}

// Each page is drawn when the PDF writer asks for it, so that only one is in memory.

function* drawFrontPages(comic, size) {
  yield drawCover(comic, findCoverPanel(comic), size);
  if (comic.dedication) yield drawDedicationPage(comic, size);
  const characters = listCharacters(comic);
  if (characters.length > 0) yield drawCharactersPage(comic, characters, size);
}

function* drawStoryPages(comic, { size, firstPageNumber }) {
  for (const [index, panels] of groupPanelsByPage(comic).entries()) {
    yield drawStoryPage(comic, panels, { size, pageNumber: firstPageNumber + index });
  }
}

function* drawEpisodePages(episode, options) {
  yield drawEpisodePage(episode, options.size);
  yield* drawStoryPages(episode, options);
}

/** A theme's own colors are gray already, but those of emoji are not. */
function* setColorMode(comic, pages) {
  for (const page of pages) yield { ...page, isMonochrome: getTheme(comic).isMonochrome };
}

function* drawBookPages(comic, size) {
  yield* drawFrontPages(comic, size);
  yield* drawStoryPages(comic, { size, firstPageNumber: 1 });
  yield drawClosingPage(comic, size);
}

async function* drawSeriesPages(series, episodes, size) {
  yield* setColorMode(series, drawFrontPages(await prepareComic(series), size));
  let episode;
  let firstPageNumber = 1;
  for await (const comic of episodes) {
    episode = await prepareComic(comic);
    yield* setColorMode(episode, drawEpisodePages(episode, { size, firstPageNumber }));
    firstPageNumber += groupPanelsByPage(episode).length;
  }
  yield* setColorMode(episode, [drawClosingPage({ ...episode, episodeNumber: null }, size)]);
}

/** The book of a comic whose images are loaded, on 'a4' or 'letter' paper. */
export async function createBookPdf(comic, paperSize) {
  const pages = drawBookPages(await prepareComic(comic), PAPER_SIZES[paperSize]);
  return createPdf(comic, setColorMode(comic, pages), paperSize);
}

/**
 * Yields the bytes of a series' book. `series` is the comic that gives the cover, the dedication
 * and the characters. `episodes` is an async iterable of comics, of which this keeps one at a time.
 */
export function generateSeriesBookPdf(series, episodes, paperSize) {
  const pages = drawSeriesPages(series, episodes, PAPER_SIZES[paperSize]);
  return generatePdf(series, pages, { paperSize, reusesImages: false });
}
