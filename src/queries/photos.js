import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { getErrorCode } from '@/services/api/errors';

// A stored photo never changes, and nothing about it goes into the persisted query cache.
const PHOTO_QUERY_OPTIONS = {
  staleTime: Infinity,
  refetchOnWindowFocus: false,
  meta: { isPersisted: false },
};

async function postPhoto({ apiClient, photoSource }, path, { photo, subjects }) {
  const form = new FormData();
  form.append('photo', await photoSource.createUploadPart(photo));
  if (subjects) form.append('subjects', JSON.stringify(subjects));
  return (await apiClient.post(path, form)).data;
}

/** The local URI of the draft's photo. It is null when the file is missing. */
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

/** The subjects of `photo`, left to right. `no_subject` gives an empty list, which users can fill. */
export function useDetectionQuery(photo, { isEnabled }) {
  const services = useServices();

  async function detectSubjects() {
    try {
      return (await postPhoto(services, '/photos/detect', { photo })).subjects;
    } catch (error) {
      if (getErrorCode(error) === 'no_subject') return [];
      throw error;
    }
  }

  return useQuery({
    ...PHOTO_QUERY_OPTIONS,
    queryKey: ['photos', 'detection', photo?.fileName],
    queryFn: detectSubjects,
    enabled: isEnabled,
  });
}

/**
 * Uploads `photo` with its corrected `subjects` in the background, once there is a session.
 * `getPhotoId` waits for that upload, or repeats it after a failure or with `isExpired`.
 */
export function usePhotoUpload({ photo, subjects }) {
  const services = useServices();
  const { token, isSignedIn } = useSession();
  const isOnline = useIsOnline();

  const options = {
    ...PHOTO_QUERY_OPTIONS,
    // A photo id belongs to one account, so the session is part of the key.
    queryKey: ['photos', 'upload', token, photo?.fileName, subjects],
    queryFn: () => postPhoto(services, '/photos', { photo, subjects }),
    networkMode: 'always',
  };
  const { error } = useQuery({ ...options, enabled: Boolean(photo) && isSignedIn && isOnline });

  async function getPhotoId({ isExpired }) {
    const staleTime = isExpired ? 0 : Infinity;
    return (await services.queryClient.fetchQuery({ ...options, staleTime })).id;
  }

  return { error, getPhotoId };
}
