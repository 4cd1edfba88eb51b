import { useController } from 'react-hook-form';

import { usePrintCheck } from '@/queries/printable-characters';
import { validateLength } from '@/utils/validation';

/**
 * The props of an Input for a form field whose text is printed. An unprintable character is named
 * as it is typed, and the length on submit. `isExempt(text, formValues)` skips the validation.
 */
export function useTextField({ control, name, defaultValue, lengthLimits, isExempt }) {
  const getPrintError = usePrintCheck();
  const validate = (text, formValues) =>
    isExempt?.(text, formValues) || (getPrintError(text) ?? validateLength(text, lengthLimits));
  const { field, fieldState } = useController({ control, name, defaultValue, rules: { validate } });

  return {
    ref: field.ref,
    value: field.value,
    error: getPrintError(field.value) ?? fieldState.error?.message,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
  };
}
