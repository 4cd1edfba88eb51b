import { useMutation, useQuery } from '@tanstack/react-query';

import { useApiClient, useServices } from '@/context/ServicesContext';
import { createAuthorizationHeader } from '@/services/api/client';
import { discardForeignDraft } from '@/state/draft';

import { ACCOUNT_QUERY_KEY } from './account';
import { COMIC_LIST_QUERY_KEY } from './comic-cache';

export function useIdentityProvidersQuery() {
  const apiClient = useApiClient();

  return useQuery({
    queryKey: ['identity-providers'],
    queryFn: async ({ signal }) => (await apiClient.get('/auth/providers', { signal })).data,
  });
}

/**
 * `createRequest` gives `{ path, body, method }`, or null to cancel. The mutation resolves to
 * `{ isSignedIn, isDraftDiscarded }`.
 */
function useSessionMutation(createRequest) {
  const { apiClient, queryClient, session, analytics } = useServices();

  return useMutation({
    async mutationFn(variables) {
      const request = await createRequest(variables);
      if (!request) return { isSignedIn: false, isDraftDiscarded: false };
      const { data } = await apiClient.post(request.path, request.body);
      // A token that was lost without a sign-out leaves the previous account's comics stored.
      await queryClient.resetQueries({ queryKey: COMIC_LIST_QUERY_KEY });
      // Before the session starts, since the draft's photo is uploaded as soon as there is a token.
      const isDraftDiscarded = discardForeignDraft(data.user.id);
      await session.start(data.token);
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, data.user);
      analytics.trackEvent('signed_in', { method: request.method });
      return { isSignedIn: true, isDraftDiscarded };
    },
  });
}

const useEmailSessionMutation = (path) =>
  useSessionMutation((body) => ({ path, body, method: 'email' }));

export const useSignInMutation = () => useEmailSessionMutation('/auth/login');

export const useSignUpMutation = () => useEmailSessionMutation('/auth/signup');

export const useConfirmResetMutation = () =>
  useEmailSessionMutation('/auth/password-reset/confirm');

export function useProviderSignInMutation() {
  const { identity } = useServices();

  return useSessionMutation(async (provider) => {
    const body = await identity.requestIdToken(provider);
    return body && { path: `/auth/${provider.id}`, body, method: provider.id };
  });
}

export function useRequestResetMutation() {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (email) => apiClient.post('/auth/password-reset', { email }) });
}

export function useSignOutMutation() {
  const { apiClient, session, push } = useServices();

  return useMutation({
    async mutationFn() {
      const headers = { Authorization: createAuthorizationHeader(session.token$.peek()) };
      await session.end();
      // Signing out works offline too, where only revoking the device token stops the pushes.
      apiClient
        .post('/auth/logout', undefined, { headers })
        .catch(() => push.revokeDeviceToken())
        .catch(() => {});
    },
  });
}

export function useDeleteAccountMutation() {
  const { apiClient, session } = useServices();

  return useMutation({
    async mutationFn() {
      await apiClient.delete('/account');
      await session.end();
    },
  });
}
