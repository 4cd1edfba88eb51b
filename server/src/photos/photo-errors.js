import { PHOTO_LIMITS } from '../http/api-contract.js';
import { ApiError } from '../http/api-error.js';

export function throwServerBusyError() {
  const error = new ApiError(503, 'server_busy', 'Subject detection is overloaded. Retry.');
  throw Object.assign(error, { retryAfterSeconds: 2 });
}

export function throwCorruptImageError() {
  throw new ApiError(422, 'corrupt_image', 'The image file is truncated or corrupt.');
}

export function assertAnySubject(subjects) {
  if (subjects.length === 0) {
    throw new ApiError(422, 'no_subject', "We couldn't find anyone in this photo");
  }
}

export function assertSubjectLimit(subjects) {
  const { maxSubjectCount } = PHOTO_LIMITS;
  if (subjects.length > maxSubjectCount) {
    const message = `Use a photo with up to ${maxSubjectCount} people or pets`;
    throw new ApiError(422, 'too_many_subjects', message);
  }
}
