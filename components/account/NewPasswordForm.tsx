import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { object, string } from 'yup';
import { FormTextField } from '@/components/forms/FormTextField';
import { PasswordField } from '@/components/forms/PasswordField';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { useShowToast } from '@/context/ToastContext';
import { newPasswordSchema } from '@/domain/formSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useAppDispatch } from '@/hooks/useStore';
import { signInWithResetCode } from '@/store/session/signIn';
import { SendCodeButton } from './SendCodeButton';

const CODE_MESSAGE = 'Enter the 6 digits from the e-mail.';

const validationSchema = object({
  code: string()
    .transform((code: string) => code.replace(/\s/g, ''))
    .required(CODE_MESSAGE)
    .matches(/^\d{6}$/, CODE_MESSAGE),
  password: newPasswordSchema,
});

/** Takes the code that was sent to `email` and a new password, and signs the user in. */
export function NewPasswordForm({ email }: { email: string }): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { form, failure } = useRequestForm({
    initialValues: { code: '', password: '' },
    validationSchema,
    sendRequest: (values) => dispatch(signInWithResetCode({ email, ...validationSchema.cast(values) })),
  });

  return (
    <FormikProvider value={form}>
      <FormTextField
        name="code"
        label="Code"
        icon="key-outline"
        placeholder="6 digits"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField label="New password" isNewPassword onSubmitEditing={() => void form.submitForm()} />
      {failure && <FailureBanner failure={failure} />}
      <Button label="Save and sign in" isBusy={form.isSubmitting} onPress={form.submitForm} />
      <SendCodeButton
        label="Send a new code"
        email={email}
        onSent={() => showToast({ message: 'A new code is on its way.' })}
      />
    </FormikProvider>
  );
}
