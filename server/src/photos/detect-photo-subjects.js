import { once } from 'node:events';
import { assertSubjectLimit, throwServerBusyError } from './photo-errors.js';
import { validateImage } from './validate-image.js';

// Leaves an upload time for its photo check, inside the app's 15 s timeout.
const DETECTION_TIMEOUT_MS = 8000;

/** Resolves to at most six subjects. It may be none, since the user can add missed ones. */
export async function detectPhotoSubjects({ subjectDetector }, imageBuffer) {
  await validateImage(imageBuffer);
  const subjects = await Promise.race([
    subjectDetector.detectSubjects(imageBuffer),
    once(AbortSignal.timeout(DETECTION_TIMEOUT_MS), 'abort').then(throwServerBusyError),
  ]);
  assertSubjectLimit(subjects);
  return subjects;
}
