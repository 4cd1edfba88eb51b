import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { updateDraft } from '@/state/draft';

/** A form that saves every change, valid or not, as `getDraftChanges(values)`. */
export function useDraftForm(defaultValues, getDraftChanges) {
  const form = useForm({ defaultValues });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Other notifications, such as validation, have no field name.
        callback: ({ name, values }) => name && updateDraft(getDraftChanges(values)),
      }),
    [subscribe, getDraftChanges],
  );

  return form;
}
