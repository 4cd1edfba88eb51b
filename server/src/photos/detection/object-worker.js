import { sum, zipObject } from 'es-toolkit';
import { OBJECT_NETWORK } from './networks.js';
import { loadGraphModel, runInference, tf } from './tensorflow.js';

const INPUT_SIZE = OBJECT_NETWORK.inputSize;
const BGR_MEAN = [103.53, 116.28, 123.675];
const BGR_STANDARD_DEVIATION = [57.375, 57.12, 58.395];
const CLASS_COUNT = 80;
const BIN_COUNT = 11;
const MIN_SCORE = 0.25;
const OUTPUT_LEVELS = [
  { stride: 8, scoreOutput: 'Identity', distanceOutput: 'Identity_3' },
  { stride: 16, scoreOutput: 'Identity_1', distanceOutput: 'Identity_4' },
  { stride: 32, scoreOutput: 'Identity_2', distanceOutput: 'Identity_5' },
];
const COCO_CLASS_INDEXES = {
  person: 0,
  bird: 14,
  cat: 15,
  dog: 16,
  horse: 17,
  sheep: 18,
  cow: 19,
  bear: 21,
  teddyBear: 77,
};

const model = await loadGraphModel(
  new URL('../../../assets/detection/nanodet.json', import.meta.url),
);

/** Converts interleaved RGB bytes to NanoDet's input: normalized, planar BGR. */
function createInput(pixels) {
  const pixelCount = INPUT_SIZE * INPUT_SIZE;
  const values = new Float32Array(3 * pixelCount);
  for (let plane = 0; plane < 3; plane += 1) {
    for (let index = 0; index < pixelCount; index += 1) {
      const value = pixels[3 * index + 2 - plane];
      values[plane * pixelCount + index] =
        (value - BGR_MEAN[plane]) / BGR_STANDARD_DEVIATION[plane];
    }
  }
  return tf.tensor4d(values, [1, 3, INPUT_SIZE, INPUT_SIZE]);
}

function runNetwork(pixels) {
  const names = OUTPUT_LEVELS.flatMap((level) => [level.scoreOutput, level.distanceOutput]);
  return runInference(() => zipObject(names, model.execute(createInput(pixels), names)));
}

function getSoftmaxExpectation(logits) {
  const weights = Array.from(logits, Math.exp);
  return sum(weights.map((weight, bin) => weight * bin)) / sum(weights);
}

/** NanoDet gives each edge as a distribution over distances, in cells, from the cell's centre. */
function decodeEdges(distanceLogits, cellIndex, gridSize) {
  const [left, top, right, bottom] = [0, 1, 2, 3].map((edgeIndex) => {
    const start = (4 * cellIndex + edgeIndex) * BIN_COUNT;
    return getSoftmaxExpectation(distanceLogits.subarray(start, start + BIN_COUNT));
  });
  const centerX = (cellIndex % gridSize) + 0.5;
  const centerY = Math.floor(cellIndex / gridSize) + 0.5;
  return {
    left: (centerX - left) / gridSize,
    top: (centerY - top) / gridSize,
    right: (centerX + right) / gridSize,
    bottom: (centerY + bottom) / gridSize,
  };
}

function decodeLevel(outputs, { stride, scoreOutput, distanceOutput }) {
  const gridSize = INPUT_SIZE / stride;
  const candidates = [];
  for (const [label, classIndex] of Object.entries(COCO_CLASS_INDEXES)) {
    for (let cellIndex = 0; cellIndex < gridSize * gridSize; cellIndex += 1) {
      const score = outputs[scoreOutput][cellIndex * CLASS_COUNT + classIndex];
      if (score < MIN_SCORE) continue;
      const edges = decodeEdges(outputs[distanceOutput], cellIndex, gridSize);
      candidates.push({ label, score, edges });
    }
  }
  return candidates;
}

/** Returns every candidate object in a letterbox, with edges in fractions of the letterbox. */
export function detectObjects(pixels) {
  const outputs = runNetwork(pixels);
  return OUTPUT_LEVELS.flatMap((level) => decodeLevel(outputs, level));
}

// The first run compiles the kernels and packs the weights.
detectObjects(new Uint8Array(3 * INPUT_SIZE * INPUT_SIZE));
