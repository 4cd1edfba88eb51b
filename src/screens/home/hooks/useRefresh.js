import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useToast } from '@/context/ToastContext';
import { ACCOUNT_QUERY_KEY } from '@/queries/account';
import { CATALOG_QUERY_KEY } from '@/queries/catalog';
import { COMIC_LIST_QUERY_KEY } from '@/queries/comic-cache';

const QUERY_KEYS = [CATALOG_QUERY_KEY, ACCOUNT_QUERY_KEY, COMIC_LIST_QUERY_KEY];

/** Returns the props of a RefreshControl that refetches the data that Home shows. */
export function useRefresh() {
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries() {
    setIsRefreshing(true);
    const requests = QUERY_KEYS.map((queryKey) =>
      queryClient.refetchQueries({ queryKey, type: 'active' }, { throwOnError: true }),
    );
    await Promise.all(requests).catch(showError);
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: refetchQueries };
}
