import { ApiError } from '../http/api-error.js';
import { createModelDeadline } from '../models/clients/model-deadline.js';
import { checkTextSafety } from '../models/prompts/check-text-safety.js';

/** Throws 422 for unsafe text, and a model error when the check cannot run. */
export async function assertTextIsSafe({ storyModel }, candidates) {
  const texts = candidates.filter(Boolean);
  if (texts.length === 0) return;
  if (!(await checkTextSafety(storyModel, { texts, signal: createModelDeadline() }))) {
    throw new ApiError(422, 'unsafe', "This story can't be drawn");
  }
}
