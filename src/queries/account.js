import { useMutation, useQuery } from '@tanstack/react-query';

import { useApiClient, useServices } from '@/context/ServicesContext';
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

/** Stores the account from a reply. A request that started earlier would overwrite it. */
export async function storeAccount(queryClient, user) {
  await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, user);
}

/** Changes the cached account until the server's next reply replaces it. */
export function patchAccount(queryClient, changes) {
  queryClient.setQueryData(ACCOUNT_QUERY_KEY, (user) => user && { ...user, ...changes });
}

export function useUpdateAccountMutation() {
  const { apiClient, queryClient, session } = useServices();

  return useMutation({
    async mutationFn(changes) {
      const token = session.token$.peek();
      const { data: user } = await apiClient.patch('/account', changes);
      if (token === session.token$.peek()) await storeAccount(queryClient, user);
    },
  });
}
