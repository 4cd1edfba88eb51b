import { orderBy } from 'es-toolkit';

/** Non-maximum suppression: of two detections whose boxes match, keeps the higher-scoring one. */
export function suppressOverlaps(detections, areBoxesMatching) {
  const keptDetections = [];
  for (const detection of orderBy(detections, ['score'], ['desc'])) {
    if (!keptDetections.some(({ box }) => areBoxesMatching(box, detection.box))) {
      keptDetections.push(detection);
    }
  }
  return keptDetections;
}
