import { sum, zipObject } from 'es-toolkit';
import { loadGraphModel, runInference, tf } from './tensorflow.js';

const BGR_MEAN = [103.53, 116.28, 123.675];
const BGR_STANDARD_DEVIATION = [57.375, 57.12, 58.395];
const CLASS_COUNT = 80;
const BIN_COUNT = 11;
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

/** Converts interleaved RGB bytes to normalized, planar BGR. Tensor operations take 70 ms longer. */
function createInput(pixels, inputSize) {
  const pixelCount = inputSize * inputSize;
  const values = new Float32Array(3 * pixelCount);
  for (let plane = 0; plane < 3; plane += 1) {
    for (let index = 0; index < pixelCount; index += 1) {
      const value = pixels[3 * index + 2 - plane];
      values[plane * pixelCount + index] =
        (value - BGR_MEAN[plane]) / BGR_STANDARD_DEVIATION[plane];
    }
  }
  return tf.tensor4d(values, [1, 3, inputSize, inputSize]);
}

function runNetwork(pixels, inputSize) {
  const names = OUTPUT_LEVELS.flatMap((level) => [level.scoreOutput, level.distanceOutput]);
  return runInference(() => zipObject(names, model.execute(createInput(pixels, inputSize), names)));
}

function getSoftmaxExpectation(logits) {
  const weights = Array.from(logits, Math.exp);
  return sum(weights.map((weight, bin) => weight * bin)) / sum(weights);
}

/** NanoDet gives each edge as a distribution over distances, in cells, from the cell's centre. */
function decodeBox(distanceLogits, cellIndex, gridSize) {
  const [left, top, right, bottom] = [0, 1, 2, 3].map((edgeIndex) => {
    const start = (4 * cellIndex + edgeIndex) * BIN_COUNT;
    return getSoftmaxExpectation(distanceLogits.subarray(start, start + BIN_COUNT));
  });
  const centerX = (cellIndex % gridSize) + 0.5;
  const centerY = Math.floor(cellIndex / gridSize) + 0.5;
  return {
    x: (centerX - left) / gridSize,
    y: (centerY - top) / gridSize,
    width: (left + right) / gridSize,
    height: (top + bottom) / gridSize,
  };
}

function decodeLevel(outputs, { stride, scoreOutput, distanceOutput }, { inputSize, minScore }) {
  const gridSize = inputSize / stride;
  const candidates = [];
  for (const [label, classIndex] of Object.entries(COCO_CLASS_INDEXES)) {
    for (let cellIndex = 0; cellIndex < gridSize * gridSize; cellIndex += 1) {
      const score = outputs[scoreOutput][cellIndex * CLASS_COUNT + classIndex];
      if (score < minScore) continue;
      const box = decodeBox(outputs[distanceOutput], cellIndex, gridSize);
      candidates.push({ label, score, box });
    }
  }
  return candidates;
}

/**
 * Takes the RGB bytes of a square whose side is `inputSize`. Returns overlapping candidates,
 * [{ label, score, box }], in fractions of that square.
 */
export function detectObjects({ pixels, inputSize, minScore }) {
  const outputs = runNetwork(pixels, inputSize);
  return OUTPUT_LEVELS.flatMap((level) => decodeLevel(outputs, level, { inputSize, minScore }));
}
