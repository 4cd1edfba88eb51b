import { subtle } from 'node:crypto';
import { assertAiConsent } from '../accounts/ai-consent.js';
import { ApiError } from '../http/api-error.js';
import { tryCheckInRequest } from '../models/clients/try-check-in-request.js';
import { inspectPhoto } from '../models/prompts/inspect-photo.js';
import { applyCorrections } from './corrections.js';
import { detectPhotoSubjects } from './detect-photo-subjects.js';
import { assertAnySubject } from './photo-errors.js';
import { hasAllFiles } from './photo-files.js';
import { markPhotoUsedByHash } from './photo-repository.js';
import { prepareImages } from './prepare-images.js';
import { storePhoto } from './store-photo.js';
import { listPhotoSubjects } from './subject-repository.js';

// Keeps a contentHash from matching one of 1.0.0, which applied corrections by other rules.
const CORRECTION_RULES_VERSION = 2;

// The asynchronous digest keeps up to 15 MB of hashing off the event loop.
async function hashBytes(bytes) {
  return Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
}

function hashContent({ imageBuffer, corrections, blurBoxes }) {
  const correctionsJson = JSON.stringify(
    corrections ? [CORRECTION_RULES_VERSION, corrections] : null,
  );
  const prefix = correctionsJson + (blurBoxes.length > 0 ? JSON.stringify(blurBoxes) : '');
  return hashBytes(Buffer.concat([Buffer.from(prefix), imageBuffer]));
}

async function findRepeatedPhoto(database, { userId, contentHash }) {
  const photo = await markPhotoUsedByHash(database, { userId, contentHash });
  if (!photo) return undefined;
  const subjects = await listPhotoSubjects(database, { userId, photoId: photo.id });
  return subjects.length > 0 ? { id: photo.id, subjects } : undefined;
}

/** Adds each subject's noun and description, unless the check is left to the first render. */
async function describeSubjects({ storyModel, logger }, subjects, { reference, crops }) {
  const runCheck = (signal) =>
    inspectPhoto(storyModel, {
      photo: reference,
      subjects: subjects.map(({ kind }, index) => ({ kind, crop: crops[index] })),
      signal,
    });
  const inspection = await tryCheckInRequest(runCheck, logger);
  if (!inspection) return subjects;
  if (!inspection.isSafe) throw new ApiError(422, 'unsafe', "This story can't be drawn");
  return subjects.map((subject, index) => ({ ...subject, ...inspection.subjects[index] }));
}

async function preparePhoto(context, { imageBuffer, corrections, blurBoxes }) {
  const detections = await detectPhotoSubjects(context, imageBuffer);
  const selection = applyCorrections(detections, corrections, blurBoxes);
  assertAnySubject(selection.subjects);
  const images = await prepareImages(imageBuffer, selection);
  const subjects = await describeSubjects(context, selection.subjects, images);
  return { images, subjects };
}

/** `corrections`, when given, replaces the detected subjects. Resolves to { id, subjects }. */
export async function uploadPhoto(context, { userId, imageBuffer, corrections, blurBoxes }) {
  const contentHash = await hashContent({ imageBuffer, corrections, blurBoxes });
  const repeatedPhoto = await findRepeatedPhoto(context.database, { userId, contentHash });
  if (repeatedPhoto && (await hasAllFiles(context.storage, repeatedPhoto.subjects))) {
    return repeatedPhoto;
  }

  await assertAiConsent(context.database, userId);
  // Files that are stored again must match the rows, whatever the detector finds now.
  const storedSubjects = repeatedPhoto?.subjects.map(({ kind, box }) => ({
    kind,
    boundingBox: box,
  }));
  return context.rateLimiter.runWithinLimit('photoUploadByUser', userId, async () => {
    const [photo, imageHash] = await Promise.all([
      preparePhoto(context, { imageBuffer, corrections: corrections ?? storedSubjects, blurBoxes }),
      hashBytes(imageBuffer),
    ]);
    return storePhoto(context, { ...photo, id: repeatedPhoto?.id, userId, contentHash, imageHash });
  });
}
