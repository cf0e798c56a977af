import { useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export interface FormTextFieldProps extends TextFieldProps {
  name: string;
}

/** A `TextField` bound to the Formik field `name`. Its error shows after the first attempt to submit. */
export function FormTextField({ name, ...props }: FormTextFieldProps): ReactNode {
  const { submitCount } = useFormikContext();
  const [{ value }, { error }, { setValue }] = useField<string>(name);
  return (
    <TextField
      value={value}
      error={submitCount > 0 ? error : undefined}
      onChangeText={(text) => void setValue(text)}
      {...props}
    />
  );
}
