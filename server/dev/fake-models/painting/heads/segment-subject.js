import { loadGraphModel, runInference, tf } from '../../../../src/photos/detection/tensorflow.js';
import { openImage } from '../../../illustration/raster/image.js';

export const SEGMENTATION_SIZE = 256;
const INPUT_SHAPE = [1, SEGMENTATION_SIZE, SEGMENTATION_SIZE, 3];
const model = await loadGraphModel(new URL('selfie-segmentation/selfie.json', import.meta.url));

function predictConfidence(pixels) {
  const values = new Float32Array(pixels).map((value) => value / 255);
  return runInference(() => ({ confidence: model.execute(tf.tensor4d(values, INPUT_SHAPE)) }))
    .confidence;
}

/**
 * Takes a square RGBA image, and resolves to its RGBA `pixels` at SEGMENTATION_SIZE and each one's
 * `confidence`, from 0 (background or transparent) to 1 (subject).
 */
export async function segmentSubject(image) {
  const openResizedImage = () => openImage(image).resize(SEGMENTATION_SIZE);
  const [pixels, ...inputs] = await Promise.all([
    openResizedImage().raw().toBuffer(),
    ...[false, true].map((isMirrored) =>
      openResizedImage().flop(isMirrored).flatten({ background: 'gray' }).raw().toBuffer(),
    ),
  ]);
  // The two orientations agree on the subject, but rarely on stray background.
  const [output, mirroredOutput] = inputs.map(predictConfidence);
  const confidence = output.map((value, index) => {
    const mirroredIndex = index + SEGMENTATION_SIZE - 1 - 2 * (index % SEGMENTATION_SIZE);
    return (Math.min(value, mirroredOutput[mirroredIndex]) * pixels[index * 4 + 3]) / 255;
  });
  return { pixels, confidence };
}
