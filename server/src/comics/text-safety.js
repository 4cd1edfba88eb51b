import { ApiError } from '../http/api-error.js';
import { tryCheckInRequest } from '../models/clients/try-check-in-request.js';
import { ModelRefusalError } from '../models/clients/model-errors.js';
import { checkTextSafety } from '../models/prompts/check-text-safety.js';

/** What the user typed for a comic or a script preview. */
export const listStoryTexts = ({ storyText, detailText, note, subjectNames, editedTexts = [] }) =>
  [storyText, detailText, note, ...subjectNames, ...editedTexts].filter(Boolean);

/** The check of a job, which waits for as long as the story model takes. */
export async function assertTextsAreSafe({ storyModel }, texts, modelOptions) {
  if (texts.length > 0 && !(await checkTextSafety(storyModel, { texts, ...modelOptions }))) {
    throw new ModelRefusalError('The typed text is unsafe');
  }
}

/** Resolves to true when `texts` are safe, to false when a job must check them, or throws 422. */
export async function tryCheckTexts({ storyModel, logger }, texts) {
  if (texts.length === 0) return true;
  const isSafe = await tryCheckInRequest(
    (signal) => checkTextSafety(storyModel, { texts, signal }),
    logger,
  );
  if (isSafe === false) throw new ApiError(422, 'unsafe', "This story can't be drawn");
  return isSafe === true;
}
