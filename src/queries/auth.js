import { useMutation, useQuery } from '@tanstack/react-query';

import { useApiClient, useServices } from '@/context/ServicesContext';
import { createAuthorizationHeader } from '@/services/api/client';
import { getErrorCode } from '@/services/api/errors';

import { ACCOUNT_QUERY_KEY } from './account';

export function useIdentityProvidersQuery() {
  const apiClient = useApiClient();

  return useQuery({
    queryKey: ['identity-providers'],
    queryFn: async ({ signal }) => (await apiClient.get('/auth/providers', { signal })).data,
  });
}

/**
 * `requestSession(variables)` resolves to `{ token, user, method }`, or to null when the user
 * cancels.
 */
function useSessionMutation(requestSession) {
  const { queryClient, session, analytics } = useServices();

  return useMutation({
    async mutationFn(variables) {
      const result = await requestSession(variables);
      if (!result) return;
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, result.user);
      await session.startSession(result.token, result.user.id);
      analytics.trackEvent('signed_in', { method: result.method });
    },
  });
}

/**
 * A request that is repeated after a lost reply is refused with `repeatErrorCode`. If the first
 * one was applied, its email and password now sign in.
 */
function useEmailSessionMutation(path, repeatErrorCode) {
  const apiClient = useApiClient();

  return useSessionMutation(async (body) => {
    const { data } = await apiClient.post(path, body).catch((error) => {
      if (getErrorCode(error) !== repeatErrorCode) throw error;
      const { email, password } = body;
      return apiClient.post('/auth/login', { email, password }).catch(() => Promise.reject(error));
    });
    return { ...data, method: 'email' };
  });
}

export const useSignInMutation = () => useEmailSessionMutation('/auth/login');

export const useSignUpMutation = () => useEmailSessionMutation('/auth/signup', 'email_taken');

export const useConfirmResetMutation = () =>
  useEmailSessionMutation('/auth/password-reset/confirm', 'invalid_reset_code');

export function useProviderSignInMutation() {
  const { apiClient, identity } = useServices();

  return useSessionMutation(async (provider) => {
    const body = await identity.requestIdToken(provider);
    if (!body) return null;
    const { data } = await apiClient.post(`/auth/${provider.id}`, body);
    return { ...data, method: provider.id };
  });
}

export function useRequestResetMutation() {
  const apiClient = useApiClient();
  // A retry would send a second mail, whose code replaces the first one's.
  const config = { 'axios-retry': { retries: 0 } };

  return useMutation({
    mutationFn: (email) => apiClient.post('/auth/password-reset', { email }, config),
  });
}

export function useSignOutMutation() {
  const { apiClient, session, push } = useServices();

  return useMutation({
    async mutationFn() {
      const headers = { Authorization: createAuthorizationHeader(session.token$.peek()) };
      await session.endSession('signedOut');
      // Signing out works offline too, where only revoking the device token stops the pushes.
      apiClient
        .post('/auth/logout', undefined, { headers })
        .catch(() => push.revokeDeviceToken())
        .catch(() => {});
    },
  });
}

/** After a lost reply, the next request's 401 says that the account is deleted. */
export function useDeleteAccountMutation() {
  const { apiClient, queryClient, session } = useServices();

  return useMutation({
    async mutationFn() {
      await apiClient.delete('/account');
      await session.endSession('deleted');
    },
    onError() {
      if (session.token$.peek()) queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    },
  });
}
