import { pick } from 'es-toolkit';
import { ModelRefusalError } from '../../models/clients/model-errors.js';
import { checkTextSafety } from '../../models/prompts/check-text-safety.js';
import { translateComic } from '../../models/prompts/translate-comic.js';
import { LETTERING_FIELDS } from '../panel-lettering.js';
import { publishComic } from '../publish-comic.js';
import { applyEdit, applyTranslation, listNewTexts } from '../revise-comic.js';
import { endTextUpdate } from '../state/text-state.js';

/** Checks the edit, and resolves to a function that applies it. */
async function prepareEdit({ storyModel }, { comic, modelOptions }, edit) {
  const texts = listNewTexts(comic, applyEdit(comic, edit));
  if (texts.length > 0 && !(await checkTextSafety(storyModel, { texts, ...modelOptions }))) {
    throw new ModelRefusalError('The edited text is unsafe');
  }
  return (currentComic) => applyEdit(currentComic, edit);
}

/** Translates the comic, and resolves to a function that applies the translation. */
async function prepareTranslation({ storyModel }, { comic, modelOptions }, captionLang) {
  const translation = await translateComic(storyModel, {
    title: comic.title,
    panels: comic.panels.map((panel) => pick(panel, LETTERING_FIELDS)),
    subjectNames: comic.subjectNames.filter(Boolean),
    captionLang,
    ...modelOptions,
  });
  return (currentComic) => applyTranslation(currentComic, { ...translation, captionLang });
}

/**
 * Applies the comic's oldest pending edit or translation.
 * @type {import('./step-task.js').Step}
 */
export const textUpdateStep = {
  isDue: (comic, { updateId }) => comic.pendingUpdates[0]?.id === updateId,

  async run(context, job) {
    const [{ edit, captionLang }] = job.comic.pendingUpdates;
    const reviseComic = edit
      ? await prepareEdit(context, job, edit)
      : await prepareTranslation(context, job, captionLang);
    await publishComic(context, { loadComic: job.loadComic, reviseComic, change: endTextUpdate });
  },

  abandon: (context, job, failureCode) =>
    job.commit((transaction, comic) => endTextUpdate(transaction, comic, failureCode)),
};
