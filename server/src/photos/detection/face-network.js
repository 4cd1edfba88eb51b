import { range } from 'es-toolkit';
import { loadGraphModel, runInference, tf } from './tensorflow.js';

// BlazeFace has one anchor in each cell. Its values are in pixels, from the cell's centre: the
// face's centre, the face's size, and the keypoints, each as an x and a y.
const CELL_SIZE = 4;
const KEYPOINT_COUNT = 6;
const VALUES_PER_ANCHOR = 4 + 2 * KEYPOINT_COUNT;

const model = await loadGraphModel(
  new URL('../../../assets/detection/blazeface-full-range.json', import.meta.url),
);

function runNetwork(pixels, inputSize) {
  return runInference(() => {
    const image = tf.tensor4d(pixels, [1, inputSize, inputSize, 3], 'float32');
    const [logits, boxes] = model.execute(tf.sub(tf.div(image, 127.5), 1), ['logits', 'boxes']);
    return { scores: tf.sigmoid(logits), boxes };
  });
}

function decodeAnchor(boxes, anchorIndex, inputSize) {
  const gridSize = inputSize / CELL_SIZE;
  const values = boxes.subarray(anchorIndex * VALUES_PER_ANCHOR);
  const decodePoint = (offset) => ({
    x: ((anchorIndex % gridSize) + 0.5) / gridSize + values[offset] / inputSize,
    y: (Math.floor(anchorIndex / gridSize) + 0.5) / gridSize + values[offset + 1] / inputSize,
  });
  const center = decodePoint(0);
  const [width, height] = [values[2] / inputSize, values[3] / inputSize];
  return {
    box: { x: center.x - width / 2, y: center.y - height / 2, width, height },
    keypoints: range(KEYPOINT_COUNT).map((index) => decodePoint(4 + 2 * index)),
  };
}

/**
 * Takes the RGB bytes of a square whose side, `inputSize`, is a multiple of 32. Returns overlapping
 * candidates, [{ score, box, keypoints }], in fractions of that square. The keypoints are the two
 * eyes, the nose, the mouth and the two ears.
 */
export function detectFaces({ pixels, inputSize, minScore }) {
  const { scores, boxes } = runNetwork(pixels, inputSize);
  return range(scores.length)
    .filter((index) => scores[index] >= minScore)
    .map((index) => ({ score: scores[index], ...decodeAnchor(boxes, index, inputSize) }));
}
