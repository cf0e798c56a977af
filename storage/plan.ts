import { and, eq, type SQL } from 'drizzle-orm';
import type { Occurrence, PlanEntry } from '@/types/plan';
import type { Database } from './database';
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

/** Merges with an entry for the same target and date, whose note stays unless `entry` has one. */
export async function addPlanEntry(database: Database, entry: PlanEntry): Promise<void> {
  const { kind, refId, date, note } = entry;
  await deleteSkip(database, entry);
  await database
    .insert(planEntries)
    .values({ date, [columnNameByKind[kind]]: refId })
    .onConflictDoNothing();
  if (note) await database.update(planEntries).set({ note }).where(buildEntryCondition(entry));
}

/** Affects the date of `occurrence` only. */
export async function deleteOccurrence(database: Database, occurrence: Occurrence): Promise<void> {
  await database.delete(planEntries).where(buildEntryCondition(occurrence));
  if (!occurrence.isRepeat) return;
  await database
    .insert(routineSkips)
    .values({ routineId: occurrence.refId, date: occurrence.date })
    .onConflictDoNothing();
}

/** Reverts `deleteOccurrence`. */
export function restoreOccurrence(database: Database, occurrence: Occurrence): Promise<void> {
  return occurrence.hasEntry ? addPlanEntry(database, occurrence) : deleteSkip(database, occurrence);
}

export interface OccurrenceUpdate extends Pick<PlanEntry, 'date' | 'note'> {
  occurrence: Occurrence;
}

/** Moves one occurrence to `date`, which may be its own, and replaces its note. */
export async function updateOccurrence(
  database: Database,
  { occurrence, date, note }: OccurrenceUpdate,
): Promise<void> {
  if (date === occurrence.date && note === occurrence.note) return;
  await deleteOccurrence(database, occurrence);
  await addPlanEntry(database, { ...occurrence, date, note });
}
