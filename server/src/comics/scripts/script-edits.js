import { isEqual, omit, pick } from 'es-toolkit';
import { ApiError, assertValid } from '../../http/api-error.js';
import { assertPrintableText } from '../../photos/printable-text.js';
import { runInLayoutQueue } from '../layout-queue.js';
import { fitLettering, LETTERING_FIELDS, listPanelTexts } from '../panel-lettering.js';
import { createOverflowError, listNewTexts, resolvePanelEdit } from '../revise-comic.js';
import { assertScriptIsDone, getOwnedScript, hashStory } from './owned-script.js';

/** A stored script in the form of a comic without art. */
const createDraft = ({ userId, content }, choices) => ({
  ...choices,
  userId,
  title: content.title,
  panels: content.panels.map((panel, index) => ({ ...panel, index })),
});

/** There is no art yet, so no balloon can be positioned. */
function resolveLettering(draft, index, changes) {
  const { lettering } = resolvePanelEdit(draft, index, changes);
  return { ...lettering, balloons: lettering.balloons.map((balloon) => omit(balloon, ['box'])) };
}

function applyScriptEdits(draft, { title = draft.title, panels = [] }) {
  assertValid(
    panels.length <= draft.panelCount,
    `scriptEdits has ${panels.length} panels, but panelCount is ${draft.panelCount}.`,
  );
  return {
    title,
    panels: draft.panels.map((panel, index) => ({
      ...panel,
      ...resolveLettering(draft, index, panels[index] ?? {}),
    })),
  };
}

async function isLetteringFitting(draft, index, lettering) {
  const panel = draft.panels[index];
  return (
    isEqual(pick(lettering, LETTERING_FIELDS), pick(panel, LETTERING_FIELDS)) ||
    (await fitLettering(draft, panel, lettering)).isFitting
  );
}

/**
 * Resolves to the `script` of the request's scriptId with its scriptEdits, to the `draft` without
 * them, and to the unchecked `editedTexts`. Resolves to undefined for a request without a script.
 */
export async function resolveEditedScript(database, { userId, body }, choices) {
  const { scriptId, scriptEdits } = body;
  assertValid(scriptId || !scriptEdits, 'scriptEdits needs a scriptId.');
  if (!scriptId) return undefined;
  const storedScript = await getOwnedScript(database, { userId, scriptId });
  assertScriptIsDone(storedScript);
  if (storedScript.storyHash !== hashStory(choices)) {
    throw new ApiError(409, 'script_mismatch', `Script ${scriptId} was written for other choices.`);
  }

  const draft = createDraft(storedScript, choices);
  const script = { ...storedScript.content, ...applyScriptEdits(draft, scriptEdits ?? {}) };
  const editedTexts = listNewTexts(draft, script);
  assertPrintableText(editedTexts);
  return { script, draft, editedTexts };
}

/** Like resolveEditedScript, for a script that is to be drawn: its edits must also fit. */
export async function approveScript(database, request, choices) {
  const editedScript = await resolveEditedScript(database, request, choices);
  for (const panel of editedScript?.script.panels ?? []) {
    if (!(await isLetteringFitting(editedScript.draft, panel.index, panel))) {
      throw createOverflowError(panel.index);
    }
  }
  return editedScript;
}

/** Resolves to whether approveScript would accept `changes` to panel `index`. */
export async function checkPanelFit(
  { database, rateLimiter },
  reference,
  { index, changes, signal },
) {
  await rateLimiter.consumeLimit('panelPreviewByUser', reference.userId);
  const script = await getOwnedScript(database, reference);
  assertScriptIsDone(script);
  // 1.1.0 kept no choices with a finished script, so only approveScript can judge its edits.
  if (!script.input) return true;
  const draft = createDraft(script, script.input);
  const lettering = resolveLettering(draft, index, changes);
  assertPrintableText(listPanelTexts(lettering));
  return runInLayoutQueue({ userId: reference.userId, signal }, () =>
    isLetteringFitting(draft, index, lettering),
  );
}
