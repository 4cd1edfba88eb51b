import { assertPrintableText } from '../photos/printable-text.js';
import { renderPanelPreview } from './comic-art.js';
import { assertHasPage } from './comic-status.js';
import { getOwnedComic } from './owned-comic.js';
import { listPanelTexts } from './panel-lettering.js';
import { revisePanel } from './revise-comic.js';
import { serializeBalloons } from './serialize-comic.js';

/** Letters panel `index` as an edit with `changes` would, and stores nothing. */
export async function previewPanel(context, reference, { index, changes }) {
  await context.rateLimiter.consume('panelPreviewByUser', reference.userId);
  const comic = await getOwnedComic(context.database, reference);
  assertHasPage(comic);
  assertPrintableText(listPanelTexts({ balloons: [], ...changes }));
  const { panel, isFitting } = revisePanel(comic, index, changes);
  const image = await renderPanelPreview(context, comic, panel);
  return {
    isFitting,
    balloons: serializeBalloons(panel),
    imageDataUri: `data:image/jpeg;base64,${image.toString('base64')}`,
  };
}
