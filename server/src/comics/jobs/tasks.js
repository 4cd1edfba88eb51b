import { pruneComicFiles, pruneInterruptedWrites } from '../comic-files.js';
import { deleteExpiredKeys } from '../deleted-key-repository.js';
import { deleteExpiredImageRequests } from '../schedule-repository.js';
import { deleteExpiredScripts } from '../scripts/script-repository.js';
import { drawStep } from './draw-step.js';
import { pageStep } from './page-step.js';
import { reviewStep } from './review-step.js';
import { sceneStep } from './scene-step.js';
import { scheduleRenders } from './scheduler.js';
import { scriptPreviewStep } from './script-preview-step.js';
import { scriptCheckStep, scriptStep } from './script-step.js';
import { shrinkPanelImages } from './shrink-panel-images.js';
import { createStepTask } from './step-task.js';
import { textUpdateStep } from './text-update-step.js';

const PAGE_JOB_CONCURRENCY = 4;

/** Each model has a pool of its own, so that a slow one delays neither the other nor a page. */
export function createComicWorkerPools(context) {
  const { workerConcurrency, imageModelConcurrency } = context.configuration;
  const storyPool = {
    concurrency: workerConcurrency,
    taskList: {
      write_script: createStepTask(context, scriptStep),
      check_script: createStepTask(context, scriptCheckStep),
      write_script_preview: createStepTask(context, scriptPreviewStep),
      rewrite_scene: createStepTask(context, sceneStep),
      review_panel: createStepTask(context, reviewStep),
      update_text: createStepTask(context, textUpdateStep),
    },
    cronItems: [],
  };
  const imagePool = {
    concurrency: Math.min(workerConcurrency, imageModelConcurrency),
    taskList: { draw_panel: createStepTask(context, drawStep) },
    cronItems: [],
  };
  const pagePool = {
    concurrency: PAGE_JOB_CONCURRENCY,
    taskList: {
      schedule_renders: () => scheduleRenders(context),
      finish_comic: createStepTask(context, pageStep),
      shrink_panel_images: (payload) => shrinkPanelImages(context, payload),
      prune_comic_files: (payload) => pruneComicFiles(context, payload),
      prune_interrupted_writes: () => pruneInterruptedWrites(context),
      delete_expired_image_requests: () => deleteExpiredImageRequests(context.database),
      delete_expired_comic_keys: () => deleteExpiredKeys(context.database),
      delete_expired_scripts: () => deleteExpiredScripts(context.database),
    },
    cronItems: [
      { task: 'prune_interrupted_writes', match: '*/10 * * * *' },
      { task: 'delete_expired_image_requests', match: '41 * * * *' },
      { task: 'delete_expired_comic_keys', match: '43 * * * *' },
      { task: 'delete_expired_scripts', match: '*/10 * * * *' },
    ],
  };
  return [storyPool, imagePool, pagePool];
}
