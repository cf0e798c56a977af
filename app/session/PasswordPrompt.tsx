import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { object } from 'yup';
import { NewPasswordForm } from '@/components/account/NewPasswordForm';
import { SendCodeButton } from '@/components/account/SendCodeButton';
import { PasswordField } from '@/components/forms/PasswordField';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { Text } from '@/components/ui/Text';
import { passwordSchema } from '@/domain/formSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useAppDispatch } from '@/hooks/useStore';
import { signInWithPassword } from '@/store/session/signIn';

const validationSchema = object({ password: passwordSchema });

/** Asks for the password of `email`, or resets it for a user who has forgotten it. */
export function PasswordPrompt({ email }: { email: string }): ReactNode {
  const dispatch = useAppDispatch();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { form, failure } = useRequestForm({
    initialValues: { password: '' },
    validationSchema,
    sendRequest: ({ password }) => dispatch(signInWithPassword('logIn', { email, password })),
  });

  if (isCodeSent) {
    return (
      <>
        <Text variant="label">We’ve e-mailed you a code. It works for 15 minutes.</Text>
        <NewPasswordForm email={email} />
      </>
    );
  }

  return (
    <FormikProvider value={form}>
      <PasswordField onSubmitEditing={() => void form.submitForm()} />
      {failure && <FailureBanner failure={failure} />}
      <Button label="Sign in and continue" isBusy={form.isSubmitting} onPress={form.submitForm} />
      <SendCodeButton label="Forgot your password?" email={email} onSent={() => setIsCodeSent(true)} />
    </FormikProvider>
  );
}
