import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { QUICK_RESET_TITLE, quickResetTasks } from '@/domain/checklists/quickReset';
import { getTaskContent } from '@/domain/checklists/taskContent';
import type { LogicalTime } from '@/types/calendar';
import type { Checklist, TaskContent } from '@/types/checklist';
import type { Database } from './database';
import { createId } from './rows';
import { checklists, planEntries, routineRuns, routineSkips, tasks } from './schema';

export interface NewChecklist {
  source: Checklist['source'];
  title: string;
  tasks: TaskContent[];
  scanId?: string;
  roomId?: string;
}

/** Returns the new checklist's id. Only the content of each task is copied, so all start open. */
export async function createChecklist(
  database: Database,
  { tasks: taskContents, ...fields }: NewChecklist,
  now: LogicalTime,
): Promise<string> {
  const checklistId = createId();
  await database
    .insert(checklists)
    .values({ ...fields, id: checklistId, createdAt: now.timestamp, lastActiveDate: now.date });
  const taskRows = taskContents.map((task, position) => ({ ...getTaskContent(task), checklistId, position }));
  if (taskRows.length > 0) await database.insert(tasks).values(taskRows);
  return checklistId;
}

/** Returns the id of today's unfinished 10-minute reset, and creates one when there is none. */
export async function startQuickReset(database: Database, now: LogicalTime): Promise<string> {
  const [existing] = await database
    .select({ id: checklists.id })
    .from(checklists)
    .where(
      and(
        isNull(checklists.completedAt),
        eq(checklists.lastActiveDate, now.date),
        eq(checklists.title, QUICK_RESET_TITLE),
      ),
    );
  if (existing) return existing.id;
  return createChecklist(
    database,
    { source: 'manual', title: QUICK_RESET_TITLE, tasks: quickResetTasks },
    now,
  );
}

export interface ChecklistRename {
  checklistId: string;
  title: string;
}

export async function renameChecklist(
  database: Database,
  { checklistId, title }: ChecklistRename,
  now: LogicalTime,
): Promise<void> {
  await database
    .update(checklists)
    .set({ title, lastActiveDate: now.date })
    .where(eq(checklists.id, checklistId));
}

/** If the checklist is a finished run, takes its routine off that date, so that it is not due again. */
async function skipFinishedRun(database: Database, checklistId: string): Promise<void> {
  const [run] = await database
    .select({ routineId: routineRuns.routineId, date: routineRuns.date })
    .from(routineRuns)
    .innerJoin(checklists, eq(checklists.id, routineRuns.checklistId))
    .where(and(eq(checklists.id, checklistId), isNotNull(checklists.completedAt)));
  if (!run) return;
  await database
    .delete(planEntries)
    .where(and(eq(planEntries.date, run.date), eq(planEntries.routineId, run.routineId)));
  await database.insert(routineSkips).values(run).onConflictDoNothing();
}

/** Deletes the checklist and its tasks. Their points stay. */
export async function deleteChecklist(database: Database, checklistId: string): Promise<void> {
  await skipFinishedRun(database, checklistId);
  await database.delete(checklists).where(eq(checklists.id, checklistId));
}
