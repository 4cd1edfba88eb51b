import { uniq } from 'es-toolkit';
import { deleteRowsAndFiles } from '../infrastructure/file-deletion.js';
import { getPhotoPrefix } from '../infrastructure/storage.js';
import { deletePhotoRow } from './photo-repository.js';

// These functions take a subject's row, or its `userId` and `photoId`.
const getPrefix = ({ userId, photoId }) => getPhotoPrefix({ userId, id: photoId });

export const getReferenceKey = (subject) => `${getPrefix(subject)}/reference.jpg`;
export const getCropKey = (subject, index) => `${getPrefix(subject)}/subject-${index}.jpg`;

/** A photo's row can outlive its files, since backups leave photos out. */
export async function hasAllFiles(storage, subjects) {
  const keys = subjects.flatMap((subject) => [getReferenceKey(subject), subject.cropKey]);
  const results = await Promise.all(uniq(keys).map((key) => storage.hasFile(key)));
  return results.every(Boolean);
}

/** Deletes the subject's photo with all of that photo's subjects and files. */
export function deleteSubjectPhoto(context, subject) {
  return deleteRowsAndFiles(context, getPrefix(subject), (transaction) =>
    deletePhotoRow(transaction, subject.photoId),
  );
}
