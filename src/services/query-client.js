import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';

// A new version discards the stored queries, offline comics included, so new fields are optional.
const CACHE_VERSION = '1';

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // The API client retries. Data stays cached for offline use.
      queries: { retry: false, gcTime: Infinity, staleTime: 30_000 },
      // An offline mutation fails at once instead of running later without the user.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function serializeCache(cache) {
  const queries = cache.clientState.queries.map((query) => {
    const data = query.meta?.trimForStorage?.(query.state.data) ?? query.state.data;
    // A failed refresh leaves an error that holds the request and its token.
    const state = {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    };
    return { ...query, state };
  });
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

/**
 * A query with `meta.isPersisted: false` stays in memory only, and `meta.trimForStorage(data)`
 * returns the part of the data to store.
 */
export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      serialize: serializeCache,
      retry: removeOldestQuery,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose latest refresh failed, and with it the last known data.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}
