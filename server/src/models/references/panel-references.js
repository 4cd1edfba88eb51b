import { createPhotoTile, createReferenceSheet, getTilePosition } from './reference-sheet.js';

/**
 * Fits the photo and the crops into the model's reference limit. Resolves to the `images` to send,
 * and to the words by which the prompt refers to the photo and to each crop.
 */
export async function arrangeReferences(imageModel, { photo, crops }) {
  const { referenceLimit, getReferenceLabel } = imageModel;
  const sources = [referenceLimit === 1 ? await createPhotoTile(photo) : photo, ...crops];
  const separateCount =
    sources.length <= referenceLimit ? sources.length : Math.min(1, referenceLimit - 1);
  const images = sources.slice(0, separateCount);
  const labels = images.map((_, index) => getReferenceLabel(index));

  const tiles = sources.slice(separateCount);
  if (tiles.length > 0) {
    const sheetLabel = getReferenceLabel(separateCount);
    images.push(await createReferenceSheet(tiles));
    labels.push(
      ...tiles.map((_, index) => `the ${getTilePosition(index, tiles.length)} of ${sheetLabel}`),
    );
  }
  const [photoLabel, ...cropLabels] = labels;
  return { images, photoLabel, cropLabels };
}
