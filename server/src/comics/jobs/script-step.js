import { findTemplate } from '../../catalog/templates.js';
import { updateComic, updatePanel } from '../comic-repository.js';
import { isInProgress } from '../comic-status.js';
import { ModelRefusalError, ModelResponseError } from '../../models/clients/model-errors.js';
import { writeScript } from '../../models/prompts/write-script.js';
import { loadComicReferences } from './comic-references.js';
import { enqueuePanel } from './render-jobs.js';
import { failComic } from './settle-comic.js';

async function requestScript(context, { comic, signal }) {
  const { subjects } = await loadComicReferences(context, comic);
  const { templateId, storyText, panelCount, captionLang } = comic;
  const premise = templateId ? { template: findTemplate(templateId) } : { storyText };
  return writeScript(context.storyModel, { ...premise, subjects, panelCount, captionLang, signal });
}

async function saveScript(transaction, comicId, { title, panels }) {
  for (const [index, { caption, ...script }] of panels.entries()) {
    await updatePanel(transaction, { comicId, index }, { captionText: caption, script });
  }
  await updateComic(transaction, comicId, { title, scriptWrittenAt: transaction.fn.now() });
  await enqueuePanel(transaction, { comicId, index: 0 });
}

/** @type {import('./render-step.js').RenderStep} */
export const scriptStep = {
  isDue: (comic) => isInProgress(comic) && !comic.scriptWrittenAt,

  async run(context, job) {
    const { comic, commitChange } = job;
    await commitChange((transaction) =>
      updateComic(transaction, comic.id, { status: 'rendering' }),
    );
    try {
      const script = await requestScript(context, job);
      await commitChange((transaction) => saveScript(transaction, comic.id, script));
    } catch (error) {
      const isRefusal = error instanceof ModelRefusalError;
      if (!isRefusal && !(error instanceof ModelResponseError)) throw error;
      context.logger.warn({ error, comicId: comic.id }, 'The story model gave no valid script');
      const failureCode = isRefusal ? 'unsafe' : 'render_failed';
      await commitChange((transaction, lockedComic) =>
        failComic(transaction, lockedComic, failureCode),
      );
    }
  },

  abandon: (context, { commitChange }) => commitChange(failComic),
};
