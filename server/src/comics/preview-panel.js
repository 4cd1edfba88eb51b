import { omit, once } from 'es-toolkit';
import Piscina from 'piscina';
import { ApiError } from '../http/api-error.js';
import { assertPrintableText } from '../photos/printable-text.js';
import { loadPanelArt } from './comic-art.js';
import { assertHasPage } from './comic-status.js';
import { getOwnedComic } from './owned-comic.js';
import { listPanelTexts } from './panel-lettering.js';
import { resolvePanelEdit } from './revise-comic.js';
import { serializeBalloons } from './serialize-comic.js';

const MAX_WAITING_PREVIEWS = 16;

// A layout of too much text takes up to half a second, and users send one as they type.
const getPool = once(
  () =>
    new Piscina({
      filename: new URL('preview-worker.js', import.meta.url).href,
      name: 'renderPreview',
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: 10 * 60_000,
    }),
);

function renderPreviewInWorker(task) {
  if (getPool().queueSize >= MAX_WAITING_PREVIEWS) {
    const error = new ApiError(503, 'server_busy', `${MAX_WAITING_PREVIEWS} previews are waiting.`);
    throw Object.assign(error, { retryAfterSeconds: 1 });
  }
  return getPool().run(task);
}

/** Letters panel `index` as an edit with `changes` would, and stores nothing. */
export async function previewPanel(context, reference, { index, changes }) {
  await context.rateLimiter.consume('panelPreviewByUser', reference.userId);
  const comic = await getOwnedComic(context.database, reference);
  assertHasPage(comic);
  const { panel, lettering } = resolvePanelEdit(comic, index, changes);
  assertPrintableText(listPanelTexts({ balloons: [], ...changes }));
  const { balloonBoxes, ...preview } = await renderPreviewInWorker({
    panel,
    lettering,
    comic: omit(comic, ['panels']),
    art: (await loadPanelArt(context, panel)).image,
    scale: context.pageScale,
  });
  return { ...preview, balloons: serializeBalloons({ ...panel, ...lettering, balloonBoxes }) };
}
