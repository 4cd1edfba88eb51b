import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/context/ServicesContext';
import { useSession } from '@/hooks/useSession';

/** @typedef {import('@/services/api/schema').components['schemas']['User']} User */

export const ACCOUNT_QUERY_KEY = ['account'];

/** @returns {import('@tanstack/react-query').UseQueryResult<User>} */
export function useAccountQuery() {
  const apiClient = useApiClient();
  const { isSignedIn } = useSession();

  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: async ({ signal }) => (await apiClient.get('/account', { signal })).data,
    enabled: isSignedIn,
  });
}

export function useUpdateAccountMutation() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (changes) => apiClient.patch('/account', changes),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY }),
  });
}
