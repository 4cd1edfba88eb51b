import { AppError } from '@/services/api/errors';
import { createPhotoSource } from '@/services/photo-source';

const openCache = () => caches.open('draft');

const readBlob = async (fileName) => (await (await openCache()).match(`/${fileName}`))?.blob();

/** Keeps the photo in the Cache API, because a `blob:` URL does not survive a reload. */
const browserPhotoStore = {
  async importFile(temporaryUri, fileName) {
    const blob = await (await fetch(temporaryUri)).blob();
    await (await openCache()).put(`/${fileName}`, new Response(blob));
  },

  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

  async findUri(fileName) {
    const blob = await readBlob(fileName);
    return blob ? URL.createObjectURL(blob) : null;
  },

  createUploadPart: ({ fileName }) => readBlob(fileName),

  async deleteOtherFiles(keptFileNames) {
    const cache = await openCache();
    const isKept = ({ url }) => keptFileNames.some((fileName) => url.endsWith(`/${fileName}`));
    const requests = (await cache.keys()).filter((request) => !isKept(request));
    await Promise.all(requests.map((request) => cache.delete(request)));
  },
};

/** A browser has no photo permissions, so `setPermissionGranted(false)` simulates a refusal. */
export function createBrowserPhotoSource() {
  const photoSource = createPhotoSource(browserPhotoStore);
  let isPermissionGranted = true;

  return {
    ...photoSource,
    async pickPhoto(method) {
      if (isPermissionGranted) return photoSource.pickPhoto(method);
      throw new AppError('permission_denied', `Permission for ${method} was denied.`);
    },
    openSettings: async () => window.alert('On a phone, this opens the system settings.'),
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
  };
}
