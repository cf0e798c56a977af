import { and, eq, type SQL } from 'drizzle-orm';
import type { LogicalTime } from '@/types/calendar';
import type { Occurrence, PlanEntry } from '@/types/plan';
import type { Database } from './database';
import { deleteUntouchedRun, findOrCreateRun, moveRun } from './routineRuns';
import { getRoutine } from './routines';
import { planEntries, routineSkips } from './schema';

const columnNameByKind = { routine: 'routineId', checklist: 'checklistId' } as const;

function buildEntryCondition({ kind, refId, date }: PlanEntry): SQL | undefined {
  return and(eq(planEntries.date, date), eq(planEntries[columnNameByKind[kind]], refId));
}

async function deleteSkip(database: Database, { refId, date }: PlanEntry): Promise<void> {
  await database
    .delete(routineSkips)
    .where(and(eq(routineSkips.date, date), eq(routineSkips.routineId, refId)));
}

/** Makes the stored entry match the `hasEntry` and `note` of `occurrence`. */
async function replaceEntry(database: Database, occurrence: Occurrence): Promise<void> {
  const { kind, refId, date, note, hasEntry } = occurrence;
  await database.delete(planEntries).where(buildEntryCondition(occurrence));
  if (!hasEntry && !note) return;
  await database
    .insert(planEntries)
    .values({ date, [columnNameByKind[kind]]: refId, note, isNoteOnly: !hasEntry });
}

/** Merges with an entry for the same target and date, whose note stays unless `entry` has one. */
export async function addPlanEntry(database: Database, entry: PlanEntry): Promise<void> {
  const { kind, refId, date, note } = entry;
  await deleteSkip(database, entry);
  const [previous] = await database.delete(planEntries).where(buildEntryCondition(entry)).returning();
  await database
    .insert(planEntries)
    .values({ date, [columnNameByKind[kind]]: refId, note: note === '' ? previous?.note : note });
}

/** Affects the date of `occurrence` only. A run with a task done keeps its checklist. */
export async function deleteOccurrence(database: Database, occurrence: Occurrence): Promise<void> {
  const { routine, checklist, date, isRepeat } = occurrence;
  await database.delete(planEntries).where(buildEntryCondition(occurrence));
  if (!routine) return;
  const runKey = { routineId: routine.id, date };
  if (isRepeat || checklist) await database.insert(routineSkips).values(runKey).onConflictDoNothing();
  await deleteUntouchedRun(database, runKey);
}

/** Reverts `deleteOccurrence`. Does nothing when the routine was deleted. */
export async function restoreOccurrence(
  database: Database,
  occurrence: Occurrence,
  now: LogicalTime,
): Promise<void> {
  const { routine, checklist, date } = occurrence;
  if (routine && !(await getRoutine(database, routine.id))) return;
  await deleteSkip(database, occurrence);
  await replaceEntry(database, occurrence);
  if (routine && checklist) {
    await findOrCreateRun(database, { routineId: routine.id, date, content: checklist }, now);
  }
}

export interface OccurrenceUpdate extends Pick<PlanEntry, 'date' | 'note'> {
  occurrence: Occurrence;
}

/** Moves one occurrence and its run to `date`, which may be its own, and replaces its note. */
export async function updateOccurrence(
  database: Database,
  { occurrence, date, note }: OccurrenceUpdate,
): Promise<void> {
  if (date === occurrence.date) return replaceEntry(database, { ...occurrence, note });

  if (occurrence.kind === 'routine') {
    await moveRun(database, { routineId: occurrence.refId, date: occurrence.date }, date);
  }
  await deleteOccurrence(database, occurrence);
  await addPlanEntry(database, { ...occurrence, date, note });
}
