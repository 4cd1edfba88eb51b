import fc from 'fast-check';
import { createFakeFileStore } from '@test/fakes/file-store';
import { AppError } from './api/errors';
import { createFileCache } from './file-cache';

const FILE_SIZE = 100;

function createJpegResponse(size = FILE_SIZE) {
  const bytes = new Uint8Array(size);
  bytes.set([0xff, 0xd8, 0xff]);
  return { data: bytes.buffer };
}

function setUpCache({ fileStore = createFakeFileStore(), maxBytes = 3 * FILE_SIZE } = {}) {
  const requestImage = jest.fn(async () => createJpegResponse());
  const fileCache = createFileCache({ apiClient: { get: requestImage }, fileStore, maxBytes });
  const listNames = () => [...fileStore.files.keys()].sort();
  return { fileCache, fileStore, requestImage, listNames };
}

/** Resolves at the next request, to a function that sends its response. */
function deferResponse(requestImage) {
  return new Promise((resolveRequest) => {
    requestImage.mockImplementationOnce(
      () => new Promise((resolve) => resolveRequest(() => resolve(createJpegResponse()))),
    );
  });
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

test('an image stored before a restart opens without a request', async () => {
  const { fileCache, fileStore } = setUpCache();
  const uri = await fileCache.getUri('/comics/1/images/page.jpg');
  const restarted = setUpCache({ fileStore });

  expect(await restarted.fileCache.getUri('/comics/1/images/page.jpg')).toBe(uri);
  expect(restarted.requestImage).not.toHaveBeenCalled();
});

test('simultaneous requests for one image share a download', async () => {
  const { fileCache, requestImage } = setUpCache();

  await Promise.all([fileCache.getUri('a'), fileCache.getUri('a')]);

  expect(requestImage).toHaveBeenCalledTimes(1);
});

test('a full cache evicts the least recently used file', async () => {
  const { fileCache, listNames } = setUpCache();

  for (const url of ['a', 'b', 'c', 'a', 'd']) await fileCache.getUri(url);

  expect(listNames()).toEqual(['a', 'c', 'd']);
});

test('the eviction order persists across a restart', async () => {
  const { fileCache, fileStore } = setUpCache();
  for (const url of ['a', 'b', 'c', 'a']) await fileCache.getUri(url);
  await jest.runAllTimersAsync();
  const restarted = setUpCache({ fileStore });

  await restarted.fileCache.getUri('d');

  expect(restarted.listNames()).toEqual(['a', 'c', 'd']);
});

test('stored bytes stay within the limit for any sizes, requested all at once', async () => {
  const sizeLists = fc.array(fc.integer({ min: 4, max: 300 }), { minLength: 1, maxLength: 20 });
  const property = fc.asyncProperty(sizeLists, async (sizes) => {
    const { fileCache, fileStore, requestImage } = setUpCache({ maxBytes: 300 });
    requestImage.mockImplementation(async (url) => createJpegResponse(sizes[url]));

    await Promise.all(sizes.map((_, index) => fileCache.getUri(String(index))));

    const files = await fileStore.listFiles();
    expect(files.reduce((sum, { size }) => sum + size, 0)).toBeLessThanOrEqual(300);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a failed download is not stored, and is retried on the next request', async () => {
  const { fileCache, requestImage, listNames } = setUpCache();
  requestImage.mockRejectedValueOnce(new Error('Request failed with status code 500'));

  await expect(fileCache.getUri('a')).rejects.toThrow('500');
  expect(listNames()).toEqual([]);
  expect(await fileCache.getUri('a')).toBe('file:///cache/a');
});

test('a failed prefetch does not stop another', async () => {
  const { fileCache, requestImage, listNames } = setUpCache();
  requestImage.mockRejectedValueOnce(new Error('Network Error'));

  await Promise.all([fileCache.prefetchFiles(['a']), fileCache.prefetchFiles(['b'])]);

  expect(listNames()).toEqual(['b']);
});

test('pruning deletes the files under the prefix that are not kept', async () => {
  const { fileCache, listNames } = setUpCache();
  await fileCache.prefetchFiles(['one-new', 'one-old', 'two-old']);

  await fileCache.pruneFiles({ prefix: 'one-', keptUrls: ['one-new'] });

  expect(listNames()).toEqual(['one-new', 'two-old']);
});

test('signing out deletes stored files and discards running and queued downloads', async () => {
  const { fileCache, requestImage, listNames } = setUpCache();
  await fileCache.getUri('stored');
  const request = deferResponse(requestImage);
  const prefetch = fileCache.prefetchFiles(['running', 'queued']);
  const sendResponse = await request;

  await fileCache.deletePrivateFiles();
  sendResponse();
  await prefetch;

  expect(listNames()).toEqual([]);
});

test('a pruned image that is queued for prefetch is not requested', async () => {
  const { fileCache, requestImage, listNames } = setUpCache();
  const request = deferResponse(requestImage);
  const prefetch = fileCache.prefetchFiles(['first', 'obsolete', 'last']);
  const sendResponse = await request;

  await fileCache.pruneFiles({ prefix: 'obsolete' });
  sendResponse();
  await prefetch;

  expect(listNames()).toEqual(['first', 'last']);
});

test("signing out keeps the catalog's art", async () => {
  const { fileCache } = setUpCache();
  await fileCache.getUri('/catalog/styles/anime/thumbnail.webp');

  await fileCache.deletePrivateFiles();

  expect(await fileCache.findUri('/catalog/styles/anime/thumbnail.webp')).toBeDefined();
});

test('a prefetch continues past an image that no longer exists', async () => {
  const { fileCache, requestImage, listNames } = setUpCache();
  requestImage.mockRejectedValueOnce(new AppError('not_found', 'Status 404.'));

  await fileCache.prefetchFiles(['deleted', 'next']);

  expect(listNames()).toEqual(['next']);
});

test('simultaneous prefetches make one request at a time', async () => {
  const { fileCache, requestImage } = setUpCache();
  deferResponse(requestImage);

  fileCache.prefetchFiles(['a']);
  fileCache.fillCache(['b']);
  await jest.runAllTimersAsync();

  expect(requestImage).toHaveBeenCalledTimes(1);
});
