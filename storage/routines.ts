import { and, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { getTaskContent } from '@/domain/checklists/taskContent';
import type { IsoDate, LogicalTime } from '@/types/calendar';
import type { TaskContent } from '@/types/checklist';
import type { Routine, RoutineContent } from '@/types/routine';
import type { Database } from './database';
import { findOrCreateRun } from './routineRuns';
import { createId } from './rows';
import { planEntries, routineRuns, routines, routineTasks } from './schema';

/** Returns the routines that match `condition`, oldest first. */
export async function listRoutines(database: Database, condition?: SQL): Promise<Routine[]> {
  const routineRows = await database.select().from(routines).where(condition).orderBy(routines.createdAt);
  const routineIds = routineRows.map((row) => row.id);
  const taskRows = await database
    .select()
    .from(routineTasks)
    .where(inArray(routineTasks.routineId, routineIds))
    .orderBy(routineTasks.position);
  return routineRows.map((row) => ({
    ...row,
    tasks: taskRows.filter((task) => task.routineId === row.id).map(getTaskContent),
  }));
}

export async function getRoutine(database: Database, routineId: string): Promise<Routine | null> {
  const [routine] = await listRoutines(database, eq(routines.id, routineId));
  return routine ?? null;
}

async function replaceTasks(database: Database, routineId: string, tasks: TaskContent[]): Promise<void> {
  await database.delete(routineTasks).where(eq(routineTasks.routineId, routineId));
  const taskRows = tasks.map((task, position) => ({ ...getTaskContent(task), routineId, position }));
  if (taskRows.length > 0) await database.insert(routineTasks).values(taskRows);
}

/** Returns the new routine's id. */
export async function createRoutine(
  database: Database,
  { tasks, ...fields }: RoutineContent,
  now: LogicalTime,
): Promise<string> {
  const routineId = createId();
  await database.insert(routines).values({ ...fields, id: routineId, createdAt: now.timestamp });
  await replaceTasks(database, routineId, tasks);
  return routineId;
}

export interface RoutineUpdate {
  routineId: string;
  content: RoutineContent;
}

/** Existing runs keep their own tasks. */
export async function updateRoutine(
  database: Database,
  { routineId, content }: RoutineUpdate,
): Promise<void> {
  const { tasks, ...fields } = content;
  await database.update(routines).set(fields).where(eq(routines.id, routineId));
  await replaceTasks(database, routineId, tasks);
}

/** Stores each run before today as a checklist entry, which stays on the plan without its routine. */
async function convertPastRunsToEntries(
  database: Database,
  routineId: string,
  now: LogicalTime,
): Promise<void> {
  await database
    .insert(planEntries)
    .select(
      database
        .select({
          id: routineRuns.id,
          date: routineRuns.date,
          routineId: sql`null`.as('routine_id'),
          checklistId: routineRuns.checklistId,
          note: sql`coalesce(${planEntries.note}, '')`.as('note'),
          isNoteOnly: sql`false`.as('is_note_only'),
        })
        .from(routineRuns)
        .leftJoin(
          planEntries,
          and(eq(planEntries.date, routineRuns.date), eq(planEntries.routineId, routineId)),
        )
        .where(and(eq(routineRuns.routineId, routineId), lt(routineRuns.date, now.date))),
    )
    .onConflictDoNothing();
}

/** Removes the routine from today and all later dates. The checklists of its runs and their points stay. */
export async function deleteRoutine(database: Database, routineId: string, now: LogicalTime): Promise<void> {
  await convertPastRunsToEntries(database, routineId, now);
  await database.delete(routines).where(eq(routines.id, routineId));
}

export interface RoutineStart {
  routineId: string;
  /** The run's date if it is after today, as it is for a reminder that fires before dayStartHour. */
  earliestDate?: IsoDate;
}

/** Returns the checklist id of today's run, which it creates if needed, or null for a deleted routine. */
export async function startRoutine(
  database: Database,
  { routineId, earliestDate }: RoutineStart,
  now: LogicalTime,
): Promise<string | null> {
  const routine = await getRoutine(database, routineId);
  if (!routine) return null;
  const date = earliestDate && earliestDate > now.date ? earliestDate : now.date;
  const content = { title: routine.name, tasks: routine.tasks };
  return findOrCreateRun(database, { routineId, date, content }, now);
}
