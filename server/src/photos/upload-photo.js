import { subtle } from 'node:crypto';
import { once } from 'node:events';
import { ApiError } from '../http/api-error.js';
import { createModelDeadline } from '../models/clients/model-deadline.js';
import { inspectPhoto } from '../models/prompts/inspect-photo.js';
import { applyCorrections } from './corrections.js';
import { detectPhotoSubjects } from './detect-photo-subjects.js';
import { assertAnySubject, throwServerBusyError } from './photo-errors.js';
import { markPhotoUsedByHash } from './photo-repository.js';
import { prepareImages } from './prepare-images.js';
import { storePhoto } from './store-photo.js';

// The asynchronous digest keeps up to 15 MB of hashing off the event loop.
async function hashContent(imageBuffer, corrections) {
  const content = Buffer.concat([Buffer.from(JSON.stringify(corrections ?? null)), imageBuffer]);
  return Buffer.from(await subtle.digest('SHA-256', content)).toString('hex');
}

async function describeSubjects(storyModel, { subjects, images, signal }) {
  const { isSafe, descriptions } = await inspectPhoto(storyModel, {
    photo: images.reference,
    subjects: subjects.map(({ kind }, index) => ({ kind, crop: images.crops[index] })),
    signal,
  });
  if (!isSafe) throw new ApiError(422, 'unsafe', "This story can't be drawn");
  return subjects.map(({ kind, boundingBox }, index) => ({
    kind,
    boundingBox,
    description: descriptions[index],
  }));
}

/** `corrections`, when given, replaces the detected subjects. Resolves to the photo's row. */
export async function uploadPhoto(context, { userId, imageBuffer, corrections }) {
  const signal = createModelDeadline();
  const contentHash = await hashContent(imageBuffer, corrections);
  const existingPhoto = await markPhotoUsedByHash(context.database, { userId, contentHash });
  if (existingPhoto) return existingPhoto;

  await context.rateLimiter.consume('photoUploadByUser', userId);
  const detectedSubjects = await Promise.race([
    detectPhotoSubjects(context, imageBuffer),
    once(signal, 'abort').then(throwServerBusyError),
  ]);
  const { subjects, removedSubjects } = applyCorrections(
    detectedSubjects,
    corrections ?? detectedSubjects,
  );
  assertAnySubject(subjects);
  const images = await prepareImages(imageBuffer, { subjects, removedSubjects });
  const describedSubjects = await describeSubjects(context.storyModel, {
    subjects,
    images,
    signal,
  });
  return storePhoto(context, { userId, contentHash, subjects: describedSubjects, images });
}
