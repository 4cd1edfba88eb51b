import { basename } from 'node:path/posix';
import { pick } from 'es-toolkit';
import { hasActivePro } from '../accounts/entitlement.js';
import { hashJson } from '../infrastructure/hash-json.js';
import { isRightToLeft } from '../lettering/typography/languages.js';
import { findCoverPanel } from '../pages/cover-panel.js';
import { getPageLayout, PAGE } from '../pages/page-layout.js';
import { countRedrawsLeft } from './allowances.js';
import { getLetteredFileName, getThumbnailFileName } from './comic-art.js';
import {
  filterPanels,
  getPendingCaptionLang,
  hasPage,
  hasPhotos,
  isUpdating,
  listPanelVersions,
  needsImage,
} from './comic-status.js';

const PUBLIC_COLUMNS = [
  'id',
  'userId',
  'title',
  'dedication',
  'photoId',
  'templateId',
  'storyText',
  'subjectNames',
  'leadIndex',
  'detailText',
  'seriesId',
  'episodeNumber',
  'styleId',
  'panelCount',
  'captionLang',
  'status',
  'failureCode',
  'waitReason',
  'updateFailureCode',
  'pageImageKey',
  'shareSlug',
  'isTakenDown',
  'creditUsed',
  'createdAt',
  'updatedAt',
];

const PUBLIC_PANEL_FIELDS = [
  'index',
  'status',
  'attempts',
  'captionText',
  'soundEffect',
  'versionId',
  'redrawFailureCode',
  'heads',
];

/** Covers `revision`, and what the JSON takes from the account, the photos and the series. */
export function formatEtag({ revision, ownerProExpiresAt, savedSubjectCount, series }) {
  const isPro = hasActivePro({ proExpiresAt: ownerProExpiresAt });
  return `"${revision}-${hashJson([isPro, savedSubjectCount, series]).slice(0, 8)}"`;
}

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

function getPageBox({ panelCount, captionLang }, index) {
  const { cells } = getPageLayout(panelCount, { isMirrored: isRightToLeft(captionLang) });
  const { left, top, width, height } = cells[index];
  return {
    x: left / PAGE.width,
    y: top / PAGE.height,
    width: width / PAGE.width,
    height: height / PAGE.height,
  };
}

export function serializeBalloons({ status, balloons, balloonBoxes }) {
  return balloons.map((balloon, index) => ({
    ...balloon,
    box: status === 'done' ? balloonBoxes[index] : null,
    isPinned: Boolean(balloon.box),
  }));
}

function serializePanel(comic, panel) {
  const versions = listPanelVersions(panel).map((version) => ({
    id: version.versionId,
    imageUrl: getImageUrl(comic, version.imageKey),
    letteredImageUrl: getImageUrl(comic, getLetteredFileName(comic, version)),
  }));
  const currentVersion = versions.find(({ id }) => id === panel.versionId);
  return {
    ...pick(panel, PUBLIC_PANEL_FIELDS),
    balloons: serializeBalloons(panel),
    imageUrl: currentVersion?.imageUrl ?? null,
    letteredImageUrl: currentVersion?.letteredImageUrl ?? null,
    versions,
    isRedrawing: panel.redraw !== null,
    pageBox: hasPage(comic) ? getPageBox(comic, panel.index) : null,
  };
}

// A failed or canceled comic is not an episode, so its series can be empty.
function serializeSeries({ title, previousComicId, series }) {
  return {
    previousComicId: series.hasPreviousComic ? previousComicId : null,
    seriesTitle: series.title ?? title,
    episodeCount: Math.max(1, series.episodeCount),
  };
}

export function serializeComic(comic) {
  const donePanels = filterPanels(comic, 'done');
  return {
    ...pick(comic, PUBLIC_COLUMNS),
    ...serializeSeries(comic),
    subjects: comic.subjects.map(({ subjectId, kind, name }) => ({
      id: subjectId,
      kind,
      name: name ?? '',
    })),
    canRedraw: hasPhotos(comic),
    redrawsLeft: countRedrawsLeft(comic),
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
