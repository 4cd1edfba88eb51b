import { pick } from 'es-toolkit';
import { findTemplate } from '../../catalog/templates.js';
import { ModelRefusalError } from '../../models/clients/model-errors.js';
import { checkComicText } from '../../models/prompts/check-text-safety.js';
import { writeScript } from '../../models/prompts/write-script.js';
import { checkSubjectPhotos } from '../../photos/subject-references.js';
import { listSubjectIds } from '../comic-status.js';
import { failRender, publishScript, saveScript } from '../state/render-state.js';
import { assertTextsAreSafe, listStoryTexts } from '../text-safety.js';
import { loadComicReferences } from './comic-references.js';

const SCRIPT_OPTIONS = [
  'storyText',
  'leadIndex',
  'detailText',
  'previousEpisode',
  'previousVersion',
  'note',
  'panelCount',
  'captionLang',
];

/**
 * Runs the safety checks that the upload and the request deferred, and then writes the script.
 * `input` is a comic, or the input of a preview.
 */
export async function checkAndWriteScript(context, input, modelOptions) {
  const [arePhotosSafe] = await Promise.all([
    checkSubjectPhotos(context, { subjectIds: listSubjectIds(input), ...modelOptions }),
    assertTextsAreSafe(context, input.isStoryChecked ? [] : listStoryTexts(input), modelOptions),
  ]);
  if (!arePhotosSafe) throw new ModelRefusalError('A photo is unsafe');
  return writeScript(context.storyModel, {
    ...pick(input, SCRIPT_OPTIONS),
    template: findTemplate(input.templateId),
    subjects: await loadComicReferences(context, input),
    ...modelOptions,
  });
}

export async function assertScriptIsSafe({ storyModel }, script, modelOptions) {
  if (!(await checkComicText(storyModel, { ...script, ...modelOptions }))) {
    throw new ModelRefusalError("The script's text is unsafe");
  }
}

const abandonJob = (context, job, failureCode) =>
  job.commitChange((transaction, comic) => failRender(transaction, comic, failureCode));

/** @type {import('./step-task.js').Step} */
export const scriptStep = {
  usesPhotos: true,

  isDue: (comic) => comic.stage === 'script',

  async runJob(context, job) {
    if (job.comic.waitReason === 'queue') await job.reportWait(null);
    const script = await checkAndWriteScript(context, job.comic, job.modelOptions);
    await job.commitChange((transaction, comic) => saveScript(transaction, comic, script));
  },

  abandonJob,
};

/**
 * Runs while the first panel is drawn.
 * @type {import('./step-task.js').Step}
 */
export const scriptCheckStep = {
  isDue: (comic) => comic.stage === 'script_check',

  async runJob(context, { comic, commitChange, modelOptions }) {
    await assertScriptIsSafe(context, comic.uncheckedScript, modelOptions);
    await commitChange(publishScript);
  },

  abandonJob,
};
