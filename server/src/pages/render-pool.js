import { Readable } from 'node:stream';
import { once, range } from 'es-toolkit';
import Piscina from 'piscina';
import { restoreBuffers } from './restore-buffers.js';

const THREAD_COUNT = 2;

// One pool for the process. An idle pool does not keep the process alive.
const getPool = once(
  () =>
    new Piscina({
      filename: new URL('render-worker.js', import.meta.url).href,
      name: 'runTask',
      minThreads: THREAD_COUNT,
      maxThreads: THREAD_COUNT,
      // Tasks mostly wait for sharp or a download, and their callers limit how many there are.
      concurrentTasksPerWorker: 16,
      // The default blocks an idle thread, which would stall a stream that is still closing.
      atomics: 'disabled',
      // A small young generation frees the pixel buffers sooner.
      resourceLimits: { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 6 },
    }),
);

/** Resolves once the threads have loaded their modules, and rejects if one cannot. */
export const startRenderPool = once((logger) => {
  // Piscina replaces a failed thread and rejects its tasks. If it had none, Piscina emits the error.
  getPool().on('error', (error) => logger.error({ error }, 'An idle render thread failed'));
  return Promise.all(range(THREAD_COUNT).map(() => runRenderTask('noop')));
});

/** Calls the function `taskName` of render-worker.js's TASKS in a worker thread. */
export async function runRenderTask(taskName, ...taskArguments) {
  return restoreBuffers(await getPool().run({ taskName, taskArguments }));
}

/** `generateSeriesBookPdf` in a worker thread. Destroying the returned stream ends the task. */
export function streamSeriesBookPdf(series, episodeIterable, paperSize) {
  const episodes = ReadableStream.from(episodeIterable);
  const { readable, writable: output } = new TransformStream();
  const pdf = Readable.fromWeb(readable);
  getPool()
    .run(
      { series, episodes, output, paperSize },
      { name: 'writeSeriesBook', transferList: [episodes, output] },
    )
    .catch((error) => pdf.destroy(error));
  return pdf;
}
