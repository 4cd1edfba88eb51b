import { Piscina } from 'piscina';
import { openBitmap, renderBitmap } from '../bitmap.js';
import { createBox, getArea } from '../box-geometry.js';

/** Returns the RGB bytes of a black square of `size` px, with the bitmap in its top left corner. */
async function createLetterbox(bitmap, size) {
  const options = { fit: 'contain', position: 'left top', background: 'black' };
  const { data } = await renderBitmap(openBitmap(bitmap).resize(size, size, options));
  return data;
}

/** Converts edges in fractions of the letterbox to a box in fractions of the photo. */
function convertLetterboxEdges({ left, top, right, bottom }, { width, height }) {
  const longSide = Math.max(width, height);
  const [scaleX, scaleY] = [longSide / width, longSide / height];
  return createBox({
    left: left * scaleX,
    top: top * scaleY,
    right: right * scaleX,
    bottom: bottom * scaleY,
  });
}

/** Starts `threadCount` threads that each load one network, and warm it in the background. */
export function createNetworkPool({ workerFile, exportName, inputSize }, threadCount) {
  const pool = new Piscina({
    filename: new URL(workerFile, import.meta.url).href,
    name: exportName,
    minThreads: threadCount,
    maxThreads: threadCount,
    // V8 collects garbage late under its default heap limit, which costs about 100 MB.
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 8 },
  });

  return {
    async detectCandidates(bitmap) {
      const candidates = await pool.run(await createLetterbox(bitmap, inputSize));
      return candidates
        .map(({ edges, ...fields }) => ({
          ...fields,
          box: convertLetterboxEdges(edges, bitmap.info),
        }))
        .filter(({ box }) => getArea(box) > 0);
    },
    waitUntilReady: () => pool.run(Buffer.alloc(inputSize * inputSize * 3)),
    close: () => pool.destroy(),
  };
}
