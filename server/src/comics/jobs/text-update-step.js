import { pick } from 'es-toolkit';
import { translateComic } from '../../models/prompts/translate-comic.js';
import { LETTERING_FIELDS } from '../panel-lettering.js';
import { publishComic } from '../publish-comic.js';
import { applyEdit, applyTranslation, listNewTexts } from '../revise-comic.js';
import { endTextUpdate } from '../state/text-state.js';
import { assertTextsAreSafe } from '../text-safety.js';

/** Checks the edit, and resolves to a function that applies it. */
async function prepareEdit(context, { comic, modelOptions }, edit) {
  const texts = listNewTexts(comic, await applyEdit(comic, edit));
  await assertTextsAreSafe(context, texts, modelOptions);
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

  async runJob(context, job) {
    const [{ edit, captionLang }] = job.comic.pendingUpdates;
    const reviseComic = edit
      ? await prepareEdit(context, job, edit)
      : await prepareTranslation(context, job, captionLang);
    await publishComic(context, {
      loadComic: job.loadComic,
      reviseComic,
      applyChange: endTextUpdate,
    });
  },

  abandonJob: (context, job, failureCode) =>
    job.commitChange((transaction, comic) => endTextUpdate(transaction, comic, failureCode)),
};
