import { mapValues, range } from 'es-toolkit';
import { loadWeights, tf } from './tensorflow.js';

// SSD MobileNet v1. Each layer is one fused kernel (convolution, bias and ReLU6), with its batch
// normalization folded into the weights. Separate kernels give the same scores, but slower.

const BATCH_NORM_EPSILON = 0.001;
// Strides of the backbone's separable blocks 1 to 13.
const BLOCK_STRIDES = [1, 2, 1, 2, 1, 2, 1, 1, 1, 1, 1, 2, 1];
const FIRST_FEATURE_BLOCK = 11;
const EXTRA_BLOCK_COUNT = 4;

const weights = await loadWeights(
  new URL('../../../assets/detection/ssd_mobilenetv1_model-weights_manifest.json', import.meta.url),
);

function createConvolution(scope, strides) {
  const [filter, bias] = [weights[`${scope}/weights`], weights[`${scope}/convolution_bn_offset`]];
  return (x) => tf.fused.conv2d({ x, filter, bias, strides, pad: 'same', activation: 'relu6' });
}

function createDepthwiseConvolution(scope, strides) {
  const { gamma, beta, mean, variance } = mapValues(
    { gamma: 'gamma', beta: 'beta', mean: 'moving_mean', variance: 'moving_variance' },
    (name) => weights[`${scope}/BatchNorm/${name}`],
  );
  const { filter, bias } = tf.tidy(() => {
    const scale = tf.div(gamma, tf.sqrt(tf.add(variance, BATCH_NORM_EPSILON)));
    return {
      filter: tf.mul(weights[`${scope}/depthwise_weights`], tf.reshape(scale, [-1, 1])),
      bias: tf.sub(beta, tf.mul(mean, scale)),
    };
  });
  return (x) =>
    tf.fused.depthwiseConv2d({ x, filter, bias, strides, pad: 'same', activation: 'relu6' });
}

function createPredictor(scope) {
  const [filter, bias] = [weights[`${scope}/weights`], weights[`${scope}/biases`]];
  return (x) => tf.fused.conv2d({ x, filter, bias, strides: 1, pad: 'same' });
}

const backboneBlocks = BLOCK_STRIDES.map((strides, index) => [
  createDepthwiseConvolution(`MobilenetV1/Conv2d_${index + 1}_depthwise`, strides),
  createConvolution(`MobilenetV1/Conv2d_${index + 1}_pointwise`, 1),
]);

// The output of each stage is one feature map, from fine to coarse.
const stages = [
  [
    createConvolution('MobilenetV1/Conv2d_0_pointwise', 2),
    ...backboneBlocks.slice(0, FIRST_FEATURE_BLOCK).flat(),
  ],
  backboneBlocks.slice(FIRST_FEATURE_BLOCK).flat(),
  ...range(EXTRA_BLOCK_COUNT).map((index) => [
    createConvolution(`Prediction/Conv2d_${2 * index}_pointwise`, 1),
    createConvolution(`Prediction/Conv2d_${2 * index + 1}_pointwise`, 2),
  ]),
].map((layers, index) => ({
  layers,
  predictOffsets: createPredictor(`Prediction/BoxPredictor_${index}/BoxEncodingPredictor`),
  predictLogits: createPredictor(`Prediction/BoxPredictor_${index}/ClassPredictor`),
}));

/** One [top, left, bottom, right] for each anchor, in fractions of the input. */
export const ANCHORS = weights['Output/extra_dim'].arraySync()[0];

/**
 * Takes a [1, 512, 512, 3] tensor of RGB values from -1 to 1, and disposes of it. Returns four box
 * offsets and three class logits for each anchor. Call it inside `runInference`.
 */
export function runFaceNetwork(input) {
  const [offsets, logits] = [[], []];
  let features = input;
  for (const { layers, predictOffsets, predictLogits } of stages) {
    for (const applyLayer of layers) {
      const output = applyLayer(features);
      // WASM memory never shrinks, so each activation is freed as early as possible.
      features.dispose();
      features = output;
    }
    offsets.push(tf.reshape(predictOffsets(features), [-1, 4]));
    logits.push(tf.reshape(predictLogits(features), [-1, 3]));
  }
  return { offsets: tf.concat(offsets), logits: tf.concat(logits) };
}
