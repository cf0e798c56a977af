import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { object, string } from 'yup';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useRequestForm } from '@/hooks/useRequestForm';
import { deleteAccount } from '@/store/account/deleteAccount';
import type { StackScreenProps } from '@/types/navigation';
import { useRunDeletion } from './useRunDeletion';

const CONFIRMATION_MESSAGE = 'Type DELETE, in capitals.';

const validationSchema = object({
  confirmation: string().trim().required(CONFIRMATION_MESSAGE).oneOf(['DELETE'], CONFIRMATION_MESSAGE),
});

export function DeleteAccountScreen({ navigation }: StackScreenProps<'DeleteAccount'>): ReactNode {
  const runDeletion = useRunDeletion();
  const { form, failure } = useRequestForm({
    initialValues: { confirmation: '' },
    validationSchema,
    sendRequest: () => runDeletion(deleteAccount()),
  });

  return (
    <Screen header={<StackHeader title="Delete account" />}>
      <ScreenIntro
        icon="trash-can-outline"
        tone="danger"
        title="This erases everything"
        message="It happens straight away, and it can’t be undone."
      />
      <ListCard>
        <ListRow
          title="On this phone"
          caption="Your checklists, routines, photos, points, product checks, recipes and reminders"
          leading={<IconTile icon="cellphone" tone="danger" />}
        />
        <ListRow
          title="On our server"
          caption="Your account and its sign-in details"
          leading={<IconTile icon="server-outline" tone="danger" />}
        />
      </ListCard>
      <ListCard>
        <ListRow
          title="Back up first"
          caption="It works in a new account too"
          leading={<IconTile icon="tray-arrow-down" tone="success" />}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
      <FormikProvider value={form}>
        <FormTextField
          name="confirmation"
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </FormikProvider>
      {failure && <FailureBanner failure={failure} />}
      <Button
        label="Delete my account"
        variant="danger"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Screen>
  );
}
