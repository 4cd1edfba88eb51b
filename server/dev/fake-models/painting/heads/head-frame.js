// Head coordinates are the drawing engine's: the origin is the face's center, and the face is
// FACE_SIZE units from the middle of the forehead to the chin.
import { meanBy, range } from 'es-toolkit';
import sharp from 'sharp';
import { getLuminance, readImage } from '../../../illustration/raster/image.js';
import { SEGMENTATION_SIZE } from './segment-subject.js';

export const FACE_SIZE = 224;
export const CHIN_Y = FACE_SIZE / 2 + 6;
export const HEAD_FRAME = { x: -290, y: -340, size: 580 };

const UNITS_PER_PIXEL = HEAD_FRAME.size / SEGMENTATION_SIZE;

// A mask has one byte, 0 or 255, for each pixel of the head frame at SEGMENTATION_SIZE.
const PIXEL_INDEXES = range(SEGMENTATION_SIZE ** 2);

/** The head coordinates of each pixel of a mask. */
export const PIXEL_POINTS = PIXEL_INDEXES.map((index) => ({
  x: HEAD_FRAME.x + ((index % SEGMENTATION_SIZE) + 0.5) * UNITS_PER_PIXEL,
  y: HEAD_FRAME.y + (Math.floor(index / SEGMENTATION_SIZE) + 0.5) * UNITS_PER_PIXEL,
}));

export function createMask(isInside) {
  return new Uint8Array(PIXEL_POINTS.length).map((_, index) =>
    isInside(PIXEL_POINTS[index], index) ? 255 : 0,
  );
}

export function listPixelIndexes(isInside) {
  return PIXEL_INDEXES.filter((index) => isInside(PIXEL_POINTS[index], index));
}

/** An `exponent` above 2 gives squarer corners. */
export function isInEllipse({ x, y }, [centerX, centerY, radiusX, radiusY], exponent = 2) {
  const offsetX = Math.abs(x - centerX) / radiusX;
  const offsetY = Math.abs(y - centerY) / radiusY;
  return offsetX <= 1 && offsetY <= 1 && offsetX ** exponent + offsetY ** exponent <= 1;
}

/** { left, top, right, bottom } of the pixels at `indexes`, in head coordinates. */
export function getBounds(indexes) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of indexes.map((index) => PIXEL_POINTS[index])) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** The mean color of the pixels at `indexes` that are lit but not highlights. */
export function getLitColor(pixels, indexes) {
  const sortedIndexes = indexes.toSorted(
    (first, second) => getLuminance(pixels, first * 4) - getLuminance(pixels, second * 4),
  );
  const litIndexes = sortedIndexes.slice(indexes.length * 0.55, Math.ceil(indexes.length * 0.85));
  const channels = range(3).map((channel) =>
    meanBy(litIndexes, (index) => pixels[index * 4 + channel]),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

function floodFill(mask, value, startIndexes) {
  const isFilled = new Uint8Array(mask.length);
  const pendingIndexes = [...startIndexes];
  while (pendingIndexes.length > 0) {
    const index = pendingIndexes.pop();
    if (mask[index] !== value || isFilled[index]) continue;
    isFilled[index] = 1;
    pendingIndexes.push(index - SEGMENTATION_SIZE, index + SEGMENTATION_SIZE);
    if (index % SEGMENTATION_SIZE > 0) pendingIndexes.push(index - 1);
    if ((index + 1) % SEGMENTATION_SIZE > 0) pendingIndexes.push(index + 1);
  }
  return isFilled;
}

/** Keeps what is connected to the middle of the face, and fills its holes. */
export function removeIslandsAndHoles(mask) {
  const centerIndexes = listPixelIndexes((point) => isInEllipse(point, [0, 0, 50, 50]));
  const isBackground = floodFill(floodFill(mask, 255, centerIndexes), 0, range(SEGMENTATION_SIZE));
  return createMask((_, index) => !isBackground[index]);
}

const openMask = (mask) =>
  sharp(mask, { raw: { width: SEGMENTATION_SIZE, height: SEGMENTATION_SIZE, channels: 1 } });

const readChannel = (pipeline) => pipeline.extractChannel(0).raw().toBuffer();

/** Shrinking the mask detaches background that only touches the head; the rest then grows back. */
export async function removeAppendages(mask) {
  const blurred = await readChannel(openMask(mask).blur(9));
  const core = removeIslandsAndHoles(createMask((_, index) => blurred[index] > 235));
  const grownCore = await readChannel(openMask(core).blur(10));
  return createMask((_, index) => mask[index] && grownCore[index] > 2);
}

/** Resolves to `mask` as the antialiased alpha channel of an image of `size`, with round corners. */
export function createAlphaChannel(mask, size) {
  // The steep ramp lies above the midpoint, which also removes the fringe of background.
  const pipeline = openMask(mask)
    .resize(size)
    .blur(size / 90);
  return readChannel(pipeline.linear(12, -140 * 12));
}

/**
 * Resolves to the head frame as an RGBA image of `size`. `view` is in the pixels of `crop`: the
 * `x` and `y` of the origin, the `faceSize`, and the `angle` of the eyes in degrees.
 */
export async function renderHeadFrame(crop, view, size) {
  const { width, height } = await sharp(crop).metadata();
  const jpeg = await sharp(crop).jpeg({ quality: 95 }).toBuffer();
  const { x, y, faceSize, angle = 0 } = view;
  const transform = `scale(${FACE_SIZE / faceSize}) rotate(${-angle}) translate(${-x} ${-y})`;
  const viewBox = [HEAD_FRAME.x, HEAD_FRAME.y, HEAD_FRAME.size, HEAD_FRAME.size].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}"><image width="${width}" height="${height}" transform="${transform}" href="data:image/jpeg;base64,${jpeg.toString('base64')}"/></svg>`;
  return readImage(sharp(Buffer.from(svg)));
}

/** The head coordinates of a point of the crop, as `renderHeadFrame` maps it for `view`. */
export function convertToHeadPoint(point, { x, y, faceSize, angle = 0 }) {
  const radians = (-angle * Math.PI) / 180;
  const [offsetX, offsetY] = [point.x - x, point.y - y].map(
    (offset) => (offset * FACE_SIZE) / faceSize,
  );
  return {
    x: offsetX * Math.cos(radians) - offsetY * Math.sin(radians),
    y: offsetX * Math.sin(radians) + offsetY * Math.cos(radians),
  };
}
