import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { object } from 'yup';
import { EmailField } from '@/components/forms/EmailField';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { emailSchema } from '@/domain/formSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useAppDispatch } from '@/hooks/useStore';
import { requestResetCode } from '@/store/session/requestResetCode';

const validationSchema = object({ email: emailSchema });

interface ResetEmailFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function ResetEmailForm({ initialEmail, onSent }: ResetEmailFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const { form, failure } = useRequestForm({
    initialValues: { email: initialEmail },
    validationSchema,
    async sendRequest(values) {
      const { email } = validationSchema.cast(values);
      const result = await dispatch(requestResetCode(email));
      if (result.ok) onSent(email);
      return result;
    },
  });

  return (
    <FormikProvider value={form}>
      <EmailField enterKeyHint="send" onSubmitEditing={() => void form.submitForm()} />
      {failure && <FailureBanner failure={failure} />}
      <Button label="Send me a code" isBusy={form.isSubmitting} onPress={form.submitForm} />
    </FormikProvider>
  );
}
