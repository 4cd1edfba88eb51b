import sharp from 'sharp';
import { loadGraphModel, tf } from '../../../src/photos/detection/tensorflow.js';

const INPUT_SIZE = 256;
const model = await loadGraphModel(new URL('selfie-segmentation/selfie.json', import.meta.url));

function predictConfidence(pixels) {
  return tf.tidy(() => {
    const input = tf.tensor4d(Float32Array.from(pixels), [1, INPUT_SIZE, INPUT_SIZE, 3]).div(255);
    // The two orientations agree on the subject, but rarely on stray background.
    const mirroredOutput = model.execute(input.reverse(2)).reverse(2);
    return model.execute(input).add(mirroredOutput).div(2).dataSync();
  });
}

/** Resolves to { width, height, confidence }: for each pixel, 0 (background) to 1 (subject). */
export async function segmentSubject(crop) {
  const { data, info } = await sharp(crop)
    .resize(INPUT_SIZE, INPUT_SIZE, { fit: 'inside' })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const left = Math.floor((INPUT_SIZE - width) / 2);
  const top = INPUT_SIZE - height;
  const pixels = await sharp(data, { raw: { width, height, channels: 3 } })
    .extend({ left, top, right: INPUT_SIZE - width - left, background: 'gray' })
    .raw()
    .toBuffer();
  const output = predictConfidence(pixels);
  const confidence = Float32Array.from(
    { length: width * height },
    (_, index) => output[(top + Math.floor(index / width)) * INPUT_SIZE + left + (index % width)],
  );
  return { width, height, confidence };
}
