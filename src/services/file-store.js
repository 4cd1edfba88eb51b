import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_FILE_NAME = 'incomplete.tmp';

/** The file cache's storage: one directory that the system leaves out of backups. */
export function createFileStore() {
  const directory = new Directory(Paths.cache, 'images');

  return {
    async listFiles() {
      if (!directory.exists) return [];
      return directory.list().map(({ name, size }) => ({ name, size }));
    },

    /** Returns undefined for a missing file: the system empties caches when storage is low. */
    async findUri(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : undefined;
    },

    /** Writes, then renames, so that an interrupted write never leaves a truncated image. */
    async writeFile(name, bytes) {
      directory.create({ idempotent: true });
      const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(bytes);
      temporaryFile.moveSync(new File(directory, name), { overwrite: true });
    },

    async deleteFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
  };
}
