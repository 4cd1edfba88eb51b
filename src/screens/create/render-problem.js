import { AppError, getErrorCode, getErrorMessage, isReplyMissing } from '@/services/api/errors';
import { i18n } from '@/services/i18n';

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

const TEXT_REFUSAL_CODES = ['unprintable_text', 'unsafe', 'text_does_not_fit'];

// These errors open another screen.
const NAVIGATION_CODES = ['no_credit', 'unauthenticated'];

export const STEP_ACTIONS = {
  photo: {
    routeName: 'CreatePhoto',
    labelKey: 'options.changePhoto',
    unsafeKey: 'options.unsafePhoto',
  },
  story: {
    routeName: 'CreateStory',
    labelKey: 'options.changeStory',
    unsafeKey: 'options.unsafeStory',
  },
};

/**
 * @typedef {object} Problem
 * @property {string} message
 * @property {'photo' | 'story'} [step] The step to change. Without it, a retry can succeed.
 * @property {boolean} [isUnsafe]
 * @property {boolean} [isFinal] No retry can succeed today.
 */

/** True when sending the same photo again cannot succeed. */
export const isPhotoRefusal = (error) => PHOTO_REFUSAL_CODES.includes(getErrorCode(error));

const createRefusal = (error, step) => ({
  message: getErrorMessage(error),
  step,
  isUnsafe: getErrorCode(error) === 'unsafe',
});

/**
 * A transient `uploadError` is ignored, because the next request repeats the upload.
 * @returns {Problem | null}
 */
export function getPhotoProblem({ photos }, uploadError) {
  if (photos.some(({ isUnsafe }) => isUnsafe)) {
    return createRefusal(new AppError('unsafe', 'The server has refused a photo.'), 'photo');
  }
  return isPhotoRefusal(uploadError) ? createRefusal(uploadError, 'photo') : null;
}

/** @returns {Problem} For an `error` of a request that holds the choices of `draft`. */
function getChoicesProblem(error, draft) {
  const code = getErrorCode(error);
  if (TEXT_REFUSAL_CODES.includes(code)) return createRefusal(error, 'story');
  if (code === 'not_found' && draft.previousComic) {
    return { message: i18n.t('create:sequel.unavailable'), step: 'story' };
  }
  return isPhotoRefusal(error)
    ? createRefusal(error, 'photo')
    : { message: getErrorMessage(error) };
}

function getScriptEditMessage(error) {
  const panelIndex = error.response?.data.error.panelIndex;
  return getErrorCode(error) === 'text_does_not_fit' && panelIndex !== undefined
    ? i18n.t('create:script.overflow', { number: panelIndex + 1 })
    : getErrorMessage(error, 'text');
}

/** @returns {Problem | null} For an `error` of starting a render, from `script` or without one. */
export function getRenderProblem(error, draft, script) {
  const code = error && getErrorCode(error);
  if (!error || NAVIGATION_CODES.includes(code)) return null;
  if (draft.lastRequest && isReplyMissing(error)) {
    return { message: i18n.t('create:options.unanswered') };
  }
  // The story has passed the checks already, so the refusal is about the edits.
  if (script && TEXT_REFUSAL_CODES.includes(code)) return { message: getScriptEditMessage(error) };
  return getChoicesProblem(error, draft);
}

/** @returns {Problem} For an `error` of writing a script. */
export function getScriptProblem(error, draft) {
  const code = getErrorCode(error);
  const getScriptMessage = () => i18n.t(`create:script.errors.${code}`);
  if (code === 'daily_limit_reached') return { message: getScriptMessage(), isFinal: true };
  if (code === 'script_failed') return { message: getScriptMessage() };
  // The pending script was deleted, which does not make the choices invalid.
  if (code === 'not_found' && draft.scriptPreview.request.scriptId) {
    return { message: i18n.t('errors:script_expired') };
  }
  return getPhotoProblem(draft) ?? getChoicesProblem(error, draft);
}
