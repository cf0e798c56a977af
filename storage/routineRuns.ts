import { and, eq } from 'drizzle-orm';
import type { IsoDate, LogicalTime } from '@/types/calendar';
import { createChecklist, deleteChecklist, type NewChecklist } from './checklists';
import { countTasks } from './checklistStatus';
import type { Database } from './database';
import { routineRuns } from './schema';

interface RunKey {
  routineId: string;
  date: IsoDate;
}

interface NewRun extends RunKey {
  content: Pick<NewChecklist, 'title' | 'tasks'>;
}

async function findRunChecklistId(
  database: Database,
  { routineId, date }: RunKey,
): Promise<string | undefined> {
  const [run] = await database
    .select()
    .from(routineRuns)
    .where(and(eq(routineRuns.date, date), eq(routineRuns.routineId, routineId)));
  return run?.checklistId;
}

/** Returns the checklist id of the run. An existing run keeps its own content. */
export async function findOrCreateRun(
  database: Database,
  { content: { title, tasks }, ...runKey }: NewRun,
  now: LogicalTime,
): Promise<string> {
  const existingId = await findRunChecklistId(database, runKey);
  if (existingId) return existingId;
  const checklistId = await createChecklist(database, { source: 'routine', title, tasks }, now);
  await database.insert(routineRuns).values({ ...runKey, checklistId });
  return checklistId;
}

/** Does nothing when there is no such run, or the routine already has one on `toDate`. */
export async function moveRun(database: Database, runKey: RunKey, toDate: IsoDate): Promise<void> {
  const checklistId = await findRunChecklistId(database, runKey);
  if (!checklistId || (await findRunChecklistId(database, { ...runKey, date: toDate }))) return;
  await database.update(routineRuns).set({ date: toDate }).where(eq(routineRuns.checklistId, checklistId));
}

/** Deletes the run and its checklist, if it exists and has no task done. */
export async function deleteUntouchedRun(database: Database, runKey: RunKey): Promise<void> {
  const checklistId = await findRunChecklistId(database, runKey);
  if (!checklistId) return;
  const { doneCount } = await countTasks(database, checklistId);
  if (doneCount === 0) await deleteChecklist(database, checklistId);
}
