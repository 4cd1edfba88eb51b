import { randomUUID } from 'node:crypto';
import { countBy, maxBy, pick } from 'es-toolkit';
import { findComic } from '../comic-repository.js';
import {
  filterPanels,
  hasPage,
  isInProgress,
  isUnsettled,
  MAX_PANEL_ATTEMPTS,
} from '../comic-status.js';
import {
  enqueueFilePruning,
  enqueuePage,
  enqueueReview,
  enqueueSceneRewrite,
  enqueueScheduling,
} from '../enqueue-jobs.js';
import { layOutBalloons } from '../panel-lettering.js';
import {
  acceptCandidate,
  saveBetterCandidate,
  updatePanel,
  updateVersion,
} from '../panel-repository.js';
import { failRender } from './render-state.js';
import { getUpdateFailureCode } from './text-state.js';
import { applyTransition, saveProgress } from './transitions.js';

function getMostFrequentFailureCode(failedPanels) {
  const counts = countBy(failedPanels, (panel) => panel.failureCode ?? 'render_failed');
  return maxBy(Object.keys(counts), (failureCode) => counts[failureCode]);
}

async function advanceRender(transaction, comicId) {
  const comic = await findComic(transaction, { id: comicId });
  const failedPanels = filterPanels(comic, 'failed');
  // A page needs at least half of its panels.
  if (failedPanels.length > comic.panelCount / 2) {
    await failRender(transaction, comic, getMostFrequentFailureCode(failedPanels));
  } else if (!comic.panels.some(isUnsettled)) {
    await applyTransition(transaction, comic, { transition: 'endPanels' });
    await enqueuePage(transaction, comicId);
  }
}

/** A panel is done when any attempt gave a usable image, even one with a weak likeness. */
async function settlePanel(transaction, comic, { index, failureCode }) {
  const panelReference = { comicId: comic.id, index };
  const { redraw } = comic.panels[index];
  const version = await acceptCandidate(transaction, panelReference);
  if (version) {
    await updatePanel(transaction, panelReference, {
      status: 'done',
      versionId: version.id,
      balloonBoxes: await layOutBalloons(comic, { ...comic.panels[index], ...version }),
      unreviewedImageKey: null,
      failureCode: null,
      redraw: null,
    });
    await saveProgress(transaction, comic, { isPageStale: true });
  } else if (redraw) {
    await updatePanel(transaction, panelReference, {
      attempts: redraw.previousAttempts,
      unreviewedImageKey: null,
      failureCode: null,
      redraw: null,
      redrawFailureCode: failureCode,
    });
    await saveProgress(transaction, comic, {});
  } else {
    const changes = { status: 'failed', unreviewedImageKey: null, failureCode };
    await updatePanel(transaction, panelReference, changes);
    const updateFailureCode = hasPage(comic) ? getUpdateFailureCode(failureCode) : null;
    await saveProgress(transaction, comic, { updateFailureCode });
  }
}

export async function saveUnreviewedImage(
  transaction,
  comic,
  { index, imageKey, secondsPerImage },
) {
  const panelReference = { comicId: comic.id, index };
  await updatePanel(transaction, panelReference, { unreviewedImageKey: imageKey });
  await saveProgress(transaction, comic, { secondsPerImage });
  if (comic.stage === 'panels') await enqueueReview(transaction, { ...panelReference, imageKey });
}

/**
 * Ends one attempt at panel `index`. A usable image comes as `version`, and ends the panel if
 * `isAcceptable`. Without one, `failureCode` says why.
 */
export async function recordAttempt(transaction, comic, attempt) {
  const { index, version, isAcceptable, secondsPerReview } = attempt;
  const panel = comic.panels[index];
  const panelReference = { comicId: comic.id, index };
  const attempts = panel.attempts + 1;
  const failureCode = panel.failureCode === 'unsafe' ? 'unsafe' : (attempt.failureCode ?? null);

  if (version) await saveBetterCandidate(transaction, panelReference, version);
  await updatePanel(transaction, panelReference, {
    attempts,
    failureCode,
    unreviewedImageKey: null,
  });
  await saveProgress(transaction, comic, { secondsPerReview });
  if (isAcceptable || attempts >= MAX_PANEL_ATTEMPTS) {
    await settlePanel(transaction, comic, { index, failureCode });
    await advanceRender(transaction, comic.id);
  }
}

/** Ends `panels` without another attempt. */
export async function abandonPanels(transaction, comic, { panels, failureCode }) {
  // However many panels are done, a user who withdraws consent gets the credit back.
  if (failureCode === 'consent_required' && isInProgress(comic)) {
    await failRender(transaction, comic, failureCode);
    return;
  }
  for (const { index } of panels) await settlePanel(transaction, comic, { index, failureCode });
  await advanceRender(transaction, comic.id);
}

async function reopenPanel(transaction, comic, { index, ...changes }) {
  const panelReference = { comicId: comic.id, index };
  await updatePanel(transaction, panelReference, { ...changes, attempts: 0, failureCode: null });
  await applyTransition(transaction, comic, {
    transition: 'reopenPanels',
    updateFailureCode: null,
  });
  await enqueueScheduling(transaction);
}

export function startRedo(transaction, comic, index) {
  return reopenPanel(transaction, comic, { index, status: 'pending' });
}

/** The panel stays done, with its current version. A `note` must first become a scene. */
export async function startRedraw(transaction, comic, { index, note, isNoteChecked }) {
  const panel = comic.panels[index];
  const script = pick(panel.script, ['scene', 'shotType', 'subjectIndexes']);
  const redraw = {
    id: randomUUID(),
    previousAttempts: panel.attempts,
    ...(note ? { note, isNoteChecked } : { script }),
  };
  await reopenPanel(transaction, comic, { index, redraw, redrawFailureCode: null });
  if (!note) return;
  await enqueueSceneRewrite(transaction, { comicId: comic.id, index, redrawId: redraw.id });
}

export async function saveRedrawScript(transaction, comic, { index, script }) {
  const redraw = { ...pick(comic.panels[index].redraw, ['id', 'previousAttempts']), script };
  await updatePanel(transaction, { comicId: comic.id, index }, { redraw });
  await saveProgress(transaction, comic, {});
}

/** `versions` is [{ versionId, imageKey }]. The files that they had before are pruned. */
export async function saveImageKeys(transaction, comic, versions) {
  for (const { versionId, imageKey } of versions) {
    await updateVersion(transaction, versionId, { imageKey });
  }
  await enqueueFilePruning(transaction, comic);
}
