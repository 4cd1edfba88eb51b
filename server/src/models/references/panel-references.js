import { clamp, range } from 'es-toolkit';
import { createReferenceSheet, getTilePosition } from './reference-sheet.js';

/**
 * Fits the crops and the photos into the model's reference limit. Resolves to the `images` to send,
 * and to the words by which the prompt refers to each crop and photo. The crops come first, because
 * an edit model preserves its first image.
 */
export async function arrangeReferences({ referenceLimit, getReferenceLabel }, { crops, photos }) {
  const groups =
    referenceLimit === 1
      ? [[...crops, await combineImages(photos)]]
      : groupReferences({ crops, photos }, referenceLimit);
  const labels = groups.flatMap((group, groupIndex) => {
    const label = getReferenceLabel(groupIndex);
    if (group.length === 1) return label;
    return group.map((_, index) => `the ${getTilePosition(index, group.length)} of ${label}`);
  });
  return {
    images: await Promise.all(groups.map(combineImages)),
    cropLabels: labels.slice(0, crops.length),
    photoLabels: labels.slice(crops.length),
  };
}

// Photos share a sheet before crops do, because a face needs the resolution.
function groupReferences({ crops, photos }, referenceLimit) {
  const photoGroupCount = clamp(referenceLimit - crops.length, 1, photos.length);
  const cropGroupCount = Math.min(crops.length, referenceLimit - photoGroupCount);
  return [...splitEvenly(crops, cropGroupCount), ...splitEvenly(photos, photoGroupCount)];
}

function splitEvenly(items, groupCount) {
  const getStart = (groupIndex) => Math.floor((groupIndex * items.length) / groupCount);
  return range(groupCount).map((index) => items.slice(getStart(index), getStart(index + 1)));
}

function combineImages(images) {
  return images.length === 1 ? images[0] : createReferenceSheet(images);
}
