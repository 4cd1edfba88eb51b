import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { COLORS } from '@/constants/theme';
import { useToast } from '@/context/ToastContext';

/** Returns the props of a RefreshControl that refetches the active queries under `queryKeys`. */
export function usePullToRefresh(queryKeys) {
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries() {
    setIsRefreshing(true);
    const requests = queryKeys.map((queryKey) =>
      queryClient.refetchQueries({ queryKey, type: 'active' }, { throwOnError: true }),
    );
    await Promise.all(requests).catch(showError);
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: refetchQueries,
    tintColor: COLORS.accent,
    colors: [COLORS.accent],
    progressBackgroundColor: COLORS.surfaceRaised,
  };
}
