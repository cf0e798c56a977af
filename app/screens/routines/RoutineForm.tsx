import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/forms/FormTextField';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import { useShowToast } from '@/context/ToastContext';
import { sumMinutes } from '@/domain/checklists/progress';
import { normalizeLine } from '@/domain/text';
import { useAppDispatch } from '@/hooks/useStore';
import { isSaved } from '@/store/isSaved';
import { requestReminderPermission } from '@/store/reminders/permission';
import { useCreateRoutineMutation, useUpdateRoutineMutation } from '@/store/routines/routineEndpoints';
import { spacing } from '@/theme/layout';
import type { RoutineContent } from '@/types/routine';
import { DeleteRoutineButton } from './DeleteRoutineButton';
import { ReminderField } from './ReminderField';
import { RepeatFields } from './RepeatFields';
import { createFormValues, routineSchema, type RoutineFormValues } from './routineFormValues';
import { RoutineTaskList } from './RoutineTaskList';
import { useDiscardPrompt } from './useDiscardPrompt';

interface RoutineFormProps {
  /** The routine to update. Without it, the form creates one. */
  routineId?: string;
  initialContent: RoutineContent;
}

export function RoutineForm({ routineId, initialContent }: RoutineFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [createRoutine] = useCreateRoutineMutation();
  const [updateRoutine] = useUpdateRoutineMutation();
  const [initialValues] = useState(() => createFormValues(initialContent));
  const form = useFormik({ initialValues, validationSchema: routineSchema, onSubmit: saveRoutine });
  const { discardSheet, goBackWithoutPrompt } = useDiscardPrompt(form.dirty);
  const { tasks } = form.values;
  const showsErrors = form.submitCount > 0 && !form.isValid;

  async function saveRoutine(values: RoutineFormValues): Promise<void> {
    const content = { ...values, name: normalizeLine(values.name) };
    if (!(await isSaved(routineId ? updateRoutine({ routineId, content }) : createRoutine(content)))) return;
    goBackWithoutPrompt();
    showToast({ message: 'Routine saved' });
    if (content.reminderTime) await dispatch(requestReminderPermission());
  }

  const header = (
    <StackHeader
      title={routineId ? 'Edit routine' : 'New routine'}
      actions={routineId && <DeleteRoutineButton routineId={routineId} onDeleted={goBackWithoutPrompt} />}
    />
  );
  const footer = (
    <ActionBar>
      {/* The field with the error may be scrolled out of view. */}
      {showsErrors && <FieldError message="Not saved yet. Check the name and tasks." />}
      <Button label="Save routine" onPress={form.submitForm} />
    </ActionBar>
  );
  const fields = (
    <View style={styles.fields}>
      <FormTextField name="name" label="Name" placeholder="Friday tidy" enterKeyHint="done" />
      <RepeatFields />
      <ReminderField />
      <SectionHeading title="Tasks" caption={tasks.length > 0 ? `${sumMinutes(tasks)} min` : undefined} />
      <FieldError message={showsErrors ? form.getFieldMeta('tasks').error : undefined} />
    </View>
  );

  return (
    <FormikProvider value={form}>
      <ScreenFrame header={header} footer={footer}>
        <RoutineTaskList header={fields} />
      </ScreenFrame>
      {discardSheet}
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  fields: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
