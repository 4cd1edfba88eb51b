import { join } from 'node:path';
import { mkdir, writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

const IMAGE_URL_PATTERN = /\.(webp|jpg|png)\b/;

/** Runs in the browser. */
async function waitForPaint() {
  await document.fonts.ready;
  // `decode` may never settle for an image that is lazy, or that is removed while it loads.
  do {
    for (const image of document.images) image.loading = 'eager';
    await new Promise(requestAnimationFrame);
  } while ([...document.images].some((image) => !image.complete));
  await Promise.allSettled([...document.images].map((image) => image.decode()));
  for (let frameCount = 0; frameCount < 3; frameCount += 1)
    await new Promise(requestAnimationFrame);
}

/** Runs in the browser. */
function scrollListsToEnd() {
  for (const element of document.querySelectorAll('html, div')) {
    const isScrollable = element.matches('html') || getComputedStyle(element).overflowY === 'auto';
    if (isScrollable) element.scrollTop = element.scrollHeight;
  }
}

function trackImageRequests(page) {
  const requests = new Set();
  page.on('request', (request) => IMAGE_URL_PATTERN.test(request.url()) && requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('load', () => requests.clear());
  return async function waitForImageRequests() {
    const startedRequests = [...requests];
    await expect
      .poll(() => startedRequests.filter((request) => requests.has(request)).length)
      .toBe(0);
  };
}

/** Returns `captureScreen(name, options)`, which saves the page at every size in `viewports`. */
export function createScreenCapture(page, outputDirectory, viewports) {
  const waitForImageRequests = trackImageRequests(page);

  async function takeStableScreenshot(preparePage) {
    let image = Buffer.alloc(0);
    async function isUnchanged() {
      const previousImage = image;
      await preparePage();
      await waitForImageRequests();
      await page.evaluate(waitForPaint);
      image = await page.screenshot({ animations: 'disabled' });
      return image.equals(previousImage);
    }
    await expect.poll(isUnchanged, { intervals: [0] }).toBe(true);
    return image;
  }

  return async function captureScreen(name, { isScrolledToEnd = false } = {}) {
    // Starting at the current size saves one layout.
    const isAtFirstSize = page.viewportSize().width === viewports[0].width;
    for (const viewport of isAtFirstSize ? viewports : viewports.toReversed()) {
      await page.setViewportSize(viewport);
      const image = await takeStableScreenshot(
        () => isScrolledToEnd && page.evaluate(scrollListsToEnd),
      );
      const directory = `${outputDirectory}-${viewport.width}x${viewport.height}`;
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${name}.png`), image);
    }
  };
}
