import type { ReactNode } from 'react';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function EmailField(props: Partial<FormTextFieldProps>): ReactNode {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      icon="email-outline"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
