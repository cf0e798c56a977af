import { and, eq, gt, gte, sql } from 'drizzle-orm';
import { getTaskContent } from '@/domain/checklists/taskContent';
import type { LogicalTime } from '@/types/calendar';
import type { Task, TaskContent } from '@/types/checklist';
import { countTasks, updateChecklistStatus } from './checklistStatus';
import type { Database } from './database';
import { requireRow } from './rows';
import { checklists, members, tasks } from './schema';
import { findLatestCompletionTime, markTaskDone, markTaskOpen } from './taskCompletion';

async function getTask(database: Database, taskId: string): Promise<Task> {
  return requireRow(await database.select().from(tasks).where(eq(tasks.id, taskId)), `task ${taskId}`);
}

/** Makes `position` free by incrementing it and all later positions. */
async function incrementPositions(database: Database, checklistId: string, position: number): Promise<void> {
  await database
    .update(tasks)
    .set({ position: sql`${tasks.position} + 1` })
    .where(and(eq(tasks.checklistId, checklistId), gte(tasks.position, position)));
}

/** Fills the free `position` by decrementing all later positions. */
async function decrementPositions(database: Database, checklistId: string, position: number): Promise<void> {
  await database
    .update(tasks)
    .set({ position: sql`${tasks.position} - 1` })
    .where(and(eq(tasks.checklistId, checklistId), gt(tasks.position, position)));
}

/** Returns the task's completion time when it reopens a task done before today, for `restoreCompletion`. */
export async function setTaskDone(
  database: Database,
  { taskId, isDone }: { taskId: string; isDone: boolean },
  now: LogicalTime,
): Promise<LogicalTime | null> {
  const task = await getTask(database, taskId);
  if (task.done === isDone) return null;
  const previousTime = isDone ? null : await findLatestCompletionTime(database, eq(tasks.id, taskId));
  if (isDone) await markTaskDone(database, task, now);
  else await markTaskOpen(database, taskId);
  await updateChecklistStatus(database, task.checklistId, now);
  return previousTime && previousTime.date < now.date ? previousTime : null;
}

/** Marks the task done at `completionTime`, even if it was ticked again. Does nothing for a deleted task. */
export async function restoreCompletion(
  database: Database,
  { taskId, completionTime }: { taskId: string; completionTime: LogicalTime },
  now: LogicalTime,
): Promise<void> {
  const [task] = await database.select().from(tasks).where(eq(tasks.id, taskId));
  if (!task) return;
  await markTaskOpen(database, taskId);
  await markTaskDone(database, task, completionTime);
  const latestTime = await findLatestCompletionTime(database, eq(tasks.checklistId, task.checklistId));
  await updateChecklistStatus(database, task.checklistId, now, latestTime);
}

export async function addTask(
  database: Database,
  { checklistId, content }: { checklistId: string; content: TaskContent },
  now: LogicalTime,
): Promise<void> {
  const { taskCount } = await countTasks(database, checklistId);
  await database.insert(tasks).values({ ...getTaskContent(content), checklistId, position: taskCount });
  await updateChecklistStatus(database, checklistId, now);
}

export async function updateTask(
  database: Database,
  { taskId, content }: { taskId: string; content: TaskContent },
  now: LogicalTime,
): Promise<void> {
  const { checklistId } = await getTask(database, taskId);
  await database.update(tasks).set(getTaskContent(content)).where(eq(tasks.id, taskId));
  await updateChecklistStatus(database, checklistId, now);
}

export async function moveTask(
  database: Database,
  { taskId, toIndex }: { taskId: string; toIndex: number },
  now: LogicalTime,
): Promise<void> {
  const { checklistId, position: previousPosition } = await getTask(database, taskId);
  const { taskCount } = await countTasks(database, checklistId);
  const position = Math.min(toIndex, taskCount - 1);
  await decrementPositions(database, checklistId, previousPosition);
  await incrementPositions(database, checklistId, position);
  await database.update(tasks).set({ position }).where(eq(tasks.id, taskId));
  await updateChecklistStatus(database, checklistId, now);
}

/** Returns the deleted task, for `restoreTask`. A finished task keeps its points. */
export async function deleteTask(
  database: Database,
  { taskId }: { taskId: string },
  now: LogicalTime,
): Promise<Task> {
  const task = await getTask(database, taskId);
  await database.delete(tasks).where(eq(tasks.id, taskId));
  await decrementPositions(database, task.checklistId, task.position);
  await updateChecklistStatus(database, task.checklistId, now);
  return task;
}

/** Does nothing when the task's checklist was deleted. */
export async function restoreTask(database: Database, task: Task, now: LogicalTime): Promise<void> {
  const [checklist] = await database.select().from(checklists).where(eq(checklists.id, task.checklistId));
  if (!checklist) return;
  const { taskCount } = await countTasks(database, task.checklistId);
  const position = Math.min(task.position, taskCount);
  // NULL when the assignee was removed after the task was deleted.
  const memberId = sql`(select ${members.id} from ${members} where ${members.id} = ${task.memberId})`;
  await incrementPositions(database, task.checklistId, position);
  await database.insert(tasks).values({ ...task, position, memberId });
  await updateChecklistStatus(database, task.checklistId, now);
}
