import { assertSubjectLimit } from './photo-errors.js';
import { validateImage } from './validate-image.js';

/** Resolves to at most six subjects. It may be none, since the user can add missed ones. */
export async function detectPhotoSubjects({ subjectDetector }, imageBuffer) {
  await validateImage(imageBuffer);
  const subjects = await subjectDetector.detectSubjects(imageBuffer);
  assertSubjectLimit(subjects);
  return subjects;
}
