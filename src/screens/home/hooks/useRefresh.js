import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useToast } from '@/context/ToastContext';

/** Returns the props of a RefreshControl that refetches every query in use. */
export function useRefresh() {
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries() {
    setIsRefreshing(true);
    await queryClient.refetchQueries({ type: 'active' }, { throwOnError: true }).catch(showError);
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: refetchQueries };
}
