import { FormikProvider, useFormik } from 'formik';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';
import { EmailField } from '@/components/forms/EmailField';
import { PasswordField } from '@/components/forms/PasswordField';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { emailSchema, newPasswordSchema, passwordSchema } from '@/domain/formSchemas';
import { useAppDispatch } from '@/hooks/useStore';
import { signInWithPassword, type SignInMode } from '@/store/session/signIn';
import type { Failure } from '@/types/result';

const modeOptions = [
  { value: 'logIn', label: 'Sign in' },
  { value: 'signUp', label: 'Create account' },
] as const;

const schemaByMode = {
  logIn: object({ email: emailSchema, password: passwordSchema }),
  signUp: object({ email: emailSchema, password: newPasswordSchema }),
};

export function SignInForm(): ReactNode {
  const dispatch = useAppDispatch();
  const passwordInput = useRef<TextInput>(null);
  const [mode, setMode] = useState<SignInMode>('logIn');
  const [failure, setFailure] = useState<Failure | null>(null);

  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: schemaByMode[mode],
    onSubmit: async (credentials) => {
      setFailure(null);
      const result = await dispatch(signInWithPassword(mode, credentials));
      if (!result.ok) setFailure(result.failure);
    },
  });

  function changeMode(nextMode: SignInMode): void {
    setMode(nextMode);
    setFailure(null);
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
    </FormikProvider>
  );
}
