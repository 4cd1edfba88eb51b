import { keepPreviousData, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiClient } from '@/context/ServicesContext';
import { AppError, getErrorCode } from '@/services/api/errors';
import { draft$, useDraft } from '@/state/draft';
import {
  addScriptVersion,
  dropScript,
  updateScriptPreview,
  updateScriptRequest,
} from '@/state/script-preview';
import {
  getChoicesFingerprint,
  getPanelEdits,
  getScriptFields,
  getScriptState,
} from '@/utils/draft-choices';
import { normalizeText } from '@/utils/text';

import { useSendChoices } from './choice-requests';

const POLL_INTERVAL_MS = 700;

const FIT_CACHE_TIME_MS = 60_000;

const FAILURE_ERROR_CODES = { unsafe: 'unsafe', photo_expired: 'photo_not_found' };

// The server deletes a script some time after it has expired.
const DROP_REASONS = {
  script_expired: 'expired',
  not_found: 'expired',
  script_mismatch: 'mismatch',
};

/** Drops the script `scriptId` if `error` says that it is unusable, and returns whether it did. */
export function dropRefusedScript(scriptId, error) {
  const dropReason = scriptId && DROP_REASONS[getErrorCode(error)];
  if (dropReason) dropScript(scriptId, dropReason);
  return Boolean(dropReason);
}

function assertNotFailed({ id, status, failureCode }) {
  if (status !== 'failed') return;
  throw new AppError(
    FAILURE_ERROR_CODES[failureCode] ?? 'script_failed',
    `Script ${id} failed with ${failureCode}.`,
  );
}

/**
 * Sends the script request of the draft's preview, polls it, and adds the finished script to the
 * preview. Fetching again is always safe: it repeats the same request with the same key.
 */
export function useScriptRequestQuery(options, { isEnabled }) {
  const apiClient = useApiClient();
  const sendChoices = useSendChoices();
  const idempotencyKey = useDraft().scriptPreview?.request?.idempotencyKey;

  async function postScript(body, signal) {
    const headers = { 'Idempotency-Key': idempotencyKey };
    try {
      const { data: script } = await apiClient.post('/scripts', body, { headers, signal });
      updateScriptRequest(idempotencyKey, { scriptId: script.id });
      return script;
    } catch (error) {
      dropRefusedScript(body.scriptId, error);
      throw error;
    }
  }

  function postChoices(choices, signal) {
    // The user has left during the upload, and the draft may have other choices by now.
    if (signal.aborted) throw new Error(`Script request ${idempotencyKey} was abandoned.`);
    const draft = draft$.peek();
    const { script: baseScript, dropReason } = getScriptState(draft, options);
    const body = {
      ...choices,
      ...(baseScript && !dropReason && getScriptFields(baseScript)),
      note: normalizeText(draft.scriptPreview.note) || undefined,
    };
    // The upload can finish a detection, which changes the subjects.
    updateScriptPreview({ fingerprint: getChoicesFingerprint(draft, options) });
    updateScriptRequest(idempotencyKey, { body });
    return postScript(body, signal);
  }

  async function fetchScript(signal) {
    const { scriptId, body } = draft$.peek().scriptPreview.request;
    if (scriptId) return (await apiClient.get(`/scripts/${scriptId}`, { signal })).data;
    if (body) return postScript(body, signal);
    return sendChoices(options, (choices) => postChoices(choices, signal));
  }

  const isActive = isEnabled && Boolean(options && idempotencyKey);
  const query = useQuery({
    queryKey: ['scripts', idempotencyKey],
    async queryFn({ signal }) {
      const script = await fetchScript(signal);
      assertNotFailed(script);
      return script;
    },
    enabled: isActive,
    refetchInterval: ({ state }) =>
      !state.error && state.data?.status === 'pending' && POLL_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  // A version becomes the selected one only while the user can see it.
  const finishedScript = isActive && query.data?.status === 'done' ? query.data : null;
  useEffect(() => {
    if (finishedScript) addScriptVersion(finishedScript);
  }, [finishedScript]);

  return query;
}

function createFitOptions(apiClient, { scriptId, panel, index }) {
  const path = `/scripts/${scriptId}/panels/${index}/fit`;
  const edits = getPanelEdits(panel);
  return {
    queryKey: ['scripts', scriptId, 'fit', index, edits],
    queryFn: async ({ signal }) => (await apiClient.post(path, edits, { signal })).data,
    enabled: Boolean(panel.isEdited),
    staleTime: Infinity,
    gcTime: FIT_CACHE_TIME_MS,
    meta: { isPersisted: false },
  };
}

/** Whether the edited text of a panel is too long for it. A failed check leaves that to Render. */
export function useIsPanelOverflowing({ scriptId, panel, index }) {
  const options = createFitOptions(useApiClient(), { scriptId, panel, index });
  return useQuery({ ...options, placeholderData: keepPreviousData }).data?.isFitting === false;
}

/** The index of the first overflowing panel of `script`, or -1. */
export function useOverflowingPanelIndex(script) {
  const apiClient = useApiClient();
  const queries = (script?.panels ?? []).map((panel, index) =>
    createFitOptions(apiClient, { scriptId: script.id, panel, index }),
  );
  return useQueries({ queries }).findIndex(({ data }) => data?.isFitting === false);
}
