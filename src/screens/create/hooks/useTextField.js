import { useController } from 'react-hook-form';

import { usePrintCheck, useTextCheck } from '@/queries/printable-characters';

/**
 * The props of an Input for a form field whose text is printed. An unprintable character is named
 * as it is typed, and the length on submit. `isExempt(text, formValues)` skips the validation.
 */
export function useTextField({ control, name, defaultValue, lengthLimits, isExempt }) {
  const getPrintError = usePrintCheck();
  const getTextError = useTextCheck();
  const validateText = (text, formValues) =>
    isExempt?.(text, formValues) || getTextError(text, lengthLimits);
  const { field, fieldState } = useController({
    control,
    name,
    defaultValue,
    rules: { validate: validateText },
  });

  return {
    ref: field.ref,
    value: field.value,
    error: getPrintError(field.value) ?? fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}
