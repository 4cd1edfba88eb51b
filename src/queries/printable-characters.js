import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/context/ServicesContext';
import { i18n } from '@/services/i18n';
import { findUnprintableCharacter } from '@/utils/text';
import { getLengthError } from '@/utils/validation';

const STALE_TIME_MS = 60 * 60 * 1000;

/**
 * Returns `getPrintError(text)`, which gives a message that names the first character that a page
 * cannot print, or undefined. Until the ranges are loaded, only the server checks.
 */
export function usePrintCheck() {
  const apiClient = useApiClient();
  const { data } = useQuery({
    queryKey: ['printable-characters'],
    queryFn: async ({ signal }) => (await apiClient.get('/printable-characters', { signal })).data,
    staleTime: STALE_TIME_MS,
  });

  return function getPrintError(text) {
    const character = data && findUnprintableCharacter(text, data.ranges);
    return character && i18n.t('errors:unprintable_text', { character });
  };
}

/** Returns `getTextError(text, lengthLimits)`, the print check followed by the length check. */
export function useTextCheck() {
  const getPrintError = usePrintCheck();

  return (text, lengthLimits) => getPrintError(text) ?? getLengthError(text, lengthLimits);
}
