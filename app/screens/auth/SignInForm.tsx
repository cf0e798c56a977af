import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';
import { EmailField } from '@/components/forms/EmailField';
import { PasswordField } from '@/components/forms/PasswordField';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { emailSchema, newPasswordSchema, passwordSchema } from '@/domain/formSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useAppDispatch } from '@/hooks/useStore';
import { signInWithPassword, type SignInMode } from '@/store/session/signIn';

const modeOptions = [
  { value: 'logIn', label: 'Sign in' },
  { value: 'signUp', label: 'Create account' },
] as const;

const schemaByMode = {
  logIn: object({ email: emailSchema, password: passwordSchema }),
  signUp: object({ email: emailSchema, password: newPasswordSchema }),
};

export function SignInForm(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const passwordInput = useRef<TextInput>(null);
  const [mode, setMode] = useState<SignInMode>('logIn');

  const { form, failure } = useRequestForm({
    initialValues: { email: '', password: '' },
    validationSchema: schemaByMode[mode],
    sendRequest: (credentials) => dispatch(signInWithPassword(mode, credentials)),
  });

  function changeMode(nextMode: SignInMode): void {
    setMode(nextMode);
    form.resetForm({ values: form.values });
  }

  return (
    <FormikProvider value={form}>
      <SegmentedControl options={modeOptions} value={mode} onChange={changeMode} />
      <EmailField
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        isNewPassword={mode === 'signUp'}
        onSubmitEditing={() => void form.submitForm()}
      />
      {failure && <FailureBanner failure={failure} />}
      <Button
        label={mode === 'signUp' ? 'Create account' : 'Sign in'}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
      {mode === 'logIn' && (
        <Button
          label="Forgot your password?"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
        />
      )}
    </FormikProvider>
  );
}
