import { setImmediate } from 'node:timers/promises';
import { omit } from 'es-toolkit';
import { ApiError, assertValid } from '../../http/api-error.js';
import { assertPrintableText } from '../../photos/printable-text.js';
import { applyEdit, listNewTexts } from '../revise-comic.js';
import { getOwnedScript, hashStory } from './owned-script.js';

function assertScriptMatches({ id, status, storyHash }, choices) {
  if (status !== 'done') throw new ApiError(409, 'script_mismatch', `Script ${id} is ${status}.`);
  if (storyHash !== hashStory(choices)) {
    throw new ApiError(409, 'script_mismatch', `Script ${id} was written for other choices.`);
  }
}

/** The rules are those of a comic's edits. There is no art yet, so no balloon can be positioned. */
async function applyScriptEdits(draft, { title = draft.title, panels = [] }) {
  assertValid(
    panels.length <= draft.panelCount,
    `scriptEdits has ${panels.length} panels, but panelCount is ${draft.panelCount}.`,
  );
  let editedDraft = { ...draft, title };
  for (const [index, changes] of panels.entries()) {
    const { balloons = draft.panels[index].balloons } = changes;
    editedDraft = applyEdit(editedDraft, {
      index,
      changes: { ...changes, balloons: balloons.map((balloon) => omit(balloon, ['box'])) },
    });
    // A layout runs on the event loop.
    await setImmediate();
  }
  return editedDraft;
}

/**
 * Resolves to the `script` of the request's scriptId with its scriptEdits, and to the unchecked
 * `editedTexts`. Resolves to undefined for a request without a script.
 */
export async function approveScript(database, { userId, body }, choices) {
  const { scriptId, scriptEdits } = body;
  assertValid(scriptId || !scriptEdits, 'scriptEdits needs a scriptId.');
  if (!scriptId) return undefined;
  const storedScript = await getOwnedScript(database, { userId, scriptId });
  assertScriptMatches(storedScript, choices);

  const { content } = storedScript;
  const draft = {
    ...choices,
    title: content.title,
    panels: content.panels.map((panel, index) => ({ ...panel, index })),
  };
  const { title, panels } = await applyScriptEdits(draft, scriptEdits ?? {});
  const editedTexts = listNewTexts(draft, { title, panels });
  assertPrintableText(editedTexts);
  return { script: { ...content, title, panels }, editedTexts };
}
