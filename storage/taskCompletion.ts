import { desc, eq, type SQL } from 'drizzle-orm';
import type { LogicalTime } from '@/types/calendar';
import type { Task } from '@/types/checklist';
import type { Database } from './database';
import { awardPoints, revokePoints } from './points';
import { requireRow } from './rows';
import { checklists, pointsEvents, tasks } from './schema';

export async function markTaskDone(database: Database, task: Task, time: LogicalTime): Promise<void> {
  const { roomId } = requireRow(
    await database.select().from(checklists).where(eq(checklists.id, task.checklistId)),
    `checklist ${task.checklistId}`,
  );
  await database.update(tasks).set({ done: true, doneAt: time.timestamp }).where(eq(tasks.id, task.id));
  await awardPoints(database, { kind: 'task', refId: task.id, roomId, minutes: task.estMinutes }, time);
}

export async function markTaskOpen(database: Database, taskId: string): Promise<void> {
  await database.update(tasks).set({ done: false, doneAt: null }).where(eq(tasks.id, taskId));
  await revokePoints(database, taskId);
}

/** Returns the latest time at which a task that matches `condition` was done. */
export async function findLatestCompletionTime(
  database: Database,
  condition: SQL,
): Promise<LogicalTime | undefined> {
  const [time] = await database
    .select({ timestamp: pointsEvents.createdAt, date: pointsEvents.logicalDate })
    .from(tasks)
    .innerJoin(pointsEvents, eq(pointsEvents.refId, tasks.id))
    .where(condition)
    .orderBy(desc(pointsEvents.createdAt))
    .limit(1);
  return time;
}
