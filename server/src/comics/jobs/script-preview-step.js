import { pick } from 'es-toolkit';
import { endScript, findScript } from '../scripts/script-repository.js';
import { assertScriptIsSafe, checkAndWriteScript } from './script-step.js';

// What checkPanelFit needs of a finished script's input.
const LAYOUT_CHOICES = ['panelCount', 'captionLang', 'subjects', 'subjectNames'];

/**
 * Writes and checks a script that no comic has yet.
 * @type {import('./step-task.js').Step}
 */
export const scriptPreviewStep = {
  usesPhotos: true,

  async loadJob({ database }, step, payload) {
    const findPendingScript = () =>
      findScript(database, { id: payload.scriptId, status: 'pending' });
    const script = await findPendingScript();
    return (
      script && {
        payload,
        input: script.input,
        userId: script.userId,
        isStillDue: async () => Boolean(await findPendingScript()),
        // A preview has no waitReason.
        reportWait: async () => {},
      }
    );
  },

  async runJob(context, { input, payload, modelOptions }) {
    const content = await checkAndWriteScript(context, input, modelOptions);
    await assertScriptIsSafe(context, content, modelOptions);
    await endScript(context.database, payload.scriptId, {
      content,
      input: pick(input, LAYOUT_CHOICES),
    });
  },

  abandonJob: ({ database }, { payload }, failureCode) =>
    endScript(database, payload.scriptId, { failureCode }),
};
