import { basename } from 'node:path/posix';
import { pick } from 'es-toolkit';
import { filterPanels } from './comic-status.js';

const PUBLIC_COLUMNS = [
  'id',
  'userId',
  'title',
  'photoId',
  'templateId',
  'storyText',
  'subjectNames',
  'styleId',
  'panelCount',
  'captionLang',
  'pendingCaptionLang',
  'status',
  'failureCode',
  'pageImageKey',
  'shareSlug',
  'creditUsed',
  'createdAt',
  'updatedAt',
];

// Uses only stored times, so that the same rows always give the same response.
function estimateSecondsLeft(comic) {
  const finishedPanels = comic.panels.filter((panel) => panel.status !== 'pending');
  if (comic.status !== 'rendering' || finishedPanels.length === 0) return null;
  const elapsedMs = new Date(finishedPanels.at(-1).finishedAt) - comic.scriptWrittenAt;
  const pendingCount = comic.panelCount - finishedPanels.length;
  return Math.ceil((elapsedMs / finishedPanels.length / 1000) * pendingCount);
}

export function serializeComic(comic) {
  const getImageUrl = (key) => key && `/comics/${comic.id}/images/${basename(key)}`;
  return {
    ...pick(comic, PUBLIC_COLUMNS),
    panelsDone: filterPanels(comic, 'done').length,
    estimatedSecondsLeft: estimateSecondsLeft(comic),
    isUpdating: comic.isRedoing || comic.pendingCaptionLang !== null,
    pageImageUrl: getImageUrl(comic.pageImageKey),
    previewImageUrl: getImageUrl(comic.previewImageKey),
    thumbnailUrl: getImageUrl(comic.thumbnailImageKey),
    panels: comic.panels.map(({ index, status, attempts, captionText, imageKey }) => ({
      index,
      status,
      attempts,
      captionText,
      imageUrl: status === 'done' ? getImageUrl(imageKey) : null,
    })),
  };
}
