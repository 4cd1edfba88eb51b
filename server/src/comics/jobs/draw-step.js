import { findStyle } from '../../catalog/styles.js';
import { requestPanelImage } from '../../models/draw-panel.js';
import { getPanelAspectRatio } from '../../pages/page-layout.js';
import { createFileKey } from '../comic-files.js';
import { getScriptToDraw, needsImage } from '../comic-status.js';
import { countDrawingUsers } from '../schedule-repository.js';
import { abandonPanels, recordAttempt, saveUnreviewedImage } from '../state/panel-state.js';
import { loadComicReferences } from './comic-references.js';
import { getFailureCode, isAmbiguousErrorPersistent } from './step-errors.js';

const FIRST_IMAGE_OVERDUE_SECONDS = 45;
const MIN_OVERDUE_SECONDS = 15;
const OVERDUE_FACTOR = 3;

/** Resolves to { image }, or to { failureCode } for a failed attempt. Throws on an outage. */
async function drawImage(context, job) {
  const { comic, payload, modelOptions } = job;
  const subjects = await loadComicReferences(context, comic);
  try {
    const image = await requestPanelImage(context.imageModel, {
      panel: getScriptToDraw(comic.panels[payload.index]),
      style: findStyle(comic.styleId),
      aspectRatio: getPanelAspectRatio(comic.panelCount),
      subjects,
      ...modelOptions,
    });
    return { image };
  } catch (error) {
    const isPersistentServerError = error.status === 500 && isAmbiguousErrorPersistent(job);
    const failureCode = isPersistentServerError ? 'render_failed' : getFailureCode(error);
    if (!failureCode) throw error;
    context.logger.warn({ error, comicId: comic.id, index: payload.index }, 'Panel attempt failed');
    return { failureCode };
  }
}

/** The factor by which sharing the image slots with other users lengthens each image's duration. */
async function getSlotContentionFactor({ configuration, database }) {
  return Math.max(1, (await countDrawingUsers(database)) / configuration.imageModelConcurrency);
}

/**
 * Holds an image slot, so it only stores the model's reply. The review step decodes it.
 * @type {import('./step-task.js').Step}
 */
export const drawStep = {
  usesPhotos: true,

  isDue(comic, { index, attempts }) {
    const panel = comic.panels.find((candidate) => candidate.index === index);
    return panel?.attempts === attempts && needsImage(panel);
  },

  getOverdueSeconds: ({ secondsPerImage }) =>
    secondsPerImage
      ? Math.max(MIN_OVERDUE_SECONDS, OVERDUE_FACTOR * secondsPerImage)
      : FIRST_IMAGE_OVERDUE_SECONDS,

  async runJob(context, job) {
    const { index } = job.payload;
    if (job.comic.waitReason === 'queue') await job.reportWait(null);
    const startTime = performance.now();
    const { image, failureCode } = await drawImage(context, job);
    if (!image) {
      await job.commitChange((transaction, comic) =>
        recordAttempt(transaction, comic, { index, failureCode }),
      );
      return;
    }

    const seconds = (performance.now() - startTime) / 1000;
    const secondsPerImage = seconds * (await getSlotContentionFactor(context));
    const imageKey = createFileKey(job.comic, `unreviewed-${index}`, 'bin');
    await job.commitChange(
      (transaction, comic) =>
        saveUnreviewedImage(transaction, comic, { index, imageKey, secondsPerImage }),
      { [imageKey]: image },
    );
  },

  // The outage would delay each later panel equally, so all panels that need an image fail.
  abandonJob: (context, job, failureCode) =>
    job.commitChange((transaction, comic) =>
      abandonPanels(transaction, comic, { panels: comic.panels.filter(needsImage), failureCode }),
    ),
};
