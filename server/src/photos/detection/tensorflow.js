import { readFile } from 'node:fs/promises';
import '@tensorflow/tfjs-backend-wasm';
import { loadGraphModelSync } from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import { mapValues } from 'es-toolkit';

// Import this module in worker threads only: WASM inference blocks its thread, and the backend
// installs process-level handlers that rethrow uncaught errors.
await tf.setBackend('wasm');
tf.enableProdMode();

export { tf };

async function readWeightData(manifest, baseUrl) {
  const paths = manifest.flatMap((group) => group.paths);
  const files = await Promise.all(paths.map((path) => readFile(new URL(path, baseUrl))));
  return new Uint8Array(Buffer.concat(files)).buffer;
}

/** Loads a graph model from the file URL of its JSON. The weight files lie beside the JSON. */
export async function loadGraphModel(modelUrl) {
  const modelJson = JSON.parse(await readFile(modelUrl, 'utf8'));
  const weightData = await readWeightData(modelJson.weightsManifest, modelUrl);
  return loadGraphModelSync([modelJson, weightData]);
}

/** Runs `computeTensors`, frees every tensor, and returns its named results as typed arrays. */
export function runInference(computeTensors) {
  // Read outside tf.tidy, which would search each element of a returned array for tensors.
  const tensors = tf.tidy(computeTensors);
  const values = mapValues(tensors, (tensor) => tensor.dataSync());
  tf.dispose(tensors);
  return values;
}
