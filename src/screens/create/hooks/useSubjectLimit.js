import { useTranslation } from 'react-i18next';

import { useToast } from '@/context/ToastContext';
import limits from '@/services/api/limits.json';
import { draft$ } from '@/state/draft';

const { maxSubjectCount } = limits.photo;

/** Returns a function that runs `action` below the subject limit, and otherwise shows a toast. */
export function useSubjectLimit() {
  const { t } = useTranslation('photo');
  const { showToast } = useToast();

  return function runActionWithinLimit(action) {
    if (draft$.peek().subjects.length < maxSubjectCount) action();
    else showToast(t('step.limitReached', { maxSubjectCount }), 'warning');
  };
}
