// The face network rarely finds an animal's face, so a pet's head is the top of its silhouette.
import { groupBy } from 'es-toolkit';
import sharp from 'sharp';
import { findPetEyes } from './find-pet-eyes.js';
import {
  CHIN_Y,
  createMask,
  FACE_SIZE,
  getBounds,
  getLitColor,
  HEAD_FRAME,
  isInEllipse,
  listPixelIndexes,
  renderHeadFrame,
} from './head-frame.js';
import { SEGMENTATION_SIZE, segmentSubject } from './segment-subject.js';

const MIN_CONFIDENCE = 0.85;
const HEAD_HEIGHT = 290;
const MAX_HEAD_WIDTH = 380;
const CLOSE_UP_OVAL = [0, 0, 150, 124];

// Runs down from the top of the silhouette until the part above is about as tall as it is wide.
function findHeadBounds(subjectIndexes) {
  const rows = Object.values(
    groupBy(subjectIndexes, (index) => Math.floor(index / SEGMENTATION_SIZE)),
  ).map(getBounds);
  const getUpperBounds = (rowCount) => ({
    left: Math.min(...rows.slice(0, rowCount * 0.7).map(({ left }) => left)),
    right: Math.max(...rows.slice(0, rowCount * 0.7).map(({ right }) => right)),
    top: rows[0].top,
    bottom: rows[rowCount - 1].bottom,
  });
  for (let rowCount = Math.ceil(rows.length * 0.3); rowCount < rows.length; rowCount += 1) {
    const bounds = getUpperBounds(rowCount);
    if (bounds.bottom - bounds.top >= (bounds.right - bounds.left) * 0.92) return bounds;
  }
  return getUpperBounds(rows.length);
}

async function findSilhouette(crop, { width, height }) {
  const faceSize = (Math.max(width, height) * FACE_SIZE) / HEAD_FRAME.size;
  const unitSize = faceSize / FACE_SIZE;
  // The network expects its subject to stand on the bottom edge.
  const view = { x: width / 2, y: height - (HEAD_FRAME.y + HEAD_FRAME.size) * unitSize, faceSize };
  const { pixels, confidence } = await segmentSubject(
    await renderHeadFrame(crop, view, SEGMENTATION_SIZE),
  );
  const indexes = listPixelIndexes((_, index) => confidence[index] > MIN_CONFIDENCE);
  const coverage = indexes.length / listPixelIndexes((_, index) => pixels[index * 4 + 3]).length;
  return coverage > 0.1 && coverage < 0.8 ? { view, indexes, confidence } : undefined;
}

function frameSilhouetteHead(silhouette) {
  const { left, top, right, bottom } = findHeadBounds(silhouette.indexes);
  const scale = Math.min(HEAD_HEIGHT / (bottom - top), MAX_HEAD_WIDTH / (right - left));
  const origin = { x: (left + right) / 2, y: bottom - CHIN_Y / scale };
  const unitSize = silhouette.view.faceSize / FACE_SIZE;
  const isSubject = ({ x, y }) => {
    const [column, row] = [
      origin.x + x / scale - HEAD_FRAME.x,
      origin.y + y / scale - HEAD_FRAME.y,
    ].map((offset) => Math.floor((offset * SEGMENTATION_SIZE) / HEAD_FRAME.size));
    const isInRow = column >= 0 && column < SEGMENTATION_SIZE;
    return isInRow && silhouette.confidence[row * SEGMENTATION_SIZE + column] > MIN_CONFIDENCE;
  };
  const lowerHalf = [0, -40, ((right - left) * scale) / 2 + 8, CHIN_Y + 44];
  return {
    view: {
      x: silhouette.view.x + origin.x * unitSize,
      y: silhouette.view.y + origin.y * unitSize,
      faceSize: silhouette.view.faceSize / scale,
    },
    mask: createMask(
      (point) => isSubject(point) && (point.y < -40 || isInEllipse(point, lowerHalf, 2.3)),
    ),
  };
}

// The subject fills the crop, or the network finds nobody: the middle of the crop is the head.
function frameCloseUp({ width, height }) {
  const unitSize = Math.min(width / CLOSE_UP_OVAL[2], height / CLOSE_UP_OVAL[3]) / 2;
  return {
    view: { x: width / 2, y: height / 2, faceSize: unitSize * FACE_SIZE },
    mask: createMask((point) => isInEllipse(point, CLOSE_UP_OVAL, 2.3)),
    isEarless: true,
  };
}

/** Resolves to { view, mask, eyes?, skinColor, isEarless? } for any crop. */
export async function locateSilhouetteHead(crop) {
  const size = await sharp(crop).metadata();
  const silhouette = await findSilhouette(crop, size);
  const head = silhouette ? frameSilhouetteHead(silhouette) : frameCloseUp(size);
  const image = await renderHeadFrame(crop, head.view, SEGMENTATION_SIZE);
  return {
    ...head,
    eyes: await findPetEyes(image, head.mask),
    skinColor: getLitColor(
      image.data,
      listPixelIndexes((_, index) => head.mask[index]),
    ),
  };
}
