import { basename } from 'node:path/posix';
import { pick } from 'es-toolkit';
import { findCoverPanel } from '../pages/cover-panel.js';
import { getLetteredFileName, getThumbnailFileName } from './comic-art.js';
import { filterPanels, getPendingCaptionLang, isUpdating, needsImage } from './comic-status.js';

const PUBLIC_COLUMNS = [
  'id',
  'userId',
  'title',
  'dedication',
  'photoId',
  'templateId',
  'storyText',
  'subjectNames',
  'styleId',
  'panelCount',
  'captionLang',
  'status',
  'failureCode',
  'waitReason',
  'updateFailureCode',
  'pageImageKey',
  'shareSlug',
  'creditUsed',
  'createdAt',
  'updatedAt',
];

const getImageUrl = (comic, keyOrFileName) =>
  keyOrFileName ? `/comics/${comic.id}/images/${basename(keyOrFileName)}` : null;

// Uses only stored values, so that one revision always gives the same response.
function estimateSecondsLeft(comic) {
  const { stage, waitReason, secondsPerImage, secondsPerReview, panels } = comic;
  if (!stage || waitReason === 'outage' || !secondsPerImage || !secondsPerReview) return null;
  // Every review but the last runs while the next panel is drawn.
  const reviewSeconds = stage === 'page' ? 0 : secondsPerReview;
  return Math.ceil(panels.filter(needsImage).length * secondsPerImage + reviewSeconds);
}

function getThumbnailUrl(comic) {
  const [panel] = filterPanels(comic, 'done');
  return getImageUrl(
    comic,
    comic.thumbnailImageKey ?? (panel && getThumbnailFileName(comic, panel)),
  );
}

function serializePanel(comic, panel) {
  const isDone = panel.status === 'done';
  return {
    ...pick(panel, ['index', 'status', 'attempts', 'captionText', 'soundEffect']),
    balloons: panel.balloons.map((balloon, index) => ({
      ...balloon,
      box: isDone ? panel.balloonBoxes[index] : null,
    })),
    imageUrl: getImageUrl(comic, panel.imageKey),
    letteredImageUrl: getImageUrl(comic, isDone && getLetteredFileName(comic, panel)),
  };
}

export function serializeComic(comic) {
  const donePanels = filterPanels(comic, 'done');
  return {
    ...pick(comic, PUBLIC_COLUMNS),
    panelsDone: donePanels.length,
    estimatedSecondsLeft: estimateSecondsLeft(comic),
    isUpdating: isUpdating(comic),
    pendingCaptionLang: getPendingCaptionLang(comic),
    coverPanelIndex: findCoverPanel(comic)?.index ?? null,
    pageImageUrl: getImageUrl(comic, comic.pageImageKey),
    previewImageUrl: getImageUrl(comic, comic.previewImageKey),
    thumbnailUrl: getThumbnailUrl(comic),
    panels: comic.panels.map((panel) => serializePanel(comic, panel)),
  };
}
