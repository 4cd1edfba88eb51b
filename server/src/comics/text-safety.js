import { ApiError } from '../http/api-error.js';
import { tryCheckInRequest } from '../models/clients/model-deadline.js';
import { checkTextSafety } from '../models/prompts/check-text-safety.js';

export const listStoryTexts = ({ storyText, subjectNames }) =>
  [storyText, ...subjectNames].filter(Boolean);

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
