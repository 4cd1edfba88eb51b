import { containsCenter } from './box-geometry.js';
import { findPhoto, saveUnassignedFaces } from './photo-repository.js';
import { getCropBox } from './subject-regions.js';

// A pet has a face only through its headBox: a detected face that the user switched to a pet.
function isFaceOfSubject(faceBox, { kind, box, headBox }) {
  if (headBox && containsCenter(headBox, faceBox)) return true;
  const cropBox = getCropBox({ boundingBox: box, isApproximate: true }, []);
  return kind === 'person' && containsCenter(cropBox, faceBox);
}

/**
 * Resolves to the boxes of the sharp faces in `photo` that belong to none of `subjects`, which are
 * all of its rows. Only a photo whose rows have no cropBox has any: its background faces, and a
 * removed face under a pet that was added in 1.0.0. The detector runs once for each such photo.
 */
export async function listUnassignedFaces({ database, subjectDetector }, photo, subjects) {
  const [{ userId, photoId, cropBox }] = subjects;
  if (cropBox) return [];
  const row = await findPhoto(database, { userId, photoId });
  if (row?.unassignedFaces) return row.unassignedFaces;

  const petBoxes = subjects.filter(({ kind }) => kind === 'pet').map(({ box }) => box);
  const faceBoxes = (await subjectDetector.detectPhotoFaces(photo, petBoxes)).filter(
    (faceBox) => !subjects.some((subject) => isFaceOfSubject(faceBox, subject)),
  );
  await saveUnassignedFaces(database, photoId, faceBoxes);
  return faceBoxes;
}
