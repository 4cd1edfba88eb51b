import { useIsFocused } from '@react-navigation/native';
import { useQueries, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { AppError, getErrorCode } from '@/services/api/errors';
import limits from '@/services/api/limits.json';
import { draft$, useDraft } from '@/state/draft';
import { applyDetection, removeDraftSubject, updateDraftPhoto } from '@/state/draft-subjects';
import { getUploadDetectedBox, listBlurBoxes, listUploadSubjects } from '@/utils/photo-subjects';

import { useHasAiConsent } from './consent';
import { createSubjectsOptions } from './subjects';

// A stored photo never changes, and nothing about it goes into the persisted query cache.
const PHOTO_QUERY_OPTIONS = {
  staleTime: Infinity,
  refetchOnWindowFocus: false,
  meta: { isPersisted: false },
};

async function postPhoto({ apiClient, photoSource }, path, { photo, corrections, blurBoxes = [] }) {
  const form = new FormData();
  form.append('photo', await photoSource.createUploadPart(photo));
  if (corrections) form.append('subjects', JSON.stringify(corrections));
  if (blurBoxes.length > 0) form.append('blurBoxes', JSON.stringify(blurBoxes));
  return (await apiClient.post(path, form)).data;
}

/** The local URI of a draft photo. It is null when the file is missing. */
export function usePhotoUriQuery(photo) {
  const { photoSource } = useServices();

  return useQuery({
    ...PHOTO_QUERY_OPTIONS,
    queryKey: ['photos', 'uri', photo?.fileName],
    queryFn: () => photoSource.findUri(photo.fileName),
    enabled: Boolean(photo),
    networkMode: 'always',
  });
}

/** Adds the subjects of `photo` to the draft. `no_subject` adds none, and the user can mark them. */
function createDetectionOptions(services, photo) {
  async function detectSubjects() {
    const { subjects, backgroundFaces } = await postPhoto(services, '/photos/detect', {
      photo,
    }).catch((error) => {
      if (getErrorCode(error) === 'no_subject') return { subjects: [] };
      throw error;
    });
    applyDetection(photo.fileName, subjects, backgroundFaces);
    const properties = { method: photo.method, subjectCount: subjects.length };
    if (!photo.edit) services.analytics.trackEvent('photo_selected', properties);
    return subjects;
  }

  return {
    ...PHOTO_QUERY_OPTIONS,
    queryKey: ['photos', 'detection', photo.fileName],
    queryFn: detectSubjects,
    // A draft that was suspended during the request has not received the result.
    staleTime: 0,
    enabled: !photo.detectedSubjects,
  };
}

/** One query for each of `photos`. Offline, detection waits for the connection. */
export function useDetectionQueries(photos) {
  const services = useServices();
  return useQueries({ queries: photos.map((photo) => createDetectionOptions(services, photo)) });
}

/** One `{ photo, subjects }` for each photo that has a subject in `draft`. */
const listUploads = (draft) =>
  draft.photos
    .map((photo) => ({ photo, subjects: listUploadSubjects(draft.subjects, photo) }))
    .filter(({ subjects }) => subjects.length > 0);

function createUploadOptions(services, { photo, subjects }) {
  // Without `detectedBox`, a box over a removed face could count as keeping that face.
  const corrections = subjects.map((subject) => ({
    kind: subject.kind,
    boundingBox: subject.boundingBox,
    detectedBox: getUploadDetectedBox(subject, photo),
  }));
  const blurBoxes = listBlurBoxes(photo, subjects);

  return {
    ...PHOTO_QUERY_OPTIONS,
    // The ids belong to one account, so the session is part of the key.
    queryKey: ['photos', 'upload', services.session.token$.peek(), photo.fileName, corrections],
    queryFn: () =>
      postPhoto(services, '/photos', { photo, corrections, blurBoxes }).catch((error) => {
        if (getErrorCode(error) === 'unsafe') updateDraftPhoto(photo.fileName, { isUnsafe: true });
        throw error;
      }),
    networkMode: 'always',
  };
}

/**
 * Uploads the draft's photos in the background for a user who has consented, and returns the first
 * error. It runs only while the screen has the focus, so that no unfinished correction is sent.
 */
export function useBackgroundUpload() {
  const services = useServices();
  const { isSignedIn } = useSession();
  const hasAiConsent = useHasAiConsent();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const enabled = isSignedIn && hasAiConsent && isOnline && isFocused;

  const queries = useQueries({
    queries: listUploads(useDraft()).map((upload) => ({
      ...createUploadOptions(services, upload),
      enabled: enabled && !upload.photo.isUnsafe,
    })),
  });
  return { error: queries.find(({ error }) => error)?.error ?? null };
}

async function detectRemainingPhotos(services) {
  for (const photo of draft$.peek().photos.filter(({ detectedSubjects }) => !detectedSubjects)) {
    await services.queryClient.fetchQuery(createDetectionOptions(services, photo));
  }
}

async function assertSavedSubjectsExist(services) {
  const subjectIds = draft$.peek().subjects.flatMap(({ subjectId }) => subjectId ?? []);
  if (subjectIds.length === 0) return;
  const savedSubjects = await services.queryClient.fetchQuery(createSubjectsOptions(services));
  const missingId = subjectIds.find((subjectId) =>
    savedSubjects.every(({ id }) => id !== subjectId),
  );
  if (missingId) throw new AppError('photo_not_found', `Subject ${missingId} no longer exists.`);
}

function assertUsableDraft({ photos, subjects }) {
  if (subjects.length === 0) {
    const code = photos.length === 0 ? 'photo_not_found' : 'no_subject';
    throw new AppError(code, `The draft has ${photos.length} photos and no subject.`);
  }
  if (subjects.length > limits.photo.maxSubjectCount) {
    throw new AppError('too_many_subjects', `The draft has ${subjects.length} subjects.`);
  }
}

/** Resolves to a map from the key of each subject of a photo to its id on the server. */
async function uploadPhotos(services, draft, staleTime) {
  const entryLists = await Promise.all(
    listUploads(draft).map(async (upload) => {
      const options = { ...createUploadOptions(services, upload), staleTime };
      const stored = await services.queryClient.fetchQuery(options);
      return upload.subjects.map(({ key }, index) => [key, stored.subjects[index].id]);
    }),
  );
  return new Map(entryLists.flat());
}

/**
 * Returns a function that uploads what the server lacks, and resolves to the ids of the draft's
 * subjects in order. Call it after the user's consent, and read the draft after it: it can change
 * the subjects. `isExpired` repeats the uploads, and checks that the saved subjects still exist.
 */
export function useResolveSubjectIds() {
  const services = useServices();

  return async function resolveSubjectIds({ isExpired = false } = {}) {
    await detectRemainingPhotos(services);
    if (isExpired) await assertSavedSubjectsExist(services);
    const draft = draft$.peek();
    assertUsableDraft(draft);
    const uploadedIds = await uploadPhotos(services, draft, isExpired ? 0 : Infinity);
    const subjectIds = draft.subjects.map(
      ({ key, subjectId }) => subjectId ?? uploadedIds.get(key),
    );

    // A photo that was picked again gives the ids that its subjects already have.
    draft.subjects.forEach(({ key }, index) => {
      if (subjectIds.indexOf(subjectIds[index]) < index) removeDraftSubject(key);
    });
    return [...new Set(subjectIds)];
  };
}
