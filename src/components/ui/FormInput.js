import { useController } from 'react-hook-form';

import { Input } from './Input';

/** An Input bound to a react-hook-form field. */
export function FormInput({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;

  return (
    <Input
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
