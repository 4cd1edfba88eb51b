import { mean, range } from 'es-toolkit';
import sharp from 'sharp';
import { segmentSubject } from './segment-subject.js';

const OPAQUE = 255;
const SHOULDER_SLOPE = 0.2;
const SHOULDER_INSET = 0.08;

// A mask is { width, height, data }, with one byte a pixel.

/** The fraction of a region, given in fractions of the mask, that the subject covers. */
function getCoverage({ width, height, data }, [left, top, right, bottom]) {
  const columns = range(Math.floor(left * width), Math.ceil(right * width));
  const rows = range(Math.floor(top * height), Math.ceil(bottom * height));
  return mean(rows.flatMap((y) => columns.map((x) => data[y * width + x] / OPAQUE)));
}

function mapMask(mask, isSubject) {
  const { width, height } = mask;
  const data = Uint8Array.from({ length: width * height }, (_, index) =>
    isSubject(index, (index % width) / width, Math.floor(index / width) / height) ? OPAQUE : 0,
  );
  return { width, height, data };
}

/** Keeps the pixels of value `value` that are connected to one of `startIndexes`. */
function floodFill({ width, height, data }, value, startIndexes) {
  const isFilled = new Uint8Array(data.length);
  const pendingIndexes = [...startIndexes];
  while (pendingIndexes.length > 0) {
    const index = pendingIndexes.pop();
    if (data[index] !== value || isFilled[index]) continue;
    isFilled[index] = 1;
    pendingIndexes.push(index - width, index + width);
    if (index % width > 0) pendingIndexes.push(index - 1);
    if (index % width < width - 1) pendingIndexes.push(index + 1);
  }
  return { width, height, isFilled };
}

function removeIslandsAndHoles(mask) {
  const { width, height } = mask;
  const middleRows = range(Math.floor(height * 0.4), Math.floor(height * 0.8));
  const body = floodFill(
    mask,
    OPAQUE,
    middleRows.map((y) => y * width + Math.floor(width / 2)),
  );
  const solidMask = mapMask(mask, (index) => body.isFilled[index]);
  const sideIndexes = range(height).flatMap((y) => [y * width, y * width + width - 1]);
  const background = floodFill(solidMask, 0, [...sideIndexes, ...range(width)]);
  return mapMask(mask, (index) => !background.isFilled[index]);
}

// Where the crop cuts through a shoulder, a slanted edge reads as an arm.
function slantCutSides(mask) {
  const isLeftCut = getCoverage(mask, [0, 0, 0.02, 1]) > 0.1;
  const isRightCut = getCoverage(mask, [0.98, 0, 1, 1]) > 0.1;
  return mapMask(mask, (index, x, y) => {
    const inset = 0.01 + Math.min(SHOULDER_INSET, SHOULDER_SLOPE * (1 - y));
    return mask.data[index] && !(isLeftCut && x < inset) && !(isRightCut && x > 1 - inset);
  });
}

function blurMask({ width, height, data }, sigma) {
  return sharp(data, { raw: { width, height, channels: 1 } })
    .blur(sigma)
    .extractChannel(0)
    .raw()
    .toBuffer();
}

// Shrinking the mask detaches background that only touches the subject; the rest then grows back.
async function removeAppendages(mask) {
  const blurred = await blurMask(mask, 6);
  const core = removeIslandsAndHoles(mapMask(mask, (index) => blurred[index] > 225));
  const grownCore = await blurMask(core, 7);
  return removeIslandsAndHoles(mapMask(mask, (index) => mask.data[index] && grownCore[index] > 4));
}

async function smoothMask(mask) {
  // The steep ramp lies above the midpoint, which also removes the fringe of background.
  const data = Uint8ClampedArray.from(await blurMask(mask, 3), (value) => (value - 130) * 8);
  return { ...mask, data };
}

function isUsable(mask) {
  const coverage = getCoverage(mask, [0, 0, 1, 1]);
  const isCentreCovered = getCoverage(mask, [0.35, 0.3, 0.65, 0.7]) > 0.6;
  const isHeadCut = getCoverage(mask, [0, 0, 1, 0.02]) > 0.35;
  return coverage > 0.2 && coverage < 0.85 && isCentreCovered && !isHeadCut;
}

/** Resolves to the smoothed mask of the subject in `crop`, or undefined when it misses them. */
export async function createSubjectMask({ kind, crop }) {
  const segmentation = await segmentSubject(crop);
  const roughMask = mapMask(segmentation, (index, x, y) => {
    // Beside a person's head, anything but a certain pixel is background or a neighbour.
    const isBesideHead = kind === 'person' && y < 0.75 && Math.abs(x - 0.5) > 0.2;
    return segmentation.confidence[index] > (isBesideHead ? 0.85 : 0.5);
  });
  // A pet's legs and tail are appendages too.
  const mask =
    kind === 'pet' ? removeIslandsAndHoles(roughMask) : await removeAppendages(roughMask);
  return isUsable(mask) ? smoothMask(slantCutSides(mask)) : undefined;
}
