import PQueue from 'p-queue';
import { runRenderTask } from '../pages/render-pool.js';
import { createKeyedQueues } from './keyed-queues.js';

export const LETTERING_FIELDS = ['captionText', 'balloons', 'soundEffect'];

// Overflowing text takes up to a second, and a review waits for its own layout inside a transaction.
// Edits are therefore laid out one at a time, and users alternate.
const editLayoutQueue = new PQueue({ concurrency: 1 });
const getUserLayoutQueue = createKeyedQueues();

export function listPanelTexts({ captionText, balloons, soundEffect }) {
  return [captionText, ...balloons.map(({ text }) => text), soundEffect].filter(Boolean);
}

const getTextLength = (panel) => listPanelTexts(panel).join('').length;

const measureLettering = (comic, panel) => runRenderTask('measureLettering', comic, panel);

const measureEdit = (comic, panel) =>
  getUserLayoutQueue(comic.userId).add(() =>
    editLayoutQueue.add(() => measureLettering(comic, panel)),
  );

/** Resolves to the box of each of the panel's balloons. */
export async function layOutBalloons(comic, panel) {
  return (await measureLettering(comic, panel)).balloonBoxes;
}

/** A script, a translation or other art can overflow a panel, which must not block a shorter text. */
export async function isOverflowAccepted(comic, panel, lettering) {
  if (getTextLength(lettering) > getTextLength(panel)) return false;
  return !(await measureEdit(comic, panel)).isFitting;
}

/**
 * Lays `panel` out with a user's `lettering`. Resolves to { balloonBoxes, isFitting }, where
 * `isFitting` says whether the edit is accepted.
 */
export async function fitLettering(comic, panel, lettering) {
  const { balloonBoxes, isFitting } = await measureEdit(comic, { ...panel, ...lettering });
  return {
    balloonBoxes,
    isFitting: isFitting || (await isOverflowAccepted(comic, panel, lettering)),
  };
}
