import { updateComic } from '../comic-repository.js';
import { filterPanels, isInProgress } from '../comic-status.js';
import { publishPage } from '../publish-page.js';
import { failComic, notifyOwner } from './settle-comic.js';

async function finishComic(context, transaction, comic) {
  const status = filterPanels(comic, 'failed').length === 0 ? 'done' : 'partial';
  await publishPage(context, transaction, comic.id);
  await updateComic(transaction, comic.id, { status, isRedoing: false });
  await notifyOwner(transaction, comic, status);
}

/** @type {import('./render-step.js').RenderStep} */
export const finishStep = {
  isDue: (comic) =>
    (isInProgress(comic) || comic.isRedoing) && filterPanels(comic, 'pending').length === 0,

  run: (context, { commitChange }) =>
    commitChange((transaction, comic) => finishComic(context, transaction, comic)),

  // A redone comic keeps its earlier page and its spent credit, so its job goes on retrying.
  abandon: (context, { commitChange }) =>
    commitChange((transaction, comic) =>
      comic.isRedoing ? finishComic(context, transaction, comic) : failComic(transaction, comic),
    ),
};
