import { once } from 'node:events';
import { assertSubjectLimit, throwServerBusyError } from './photo-errors.js';
import { validateImage } from './validate-image.js';

// Leaves an upload time for its photo check, inside the app's 15 s timeout.
const DETECTION_TIMEOUT_MS = 8000;

/**
 * Resolves to at most six subjects, followed by the background faces. There may be no subject,
 * since the user can add missed ones.
 */
export async function detectPhotoSubjects({ subjectDetector }, imageBuffer) {
  await validateImage(imageBuffer);
  const detections = await Promise.race([
    subjectDetector.detectSubjects(imageBuffer),
    once(AbortSignal.timeout(DETECTION_TIMEOUT_MS), 'abort').then(throwServerBusyError),
  ]);
  assertSubjectLimit(detections.filter(({ isBackground }) => !isBackground));
  return detections;
}
