import type { IsoDate } from './calendar';
import type { ChecklistWithTasks } from './checklist';
import type { Pause } from './pause';
import type { Routine, RoutineSkip } from './routine';

/** Includes both dates. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** A routine or checklist on a date. `kind`, `refId` and `date` identify it. */
export interface PlanEntry {
  kind: 'routine' | 'checklist';
  refId: string;
  date: IsoDate;
  note: string;
}

/** The records from which the occurrences in `range` derive. */
export interface PlanRecords {
  range: DateRange;
  routines: Routine[];
  entries: PlanEntry[];
  skips: RoutineSkip[];
  runs: { routineId: string; date: IsoDate; checklistId: string }[];
  pauses: Pause[];
  /** The checklists that `entries` and `runs` refer to. */
  checklists: ChecklistWithTasks[];
}

export interface RoutineOccurrence extends PlanEntry {
  kind: 'routine';
  routine: Routine;
  /** The checklist of that date's run; null until the routine is started. */
  checklist: ChecklistWithTasks | null;
  /** True when the routine's repeat rule puts it on this date. */
  isRepeat: boolean;
}

export interface ChecklistOccurrence extends PlanEntry {
  kind: 'checklist';
  checklist: ChecklistWithTasks;
}

/** One item of the plan, whether it is stored as an entry or follows from a repeat rule. */
export type Occurrence = RoutineOccurrence | ChecklistOccurrence;
