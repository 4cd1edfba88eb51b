import {
  useInfiniteQuery,
  useMutation,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';
import { useEffect } from 'react';

import { useApiClient } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { getErrorCode } from '@/services/api/errors';
import { isChanging } from '@/utils/comic-status';

import {
  COMIC_LIST_QUERY_KEY,
  flattenComicList,
  getComicQueryKey,
  useComicCache,
} from './comic-cache';

/** @typedef {import('@/utils/comic-status').Comic} Comic */

export const POLL_INTERVAL_MS = 1000;
// On a busy server most polls come from comics that wait, and so do not change.
const WAITING_POLL_INTERVAL_MS = 3000;
const PAGE_SIZE = 40;

export const MAX_PERSISTED_PAGE_COUNT = 3;

// Android reads at most 2 MB from one AsyncStorage row, which holds the other queries too.
const MAX_PERSISTED_BYTES = 1_700_000;

export const isNotFoundError = (error) => getErrorCode(error) === 'not_found';

const countBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

function trimListForStorage({ pages, pageParams }) {
  let pageCount = MAX_PERSISTED_PAGE_COUNT;
  while (countBytes(pages.slice(0, pageCount)) > MAX_PERSISTED_BYTES) pageCount -= 1;
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

function getPollInterval({ state: { data, error } }) {
  if (isNotFoundError(error) || !data || !isChanging(data)) return false;
  return data.waitReason ? WAITING_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}

function useComicQueryOptions() {
  const apiClient = useApiClient();
  const comicCache = useComicCache();
  const { isSignedIn } = useSession();

  // The server answers `no-store`, so no HTTP cache revalidates: the open comic keeps its ETag.
  async function fetchComic(comicId, { client, queryKey, signal }) {
    const openComic = client.getQueryData(queryKey);
    try {
      const { status, headers, data } = await apiClient.get(`/comics/${comicId}`, {
        headers: { 'If-None-Match': openComic?.etag },
        validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
        signal,
      });
      if (status === HttpStatusCode.NotModified) return openComic;
      comicCache.updateListedComic(data);
      return { ...data, etag: headers.etag };
    } catch (error) {
      if (isNotFoundError(error)) comicCache.removeComic(comicId);
      throw error;
    }
  }

  return (comicId) => ({
    queryKey: getComicQueryKey(comicId),
    queryFn: (context) => fetchComic(comicId, context),
    enabled: isSignedIn && Boolean(comicId),
    initialData: () => comicCache.findComic(comicId),
    refetchInterval: getPollInterval,
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/**
 * One comic, at first from the list. It is polled while the server works on it and the app is in
 * the foreground, and each result goes into the list, which is what stays on the device.
 * @returns {import('@tanstack/react-query').UseQueryResult<Comic>}
 */
export function useComicQuery(comicId) {
  return useQuery(useComicQueryOptions()(comicId));
}

/** Returns `fetchComic(comicId)`, which resolves to the comic as the server has it now. */
export function useFetchComic() {
  const queryClient = useQueryClient();
  const getOptions = useComicQueryOptions();
  return (comicId) => queryClient.fetchQuery(getOptions(comicId));
}

/** The user's comics. `data` is one array of all loaded pages, newest first. */
export function useComicsQuery({ select = flattenComicList } = {}) {
  const apiClient = useApiClient();
  const comicCache = useComicCache();
  const { isSignedIn } = useSession();

  async function fetchPage({ pageParam: cursor, signal }) {
    const params = { cursor, limit: PAGE_SIZE };
    const { data: page } = await apiClient.get('/comics', { params, signal });
    return { ...page, comics: page.comics.map(comicCache.reconcileListedComic) };
  }

  return useInfiniteQuery({
    queryKey: COMIC_LIST_QUERY_KEY,
    queryFn: fetchPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select,
    enabled: isSignedIn,
    // This also clears the error of a next page, so that paging resumes.
    refetchOnReconnect: 'always',
    meta: { trimForStorage: trimListForStorage },
  });
}

/** While `isNeeded`, loads the next pages of the list `query`. It waits for the network. */
export function useNextPages(query, isNeeded) {
  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, data } = query;
  const isOnline = useIsOnline();
  const canFetch = isNeeded && isOnline && hasNextPage && !isFetching && !isFetchNextPageError;

  useEffect(() => {
    if (canFetch) fetchNextPage({ cancelRefetch: false });
  }, [canFetch, fetchNextPage, data]);
}

const listChangingIds = (list) =>
  flattenComicList(list)
    .filter(isChanging)
    .map(({ id }) => id);

/** Polls each listed comic that the server works on, which keeps the list and the credits current. */
export function useChangingComicPolls() {
  const { data: comicIds = [] } = useComicsQuery({ select: listChangingIds });
  const getOptions = useComicQueryOptions();
  useQueries({ queries: comicIds.map(getOptions) });
}

/** A mutation whose request, made by `sendRequest(apiClient, variables)`, returns the comic. */
export function useComicChangeMutation(sendRequest) {
  const apiClient = useApiClient();
  const comicCache = useComicCache();

  return useMutation({
    mutationFn: async (variables) => (await sendRequest(apiClient, variables)).data,
    onSuccess: comicCache.storeChangedComic,
  });
}

/** Takes the comic's id. */
export function useCancelComicMutation() {
  return useComicChangeMutation((apiClient, comicId) =>
    apiClient.post(`/comics/${comicId}/cancel`),
  );
}
