import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { ACCOUNT_QUERY_KEY, patchAccount } from '@/queries/account';
import { createAnalytics } from '@/services/analytics';
import { createApiClient } from '@/services/api/client';
import { getErrorCode } from '@/services/api/errors';
import { createFileCache } from '@/services/file-cache';
import { i18n } from '@/services/i18n';
import { createPersistOptions, createQueryClient } from '@/services/query-client';
import { createSession } from '@/state/session';

// The first key segment of the queries that belong to no account.
const PUBLIC_QUERY_NAMES = [
  'catalog',
  'identity-providers',
  'legal',
  'notification-permission',
  'printable-characters',
];

const isPrivateQuery = ({ queryKey }) => !PUBLIC_QUERY_NAMES.includes(queryKey[0]);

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
    onSessionExpired: ({ isAccountDeleted }) =>
      isAccountDeleted ? session.endSession('deleted') : expireSession(),
  });
  apiClient.interceptors.response.use(undefined, (error) => {
    // The consent was withdrawn on another device, so the next attempt asks for it.
    if (getErrorCode(error) === 'consent_required')
      patchAccount(queryClient, { hasAiConsent: false });
    throw error;
  });
  const fileCache = createFileCache({ apiClient, fileStore });
  const analytics = createAnalytics(apiClient);

  const expireSession = () =>
    session.expireSession(queryClient.getQueryData(ACCOUNT_QUERY_KEY)?.id);

  /** Restored queries are shown at once and refreshed at every launch. */
  async function handleQueriesRestored() {
    queryClient.invalidateQueries({ refetchType: 'none' });
    // The token can be unreadable, or the process can have exited before it cleared the data.
    const hasAccountData = Boolean(queryClient.getQueryData(ACCOUNT_QUERY_KEY));
    if (hasAccountData && !session.token$.peek()) await expireSession();
  }

  async function clearAccountData() {
    // Not awaited: it also refetches the queries that are on screen.
    queryClient.resetQueries({ predicate: isPrivateQuery });
    await Promise.all([fileCache.deletePrivateFiles(), sharing.clearExports()]);
    await persistOptions.persister.removeClient();
    // Not awaited: the write of the public queries is throttled.
    persistQueryClientSave({ queryClient, ...persistOptions });
  }

  return {
    ...platformServices,
    queryClient,
    persistOptions,
    handleQueriesRestored,
    session,
    apiClient,
    fileCache,
    analytics,
  };
}
