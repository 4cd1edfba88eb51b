import { enqueueJob } from '../infrastructure/queue.js';

// Lets a request that has just read a replaced page's key finish reading the file.
const PRUNE_DELAY_SECONDS = 3;

// A script is the longest reply, so reviews and edits have priority over it.
const SCRIPT_PRIORITY = 1;
const CLEANUP_PRIORITY = 1;

export const enqueueScheduling = (database) =>
  enqueueJob(database, { task: 'schedule_renders', payload: {} });

export const enqueueScript = (database, comicId) =>
  enqueueJob(database, { task: 'write_script', payload: { comicId }, priority: SCRIPT_PRIORITY });

export const enqueueScriptPreview = (database, scriptId) =>
  enqueueJob(database, {
    task: 'write_script_preview',
    payload: { scriptId },
    priority: SCRIPT_PRIORITY,
  });

export const enqueueSceneRewrite = (database, payload) =>
  enqueueJob(database, { task: 'rewrite_scene', payload, priority: SCRIPT_PRIORITY });

export const enqueueScriptCheck = (database, comicId) =>
  enqueueJob(database, { task: 'check_script', payload: { comicId } });

export const enqueueDraw = (database, payload) =>
  enqueueJob(database, { task: 'draw_panel', payload });

export const enqueueReview = (database, payload) =>
  enqueueJob(database, { task: 'review_panel', payload });

export const enqueuePage = (database, comicId) =>
  enqueueJob(database, { task: 'finish_comic', payload: { comicId } });

export const enqueueTextUpdate = (database, payload) =>
  enqueueJob(database, { task: 'update_text', payload });

export const enqueuePanelShrinking = (database, comicId) =>
  enqueueJob(database, {
    task: 'shrink_panel_images',
    payload: { comicId },
    priority: CLEANUP_PRIORITY,
  });

export const enqueueFilePruning = (database, { id, userId }) =>
  enqueueJob(database, {
    task: 'prune_comic_files',
    payload: { comicId: id, userId },
    priority: CLEANUP_PRIORITY,
    delaySeconds: PRUNE_DELAY_SECONDS,
  });
