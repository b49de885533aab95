import type { ComponentProps } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { Credentials } from '../../../services';
import { TextField } from '../../components/TextField';

interface CredentialFieldProps extends ComponentProps<typeof TextField> {
  control: Control<Credentials>;
  name: 'username' | 'password' | 'apiKey';
}

export function CredentialField({ control, name, ...fieldProps }: CredentialFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
