import { basename } from 'node:path/posix';
import { expect } from '@playwright/test';

/** Runs in the browser. Returns the stored values and the names of the cached images. */
async function dumpStorage() {
  const requests = await (await caches.open('panelkin-images')).keys();
  return [...Object.values(localStorage), ...requests.map(({ url }) => `${url}\n`)].join();
}

/** The app stores its data in the background, and nothing on the screen shows when it is done. */
export async function waitForCachedComic(page, comic) {
  const readStorage = () => page.evaluate(dumpStorage);
  await expect.poll(readStorage).toContain(`"id":"${comic.id}"`);
  for (const url of [comic.previewImageUrl, comic.panels[0].letteredImageUrl]) {
    await expect.poll(readStorage).toContain(`${basename(url)}\n`);
  }
}
