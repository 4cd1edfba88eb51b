import { noop } from 'es-toolkit';
import { Piscina } from 'piscina';
import { createImageIndex } from './image-index.js';

/** Paints each subject's own head on a drawn body, in the scene of the request. */
export function createIllustratedPainter() {
  // One thread that has no idle timeout, because it holds the cache of heads.
  const pool = new Piscina({
    filename: new URL('paint-worker.js', import.meta.url).href,
    name: 'paintPanel',
    minThreads: 1,
    maxThreads: 1,
    // One panel's JavaScript runs while another waits for sharp.
    concurrentTasksPerWorker: 2,
  });
  const headBoxIndex = createImageIndex({ maxEntryCount: 500, maxDistance: 400 });
  return {
    async paintPanel(request) {
      const { image, headBoxes } = await pool.run(request);
      await headBoxIndex.addValue(image, headBoxes);
      return Buffer.from(image);
    },
    /** Starts to cut out the heads of `subjects` ({ kind, crop }), ahead of their first panel. */
    prepareHeads(subjects) {
      // A head that fails here fails again in paintPanel, which reports the error.
      pool.run(subjects, { name: 'prepareHeads' }).catch(noop);
    },
    findHeadBoxes: async (image) => (await headBoxIndex.findValue(image)) ?? [],
    closePainter: () => pool.destroy(),
  };
}
