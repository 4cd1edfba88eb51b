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

const listQueryData = (cache) =>
  cache.clientState.queries.flatMap(({ queryHash, state }) => [queryHash, state.data]);

const hasSameItems = (first, second) =>
  first.length === second.length && first.every((item, index) => item === second[index]);

/** Skips a write when no persisted data has changed: every poll and image query triggers one. */
function createPersister() {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    serialize: serializeCache,
    retry: removeOldestQuery,
  });
  let savedData = null;

  return {
    restoreClient: persister.restoreClient,
    async persistClient(cache) {
      const data = listQueryData(cache);
      if (savedData && hasSameItems(savedData, data)) return;
      savedData = data;
      await persister.persistClient(cache);
    },
    removeClient() {
      savedData = null;
      return persister.removeClient();
    },
  };
}

/**
 * A query with `meta.isPersisted: false` stays in memory only, and `meta.trimForStorage(data)`
 * returns the part of the data to store.
 */
export function createPersistOptions() {
  return {
    persister: createPersister(),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose latest refresh failed, and with it the last known data.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}
