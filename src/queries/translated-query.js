import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesContext';

const STALE_TIME_MS = 60 * 60 * 1000;

function findNewestData(queryClient, queryKey) {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: (query) => query.state.data !== undefined })
    .map((query) => query.state);
  return states.sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0]?.data;
}

/** A public resource in the app's language. Another cached translation shows until it arrives. */
export function useTranslatedQuery(keyPrefix, path) {
  const { apiClient, queryClient } = useServices();
  const { language } = useTranslation().i18n;
  const resourceKey = [...keyPrefix, path];

  return useQuery({
    queryKey: [...resourceKey, language],
    queryFn: async ({ signal }) => (await apiClient.get(path, { signal })).data,
    staleTime: STALE_TIME_MS,
    // Unlike placeholder data, initial data stays when the request fails.
    initialData: () => findNewestData(queryClient, resourceKey),
    initialDataUpdatedAt: 0,
  });
}
