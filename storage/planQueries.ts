import { between, inArray, isNull, sql } from 'drizzle-orm';
import type { ChecklistWithTasks } from '@/types/checklist';
import type { DateRange, PlanEntry, PlanRecords, StoredPlanEntry } from '@/types/plan';
import type { Routine } from '@/types/routine';
import { listChecklists } from './checklistQueries';
import type { Database } from './database';
import { listPauses } from './pauses';
import { listRoutines } from './routines';
import { checklists, planEntries, routineRuns, routineSkips } from './schema';

function listPlanEntries(database: Database, { startDate, endDate }: DateRange): Promise<StoredPlanEntry[]> {
  return database
    .select({
      kind: sql<PlanEntry['kind']>`iif(${planEntries.routineId} is null, 'checklist', 'routine')`,
      refId: sql<string>`coalesce(${planEntries.routineId}, ${planEntries.checklistId})`,
      date: planEntries.date,
      note: planEntries.note,
      isNoteOnly: planEntries.isNoteOnly,
    })
    .from(planEntries)
    .where(between(planEntries.date, startDate, endDate));
}

export async function getPlanRecords(database: Database, range: DateRange): Promise<PlanRecords> {
  const { startDate, endDate } = range;
  const entries = await listPlanEntries(database, range);
  const runs = await database
    .select()
    .from(routineRuns)
    .where(between(routineRuns.date, startDate, endDate));
  const checklistIds = [
    ...runs.map((run) => run.checklistId),
    ...entries.filter((entry) => entry.kind === 'checklist').map((entry) => entry.refId),
  ];
  return {
    range,
    entries,
    runs,
    routines: await listRoutines(database),
    skips: await database
      .select()
      .from(routineSkips)
      .where(between(routineSkips.date, startDate, endDate)),
    pauses: await listPauses(database),
    checklists: await listChecklists(database, inArray(checklists.id, checklistIds)),
  };
}

/** What can be added to the plan. */
export interface PlanTargets {
  routines: Routine[];
  /** The newest open checklists. */
  checklists: ChecklistWithTasks[];
}

export async function getPlanTargets(database: Database): Promise<PlanTargets> {
  return {
    routines: await listRoutines(database),
    checklists: await listChecklists(database, isNull(checklists.completedAt), 0),
  };
}
