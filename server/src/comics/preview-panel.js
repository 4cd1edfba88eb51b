import { runRenderTask } from '../pages/render-pool.js';
import { assertPrintableText } from '../photos/printable-text.js';
import { loadPanelArt } from './comic-art.js';
import { assertHasPage } from './comic-status.js';
import { runInLayoutQueue } from './layout-queue.js';
import { getOwnedComic } from './owned-comic.js';
import { isOverflowAccepted, listPanelTexts } from './panel-lettering.js';
import { resolvePanelEdit } from './revise-comic.js';
import { serializeBalloons } from './serialize-comic.js';

// The editor loads a preview for each pause in typing.
const PREVIEW_WIDTH = 720;

async function renderPreview(context, comic, { panel, lettering, editedPanel }) {
  const options = { width: PREVIEW_WIDTH, scale: context.pageScale };
  const preview = await runRenderTask('previewLettering', comic, editedPanel, options);
  const { image, balloonBoxes, isFitting } = preview;
  return {
    imageDataUri: `data:image/jpeg;base64,${image.toString('base64')}`,
    isFitting: isFitting || (await isOverflowAccepted(comic, panel, lettering)),
    balloons: serializeBalloons({ ...panel, ...lettering, balloonBoxes }),
  };
}

/** Letters panel `index` as an edit with `changes` would, and stores nothing. */
export async function previewPanel(context, reference, { index, changes, signal }) {
  await context.rateLimiter.consumeLimit('panelPreviewByUser', reference.userId);
  const comic = await getOwnedComic(context.database, reference);
  assertHasPage(comic);
  const { panel, lettering } = resolvePanelEdit(comic, index, changes);
  assertPrintableText(listPanelTexts({ balloons: [], ...changes }));
  // Outside the queue, whose only slot must not wait for the storage.
  const editedPanel = await loadPanelArt(context, { ...panel, ...lettering });
  return runInLayoutQueue({ userId: reference.userId, signal }, () =>
    renderPreview(context, comic, { panel, lettering, editedPanel }),
  );
}
