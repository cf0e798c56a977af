import { getChecklist } from '@/storage/checklistQueries';
import { createChecklist, type NewChecklist } from '@/storage/checklists';
import type { Database } from '@/storage/database';
import { setTaskDone } from '@/storage/tasks';
import type { LogicalTime } from '@/types/calendar';
import type { TaskContent } from '@/types/checklist';
import { now } from './time';

export function buildTask(fields: Partial<TaskContent> = {}): TaskContent {
  return { title: 'Task', detail: '', estMinutes: 2, memberId: null, ...fields };
}

interface ChecklistOptions extends Partial<NewChecklist> {
  taskCount?: number;
  doneCount?: number;
  time?: LogicalTime;
}

/** Inserts a checklist with tasks named "Task 1", "Task 2" and so on, and completes the first `doneCount`. */
export async function insertChecklist(
  database: Database,
  { taskCount = 3, doneCount = 0, time = now, ...fields }: ChecklistOptions = {},
) {
  const tasks = Array.from({ length: taskCount }, (_, index) => buildTask({ title: `Task ${index + 1}` }));
  const checklistId = await createChecklist(
    database,
    { source: 'manual', title: 'Hallway', tasks, ...fields },
    time,
  );
  for (const task of (await getChecklist(database, checklistId))!.tasks.slice(0, doneCount)) {
    await setTaskDone(database, { taskId: task.id, isDone: true }, time);
  }
  return (await getChecklist(database, checklistId))!;
}
