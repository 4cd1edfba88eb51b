import { pruneComicFiles } from '../comic-files.js';
import { finishStep } from './finish-step.js';
import { panelStep } from './panel-step.js';
import { createStepTask } from './render-step.js';
import { scriptStep } from './script-step.js';
import { translationStep } from './translation-step.js';

const PAGE_JOB_CONCURRENCY = 2;

/** Jobs that wait for a model have a pool of their own, so that they cannot delay a page. */
export function createComicWorkerPools(context) {
  const modelPool = {
    concurrency: context.configuration.workerConcurrency,
    taskList: {
      write_script: createStepTask(context, scriptStep),
      render_panel: createStepTask(context, panelStep),
      translate_comic: createStepTask(context, translationStep),
    },
    cronItems: [],
  };
  const pagePool = {
    concurrency: PAGE_JOB_CONCURRENCY,
    taskList: {
      finish_comic: createStepTask(context, finishStep),
      prune_comic_files: (payload) => pruneComicFiles(context, payload),
    },
    cronItems: [],
  };
  return [modelPool, pagePool];
}
