import { once } from 'es-toolkit';
import Piscina from 'piscina';

export const BOOK_THREAD_COUNT = 2;

// Converting SVG to PDF takes about a second of JavaScript. An idle pool does not hold the process.
const getPool = once(
  () =>
    new Piscina({
      filename: new URL('book-worker.js', import.meta.url).href,
      name: 'createBook',
      minThreads: 0,
      maxThreads: BOOK_THREAD_COUNT,
      idleTimeout: 10 * 60_000,
      resourceLimits: { maxOldGenerationSizeMb: 256 },
    }),
);

/** `createBookPdf` in a worker thread. */
export async function createBookPdfInWorker(comic, paperSize) {
  return Buffer.from(await getPool().run({ comic, paperSize }));
}
