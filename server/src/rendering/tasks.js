import { pruneComicFiles } from '../comics/comic-files.js';
import { finishStep } from './finish-step.js';
import { panelStep } from './panel-step.js';
import { createStepTask } from './render-step.js';
import { scriptStep } from './script-step.js';
import { translationStep } from './translation-step.js';

export function createModelTasks(context) {
  return {
    write_script: createStepTask(context, scriptStep),
    render_panel: createStepTask(context, panelStep),
    translate_comic: createStepTask(context, translationStep),
  };
}

export function createPageTasks(context) {
  return {
    finish_comic: createStepTask(context, finishStep),
    prune_comic_files: (payload) => pruneComicFiles(context, payload),
  };
}
