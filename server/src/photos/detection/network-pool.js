import { range } from 'es-toolkit';
import { Piscina } from 'piscina';
import { openBitmap, renderBitmap } from '../bitmap.js';
import { createBox, getArea, getEdges } from '../box-geometry.js';

const BLACK_PIXEL = { data: Buffer.alloc(3), info: { width: 1, height: 1, channels: 3 } };

/** Returns the RGB bytes of a black square of `size` px, with the bitmap in its top left corner. */
async function createLetterbox(bitmap, size) {
  const options = { fit: 'contain', position: 'left top', background: 'black' };
  const { data } = await renderBitmap(openBitmap(bitmap).resize(size, size, options));
  return data;
}

/** Converts a box in fractions of the letterbox to fractions of the photo, clipped to it. */
function convertLetterboxBox(box, { width, height }) {
  const { left, top, right, bottom } = getEdges(box);
  const longSide = Math.max(width, height);
  const [scaleX, scaleY] = [longSide / width, longSide / height];
  return createBox({
    left: left * scaleX,
    top: top * scaleY,
    right: right * scaleX,
    bottom: bottom * scaleY,
  });
}

/** Starts `threadCount` threads that each load one network. */
export function createNetworkPool({ workerFile, exportName }, threadCount) {
  const pool = new Piscina({
    filename: new URL(workerFile, import.meta.url).href,
    name: exportName,
    minThreads: threadCount,
    maxThreads: threadCount,
    // V8 collects garbage late under its default heap limit, which costs about 100 MB.
    resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 8 },
  });

  async function runNetwork(bitmap, inputSize, minScore) {
    const pixels = await createLetterbox(bitmap, inputSize);
    return pool.run({ pixels, inputSize, minScore });
  }

  /** Runs the network at each input size. Resolves to [{ score, box }], with an object's `label`. */
  async function detectCandidates(bitmap, { inputSizes, minScore }) {
    const results = await Promise.all(inputSizes.map((size) => runNetwork(bitmap, size, minScore)));
    return results
      .flat()
      .map(({ label, score, box }) => ({
        label,
        score,
        box: convertLetterboxBox(box, bitmap.info),
      }))
      .filter(({ box }) => getArea(box) > 0);
  }

  // A thread's first run compiles the kernels and packs the weights.
  function warmUpThreads(options) {
    return Promise.all(range(threadCount).map(() => detectCandidates(BLACK_PIXEL, options)));
  }

  return { detectCandidates, warmUpThreads, stopThreads: () => pool.destroy() };
}
