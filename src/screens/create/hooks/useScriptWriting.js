import { useIsFocused } from '@react-navigation/native';

import { isOutcomeUnknown } from '@/queries/choice-requests';
import { useScriptRequestQuery } from '@/queries/scripts';
import { useDraft } from '@/state/draft';

import { getScriptProblem } from '../render-problem';
import { useRequestScript } from './useRequestScript';

/** The state of the version that is being written. `writeScript` requests one, or retries. */
export function useScriptWriting(options, { isEnabled }) {
  const draft = useDraft();
  const isFocused = useIsFocused();
  const query = useScriptRequestQuery(options, { isEnabled: isEnabled && isFocused });
  const { requestScript } = useRequestScript(options);
  const hasRequest = Boolean(draft.scriptPreview?.request);
  const error = hasRequest && !query.isFetching ? query.error : null;
  // The server may be writing it already, and a new request would take a second preview.
  const isUnanswered = isOutcomeUnknown(error);

  return {
    isWriting: hasRequest && !error,
    isPaused: hasRequest && query.isPaused,
    isUnanswered,
    problem: error && getScriptProblem(error, draft),
    writeScript: () => (isUnanswered ? query.refetch() : requestScript()),
  };
}
