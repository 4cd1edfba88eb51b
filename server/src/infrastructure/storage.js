import { randomUUID } from 'node:crypto';
import { chunk } from 'es-toolkit';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { S3Driver } from 'flydrive/drivers/s3';
import { StartupError } from './startup-error.js';

const DELETION_CONCURRENCY = 16;

const isMissingFileError = ({ cause }) => cause?.code === 'ENOENT' || cause?.name === 'NoSuchKey';

function createDriver({ directory, ...bucketOptions }) {
  if (directory) return new FSDriver({ location: directory, visibility: 'private' });
  return new S3Driver({
    ...bucketOptions,
    forcePathStyle: true,
    supportsACL: false,
    visibility: 'private',
    // Many S3-compatible stores refuse the checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 3000, socketTimeout: 10_000 },
  });
}

/** Private files in a directory or an S3-compatible bucket. A prefix has no trailing slash. */
export function createStorage(storageConfiguration) {
  const disk = new Disk(createDriver(storageConfiguration));

  const readFile = async (key) => Buffer.from(await disk.getBytes(key));

  async function listKeys(prefix, paginationToken) {
    const page = await disk.listAll(prefix, { recursive: true, paginationToken });
    const keys = Array.from(page.objects, (file) => file.key);
    if (!page.paginationToken) return keys;
    return [...keys, ...(await listKeys(prefix, page.paginationToken))];
  }

  // S3's batch deletion needs a checksum header on which stores disagree, and it reports a key
  // that it failed to delete inside a 200 response.
  async function deleteBucketFiles(prefix) {
    for (const keys of chunk(await listKeys(prefix), DELETION_CONCURRENCY)) {
      await Promise.all(keys.map((key) => disk.delete(key)));
    }
  }

  return {
    listKeys,
    hasFile: (key) => disk.exists(key),
    writeFile: (key, content) => disk.put(key, content),
    deleteFile: (key) => disk.delete(key),
    deleteFiles: (prefix) =>
      storageConfiguration.directory ? disk.deleteAll(prefix) : deleteBucketFiles(prefix),
    readFile,
    readFileIfExists: (key) =>
      readFile(key).catch((error) => {
        if (!isMissingFileError(error)) throw error;
      }),
  };
}

/** Writes and deletes one file, or explains which settings to fix. */
export async function assertStorageIsWritable({ configuration, storage }) {
  const key = `write-check-${randomUUID()}`;
  try {
    await storage.writeFile(key, Buffer.from(key));
    await storage.deleteFile(key);
  } catch (error) {
    const { code, name } = error.cause ?? error;
    const settingNames = configuration.storage.directory
      ? 'STORAGE_DIRECTORY'
      : 'S3_BUCKET, S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY';
    throw new StartupError(
      `Cannot write and delete a file in the storage (${code ?? name}). Check ${settingNames}.`,
    );
  }
}

export const getUserPrefix = (userId) => `users/${userId}`;
export const getPhotoPrefix = ({ userId, id }) => `${getUserPrefix(userId)}/photos/${id}`;
export const getComicPrefix = ({ userId, id }) => `${getUserPrefix(userId)}/comics/${id}`;
