import { enqueueJob } from '../../infrastructure/queue.js';

// Panels are slow, so a script or a translation goes ahead of a waiting one.
const PANEL_PRIORITY = 1;

export function enqueueScript(transaction, comicId) {
  return enqueueJob(transaction, { task: 'write_script', payload: { comicId } });
}

export function enqueuePanel(transaction, { comicId, index }) {
  const payload = { comicId, index };
  return enqueueJob(transaction, { task: 'render_panel', payload, priority: PANEL_PRIORITY });
}

export function enqueueFinish(transaction, comicId) {
  return enqueueJob(transaction, { task: 'finish_comic', payload: { comicId } });
}

export function enqueueTranslation(transaction, { comicId, captionLang }) {
  return enqueueJob(transaction, { task: 'translate_comic', payload: { comicId, captionLang } });
}
