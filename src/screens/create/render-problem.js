import { getErrorCode } from '@/services/api/errors';

const PHOTO_REFUSAL_CODES = [
  'corrupt_image',
  'no_subject',
  'payload_too_large',
  'photo_not_found',
  'photo_too_small',
  'too_many_pixels',
  'too_many_subjects',
  'unsafe',
  'unsupported_format',
];

const STORY_REFUSAL_CODES = ['unprintable_text', 'unsafe'];

// These errors open another screen.
const NAVIGATION_CODES = ['no_credit', 'unauthenticated'];

/** True when sending the same photo again cannot succeed. */
export const isPhotoRefusal = (error) => PHOTO_REFUSAL_CODES.includes(getErrorCode(error));

/**
 * Returns `{ error, step }`, or null. `step` is the step to change, or null when a retry can
 * succeed. A transient failure of the background upload is left out, because Render repeats it.
 */
export function getRenderProblem({ uploadError, renderError }) {
  if (isPhotoRefusal(uploadError)) return { error: uploadError, step: 'photo' };
  if (!renderError) return null;

  const code = getErrorCode(renderError);
  if (NAVIGATION_CODES.includes(code)) return null;
  if (STORY_REFUSAL_CODES.includes(code)) return { error: renderError, step: 'story' };
  return { error: renderError, step: isPhotoRefusal(renderError) ? 'photo' : null };
}
