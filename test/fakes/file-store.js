/** An in-memory file store. `files` maps each name to its bytes. */
export function createFakeFileStore() {
  const files = new Map();
  return {
    files,
    listFiles: async () => [...files].map(([name, bytes]) => ({ name, size: bytes.length })),
    findUri: async (name) => (files.has(name) ? `file:///cache/${name}` : undefined),
    writeFile: async (name, bytes) => files.set(name, bytes),
    deleteFile: async (name) => files.delete(name),
  };
}
