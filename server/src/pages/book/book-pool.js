import { Readable } from 'node:stream';
import { once } from 'es-toolkit';
import Piscina from 'piscina';

export const BOOK_THREAD_COUNT = 2;
export const SERIES_CONCURRENCY = 4;

// Converting SVG to PDF takes about a second of JavaScript. An idle pool does not hold the process.
function createPool(options) {
  return new Piscina({
    filename: new URL('book-worker.js', import.meta.url).href,
    minThreads: 0,
    idleTimeout: 10 * 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 256 },
    ...options,
  });
}

const getBookPool = once(() => createPool({ name: 'createBook', maxThreads: BOOK_THREAD_COUNT }));

// A series advances only as fast as its download, so several share a thread of their own.
const getSeriesPool = once(() =>
  createPool({
    name: 'writeSeriesBook',
    maxThreads: 1,
    concurrentTasksPerWorker: SERIES_CONCURRENCY,
    // The default blocks an idle thread, which would stall a stream that is still closing.
    atomics: 'disabled',
  }),
);

/** `createBookPdf` in a worker thread. */
export async function createBookPdfInWorker(comic, paperSize) {
  return Buffer.from(await getBookPool().run({ comic, paperSize }));
}

/** Starts a thread unless one runs, and discards a book of `comic`, which loads its code and fonts. */
export async function warmUpBookThread(comic) {
  if (getBookPool().threads.length === 0) await createBookPdfInWorker(comic, 'a4');
}

/** `generateSeriesBookPdf` in a worker thread. Destroying the returned stream ends the work. */
export function streamSeriesBookPdf(series, episodeIterable, paperSize) {
  const episodes = ReadableStream.from(episodeIterable);
  const { readable, writable: output } = new TransformStream();
  const pdf = Readable.fromWeb(readable);
  getSeriesPool()
    .run({ series, episodes, output, paperSize }, { transferList: [episodes, output] })
    .catch((error) => pdf.destroy(error));
  return pdf;
}
