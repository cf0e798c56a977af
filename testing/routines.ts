import { getOccurrences } from '@/domain/routines/occurrences';
import { getChecklist } from '@/storage/checklistQueries';
import type { Database } from '@/storage/database';
import { getPlanRecords } from '@/storage/planQueries';
import { createRoutine, startRoutine } from '@/storage/routines';
import { setTaskDone } from '@/storage/tasks';
import type { IsoDate } from '@/types/calendar';
import type { RoutineContent } from '@/types/routine';
import { buildTask } from './checklists';
import { now } from './time';

/** By default "Bathroom": three 2-minute tasks, every Monday from 11 January 2027, with no reminder. */
export function buildRoutine(fields: Partial<RoutineContent> = {}): RoutineContent {
  return {
    name: 'Bathroom',
    repeatDays: [1],
    intervalWeeks: 1,
    startDate: '2027-01-11',
    reminderTime: null,
    tasks: ['Task 1', 'Task 2', 'Task 3'].map((title) => buildTask({ title })),
    ...fields,
  };
}

/** Returns the routine's id. */
export function insertRoutine(database: Database, fields: Partial<RoutineContent> = {}) {
  return createRoutine(database, buildRoutine(fields), now);
}

/** Starts a routine, completes its first `doneCount` tasks (by default all), and returns the checklist. */
export async function insertRun(
  database: Database,
  routineId: string,
  { doneCount = Infinity, time = now } = {},
) {
  const checklistId = (await startRoutine(database, { routineId }, time))!;
  for (const task of (await getChecklist(database, checklistId))!.tasks.slice(0, doneCount)) {
    await setTaskDone(database, { taskId: task.id, isDone: true }, time);
  }
  return (await getChecklist(database, checklistId))!;
}

export async function listOccurrences(database: Database, date: IsoDate) {
  return getOccurrences(await getPlanRecords(database, { startDate: date, endDate: date }), date);
}
