import { readFile } from 'node:fs/promises';
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';

// Import this module in worker threads only: WASM inference blocks its thread, and the backend
// installs process-level handlers that rethrow uncaught errors.
await tf.setBackend('wasm');
tf.enableProdMode();

export { tf };

/** Loads a graph model from the file URL of its JSON. The weight files lie beside the JSON. */
export async function loadGraphModel(modelUrl) {
  const modelJson = JSON.parse(await readFile(modelUrl, 'utf8'));
  const weightPaths = modelJson.weightsManifest.flatMap((group) => group.paths);
  const weightFiles = await Promise.all(
    weightPaths.map((path) => readFile(new URL(path, modelUrl))),
  );
  return tf.loadGraphModelSync([modelJson, new Uint8Array(Buffer.concat(weightFiles)).buffer]);
}
