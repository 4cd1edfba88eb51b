import { getErrorCode } from './api/errors';

/**
 * Downloads files ahead of their use, one at a time over all calls: visible images keep the
 * bandwidth, and the server draws a lettered panel only when it is requested.
 */
export function createPrefetcher({ getUri, renewFile, fillBytes }) {
  const batches = new Set();
  let lastDownload = Promise.resolve();
  let fillBatch = new Set();

  function queueDownload(batch, url) {
    const download = lastDownload.then(() => batch.has(url) && getUri(url));
    lastDownload = download.catch(() => {});
    return download.catch((error) => {
      // After any other failure the remaining downloads would probably fail too.
      if (batch.has(url) && getErrorCode(error) !== 'not_found') batch.clear();
    });
  }

  async function downloadBatch(batch, maxBytes) {
    batches.add(batch);
    // Renewed first, so that a download evicts none of the batch before any other file. In reverse,
    // so that the last URL is evicted first.
    for (const url of [...batch].reverse()) await renewFile(url);
    let byteCount = 0;
    for (const url of batch) {
      if (byteCount >= maxBytes) break;
      await queueDownload(batch, url);
      byteCount += (await renewFile(url)) ?? 0;
    }
    batches.delete(batch);
  }

  return {
    /** Never rejects: a displayed image requests its own download. */
    prefetchFiles: (urls) => downloadBatch(new Set(urls), Infinity),

    /** Stores `urls` in order until they take `fillBytes`. It cancels the previous call's downloads. */
    fillCache(urls) {
      fillBatch.clear();
      fillBatch = new Set(urls);
      return downloadBatch(fillBatch, fillBytes);
    },

    removeUrls(isObsolete) {
      batches.forEach((batch) => batch.forEach((url) => isObsolete(url) && batch.delete(url)));
    },
  };
}
