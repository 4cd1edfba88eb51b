import { isAxiosError } from 'axios';

import { useServices } from '@/context/ServicesContext';
import { getErrorCode } from '@/services/api/errors';
import { draft$ } from '@/state/draft';
import { getComicChoices } from '@/utils/draft-choices';

import { ACCOUNT_QUERY_KEY } from './account';
import { useResolveSubjectIds } from './photos';

const STALE_ACCOUNT_CODES = ['no_credit', 'consent_required'];

/** Whether a failed request may have been applied. A proxy can turn a lost reply into a 5xx. */
export const isOutcomeUnknown = (error) =>
  isAxiosError(error) && !(error.response?.status >= 400 && error.response.status < 500);

/**
 * Returns a function that uploads the draft's photos, and resolves to `sendRequest(body)` with the
 * draft's choices. It uploads and sends once more when the server has deleted a photo meanwhile.
 */
export function useSendChoices() {
  const { queryClient } = useServices();
  const resolveSubjectIds = useResolveSubjectIds();

  return async function sendChoices(options, sendRequest) {
    async function sendWithUploads({ isExpired }) {
      const subjectIds = await resolveSubjectIds({ isExpired });
      return sendRequest({ subjectIds, ...getComicChoices(draft$.peek(), options) });
    }

    try {
      return await sendWithUploads({ isExpired: false });
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'photo_not_found') return sendWithUploads({ isExpired: true });
      if (STALE_ACCOUNT_CODES.includes(code)) {
        queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      }
      throw error;
    }
  };
}
