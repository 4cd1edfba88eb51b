import { writeComicImage } from '../comic-files.js';
import { findComic, findPanel, updateComic, updatePanel } from '../comic-repository.js';
import { filterPanels } from '../comic-status.js';
import { createThumbnail } from '../../pages/create-thumbnail.js';
import { loadComicReferences } from './comic-references.js';
import { runPanelAttempt } from './panel-attempt.js';
import { enqueueFinish, enqueuePanel } from './render-jobs.js';
import { failComic, hasTooManyFailedPanels } from './settle-comic.js';

export const MAX_PANEL_ATTEMPTS = 2;

async function saveThumbnail({ storage }, transaction, { comic, imageKey }) {
  const content = await createThumbnail(await storage.readFile(imageKey));
  const thumbnailImageKey = await writeComicImage(storage, comic, { name: 'thumbnail', content });
  await updateComic(transaction, comic.id, { thumbnailImageKey });
}

/** A panel is done when any attempt gave a safe image, even one with a poor likeness. */
async function settlePanel(transaction, { comic, index, imageKey }) {
  await updatePanel(
    transaction,
    { comicId: comic.id, index },
    {
      status: imageKey ? 'done' : 'failed',
      unreviewedImageKey: null,
      finishedAt: transaction.fn.now(),
    },
  );
  await updateComic(transaction, comic.id);
}

async function continueRender(transaction, comicId) {
  const comic = await findComic(transaction, { id: comicId });
  const [nextPanel] = filterPanels(comic, 'pending');
  if (hasTooManyFailedPanels(comic)) await failComic(transaction, comic);
  else if (nextPanel) await enqueuePanel(transaction, { comicId, index: nextPanel.index });
  else await enqueueFinish(transaction, comicId);
}

/** Returns true when the panel needs another attempt. */
function recordAttempt(context, job, { panel, imageKey, review }) {
  const { index } = panel;
  const isBestImage =
    review?.isSafe && (!panel.imageKey || review.isAcceptable || review.score > panel.reviewScore);
  const changes = {
    attempts: panel.attempts + 1,
    unreviewedImageKey: null,
    ...(isBestImage && { imageKey, reviewScore: review.score }),
  };
  const isFinal = (review?.isSafe && review.isAcceptable) || changes.attempts >= MAX_PANEL_ATTEMPTS;

  return job.commitChange(async (transaction, comic) => {
    // A duplicate of this job recorded the attempt first, and carries on from there.
    if (comic.panels[index].attempts !== panel.attempts) return false;
    await updatePanel(transaction, job.payload, changes);
    if (!isFinal) return true;
    const bestImageKey = isBestImage ? imageKey : panel.imageKey;
    await settlePanel(transaction, { comic, index, imageKey: bestImageKey });
    if (bestImageKey && !comic.thumbnailImageKey) {
      await saveThumbnail(context, transaction, { comic, imageKey: bestImageKey });
    }
    await continueRender(transaction, comic.id);
    return false;
  });
}

/** @type {import('./render-step.js').RenderStep} */
export const panelStep = {
  // Only a running render or a redo leaves a panel pending.
  isDue: (comic, { index }) => comic.panels[index]?.status === 'pending',

  async run(context, job) {
    const references = await loadComicReferences(context, job.comic);
    let needsAttempt = true;
    while (needsAttempt) {
      const panel = await findPanel(context.database, job.payload);
      if (panel?.status !== 'pending') return;
      const result = await runPanelAttempt(context, job, { panel, references });
      needsAttempt = await recordAttempt(context, job, { panel, ...result });
    }
  },

  // The outage would hold up each later panel just as long, so they all end here.
  // It can be an outage of the storage, so this touches no file.
  abandon: (context, { commitChange }) =>
    commitChange(async (transaction, comic) => {
      for (const { index, imageKey } of filterPanels(comic, 'pending')) {
        await settlePanel(transaction, { comic, index, imageKey });
      }
      await continueRender(transaction, comic.id);
    }),
};
