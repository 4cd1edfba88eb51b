/** Each pick gives a new 2000 x 1000 photo. `fileNames` holds the stored files. */
export function createFakePhotoSource({ hasPendingPhoto = false } = {}) {
  const fileNames = new Set();
  let photoCount = 0;

  async function storePhoto() {
    photoCount += 1;
    const fileName = `photo-${photoCount}.jpeg`;
    fileNames.add(fileName);
    return { fileName, mimeType: 'image/jpeg', width: 2000, height: 1000 };
  }

  return {
    fileNames,
    pickPhoto: jest.fn(storePhoto),
    getPendingPhoto: jest.fn(async () => (hasPendingPhoto ? storePhoto() : null)),
    editPhoto: jest.fn(storePhoto),
    findUri: async (fileName) => (fileNames.has(fileName) ? `file:///draft/${fileName}` : null),
    createUploadPart: async ({ fileName }) => fileName,
    async deleteOtherFiles(keptFileNames) {
      fileNames.forEach(
        (fileName) => keptFileNames.includes(fileName) || fileNames.delete(fileName),
      );
    },
    openSettings: jest.fn(),
  };
}
