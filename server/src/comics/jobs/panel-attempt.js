import { findStyle } from '../../catalog/styles.js';
import { writeComicImage } from '../comic-files.js';
import { updatePanel } from '../comic-repository.js';
import { ModelRefusalError, ModelResponseError } from '../../models/clients/model-errors.js';
import { getPanelAspectRatio } from '../../pages/page-layout.js';
import { drawPanel } from '../../models/draw-panel.js';
import { reviewPanel } from '../../models/prompts/review-panel.js';

// A 500 from the image model, or an invalid review, can mean an outage or this one request.
// It counts as an outage until it has lasted about 10 s.
const AMBIGUOUS_ERROR_JOB_ATTEMPTS = 3;

function isFailedAttempt(error, attemptNumber) {
  if (error instanceof ModelResponseError || error instanceof ModelRefusalError) return true;
  return error.status === 500 && attemptNumber >= AMBIGUOUS_ERROR_JOB_ATTEMPTS;
}

/** Returns the image, or undefined when the model gave none. Throws on an outage. */
async function drawImage(context, { comic, signal, attemptNumber }, { panel, references }) {
  const request = {
    ...references,
    panel: panel.script,
    style: findStyle(comic.styleId),
    aspectRatio: getPanelAspectRatio(comic.panelCount),
    signal,
  };
  try {
    return await context.imageModelSemaphore.runWithPermit(
      () => drawPanel(context.imageModel, request),
      signal,
    );
  } catch (error) {
    if (!isFailedAttempt(error, attemptNumber)) throw error;
    context.logger.warn({ error, comicId: comic.id, index: panel.index }, 'Panel attempt failed');
    return undefined;
  }
}

/** Returns the review, or undefined when it keeps failing for this image. Throws on an outage. */
async function reviewImage(context, { comic, signal, attemptNumber }, { image, panel, subjects }) {
  try {
    return await reviewPanel(context.storyModel, { image, panel: panel.script, subjects, signal });
  } catch (error) {
    const isInvalidReply = error instanceof ModelResponseError;
    if (!isInvalidReply || attemptNumber < AMBIGUOUS_ERROR_JOB_ATTEMPTS) throw error;
    context.logger.warn({ error, comicId: comic.id, index: panel.index }, 'Panel review failed');
    return undefined;
  }
}

function storeUnreviewedImage({ storage }, job, image) {
  return job.commitChange(async (transaction, comic) => {
    const name = `panel-${job.payload.index}`;
    const unreviewedImageKey = await writeComicImage(storage, comic, { name, content: image });
    await updatePanel(transaction, job.payload, { unreviewedImageKey });
    return unreviewedImageKey;
  });
}

/**
 * Draws and reviews one image, and returns `{ imageKey, review }`, or `{}` when there is no image.
 * The image is stored, so that a review that cannot run is repeated without drawing again.
 */
export async function runPanelAttempt(context, job, { panel, references }) {
  const storedKey = panel.unreviewedImageKey;
  const image = storedKey
    ? await context.storage.readFile(storedKey)
    : await drawImage(context, job, { panel, references });
  if (!image) return {};

  const storing = storedKey ?? storeUnreviewedImage(context, job, image);
  const reviewing = reviewImage(context, job, { image, panel, subjects: references.subjects });
  // Neither failure may end the job while the other operation is still running.
  await Promise.allSettled([storing, reviewing]);
  return { imageKey: await storing, review: await reviewing };
}
