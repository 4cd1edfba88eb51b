import { fileURLToPath } from 'node:url';
import faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import { FACE_NETWORK } from './networks.js';
import { tf } from './tensorflow.js';

const INPUT_SHAPE = [FACE_NETWORK.inputSize, FACE_NETWORK.inputSize, 3];
const MIN_SCORE = 0.3;
const WEIGHTS_URL = new URL('model', import.meta.resolve('@vladmandic/face-api/package.json'));

const network = new faceApi.SsdMobilenetv1();
await network.loadFromDisk(fileURLToPath(WEIGHTS_URL));

// The library's locateFaces copies all 5,118 boxes for each pair that it compares, which is slow
// on group photos. The caller suppresses overlaps instead.
function runNetwork(pixels) {
  return tf.tidy(() => {
    const input = new faceApi.NetInput([tf.tensor3d(Float32Array.from(pixels), INPUT_SHAPE)]);
    const { boxes, scores } = network.forwardInput(input);
    return { boxes: boxes[0].arraySync(), scores: scores[0].arraySync() };
  });
}

/** Returns every candidate face in a letterbox, with edges in fractions of the letterbox. */
export function detectFaces(pixels) {
  const { boxes, scores } = runNetwork(pixels);
  return boxes
    .map(([top, left, bottom, right], index) => ({
      score: scores[index],
      edges: { left, top, right, bottom },
    }))
    .filter(({ score }) => score >= MIN_SCORE);
}

// The first run compiles the kernels and packs the weights.
detectFaces(new Uint8Array(tf.util.sizeFromShape(INPUT_SHAPE)));
