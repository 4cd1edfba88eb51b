import { ANCHORS, runFaceNetwork } from './face-network.js';
import { FACE_NETWORK } from './networks.js';
import { runInference, tf } from './tensorflow.js';

const INPUT_SHAPE = [1, FACE_NETWORK.inputSize, FACE_NETWORK.inputSize, 3];
const FACE_CLASS_INDEX = 1;
const MIN_SCORE = 0.3;
// The scale factors of SSD's box encoding.
const CENTER_SCALE = 10;
const SIZE_SCALE = 5;

function runNetwork(pixels) {
  const values = new Float32Array(pixels).map((value) => value / 127.5 - 1);
  return runInference(() => {
    const { offsets, logits } = runFaceNetwork(tf.tensor4d(values, INPUT_SHAPE));
    return { offsets, scores: tf.sigmoid(tf.slice(logits, [0, FACE_CLASS_INDEX], [-1, 1])) };
  });
}

function decodeAxis([anchorStart, anchorEnd], centerOffset, sizeOffset) {
  const anchorSize = anchorEnd - anchorStart;
  const center = anchorStart + anchorSize * (0.5 + centerOffset / CENTER_SCALE);
  const size = anchorSize * Math.exp(sizeOffset / SIZE_SCALE);
  return [center - size / 2, center + size / 2];
}

function decodeEdges(anchor, [offsetY, offsetX, offsetHeight, offsetWidth]) {
  const [anchorTop, anchorLeft, anchorBottom, anchorRight] = anchor;
  const [top, bottom] = decodeAxis([anchorTop, anchorBottom], offsetY, offsetHeight);
  const [left, right] = decodeAxis([anchorLeft, anchorRight], offsetX, offsetWidth);
  return { left, top, right, bottom };
}

/** Returns every candidate face in a letterbox, with edges in fractions of the letterbox. */
export function detectFaces(pixels) {
  const { offsets, scores } = runNetwork(pixels);
  return ANCHORS.flatMap((anchor, index) => {
    if (scores[index] < MIN_SCORE) return [];
    const edges = decodeEdges(anchor, offsets.subarray(4 * index, 4 * (index + 1)));
    return { score: scores[index], edges };
  });
}

// The first run compiles the kernels and packs the weights.
detectFaces(new Uint8Array(tf.util.sizeFromShape(INPUT_SHAPE)));
