import { findStyle } from '../../catalog/styles.js';
import { combineHeadBoxes } from '../../lettering/head-boxes.js';
import { ModelResponseError } from '../../models/clients/model-errors.js';
import { preparePanelImage } from '../../models/draw-panel.js';
import { reviewPanel } from '../../models/prompts/review-panel.js';
import { getPanelAspectRatio } from '../../pages/page-layout.js';
import { createFileKey } from '../comic-files.js';
import { getScriptToDraw, isUnsettled } from '../comic-status.js';
import { abandonPanels, recordAttempt } from '../state/panel-state.js';
import { loadComicReferences } from './comic-references.js';
import { isAmbiguousErrorPersistent } from './step-errors.js';

function logFailedAttempt({ logger }, { payload: { comicId, index } }, error) {
  logger.warn({ error, comicId, index }, 'Panel attempt failed');
}

/** Resolves to a JPEG, or to undefined for a blank, tiny or undecodable image or the photo itself. */
async function loadDrawnImage(context, job, options) {
  const rawImage = await context.storage.readFile(job.payload.imageKey);
  try {
    return await preparePanelImage(rawImage, options);
  } catch (error) {
    if (!(error instanceof ModelResponseError)) throw error;
    return logFailedAttempt(context, job, error);
  }
}

/** Resolves to the review, or to undefined when it keeps failing for this image. */
async function requestReview(context, job, { image, subjects }) {
  const { comic, payload, modelOptions } = job;
  try {
    return await reviewPanel(context.storyModel, {
      image,
      subjects,
      panel: getScriptToDraw(comic.panels[payload.index]),
      style: findStyle(comic.styleId),
      ...modelOptions,
    });
  } catch (error) {
    if (!(error instanceof ModelResponseError) && error.status !== 500) throw error;
    // As a plain Error, it is retried like an outage.
    if (!isAmbiguousErrorPersistent(job)) throw new Error(error.message, { cause: error });
    return logFailedAttempt(context, job, error);
  }
}

/** Resolves to the outcome that recordAttempt takes, and the `files` to store with it. */
async function evaluateImage(context, job) {
  const { comic, payload } = job;
  const subjects = await loadComicReferences(context, comic);
  const aspectRatio = getPanelAspectRatio(comic.panelCount);
  const image = await loadDrawnImage(context, job, { aspectRatio, subjects });
  if (!image) return { failureCode: 'render_failed' };

  const [review, faceBoxes] = await Promise.all([
    requestReview(context, job, { image, subjects }),
    context.subjectDetector.detectDrawnFaces(image),
  ]);
  if (review && !review.isSafe) return { failureCode: 'unsafe' };
  if (!review?.isUsable) return { failureCode: 'render_failed' };

  const imageKey = createFileKey(comic, `panel-${payload.index}`);
  return {
    isAcceptable: review.isAcceptable,
    files: { [imageKey]: image },
    version: {
      imageKey,
      script: comic.panels[payload.index].redraw?.script,
      artAspectRatio: aspectRatio,
      reviewScore: review.score,
      heads: combineHeadBoxes({ faceBoxes, subjectBoxes: review.subjectBoxes, subjects }),
    },
  };
}

/**
 * Runs while the next panel is drawn.
 * @type {import('./step-task.js').Step}
 */
export const reviewStep = {
  usesPhotos: true,

  isDue: (comic, { imageKey }) =>
    comic.panels.some((panel) => panel.unreviewedImageKey === imageKey),

  async runJob(context, job) {
    const startTime = performance.now();
    const { files, ...outcome } = await evaluateImage(context, job);
    const secondsPerReview = (performance.now() - startTime) / 1000;
    const attempt = { ...outcome, index: job.payload.index, secondsPerReview };
    await job.commitChange(
      (transaction, comic) => recordAttempt(transaction, comic, attempt),
      files,
    );
  },

  // No other panel could be reviewed either.
  abandonJob: (context, job, failureCode) =>
    job.commitChange((transaction, comic) =>
      abandonPanels(transaction, comic, { panels: comic.panels.filter(isUnsettled), failureCode }),
    ),
};
