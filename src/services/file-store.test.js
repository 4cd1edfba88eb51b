import { Directory, File, Paths } from 'expo-file-system';

import { createErrorReply, createFakeApi } from '@test/fakes/api';
import { mockNativeDownload } from '@test/fakes/native-download';

import { createApiClient } from './api/client';
import { getErrorCode } from './api/errors';
import { createFileCache } from './file-cache';
import { createFileStore } from './file-store';

const ACCOUNT_DELETED = createErrorReply(401, 'unauthenticated', { isAccountDeleted: true });
const FILE_SIZE = 100;
const IMAGE_BYTES = Uint8Array.from({ length: FILE_SIZE }, (_, index) => [0xff, 0xd8, 0xff][index]);
const IMAGE_CHUNKS = [IMAGE_BYTES.subarray(0, 50), IMAGE_BYTES.subarray(50)];

const createUrls = (count) => Array.from({ length: count }, (_, index) => `/${index}`);

/** The release app's API client, file cache and file store, over the native module's mock. */
function setUpNativeCache(getResponse = () => ({ chunks: IMAGE_CHUNKS })) {
  const download = mockNativeDownload(getResponse).mockClear();
  const onSessionExpired = jest.fn();
  const apiClient = createApiClient({
    apiUrl: 'https://api.example.com',
    // A download that passed through JavaScript would get 404.
    httpAdapter: createFakeApi({ 'GET /account': ACCOUNT_DELETED }).httpAdapter,
    getToken: () => 'token',
    getLanguage: () => 'en',
    onSessionExpired,
  });
  const fileStore = createFileStore();
  const fileCache = createFileCache({ apiClient, fileStore, maxBytes: 10 * FILE_SIZE });
  return { fileCache, fileStore, download, onSessionExpired };
}

/** Resolves to the error code of the request, or to 'stored'. */
async function requestFile(fileCache, url) {
  const result = fileCache.getUri(url).then(() => 'stored', getErrorCode);
  await jest.runAllTimersAsync();
  return result;
}

async function filterStoredUrls(fileCache, urls) {
  const uris = await Promise.all(urls.map(fileCache.findUri));
  return urls.filter((_, index) => uris[index]);
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
});

describe('a download', () => {
  test('is readable at its local URI', async () => {
    const { fileCache } = setUpNativeCache();

    const uri = await fileCache.getUri('/page.jpg');

    expect(await new File(uri).bytes()).toEqual(IMAGE_BYTES);
  });

  test('runs in native code, with the session token and without the fragment', async () => {
    const { fileCache, download } = setUpNativeCache();

    await fileCache.getUri('/cover?panelIndex=1#page-1.jpg');

    const [url, , { headers }] = download.mock.lastCall;
    expect(url).toBe('https://api.example.com/cover?panelIndex=1');
    expect(headers.Authorization).toBe('Bearer token');
  });

  test('does not time out while it makes progress', async () => {
    const chunks = Array(20).fill(IMAGE_CHUNKS[0]);
    const { fileCache } = setUpNativeCache(() => ({ chunks, delayMs: 14_000 }));

    expect(await requestFile(fileCache, '/page.jpg')).toBe('stored');
  });

  test('times out after 15 s without progress, and is not retried', async () => {
    const { fileCache, download } = setUpNativeCache(() => ({
      chunks: IMAGE_CHUNKS,
      delayMs: 15_001,
    }));

    expect(await requestFile(fileCache, '/page.jpg')).toBe('timeout');
    expect(download).toHaveBeenCalledTimes(1);
  });

  test('is retried after a connection reset', async () => {
    const responses = [{ chunks: [IMAGE_CHUNKS[0], new Error('reset')] }, { chunks: IMAGE_CHUNKS }];
    const { fileCache } = setUpNativeCache(() => responses.shift());

    expect(await requestFile(fileCache, '/page.jpg')).toBe('stored');
  });

  test.each([
    ['network', 'a connection reset', { chunks: [IMAGE_CHUNKS[0], new Error('reset')] }],
    ['network', 'a captive portal page', { chunks: [Buffer.from('<html>Log in</html>')] }],
    ['not_found', 'status 404', { status: 404 }],
    ['server_busy', 'status 503', { status: 503 }],
    ['internal_error', 'status 500', { status: 500 }],
  ])('fails with %s for %s, and leaves no file', async (expectedCode, _, response) => {
    const { fileCache, fileStore } = setUpNativeCache(() => response);

    expect(await requestFile(fileCache, '/page.jpg')).toBe(expectedCode);
    expect(await fileStore.listFiles()).toEqual([]);
  });

  test('that is answered with 401 ends the session, with the reason', async () => {
    const { fileCache, onSessionExpired } = setUpNativeCache(() => ({ status: 401 }));

    await requestFile(fileCache, '/page.jpg');

    expect(onSessionExpired.mock.calls).toEqual([[ACCOUNT_DELETED.data.error]]);
  });

  test('is canceled by signing out, and leaves no file', async () => {
    const { fileCache, fileStore } = setUpNativeCache(() => ({
      chunks: IMAGE_CHUNKS,
      delayMs: 1000,
    }));
    const prefetch = fileCache.prefetchFiles(['/page.jpg']);
    await jest.advanceTimersByTimeAsync(1500);

    await fileCache.deletePrivateFiles();
    await prefetch;

    expect(await fileStore.listFiles()).toEqual([]);
  });
});

describe('at the limit of ten files', () => {
  test('the disk holds only the most recently used', async () => {
    const { fileCache, fileStore } = setUpNativeCache();
    const urls = createUrls(15);

    for (const url of urls) await fileCache.getUri(url);

    expect(await fileStore.listFiles()).toHaveLength(10);
    expect(await filterStoredUrls(fileCache, urls)).toEqual(urls.slice(5));
  });

  test('a fill stops below the limit, and so keeps its first files', async () => {
    const { fileCache } = setUpNativeCache();
    const urls = createUrls(30);

    await fileCache.fillCache(urls);

    expect(await filterStoredUrls(fileCache, urls)).toEqual(urls.slice(0, 9));
  });

  test('a fill after a restart downloads only the new files, which replace the last', async () => {
    const urls = createUrls(30);
    await setUpNativeCache().fileCache.fillCache(urls.slice(3));
    const { fileCache, download } = setUpNativeCache();

    await fileCache.fillCache(urls);

    expect(download).toHaveBeenCalledTimes(3);
    expect(await filterStoredUrls(fileCache, urls)).toEqual(urls.slice(0, 10));
  });

  test('a file is downloaded again after the system has emptied the cache', async () => {
    const { fileCache } = setUpNativeCache();
    await fileCache.fillCache(createUrls(30));
    new Directory(Paths.cache, 'images').delete();

    const uri = await fileCache.getUri('/0');

    expect(new File(uri).exists).toBe(true);
  });
});
