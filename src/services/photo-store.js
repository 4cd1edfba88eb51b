import { Directory, File, Paths } from 'expo-file-system';

/**
 * Holds the draft's photos in the document directory, which the system never purges. Photos are
 * addressed by file name, because the directory's path changes when iOS updates the app.
 */
export function createPhotoStore() {
  const directory = new Directory(Paths.document, 'draft');

  return {
    async importFile(temporaryUri, fileName) {
      directory.create({ idempotent: true });
      await new File(temporaryUri).move(new File(directory, fileName));
    },

    async deleteTemporaryFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },

    async findUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },

    async createUploadPart({ fileName, mimeType }) {
      return { uri: new File(directory, fileName).uri, name: fileName, type: mimeType };
    },

    async deleteOtherFiles(keptFileNames) {
      if (!directory.exists) return;
      const files = directory.list().filter(({ name }) => !keptFileNames.includes(name));
      files.forEach((file) => file.delete());
    },
  };
}
