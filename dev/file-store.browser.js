import { downloadBytes } from './download-bytes';

const CACHE_NAME = 'panelkin-images';

/** The file store of the browser preview, on the Cache API, so that files survive a reload. */
export function createBrowserFileStore() {
  const cachePromise = caches.open(CACHE_NAME);
  const objectUrls = new Map();

  async function readBlob(name) {
    const response = await (await cachePromise).match(`/${name}`);
    return response?.blob();
  }

  return {
    async listFiles() {
      const requests = await (await cachePromise).keys();
      const names = requests.map(({ url }) => url.split('/').at(-1));
      return Promise.all(names.map(async (name) => ({ name, size: (await readBlob(name)).size })));
    },

    async findUri(name) {
      const blob = await readBlob(name);
      if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
      return objectUrls.get(name);
    },

    async downloadFile(name, request) {
      const bytes = await downloadBytes(request);
      await (await cachePromise).put(`/${name}`, new Response(bytes));
      return bytes.length;
    },

    async deleteFile(name) {
      await (await cachePromise).delete(`/${name}`);
      URL.revokeObjectURL(objectUrls.get(name));
      objectUrls.delete(name);
    },
  };
}
