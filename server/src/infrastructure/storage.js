import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { S3Driver } from 'flydrive/drivers/s3';

function createDriver({ directory, ...bucketOptions }) {
  if (directory) return new FSDriver({ location: directory, visibility: 'private' });
  return new S3Driver({
    ...bucketOptions,
    forcePathStyle: true,
    supportsACL: false,
    visibility: 'private',
    requestHandler: { connectionTimeout: 3000, socketTimeout: 10_000 },
  });
}

/** Private files in a directory or an S3-compatible bucket. A prefix has no trailing slash. */
export function createStorage(storageConfiguration) {
  const disk = new Disk(createDriver(storageConfiguration));

  /** Returns at most 1,000 keys from a bucket. */
  async function listKeys(prefix) {
    const { objects } = await disk.listAll(prefix, { recursive: true });
    return Array.from(objects, (file) => file.key);
  }

  return {
    listKeys,
    writeFile: (key, content) => disk.put(key, content),
    deleteFile: (key) => disk.delete(key),
    async deleteFiles(prefix) {
      await disk.deleteAll(prefix);
      // S3 reports a key that it failed to delete inside a 200 response, which the driver ignores.
      const { length: fileCount } = await listKeys(prefix);
      if (fileCount > 0) throw new Error(`${fileCount} files remain under prefix ${prefix}.`);
    },
    async readFile(key) {
      return Buffer.from(await disk.getBytes(key));
    },
  };
}

export const getUserPrefix = (userId) => `users/${userId}`;
export const getPhotoPrefix = ({ userId, id }) => `${getUserPrefix(userId)}/photos/${id}`;
export const getComicPrefix = ({ userId, id }) => `${getUserPrefix(userId)}/comics/${id}`;
