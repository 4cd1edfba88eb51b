import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { downloadToFile } from './file-download';

function readHeader(file, byteCount) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** The file cache's storage: one directory that the system leaves out of backups. */
export function createFileStore() {
  const directory = new Directory(Paths.cache, 'images');

  async function deleteFile(name) {
    const file = new File(directory, name);
    if (file.exists) file.delete();
  }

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

    /**
     * Resolves to the file's size. The file gets its `name` only when it is complete and
     * `validateHeader(readHeader)` has not thrown.
     */
    async downloadFile(name, { validateHeader, ...request }) {
      directory.create({ idempotent: true });
      const temporaryName = `${randomUUID()}.tmp`;
      const temporaryFile = new File(directory, temporaryName);
      try {
        await downloadToFile(temporaryFile, request);
        validateHeader((byteCount) => readHeader(temporaryFile, byteCount));
        const file = new File(directory, name);
        temporaryFile.moveSync(file, { overwrite: true });
        return file.size;
      } finally {
        await deleteFile(temporaryName);
      }
    },

    deleteFile,
  };
}
