import { pick } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { hashJson } from '../infrastructure/hash-json.js';
import { runRenderTask } from '../pages/render-pool.js';
import { restoreFile } from './comic-files.js';
import { isRefunded } from './comic-status.js';
import { createKeyedQueues } from './keyed-queues.js';
import { LETTERING_FIELDS } from './panel-lettering.js';

export const PAGE_IMAGE_KINDS = ['page', 'preview', 'linkPreview', 'thumbnail'];

const STYLE_FIELDS = ['captionLang', 'styleId', 'subjectNames', 'panelCount'];
const PANEL_ART_FIELDS = ['index', 'artAspectRatio', 'heads', ...LETTERING_FIELDS];

// A refunded comic costs no credit, so its panels are not served in print quality.
const REFUNDED_PANEL_WIDTH = 384;

// One page keeps two cores busy. More at a time would take CPU time from the event loop.
const pageQueue = new PQueue({ concurrency: 1 });
// Each user has at most one page in pageQueue, so users alternate.
const getUserPageQueue = createKeyedQueues();
const renderQueue = new PQueue({ concurrency: 2 });
const imageCache = new LRUCache({
  maxSize: 32_000_000,
  ttl: 10 * 60_000,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  sizeCalculation: (image) => image.length,
  fetchMethod: (cacheKey, staleImage, { context: renderImage }) => renderQueue.add(renderImage),
});

/** Simultaneous calls with one `cacheKey` share one call of `renderImage`. */
export const readCachedImage = (cacheKey, renderImage) =>
  imageCache.fetch(cacheKey, { context: renderImage });

const getWidthLimit = (comic) => (isRefunded(comic) ? REFUNDED_PANEL_WIDTH : undefined);

function hashLetteringInputs(comic, panel, title = null) {
  const inputs = [
    pick(comic, STYLE_FIELDS),
    pick(panel, ['versionId', ...PANEL_ART_FIELDS]),
    getWidthLimit(comic),
    title,
  ];
  return hashJson(inputs).slice(0, 20);
}

export const getLetteredFileName = (comic, panel) =>
  `lettered-${panel.index}-${hashLetteringInputs(comic, panel)}.jpg`;

export const getThumbnailFileName = (comic, panel) =>
  `thumbnail-${hashLetteringInputs(comic, panel, comic.title)}.jpg`;

/** The panel as the pages directory takes it. `image` is null unless the panel is done. */
export async function loadPanelArt({ storage }, panel) {
  const image = panel.imageKey && (await storage.readFile(panel.imageKey));
  return { ...pick(panel, PANEL_ART_FIELDS), image };
}

export async function loadComicArt(context, comic) {
  return {
    ...pick(comic, [
      'title',
      'dedication',
      'coverPanelIndex',
      'episodeNumber',
      'leadIndex',
      ...STYLE_FIELDS,
    ]),
    // One for each subject, because the book lists the unnamed ones too.
    subjectNames: comic.subjects.map(({ name }) => name ?? ''),
    panels: await Promise.all(comic.panels.map((panel) => loadPanelArt(context, panel))),
  };
}

/** Resolves to an image for each of PAGE_IMAGE_KINDS. */
export function composePageImages(context, comic) {
  return getUserPageQueue(comic.userId).add(async () => {
    const art = await loadComicArt(context, comic);
    return pageQueue.add(() => runRenderTask('composePage', art, { scale: context.pageScale }));
  });
}

export function readPanelImage({ storage }, comic, panel) {
  const width = getWidthLimit(comic);
  if (!width) return storage.readFile(panel.imageKey);
  return readCachedImage(panel.imageKey, async () =>
    sharp(await storage.readFile(panel.imageKey))
      .resize({ width, withoutEnlargement: true })
      .toBuffer(),
  );
}

export function readLetteredPanel(context, comic, panel) {
  const options = { width: getWidthLimit(comic), scale: context.pageScale };
  return readCachedImage(getLetteredFileName(comic, panel), async () =>
    runRenderTask('letterPanel', comic, await loadPanelArt(context, panel), options),
  );
}

/** For a comic that has no stored thumbnail, because it has no page. */
export function readPanelThumbnail(context, comic, panel) {
  return readCachedImage(getThumbnailFileName(comic, panel), async () =>
    runRenderTask('createThumbnail', comic, await loadPanelArt(context, panel), {
      scale: context.pageScale,
    }),
  );
}

/**
 * Reads a stored image of `kind`, one of PAGE_IMAGE_KINDS. A missing one is composed again: a
 * backup can hold rows from before an edit and files from after it.
 */
export async function readPageImage(context, comic, kind) {
  const key = comic[`${kind}ImageKey`];
  const storedImage = await context.storage.readFileIfExists(key);
  if (storedImage) return storedImage;
  return readCachedImage(key, async () => {
    const content = (await composePageImages(context, comic))[kind];
    await restoreFile(context, comic, { key, content });
    return content;
  });
}
