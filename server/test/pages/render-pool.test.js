import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import * as sharedPool from '../../src/pages/render-pool.js';
import { createComicArt } from './test-images.js';

const comic = await createComicArt({ styleId: 'realistic' });

/** A pool apart from the one that the other test files share, with the `threads` that it starts. */
async function startSeparatePool() {
  const pool = await import(/* @vite-ignore */ `../../src/pages/render-pool.js?${randomUUID()}`);
  const logger = { error: vi.fn() };
  const threads = [];
  const addThread = (thread) => threads.push(thread);
  process.on('worker', addThread);
  const startup = pool.startRenderPool(logger);
  await new Promise((resolve) => process.nextTick(resolve));
  process.off('worker', addThread);
  return { ...pool, logger, threads, startup };
}

test('the startup fails when a thread ends before it has loaded', async () => {
  const { threads, startup } = await startSeparatePool();

  threads[0].terminate();

  await expect(startup).rejects.toThrow();
});

test("logs an idle thread's error instead of throwing it", async () => {
  const { threads, startup, logger } = await startSeparatePool();
  await startup;
  const error = new Error('The heap limit is reached.');

  threads[0].emit('error', error);

  expect(logger.error).toHaveBeenCalledWith({ error }, expect.any(String));
});

test('fails the tasks of ended threads, and runs the next task', async () => {
  const { threads, runRenderTask, streamSeriesBookPdf, startup } = await startSeparatePool();
  await startup;
  const results = Promise.allSettled([
    runRenderTask('composePage', comic),
    buffer(streamSeriesBookPdf(comic, [comic], 'a4')),
  ]);

  threads.forEach((thread) => thread.terminate());

  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  expect(await runRenderTask('measureLettering', comic, comic.panels[0])).toMatchObject({
    isFitting: true,
  });
});

test('releases the episodes of a series that is abandoned at its cover', async () => {
  let isReleased = false;
  function* generateEpisodes() {
    try {
      for (;;) yield comic;
    } finally {
      isReleased = true;
    }
  }

  sharedPool.streamSeriesBookPdf(comic, generateEpisodes(), 'a4').destroy();

  await expect.poll(() => isReleased, { timeout: 15_000 }).toBe(true);
});
