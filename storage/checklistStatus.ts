import { count, eq } from 'drizzle-orm';
import { getBonusKinds } from '@/domain/points/points';
import type { LogicalTime } from '@/types/calendar';
import type { Database } from './database';
import { awardPoints, revokePoints } from './points';
import { requireRow } from './rows';
import { checklists, tasks } from './schema';

export async function countTasks(
  database: Database,
  checklistId: string,
): Promise<{ taskCount: number; doneCount: number }> {
  const rows = await database
    .select({ taskCount: count(), doneCount: count(tasks.doneAt) })
    .from(tasks)
    .where(eq(tasks.checklistId, checklistId));
  return requireRow(rows, `the task count of checklist ${checklistId}`);
}

/**
 * Derives completion and bonuses from the tasks. Call it after every change to them. A checklist with no
 * tasks keeps its state, so that deleting finished work removes no bonus. A completion and its bonuses are
 * dated `completionTime`.
 */
export async function updateChecklistStatus(
  database: Database,
  checklistId: string,
  now: LogicalTime,
  completionTime = now,
): Promise<void> {
  const isChecklist = eq(checklists.id, checklistId);
  const checklist = requireRow(
    await database.select().from(checklists).where(isChecklist),
    `checklist ${checklistId}`,
  );
  const { taskCount, doneCount } = await countTasks(database, checklistId);

  let { completedAt } = checklist;
  if (doneCount < taskCount) {
    completedAt = null;
    await revokePoints(database, checklistId);
  } else if (taskCount > 0 && completedAt === null) {
    completedAt = completionTime.timestamp;
    for (const kind of getBonusKinds(checklist.source)) {
      await awardPoints(database, { kind, refId: checklistId }, completionTime);
    }
  }
  await database.update(checklists).set({ completedAt, lastActiveDate: now.date }).where(isChecklist);
}
