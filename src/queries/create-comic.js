import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnalytics, useApiClient } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useRootStack } from '@/hooks/useRootStack';
import { useSession } from '@/hooks/useSession';
import { getErrorCode } from '@/services/api/errors';
import { draft$, resetDraft, updateDraft, useDraft } from '@/state/draft';
import { isCreateRoute } from '@/utils/create-routes';
import { getDraftFingerprint } from '@/utils/draft-choices';
import { createIdempotencyKey } from '@/utils/idempotency-key';

import { isOutcomeUnknown } from './choice-requests';
import { useComicCache } from './comic-cache';
import { useEnableNotifications, useNotificationPermissionQuery } from './notifications';

/**
 * @typedef {object} LastRequest The draft's `lastRequest`, while a `POST /comics` may have started
 *   a comic. The draft keeps its key even after an edit, so it can never be charged twice.
 * @property {string} idempotencyKey
 * @property {string} fingerprint The draft when it was first sent.
 * @property {boolean} hasScript
 * @property {number} sentAt
 */

const MUTATION_KEY = ['create-comic'];

const LOOKUP_INTERVAL_MS = 3000;

// The server can finish a request after the app has stopped waiting for it.
const LOOKUP_DURATION_MS = 60_000;

/** Only reads: repeating the POST would start a comic whose request never arrived. */
async function findComicByKey(apiClient, idempotencyKey) {
  const { data } = await apiClient.get('/comics', { params: { idempotencyKey } });
  return data.comics[0] ?? null;
}

function recordRequest(body) {
  const draft = draft$.peek();
  const lastRequest = {
    idempotencyKey: createIdempotencyKey(),
    fingerprint: getDraftFingerprint(draft),
    ...draft.lastRequest,
    hasScript: Boolean(body.scriptId),
    sentAt: Date.now(),
  };
  updateDraft({ lastRequest });
  return lastRequest.idempotencyKey;
}

/** Returns a function that opens a started comic, and clears the draft that it came from. */
function useHandleStartedComic() {
  const { t } = useTranslation('create');
  const { getRoutes, setRoutes } = useRootStack();
  const comicCache = useComicCache();
  const { showToast } = useToast();
  const { trackEvent } = useAnalytics();
  const { data: notificationStatus } = useNotificationPermissionQuery();
  const enableNotifications = useEnableNotifications();

  function openComic(comic) {
    const routes = getRoutes();
    const isOtherScreenOpen = routes.at(-1).name !== 'Tabs' && !routes.some(isCreateRoute);
    if (isOtherScreenOpen) return showToast(t('recovery.found'));
    const tabsRoute = routes.find(({ name }) => name === 'Tabs') ?? { name: 'Tabs' };
    return setRoutes([tabsRoute, { name: 'Rendering', params: { comicId: comic.id } }]);
  }

  return function handleStartedComic({ comic, idempotencyKey, isRecovered }) {
    const draft = draft$.peek();
    const { lastRequest, scriptPreview } = draft;
    // A reply and a lookup can both return the comic.
    if (lastRequest?.idempotencyKey !== idempotencyKey) return;

    comicCache.addComic(comic);
    trackEvent('render_started', { ...comic, subjectCount: comic.subjectNames.length });
    openComic(comic);
    if (isRecovered && lastRequest.fingerprint !== getDraftFingerprint(draft)) {
      updateDraft({ lastRequest: null });
      showToast(t('recovery.draftKept'));
    } else {
      resetDraft(
        lastRequest.hasScript && { submittedScript: { comicId: comic.id, scriptPreview } },
      );
    }
    if (notificationStatus === 'undetermined') enableNotifications();
  };
}

/** Takes the body of `POST /comics` for the draft, and opens the comic. */
export function useCreateComicMutation() {
  const apiClient = useApiClient();
  const handleStartedComic = useHandleStartedComic();

  async function createComic(body) {
    const isFirstRequest = !draft$.peek().lastRequest;
    const idempotencyKey = recordRequest(body);
    try {
      const headers = { 'Idempotency-Key': idempotencyKey };
      const { data: comic } = await apiClient.post('/comics', body, { headers });
      return { comic, idempotencyKey, isRecovered: false };
    } catch (error) {
      const isKeyReused = !isFirstRequest && getErrorCode(error) === 'idempotency_key_reused';
      if (isOutcomeUnknown(error) || isKeyReused) {
        // After a failed lookup, useLostRenderRecovery keeps trying.
        const comic = await findComicByKey(apiClient, idempotencyKey).catch(() => undefined);
        if (comic) return { comic, idempotencyKey, isRecovered: true };
        // The comic of this key was deleted, so the request needs a new key.
        if (isKeyReused && comic === null) {
          updateDraft({ lastRequest: null });
          return createComic(body);
        }
      } else if (isFirstRequest) {
        updateDraft({ lastRequest: null });
      }
      throw error;
    }
  }

  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: createComic,
    onSuccess: handleStartedComic,
  });
}

/** Looks for the comic of an unanswered request, also after a restart, and opens it. */
export function useLostRenderRecovery() {
  const apiClient = useApiClient();
  const { isSignedIn } = useSession();
  const { idempotencyKey, sentAt } = useDraft().lastRequest ?? {};
  const isSending = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const handleStartedComic = useHandleStartedComic();

  const { data: comic } = useQuery({
    queryKey: ['started-comic', idempotencyKey],
    queryFn: () => findComicByKey(apiClient, idempotencyKey),
    enabled: isSignedIn && Boolean(idempotencyKey) && !isSending,
    refetchInterval: ({ state }) =>
      (Boolean(state.error) || Date.now() - sentAt < LOOKUP_DURATION_MS) && LOOKUP_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  const openFoundComic = useEffectEvent(() =>
    handleStartedComic({ comic, idempotencyKey, isRecovered: true }),
  );

  useEffect(() => {
    if (comic) openFoundComic();
  }, [comic]);
}
