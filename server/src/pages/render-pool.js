import { Readable } from 'node:stream';
import { once } from 'es-toolkit';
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

/** Starts the threads, so that the first task does not wait for their modules to load. */
export function startRenderPool() {
  getPool();
}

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
