import { createIdempotencyKey } from '@/utils/idempotency-key';

import { draft$, updateDraft, updateDraftText } from './draft';

/**
 * @typedef {object} ScriptPreview The draft's `scriptPreview`.
 * @property {string} fingerprint The choices that its scripts are written for.
 * @property {object[]} versions The finished scripts, oldest first, with the user's edits. An
 *   edited script and each of its edited panels have `isEdited`.
 * @property {number} versionIndex The selected version.
 * @property {number | null} previewsLeft
 * @property {string} note What the next version should change, as typed.
 * @property {{ idempotencyKey: string, body?: object, scriptId?: string } | null} request The
 *   version that is being written. It is stored, so that a restart repeats the same request.
 */

/** Does nothing when the draft has no preview, as after a late reply. */
function changePreview(getChanges, applyChanges = updateDraft) {
  const { scriptPreview } = draft$.peek();
  if (!scriptPreview) return;
  applyChanges({ scriptPreview: { ...scriptPreview, ...getChanges(scriptPreview) } });
}

export const updateScriptPreview = (changes) => changePreview(() => changes);

export function requestScriptVersion() {
  updateScriptPreview({ request: { idempotencyKey: createIdempotencyKey() } });
}

/** Replaces the draft's preview with an empty one for the choices of `fingerprint`. */
export function resetScriptPreview(fingerprint) {
  const emptyValues = { versions: [], versionIndex: 0, previewsLeft: null, note: '' };
  updateDraft({ scriptPreview: { fingerprint, ...emptyValues, request: null } });
}

/** Does nothing when another request has replaced that of `idempotencyKey`. */
export function updateScriptRequest(idempotencyKey, changes) {
  changePreview(
    ({ request }) =>
      request?.idempotencyKey === idempotencyKey && { request: { ...request, ...changes } },
  );
}

export function addScriptVersion({ id, title, panels, expiresAt, previewsLeft }) {
  changePreview(({ versions }) => ({
    versions: [...versions, { id, title, panels, expiresAt }],
    versionIndex: versions.length,
    previewsLeft,
    note: '',
    request: null,
  }));
}

export const findScript = ({ scriptPreview }, scriptId) =>
  scriptPreview?.versions.find(({ id }) => id === scriptId);

function changeScript(scriptId, getChanges, applyChanges) {
  const changeVersion = (script) =>
    script.id === scriptId ? { ...script, ...getChanges(script) } : script;
  changePreview(({ versions }) => ({ versions: versions.map(changeVersion) }), applyChanges);
}

export const dropScript = (scriptId, dropReason) => changeScript(scriptId, () => ({ dropReason }));

export const editScriptNote = (note) => changePreview(() => ({ note }), updateDraftText);

export const editScriptTitle = (scriptId, title) =>
  changeScript(scriptId, () => ({ title, isEdited: true }), updateDraftText);

export function editScriptPanel(scriptId, panelIndex, changes) {
  const editPanel = (panel, index) =>
    index === panelIndex ? { ...panel, ...changes, isEdited: true } : panel;
  const getChanges = ({ panels }) => ({ panels: panels.map(editPanel), isEdited: true });
  changeScript(scriptId, getChanges, updateDraftText);
}
