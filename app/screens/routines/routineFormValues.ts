import { nanoid } from '@reduxjs/toolkit';
import { array, object } from 'yup';
import { getTaskContent } from '@/domain/checklists/taskContent';
import { createLineSchema } from '@/domain/formSchemas';
import { MAX_LENGTH } from '@/domain/limits';
import type { TaskContent } from '@/types/checklist';
import type { RoutineContent } from '@/types/routine';

export interface FormTask extends TaskContent {
  /** Identifies the row while the form is open. It is not stored. */
  id: string;
}

export interface RoutineFormValues extends RoutineContent {
  tasks: FormTask[];
}

export const routineSchema = object({
  name: createLineSchema(MAX_LENGTH.routineName, 'Give the routine a name.'),
  tasks: array().min(1, 'Add at least one task.'),
});

export function createFormTask(content: TaskContent): FormTask {
  return { ...getTaskContent(content), id: nanoid() };
}

export function createFormValues(content: RoutineContent): RoutineFormValues {
  const { name, repeatDays, intervalWeeks, startDate, reminderTime, tasks } = content;
  return { name, repeatDays, intervalWeeks, startDate, reminderTime, tasks: tasks.map(createFormTask) };
}
