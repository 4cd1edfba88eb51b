import { getCropKey, getReferenceKey } from './photo-keys.js';
import { findPhoto } from './photo-repository.js';

/** Reads the images and descriptions that the models get. Resolves to undefined after expiry. */
export async function loadPhotoReferences({ database, storage }, { userId, photoId }) {
  const storedPhoto = await findPhoto(database, { userId, photoId });
  if (!storedPhoto) return undefined;
  const [photo, ...subjects] = await Promise.all([
    storage.readFile(getReferenceKey(storedPhoto)),
    ...storedPhoto.subjects.map(async ({ kind, description }, index) => ({
      kind,
      description,
      crop: await storage.readFile(getCropKey(storedPhoto, index)),
    })),
  ]);
  return { photo, subjects };
}
