import type { ReactNode } from 'react';
import { object } from 'yup';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { getTaskContent } from '@/domain/checklists/taskContent';
import { createLineSchema, createParagraphSchema } from '@/domain/formSchemas';
import { MAX_LENGTH } from '@/domain/limits';
import type { TaskContent } from '@/types/checklist';
import { AssigneeField } from './AssigneeField';
import { MinutesField } from './MinutesField';

const emptyTask: TaskContent = { title: '', detail: '', estMinutes: 5, memberId: null };

const taskSchema = object({
  title: createLineSchema(MAX_LENGTH.taskTitle, 'Say what needs doing.'),
  detail: createParagraphSchema(MAX_LENGTH.taskDetail),
});

interface TaskSheetProps {
  /** The task to edit. Without it, the sheet adds one. */
  task?: TaskContent;
  /** Resolves to whether the task was saved. */
  onSubmit: (content: TaskContent) => Promise<boolean>;
  onDelete?: () => unknown;
  onClose: () => void;
}

export function TaskSheet({ task, onSubmit, onDelete, onClose }: TaskSheetProps): ReactNode {
  return (
    <FormSheet
      title={task ? 'Edit task' : 'New task'}
      submitLabel={task ? 'Save task' : 'Add task'}
      initialValues={getTaskContent(task ?? emptyTask)}
      validationSchema={taskSchema}
      onSubmit={(values) => onSubmit({ ...values, ...taskSchema.cast(values) })}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <FormTextField
            name="title"
            label="Task"
            placeholder="Wipe the table"
            autoFocus={!task}
            enterKeyHint="done"
          />
          <FormTextField name="detail" label="Detail (optional)" multiline />
          <MinutesField
            value={values.estMinutes}
            onChange={(minutes) => void setFieldValue('estMinutes', minutes)}
          />
          <AssigneeField
            value={values.memberId}
            onChange={(memberId) => void setFieldValue('memberId', memberId)}
          />
          {onDelete && (
            <Button
              label="Delete task"
              icon="trash-can-outline"
              variant="danger"
              isCompact
              onPress={onDelete}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
