import { ApiError } from '../http/api-error.js';
import { deleteSubjectPhoto } from './photo-files.js';
import { listUnusedCopyIds } from './photo-repository.js';
import { assertPrintableText } from './printable-text.js';
import { findSubject, updateSubject } from './subject-repository.js';

/** Another user's subject gives the same error as a missing one. */
async function getOwnedSubject(database, { userId, subjectId }) {
  const subject = await findSubject(database, { userId, subjectId });
  if (!subject) throw new ApiError(404, 'not_found', `Subject ${subjectId} does not exist.`);
  return subject;
}

/** Only the owner sees the name until a comic uses it, and that comic's safety check covers it. */
export async function renameSubject({ database }, subjectKey, name) {
  const subject = await getOwnedSubject(database, subjectKey);
  assertPrintableText([name]);
  await updateSubject(database, subject.id, { name });
  return { ...subject, name };
}

/**
 * Deletes the photo too, since it shows the subject, and with it that photo's other subjects. Its
 * unused copies are deleted as well, because no list shows them to the owner.
 */
export async function deleteSubject(context, subjectKey) {
  const subject = await getOwnedSubject(context.database, subjectKey);
  const copyIds = await listUnusedCopyIds(context.database, subject);
  // The subject's own photo comes last, so that a failed request can be repeated.
  for (const photoId of [...copyIds, subject.photoId]) {
    await deleteSubjectPhoto(context, { userId: subject.userId, photoId });
  }
}

export async function readSubjectImage({ database, storage }, subjectKey) {
  const { id, cropKey } = await getOwnedSubject(database, subjectKey);
  const image = await storage.readFileIfExists(cropKey);
  if (!image) throw new ApiError(404, 'not_found', `The image of subject ${id} is missing.`);
  return image;
}
