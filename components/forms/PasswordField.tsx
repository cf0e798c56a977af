import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_PASSWORD_LENGTH } from '@/domain/limits';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

interface PasswordFieldProps extends Partial<FormTextFieldProps> {
  isNewPassword?: boolean;
}

export function PasswordField({ isNewPassword, ...props }: PasswordFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label="Password"
      icon="lock-outline"
      placeholder={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
