import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/hooks/useSession';
import { getErrorCode } from '@/services/api/errors';
import {
  dropMissingSubjects,
  removeDraftSubject,
  updateDraftSubject,
} from '@/state/draft-subjects';

import { COMIC_LIST_QUERY_KEY } from './comic-cache';

const SUBJECTS_QUERY_KEY = ['subjects'];

export const getSubjectImageUrl = (subjectId) => `/subjects/${subjectId}/image`;

function deleteCachedImages(fileCache, keptSubjects) {
  const keptUrls = keptSubjects.map(({ imageUrl }) => imageUrl);
  // A failed deletion is repeated with the next list.
  fileCache.pruneFiles({ prefix: '/subjects/', keptUrls }).catch(() => {});
}

/** Each fetch also removes expired and deleted subjects from the draft and from the file cache. */
export const createSubjectsOptions = ({ apiClient, fileCache }) =>
  queryOptions({
    queryKey: SUBJECTS_QUERY_KEY,
    async queryFn({ signal }) {
      const { subjects } = (await apiClient.get('/subjects', { signal })).data;
      dropMissingSubjects(subjects);
      deleteCachedImages(fileCache, subjects);
      return subjects;
    },
    // Every new comic changes the list.
    staleTime: 0,
  });

// Offline, the cached list can contain expired subjects.
const selectUnexpiredSubjects = (subjects) =>
  subjects.filter(({ expiresAt }) => Date.parse(expiresAt) > Date.now());

/** The people and pets of earlier comics, last used first. */
export function useSubjectsQuery() {
  const options = createSubjectsOptions(useServices());
  const { isSignedIn } = useSession();

  return useQuery({ ...options, select: selectUnexpiredSubjects, enabled: isSignedIn });
}

/** Applies a change that the server has confirmed, ahead of any list that is still loading. */
async function updateCachedSubjects(queryClient, getSubjects) {
  await queryClient.cancelQueries({ queryKey: SUBJECTS_QUERY_KEY });
  return queryClient.setQueryData(SUBJECTS_QUERY_KEY, (subjects = []) => getSubjects(subjects));
}

export function useRenameSubjectMutation() {
  const { apiClient, queryClient } = useServices();

  return useMutation({
    mutationFn: async ({ id, name }) => (await apiClient.patch(`/subjects/${id}`, { name })).data,
    async onSuccess(renamed) {
      updateDraftSubject(renamed.id, { name: renamed.name });
      await updateCachedSubjects(queryClient, (subjects) =>
        subjects.map((subject) => (subject.id === renamed.id ? renamed : subject)),
      );
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: SUBJECTS_QUERY_KEY }),
  });
}

/** Deletes a subject's photo, and with it every subject that has its `photoId`. */
export function useDeleteSubjectMutation() {
  const { apiClient, queryClient, fileCache } = useServices();

  return useMutation({
    mutationFn: ({ id }) =>
      apiClient.delete(`/subjects/${id}`).catch((error) => {
        // The subject has expired, or the reply to an earlier attempt was lost.
        if (getErrorCode(error) !== 'not_found') throw error;
      }),
    async onSuccess(_response, { photoId }) {
      const isDeleted = (subject) => subject.photoId === photoId;
      const deletedSubjects = queryClient.getQueryData(SUBJECTS_QUERY_KEY)?.filter(isDeleted) ?? [];
      deletedSubjects.forEach(({ id }) => removeDraftSubject(id));
      const keptSubjects = await updateCachedSubjects(queryClient, (subjects) =>
        subjects.filter((subject) => !isDeleted(subject)),
      );
      deleteCachedImages(fileCache, keptSubjects);
      // The comics that used the photo can no longer be redrawn.
      queryClient.invalidateQueries({ queryKey: COMIC_LIST_QUERY_KEY });
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: SUBJECTS_QUERY_KEY }),
  });
}
