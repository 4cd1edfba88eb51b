import { maxBy, range } from 'es-toolkit';
import { blurImage, getLuminance } from '../../../illustration/raster/image.js';
import { isInEllipse, listPixelIndexes, PIXEL_POINTS } from './head-frame.js';

const EYE_REGION = [0, -30, 135, 55];
const MIN_CONTRAST = 0.3;
const MIN_EYE_CONTRAST = 0.42;
const MAX_SPOT_COUNT = 4;
const EYE_DISTANCES = { min: 75, max: 175 };
const MAX_SLOPE = 0.25;
// In pixels: a circle just outside an eye.
const RING_OFFSETS = range(8).map((index) =>
  [Math.cos, Math.sin].map((project) => Math.round(12 * project((index * Math.PI) / 4))),
);

/**
 * Takes a head frame at the size of a mask. Resolves to the level pair of spots that are darkest
 * against their surroundings, or to undefined, as for a head in profile.
 */
export async function findPetEyes(image, mask) {
  const { data } = await blurImage(image, 9);
  const getBrightness = (index) => getLuminance(data, index * 4) + 0.08;
  // An edge or a stripe is dark on two sides, and an eye on one at most.
  const getContrast = (index) => {
    const ring = RING_OFFSETS.map(([x, y]) => getBrightness(index + y * image.width + x));
    return 1 - getBrightness(index) / ring.sort((first, second) => first - second)[1];
  };
  const candidates = listPixelIndexes(
    (point, index) => mask[index] && isInEllipse(point, EYE_REGION),
  )
    .map((index) => ({ ...PIXEL_POINTS[index], contrast: getContrast(index) }))
    .filter(({ contrast }) => contrast > MIN_CONTRAST);
  const spots = candidates.filter((spot) =>
    candidates.every(
      (other) => other.contrast <= spot.contrast || !isInEllipse(other, [spot.x, spot.y, 25, 25]),
    ),
  );
  // Wrinkles and patches give many spots, and a drawn eyelid beside an eye is worse than none.
  if (spots.length > MAX_SPOT_COUNT) return undefined;
  const pairs = spots
    .flatMap((left) => spots.map((right) => [left, right]))
    .filter(([left, right]) => {
      const distance = right.x - left.x;
      const isLevel = Math.abs(right.y - left.y) < distance * MAX_SLOPE;
      const isDistinct = Math.min(left.contrast, right.contrast) > MIN_EYE_CONTRAST;
      return isLevel && isDistinct && distance > EYE_DISTANCES.min && distance < EYE_DISTANCES.max;
    });
  return maxBy(pairs, ([left, right]) => Math.min(left.contrast, right.contrast));
}
