import { loadPhotoReferences } from '../../photos/photo-references.js';

/** The photo and its subjects, each with the name that the user gave. */
export async function loadComicReferences(context, comic) {
  const references = await loadPhotoReferences(context, comic);
  if (!references) throw new Error(`Photo ${comic.photoId} of comic ${comic.id} does not exist.`);
  return {
    photo: references.photo,
    subjects: references.subjects.map((subject, index) => ({
      ...subject,
      name: comic.subjectNames[index] || undefined,
    })),
  };
}
