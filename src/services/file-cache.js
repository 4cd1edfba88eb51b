import { downloadBytes } from './download-bytes';
import { loadFileIndex } from './file-index';

const DEFAULT_MAX_BYTES = 200 * 1024 * 1024;
const JPEG_SIGNATURE = '\xff\xd8\xff';
const WEBP_SIGNATURE = 'RIFF';

/** Keeps distinct URLs distinct, and keeps a URL's prefix a prefix of the name. */
function getFileName(url) {
  return url.replace(/[^\w.-]/g, (character) => `~${character.charCodeAt(0).toString(16)}`);
}

// A captive portal answers every request with status 200 and its own HTML page.
function assertIsImage(bytes, url) {
  const header = String.fromCharCode(...bytes.subarray(0, 4));
  if (!header.startsWith(JPEG_SIGNATURE) && header !== WEBP_SIGNATURE) {
    throw new Error(`The response for ${url} is neither JPEG nor WebP.`);
  }
}

/**
 * Keeps API images on the device, and evicts the least recently used above `maxBytes`.
 * URLs are root-relative and versioned, so a stored file is never revalidated.
 */
export function createFileCache({ apiClient, fileStore, maxBytes = DEFAULT_MAX_BYTES }) {
  const indexPromise = loadFileIndex(fileStore);
  const downloads = new Map();
  const prefetchBatches = new Set();

  async function deleteFiles(selectNames) {
    const index = await indexPromise;
    const names = selectNames(index);
    names.forEach(index.removeName);
    await Promise.all(names.map(fileStore.deleteFile));
  }

  async function downloadFile(url, signal) {
    const name = getFileName(url);
    const bytes = await downloadBytes(apiClient, url, signal);
    assertIsImage(bytes, url);
    const index = await indexPromise;
    if (signal.aborted) throw new Error(`The download of ${url} was aborted.`);
    // Indexed before the write, so that a simultaneous prune or eviction counts this file.
    index.markUsed(name, bytes.length);
    await fileStore.writeFile(name, bytes);
    const uri = await fileStore.findUri(name);
    await deleteFiles(({ listExcessNames }) => listExcessNames(maxBytes));
    return uri;
  }

  /** Returns a local URI for the image. Simultaneous calls share one download. */
  async function getUri(url) {
    const name = getFileName(url);
    const index = await indexPromise;
    const uri = await fileStore.findUri(name);
    // A file that has left the index is about to be deleted.
    if (uri && index.hasName(name)) {
      index.markUsed(name);
      return uri;
    }
    if (!downloads.has(name) || downloads.get(name).controller.signal.aborted) {
      const controller = new AbortController();
      const promise = downloadFile(url, controller.signal).finally(() => downloads.delete(name));
      downloads.set(name, { controller, promise });
    }
    return downloads.get(name).promise;
  }

  /** Downloads one file at a time, so that visible images keep the bandwidth. Never rejects. */
  async function prefetch(urls) {
    const batch = new Set(urls);
    prefetchBatches.add(batch);
    try {
      for (const url of batch) await getUri(url);
    } catch {
      // The rest would probably fail too, and an image that is shown loads by itself.
    }
    prefetchBatches.delete(batch);
  }

  /** Deletes the files, and ends the downloads, under `prefix` that are not in `keptUrls`. */
  function prune({ prefix, keptUrls = [] }) {
    const namePrefix = getFileName(prefix);
    const keptNames = new Set(keptUrls.map(getFileName));
    const isObsolete = (name) => name.startsWith(namePrefix) && !keptNames.has(name);
    downloads.forEach(({ controller }, name) => isObsolete(name) && controller.abort());
    prefetchBatches.forEach((batch) => {
      batch.forEach((url) => isObsolete(getFileName(url)) && batch.delete(url));
    });
    return deleteFiles((index) => index.listNames().filter(isObsolete));
  }

  const clear = () => prune({ prefix: '' });

  return { getUri, prefetch, prune, clear };
}
