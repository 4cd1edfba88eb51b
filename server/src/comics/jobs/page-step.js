import { hasPage } from '../comic-status.js';
import { publishComic } from '../publish-comic.js';
import { failRender, finishRender } from '../state/render-state.js';

const publishPage = (context, { loadComic }) =>
  publishComic(context, { loadComic, applyChange: finishRender });

/** @type {import('./step-task.js').Step} */
export const pageStep = {
  isDue: (comic) => comic.stage === 'page',

  runJob: publishPage,

  // A redone comic keeps its earlier page and its spent credit, so the queue keeps retrying.
  abandonJob: (context, job, failureCode) =>
    hasPage(job.comic)
      ? publishPage(context, job)
      : job.commitChange((transaction, comic) => failRender(transaction, comic, failureCode)),
};
