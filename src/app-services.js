import { navigationRef } from '@/navigation/navigation-ref';
import { ACCOUNT_QUERY_KEY } from '@/queries/account';
import { createAnalytics } from '@/services/analytics';
import { createApiClient } from '@/services/api/client';
import { createFileCache } from '@/services/file-cache';
import { i18n } from '@/services/i18n';
import { createPersistOptions, createQueryClient } from '@/services/query-client';
import { createSession } from '@/state/session';

/** Adds the platform-independent services to those that the entry point passes in. */
export function createAppServices(platformServices) {
  const { apiUrl, httpAdapter, tokenStorage, fileStore, sharing } = platformServices;
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions();
  const session = createSession({ tokenStorage, clearAccountData });

  const apiClient = createApiClient({
    apiUrl,
    httpAdapter,
    getToken: () => session.token$.peek(),
    getLanguage: () => i18n.language,
    async onSessionExpired() {
      await session.expire(queryClient.getQueryData(ACCOUNT_QUERY_KEY)?.id);
      navigationRef.navigate('SignIn', { isSessionExpired: true });
    },
  });
  const fileCache = createFileCache({ apiClient, fileStore });
  const analytics = createAnalytics(apiClient);

  async function clearAccountData() {
    // Not awaited: it also refetches the queries that are on screen.
    queryClient.resetQueries();
    await Promise.all([fileCache.deletePrivateFiles(), sharing.clearExports()]);
    await persistOptions.persister.removeClient();
  }

  return {
    ...platformServices,
    queryClient,
    persistOptions,
    session,
    apiClient,
    fileCache,
    analytics,
  };
}
