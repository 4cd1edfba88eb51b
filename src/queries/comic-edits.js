import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/context/ServicesContext';
import { getErrorCode, isReplyMissing } from '@/services/api/errors';
import {
  failComicUpdate,
  findComicUpdate,
  removeComicUpdate,
  saveComicUpdate,
} from '@/state/comic-updates';

import { getComicQueryKey, useComicCache } from './comic-cache';
import { isNotFoundError, useComicChangeMutation } from './comics';

const getPanelPath = (comicId, index) => `/comics/${comicId}/panels/${index}`;

/** For when a failed request suggests that the cached comic is out of date. */
export function useRefreshComic(comicId) {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: getComicQueryKey(comicId) });
}

/**
 * A change that the server can finish later. It takes the fields of a ComicUpdate and stores them
 * before the request, so that the outcome is reported even if no reply arrives.
 */
function useUpdateMutation({ comicId, kind }, sendRequest) {
  const apiClient = useApiClient();
  const comicCache = useComicCache();
  const refreshComic = useRefreshComic(comicId);
  const createUpdate = (fields) => ({ comicId, kind, ...fields, status: 'sent' });
  // A poll can show the outcome before the reply arrives.
  const isUnresolved = (update) => findComicUpdate(update)?.status === 'sent';

  return useMutation({
    async mutationFn(fields) {
      const update = createUpdate(fields);
      saveComicUpdate(update);
      const { data: comic } = await sendRequest(apiClient, fields);
      await comicCache.storeChangedComic(comic);
      if (!isUnresolved(update)) return;
      const isSavedEdit = ['title', 'lettering'].includes(kind) && !comic.isUpdating;
      if (isSavedEdit) removeComicUpdate(update);
      else saveComicUpdate({ ...update, status: 'pending' });
    },
    onError(error, fields) {
      const update = createUpdate(fields);
      const isRefused = !isReplyMissing(error) && getErrorCode(error) !== 'internal_error';
      if (isRefused && isUnresolved(update)) failComicUpdate(update);
      refreshComic();
    },
  });
}

/** Takes `{ value }`, the title. */
export function useRenameComicMutation(comicId) {
  return useUpdateMutation({ comicId, kind: 'title' }, (apiClient, { value }) =>
    apiClient.patch(`/comics/${comicId}`, { title: value }),
  );
}

/** Takes `{ index, value, previousImageUrl }`, where `value` is the body of the panel's PATCH. */
export function useEditLetteringMutation(comicId) {
  return useUpdateMutation({ comicId, kind: 'lettering' }, (apiClient, { index, value }) =>
    apiClient.patch(getPanelPath(comicId, index), value),
  );
}

/** Takes `{ value }`, the language's code. */
export function useTranslateComicMutation(comicId) {
  return useUpdateMutation({ comicId, kind: 'translation' }, (apiClient, { value }) =>
    apiClient.post(`/comics/${comicId}/translate`, { captionLang: value }),
  );
}

/** Takes `{ index }`. */
export function useRedoPanelMutation(comicId) {
  return useUpdateMutation({ comicId, kind: 'redo' }, (apiClient, { index }) =>
    apiClient.post(`${getPanelPath(comicId, index)}/redo`),
  );
}

/** Takes `{ index, value, idempotencyKey, previousVersionId, versionCount }`, with the note. */
export function useRedrawPanelMutation(comicId) {
  async function sendRequest(apiClient, { index, value, idempotencyKey }) {
    const path = `${getPanelPath(comicId, index)}/redraw`;
    const headers = { 'Idempotency-Key': idempotencyKey };
    try {
      return await apiClient.post(path, { note: value || undefined }, { headers });
    } catch (error) {
      if (getErrorCode(error) !== 'idempotency_key_reused') throw error;
      // The request whose reply was lost did start the redraw, with its earlier note.
      return apiClient.get(`/comics/${comicId}`);
    }
  }

  return useUpdateMutation({ comicId, kind: 'redraw' }, sendRequest);
}

/** Takes the version's id. */
export function useRestoreVersionMutation(comicId, index) {
  return useComicChangeMutation((apiClient, versionId) =>
    apiClient.patch(getPanelPath(comicId, index), { versionId }),
  );
}

/**
 * The panel as `request`, the body of its PATCH, would letter it. The previous preview stays until
 * the next one arrives. `data.balloonKeys` identifies the balloons that it was made for.
 */
export function useLetteringPreviewQuery({ comicId, panel, request, balloonKeys }) {
  const apiClient = useApiClient();

  async function fetchPreview({ signal }) {
    const path = `${getPanelPath(comicId, panel.index)}/preview`;
    const { data } = await apiClient.post(path, request, { signal });
    return { ...data, balloonKeys };
  }

  return useQuery({
    queryKey: ['lettering-preview', comicId, panel.index, panel.versionId, request, balloonKeys],
    queryFn: fetchPreview,
    enabled: Boolean(request),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useDeleteComicMutation(comicId) {
  const apiClient = useApiClient();
  const comicCache = useComicCache();

  return useMutation({
    mutationFn: () =>
      apiClient.delete(`/comics/${comicId}`).catch((error) => {
        // The retry of a request whose reply was lost finds the comic already deleted.
        if (!isNotFoundError(error)) throw error;
      }),
    onSuccess: () => comicCache.removeComic(comicId),
  });
}
