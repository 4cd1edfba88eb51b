import { downloadBytes } from '../../dev/download-bytes';

/** An in-memory file store. `files` maps each name to its bytes. */
export function createFakeFileStore() {
  const files = new Map();
  return {
    files,
    listFiles: async () => [...files].map(([name, bytes]) => ({ name, size: bytes.length })),
    findUri: async (name) => (files.has(name) ? `file:///cache/${name}` : undefined),
    async downloadFile(name, request) {
      const bytes = await downloadBytes(request);
      files.set(name, bytes);
      return bytes.length;
    },
    deleteFile: async (name) => files.delete(name),
  };
}
