import { findTemplate } from '../../catalog/templates.js';
import { ModelRefusalError } from '../../models/clients/model-errors.js';
import { checkComicText, checkTextSafety } from '../../models/prompts/check-text-safety.js';
import { writeScript } from '../../models/prompts/write-script.js';
import { checkSubjectPhotos } from '../../photos/subject-references.js';
import { failRender, publishScript, saveScript } from '../state/render-state.js';
import { listStoryTexts } from '../text-safety.js';
import { listSubjectIds, loadComicReferences } from './comic-references.js';

/** Runs the checks that the upload and the request had no time for. */
async function assertInputIsSafe(context, { comic, modelOptions }) {
  const verdicts = await Promise.all([
    checkSubjectPhotos(context, { subjectIds: listSubjectIds(comic), ...modelOptions }),
    comic.isStoryChecked ||
      checkTextSafety(context.storyModel, { texts: listStoryTexts(comic), ...modelOptions }),
  ]);
  if (verdicts.includes(false)) throw new ModelRefusalError('The photo or the story is unsafe');
}

const abandon = (context, job, failureCode) =>
  job.commit((transaction, comic) => failRender(transaction, comic, failureCode));

/** @type {import('./step-task.js').Step} */
export const scriptStep = {
  isDue: (comic) => comic.stage === 'script',

  async run(context, job) {
    const { templateId, storyText, panelCount, captionLang, waitReason } = job.comic;
    if (waitReason === 'queue') await job.reportWait(null);
    await assertInputIsSafe(context, job);
    const script = await writeScript(context.storyModel, {
      ...(templateId ? { template: findTemplate(templateId) } : { storyText }),
      subjects: await loadComicReferences(context, job.comic),
      panelCount,
      captionLang,
      ...job.modelOptions,
    });
    await job.commit((transaction, comic) => saveScript(transaction, comic, script));
  },

  abandon,
};

/**
 * Runs while the first panel is drawn.
 * @type {import('./step-task.js').Step}
 */
export const scriptCheckStep = {
  isDue: (comic) => comic.stage === 'script_check',

  async run({ storyModel }, { comic, commit, modelOptions }) {
    if (!(await checkComicText(storyModel, { ...comic.uncheckedScript, ...modelOptions }))) {
      throw new ModelRefusalError("The script's text is unsafe");
    }
    await commit(publishScript);
  },

  abandon,
};
