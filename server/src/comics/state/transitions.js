// This directory makes every change of a comic's state. Its functions take a transaction and the
// comic that the transaction has locked, and queue the jobs that the new state needs.
import { updateComic } from '../comic-repository.js';
import { WAITING_PANELS } from '../schedule-repository.js';

const RUNNING_STAGES = ['queue', 'script', 'script_check', 'panels', 'page'];

/** `stage` is what the comic's render, redo or redraw does now, and null when none runs. */
const TRANSITIONS = {
  startScript: { from: ['queue'], to: 'script' },
  saveScript: { from: ['script'], to: 'script_check' },
  publishScript: { from: ['script_check'], to: 'panels' },
  endPanels: { from: ['panels'], to: 'page' },
  finishRender: { from: ['page'], to: null },
  reopenPanels: { from: [null, 'panels', 'page'], to: 'panels' },
  failRender: { from: RUNNING_STAGES, to: null },
  cancelRender: { from: RUNNING_STAGES, to: null },
};

export const INITIAL_STATE = { status: 'queued', stage: 'queue', waitReason: 'queue' };
export const APPROVED_SCRIPT_STATE = { status: 'rendering', stage: 'script' };

/** Saves a change that shows the comic to be advancing, and so no longer waiting. */
export function saveProgress(transaction, comic, changes) {
  return updateComic(transaction, comic.id, { waitReason: null, ...changes });
}

export function applyTransition(transaction, comic, { transition, ...changes }) {
  const { from, to } = TRANSITIONS[transition];
  if (!from.includes(comic.stage)) {
    throw new Error(`Transition ${transition} is invalid at stage ${comic.stage} of ${comic.id}.`);
  }
  return saveProgress(transaction, comic, { ...changes, stage: to });
}

export async function setWaitReason(transaction, comic, waitReason) {
  if (comic.waitReason !== waitReason) await updateComic(transaction, comic.id, { waitReason });
}

/** Marks the comics that wait for an image slot. A skipped comic's lock holder reschedules. */
export async function markWaitingComics(transaction) {
  await transaction.raw(
    `update comics set wait_reason = 'queue', revision = revision + 1 where id in (
       select comics.id from ${WAITING_PANELS} and wait_reason is null
       for no key update of comics skip locked
     )`,
  );
}
