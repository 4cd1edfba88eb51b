import { AppError } from './api/errors';
import { loadFileIndex } from './file-index';
import { createPrefetcher } from './file-prefetch';

const DEFAULT_MAX_BYTES = 200 * 1024 * 1024;

// The remaining capacity is for the catalog, for exports, and for older comics that the user opens.
const FILL_FRACTION = 0.85;

// JPEG, WebP and PDF.
const SIGNATURES = ['\xff\xd8\xff', 'RIFF', '%PDF'];
const HEADER_BYTE_COUNT = 4;

const CATALOG_URL_PREFIX = '/catalog/';

/** Keeps distinct URLs distinct, and keeps a URL's prefix a prefix of the name. */
function getFileName(url) {
  return url.replace(/[^\w.-]/g, (character) => `~${character.charCodeAt(0).toString(16)}`);
}

// A captive portal answers every request with status 200 and its own HTML page.
function validateHeader(readHeader) {
  const header = String.fromCharCode(...readHeader(HEADER_BYTE_COUNT));
  if (!SIGNATURES.some((signature) => header.startsWith(signature))) {
    throw new AppError('network', 'The response body is not a JPEG, WebP or PDF file.');
  }
}

/**
 * Keeps the API's files on the device, and evicts the least recently used above `maxBytes`.
 * URLs are root-relative and versioned, so a stored file is never revalidated. A URL whose path has
 * no version can carry one in its fragment.
 */
export function createFileCache({ apiClient, fileStore, maxBytes = DEFAULT_MAX_BYTES }) {
  const indexPromise = loadFileIndex(fileStore);
  const downloads = new Map();

  async function deleteFiles(selectNames) {
    const index = await indexPromise;
    const names = selectNames(index);
    names.forEach(index.removeName);
    await Promise.all(names.map(fileStore.deleteFile));
  }

  async function downloadFile(url, signal) {
    const name = getFileName(url);
    const index = await indexPromise;
    const request = { apiClient, url: url.split('#')[0], signal, validateHeader };
    const size = await fileStore.downloadFile(name, request);
    if (signal.aborted) {
      await fileStore.deleteFile(name);
      throw new Error(`The download of ${url} was aborted.`);
    }
    index.markUsed(name, size);
    const uri = await fileStore.findUri(name);
    await deleteFiles(({ listExcessNames }) => listExcessNames(maxBytes));
    return uri;
  }

  /** Returns the local URI of a stored file, or undefined. It makes no request. */
  async function findUri(url) {
    const name = getFileName(url);
    const index = await indexPromise;
    const uri = await fileStore.findUri(name);
    // A file that has left the index is about to be deleted.
    return index.hasName(name) ? uri : undefined;
  }

  /** Marks a stored file as used and returns its size. Returns undefined for any other. */
  async function renewFile(url) {
    return (await indexPromise).renewName(getFileName(url));
  }

  /** Returns a local URI for the file. Simultaneous calls share one download. */
  async function getUri(url) {
    const uri = await findUri(url);
    if (uri) {
      await renewFile(url);
      return uri;
    }
    const name = getFileName(url);
    if (!downloads.has(name) || downloads.get(name).controller.signal.aborted) {
      const controller = new AbortController();
      const promise = downloadFile(url, controller.signal).finally(() => downloads.delete(name));
      downloads.set(name, { controller, promise });
    }
    return downloads.get(name).promise;
  }

  const { prefetchFiles, fillCache, removeUrls } = createPrefetcher({
    getUri,
    renewFile,
    fillBytes: maxBytes * FILL_FRACTION,
  });

  function deleteObsoleteFiles(isObsolete) {
    downloads.forEach(({ controller }, name) => isObsolete(name) && controller.abort());
    removeUrls((url) => isObsolete(getFileName(url)));
    return deleteFiles((index) => index.listNames().filter(isObsolete));
  }

  /** Deletes the files, and aborts the downloads, under `prefix` that are not in `keptUrls`. */
  function pruneFiles({ prefix, keptUrls = [] }) {
    const namePrefix = getFileName(prefix);
    const keptNames = new Set(keptUrls.map(getFileName));
    return deleteObsoleteFiles((name) => name.startsWith(namePrefix) && !keptNames.has(name));
  }

  /** Deletes everything but the catalog's art, which a guest browses too. */
  const deletePrivateFiles = () =>
    deleteObsoleteFiles((name) => !name.startsWith(getFileName(CATALOG_URL_PREFIX)));

  return { findUri, getUri, prefetchFiles, fillCache, pruneFiles, deletePrivateFiles };
}
