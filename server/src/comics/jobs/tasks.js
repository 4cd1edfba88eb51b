import { pruneComicFiles, pruneInterruptedWrites } from '../comic-files.js';
import { deleteExpiredImageRequests } from '../schedule-repository.js';
import { drawStep } from './draw-step.js';
import { pageStep } from './page-step.js';
import { reviewStep } from './review-step.js';
import { scheduleRenders } from './scheduler.js';
import { scriptCheckStep, scriptStep } from './script-step.js';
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
      prune_comic_files: (payload) => pruneComicFiles(context, payload),
      prune_interrupted_writes: () => pruneInterruptedWrites(context),
      delete_expired_image_requests: () => deleteExpiredImageRequests(context.database),
    },
    cronItems: [
      { task: 'prune_interrupted_writes', match: '*/10 * * * *' },
      { task: 'delete_expired_image_requests', match: '41 * * * *' },
    ],
  };
  return [storyPool, imagePool, pagePool];
}
