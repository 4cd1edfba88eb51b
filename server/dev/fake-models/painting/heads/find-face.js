import { maxBy } from 'es-toolkit';
import sharp from 'sharp';
import { detectFaces } from '../../../../src/photos/detection/face-network.js';

const INPUT_SIZE = 192;
// The network misses a face that fills its input, so the image gets a margin.
const INNER_SIZE = 128;
const MIN_SCORE = 0.45;

/**
 * Resolves to the face of `image` that is nearest to its middle, or undefined: { x, y, faceSize,
 * score, eyes, mouth, ears } in pixels.
 */
export async function findFace(image) {
  const { width, height } = await sharp(image).metadata();
  const margin = (INPUT_SIZE - INNER_SIZE) / 2;
  const pixels = await sharp(image)
    .flatten({ background: 'gray' })
    .resize(INNER_SIZE, INNER_SIZE, { fit: 'contain', background: 'gray' })
    .extend({ top: margin, left: margin, right: margin, bottom: margin, background: 'gray' })
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const scale = (Math.max(width, height) * INPUT_SIZE) / INNER_SIZE;
  const convertPoint = ({ x, y }) => ({
    x: width / 2 + (x - 0.5) * scale,
    y: height / 2 + (y - 0.5) * scale,
  });
  const candidates = detectFaces({ pixels, inputSize: INPUT_SIZE, minScore: MIN_SCORE });
  const faces = candidates.map(({ score, box, keypoints }) => {
    const [leftEye, rightEye, , mouth, ...ears] = keypoints.map(convertPoint);
    return {
      ...convertPoint({ x: box.x + box.width / 2, y: box.y + box.height / 2 }),
      faceSize: box.height * scale,
      score,
      eyes: [leftEye, rightEye],
      mouth,
      ears,
    };
  });
  // A neighbor's face at the edge of a crop can score higher than the subject's.
  return maxBy(faces, ({ score, x }) => score * (1 - Math.abs(x / width - 0.5)));
}
