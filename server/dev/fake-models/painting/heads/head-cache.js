import { clamp, memoize, Mutex } from 'es-toolkit';
import sharp from 'sharp';
import {
  applyEffects,
  encodePng,
  mapPixels,
  openImage,
  readImage,
} from '../../../illustration/raster/image.js';
import { getArtStyle } from '../../../illustration/styles/art-styles.js';
import { createImageIndex } from '../image-index.js';
import {
  createAlphaChannel,
  getBounds,
  HEAD_FRAME,
  listPixelIndexes,
  removeIslandsAndHoles,
  renderHeadFrame,
} from './head-frame.js';
import { locatePersonHead } from './person-head.js';
import { locateSilhouetteHead } from './silhouette-head.js';

const HEAD_IMAGE_SIZE = 680;
const OUTLINE_MARGIN = 12;
// A hat rests on the middle of the head, which lies below a pet's ears.
const CROWN_RADIUS = 20;

// A crop arrives in different encodings, alone or as a tile of a reference sheet.
const headIndex = createImageIndex({ maxEntryCount: 24, maxDistance: 60 });
const mutex = new Mutex();

// The style's effects run on the head and a margin for its outline, not on the whole frame.
function getImageFrame(bounds) {
  const scale = HEAD_IMAGE_SIZE / HEAD_FRAME.size;
  const [left, top, right, bottom] = [
    bounds.left - OUTLINE_MARGIN - HEAD_FRAME.x,
    bounds.top - OUTLINE_MARGIN - HEAD_FRAME.y,
    bounds.right + OUTLINE_MARGIN - HEAD_FRAME.x,
    bounds.bottom + OUTLINE_MARGIN - HEAD_FRAME.y,
  ].map((offset) => clamp(Math.round(offset * scale), 0, HEAD_IMAGE_SIZE));
  const [width, height] = [right - left, bottom - top];
  return {
    region: { left, top, width, height },
    box: {
      x: HEAD_FRAME.x + left / scale,
      y: HEAD_FRAME.y + top / scale,
      width: width / scale,
      height: height / scale,
    },
  };
}

async function cutOutHead({ kind, crop }) {
  const { view, mask, ...features } =
    (kind === 'person' && (await locatePersonHead(crop))) || (await locateSilhouetteHead(crop));
  const solidMask = removeIslandsAndHoles(mask);
  const [photo, alpha] = await Promise.all([
    renderHeadFrame(crop, view, HEAD_IMAGE_SIZE),
    createAlphaChannel(solidMask, HEAD_IMAGE_SIZE),
  ]);
  const bounds = getBounds(listPixelIndexes((_, index) => solidMask[index]));
  const centerX = (bounds.left + bounds.right) / 2;
  const crown = getBounds(
    listPixelIndexes(({ x }, index) => solidMask[index] && Math.abs(x - centerX) < CROWN_RADIUS),
  );
  const frame = getImageFrame(bounds);
  const cutOut = mapPixels(photo, (data, offset) => {
    data[offset + 3] = Math.min(data[offset + 3], alpha[offset / 4]);
  });
  const image = await readImage(openImage(cutOut).extract(frame.region));
  return {
    ...features,
    bounds,
    crownY: crown.top,
    imageBox: frame.box,
    getImageUrl: memoize(async (styleId) => {
      const png = await encodePng(await applyEffects(image, getArtStyle(styleId).headEffects));
      return `data:image/png;base64,${png.toString('base64')}`;
    }),
  };
}

async function findOrCutOutHead(subject) {
  const { width } = await sharp(subject.crop).metadata();
  const cacheEntry = await headIndex.findValue(subject.crop);
  if (cacheEntry?.kind === subject.kind && cacheEntry.width * 1.5 > width) return cacheEntry.head;
  const head = await cutOutHead(subject);
  await headIndex.addValue(subject.crop, { kind: subject.kind, width, head });
  return head;
}

/** Cuts out one head at a time, so that two requests for the same subject share the work. */
export async function prepareHead(subject) {
  await mutex.acquire();
  return findOrCutOutHead(subject).finally(() => mutex.release());
}

/**
 * Resolves to the subject's head in the style: { imageUrl, imageBox, bounds, crownY, skinColor,
 * clothingColor?, eyes?, mouth?, isEarless? }, in head coordinates.
 */
export async function getHead(subject, styleId) {
  const { getImageUrl, ...head } = await prepareHead(subject);
  return { ...head, imageUrl: await getImageUrl(styleId) };
}
