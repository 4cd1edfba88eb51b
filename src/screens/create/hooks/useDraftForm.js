import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/** A form that calls `saveValues(values)` on every change, valid or not. */
export function useDraftForm(defaultValues, saveValues) {
  const form = useForm({ defaultValues });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Other notifications, such as validation, have no field name.
        callback: ({ name, values }) => name && saveValues(values),
      }),
    [subscribe, saveValues],
  );

  return form;
}
