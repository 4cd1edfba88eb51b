import { Piscina } from 'piscina';

/** Paints the subjects of a request on an illustrated backdrop. */
export function createIllustratedPainter() {
  // One thread that never idles out, because it holds the cache of cut-outs.
  const pool = new Piscina({
    filename: new URL('paint-worker.js', import.meta.url).href,
    name: 'paintPanel',
    minThreads: 1,
    maxThreads: 1,
  });
  return {
    paintPanel: async (request) => Buffer.from(await pool.run(request)),
    close: () => pool.destroy(),
  };
}
