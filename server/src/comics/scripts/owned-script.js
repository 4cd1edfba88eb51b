import { pick } from 'es-toolkit';
import { ApiError } from '../../http/api-error.js';
import { hashJson } from '../../infrastructure/hash-json.js';
import { listSubjectIds } from '../comic-status.js';
import { findScript } from './script-repository.js';

// A script does not depend on the style.
const STORY_FIELDS = [
  'subjectNames',
  'templateId',
  'storyText',
  'leadIndex',
  'detailText',
  'previousComicId',
  'panelCount',
  'captionLang',
];

/** Equal for any two `choices` that one script suits. */
export const hashStory = (choices) =>
  hashJson({ ...pick(choices, STORY_FIELDS), subjectIds: listSubjectIds(choices) });

export function assertScriptIsUnexpired(script) {
  if (script.expiresAt <= new Date()) {
    throw new ApiError(410, 'script_expired', `Script ${script.id} has expired.`);
  }
  return script;
}

export function assertScriptIsDone({ id, status }) {
  if (status !== 'done') throw new ApiError(409, 'script_mismatch', `Script ${id} is ${status}.`);
}

/** A missing script and another user's script both give 404. */
export async function getOwnedScript(database, { userId, scriptId }) {
  const script = await findScript(database, { userId, id: scriptId });
  if (!script) throw new ApiError(404, 'not_found', `Script ${scriptId} does not exist.`);
  return assertScriptIsUnexpired(script);
}
